import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { TextButton, type LabeledAction } from './text-button';
import { createStylesHook } from './theme';
import { MAX_CONTROL_FONT_SCALE, RADII } from './tokens';
import { useAnnouncement } from './use-announcement';
import { useIsLargeText } from './use-is-large-text';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  action?: LabeledAction;
  isError?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, message, action, isError = false, style }: BannerProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  return (
    <View style={[styles.banner, !isLargeText && styles.row, isError && styles.error, style]}>
      {!isLargeText && <Icon icon={icon} color={isError ? 'danger' : 'text'} />}
      <AppText
        role="alert"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={[styles.message, !isLargeText && styles.rowMessage]}
      >
        {message}
      </AppText>
      {action && <TextButton {...action} style={isLargeText && styles.stackedAction} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: { minHeight: 48, paddingHorizontal: 14, borderRadius: RADII.field, backgroundColor: colors.surfaceMuted },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  error: { backgroundColor: colors.dangerMuted },
  message: { paddingVertical: 10, fontSize: 14, lineHeight: 19 },
  rowMessage: { flex: 1 },
  stackedAction: { alignSelf: 'flex-start', marginTop: -10 },
}));
