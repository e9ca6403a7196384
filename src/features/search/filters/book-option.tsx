import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatNumber } from '../../../domain/count-format';
import { AppText } from '../../../ui/app-text';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { useColors } from '../../../ui/theme';
import { RADII, type ColorName } from '../../../ui/tokens';
import { useIsLargeText } from '../../../ui/use-is-large-text';

interface BookOptionProps {
  title: string;
  /** Null when there is no search to count. */
  matchCount: number | null;
  /** `fraction` is `matchCount` divided by the highest count of any book. */
  bar?: { fraction: number; color: ColorName };
  isSelected: boolean;
  onPress: () => void;
}

const MAX_BAR_WIDTH = 72;
const BAR_HEIGHT = 6;

export function BookOption({ title, matchCount, bar, isSelected, onPress }: BookOptionProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      aria-label={matchCount === null ? title : `${title}, ${formatCount(matchCount, 'verse')}`}
      title={title}
      titleVariant={isSelected ? 'button' : 'body'}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.accentMuted }]}
      trailing={
        <>
          {isSelected && <Icon icon={Check} color="accent" />}
          {bar && !isLargeText && (
            <View style={[styles.bar, { width: bar.fraction * MAX_BAR_WIDTH, backgroundColor: colors[bar.color] }]} />
          )}
          {matchCount !== null && (
            <AppText variant="secondary" maxFontSizeMultiplier={1.3} style={styles.count}>
              {formatNumber(matchCount)}
            </AppText>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48 },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: RADII.pill },
  count: { minWidth: 30, textAlign: 'right' },
});
