import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { IconBadge } from './icon-badge';
import { MAX_CONTROL_FONT_SCALE, type TextVariant } from './tokens';
import { Touchable, type TouchableProps } from './touchable';
import { useIsLargeText } from './use-is-large-text';

export interface ListRowProps extends TouchableProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  value?: string;
  /** Drawn in an `IconBadge`, unless large text needs the width. */
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron. Pass null for none. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Removes the horizontal padding, for a row that is not inside a `ListGroup`. */
  isFlush?: boolean;
}

/** At the default text size. The limit grows with the font scale, so larger text shows as much of the title. */
const MAX_TITLE_LINE_COUNT = 3;

export function ListRow({
  title,
  titleVariant = 'body',
  subtitle,
  value,
  icon,
  leading,
  trailing = <Icon icon={ChevronRight} color="textMuted" size={18} />,
  isDestructive = false,
  isFlush = false,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable style={[styles.row, !isFlush && styles.padded, style]} {...touchableProps}>
      {leading}
      {icon && !isLargeText && <IconBadge icon={icon} isDestructive={isDestructive} />}
      <View style={[styles.labels, isLargeText && styles.wrappingLabels]}>
        <View style={isLargeText ? styles.wrappingTitles : styles.titles}>
          <AppText
            variant={titleVariant}
            color={isDestructive ? 'danger' : 'text'}
            numberOfLines={Math.ceil(MAX_TITLE_LINE_COUNT * PixelRatio.getFontScale())}
          >
            {title}
          </AppText>
          {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
        </View>
        {value !== undefined && (
          <AppText variant="secondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {value}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  padded: { paddingHorizontal: 16 },
  labels: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: 8 },
  titles: { flex: 1 },
  // The value moves below a title that needs the whole width.
  wrappingLabels: { flexWrap: 'wrap' },
  wrappingTitles: { flexGrow: 1, maxWidth: '100%' },
});
