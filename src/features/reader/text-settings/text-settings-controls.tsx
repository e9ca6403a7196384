import Equal from 'lucide-react-native/icons/equal';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting, useUpdateSettings } from '../../../data/settings/settings-queries';
import { FONT_SIZE_RANGE, LINE_SPACING_RANGE, type AppearancePreference } from '../../../domain/settings';
import { AppText } from '../../../ui/app-text';
import { Icon } from '../../../ui/icon';
import { SegmentedControl, type SegmentOption } from '../../../ui/segmented-control';
import { SliderField } from '../../../ui/slider-field';

const APPEARANCE_OPTIONS: readonly SegmentOption<AppearancePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

/** Text size, line spacing and appearance. Each change is stored and applied at once. */
export function TextSettingsControls(): ReactElement {
  const fontSize = useSetting('fontSize');
  const lineSpacing = useSetting('lineSpacing');
  const appearance = useSetting('appearance');
  const updateSettings = useUpdateSettings();
  return (
    <View style={styles.controls}>
      <SliderField
        label="Size"
        value={fontSize}
        valueText={`${fontSize} pt`}
        range={FONT_SIZE_RANGE}
        onValueChange={(value) => updateSettings({ fontSize: value })}
        minimumIcon={<SizeSample fontSize={14} />}
        maximumIcon={<SizeSample fontSize={24} />}
      />
      <SliderField
        label="Line spacing"
        value={lineSpacing}
        valueText={lineSpacing.toFixed(1)}
        range={LINE_SPACING_RANGE}
        onValueChange={(value) => updateSettings({ lineSpacing: value })}
        minimumIcon={<Icon icon={Equal} size={18} />}
        maximumIcon={<Icon icon={Menu} size={24} />}
      />
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onValueChange={(value) => updateSettings({ appearance: value })}
      />
    </View>
  );
}

function SizeSample({ fontSize }: { fontSize: number }): ReactElement {
  return (
    <AppText aria-hidden variant="verse" allowFontScaling={false} style={[styles.sizeSample, { fontSize }]}>
      A
    </AppText>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8 },
  sizeSample: { lineHeight: 34 },
});
