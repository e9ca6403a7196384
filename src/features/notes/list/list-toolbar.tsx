import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HIGHLIGHT_COLORS, type HighlightColor } from '../../../domain/annotations';
import { formatCount } from '../../../domain/count-format';
import type { AnnotationFilter, AnnotationOrder } from '../../../domain/notes/annotation';
import { AppText } from '../../../ui/app-text';
import { getPickerSwatch } from '../../../ui/highlight-colors';
import { OptionMenu, type MenuOption } from '../../../ui/option-menu';
import { createStylesHook } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';

interface ListToolbarProps {
  matchCount: number;
  filter: AnnotationFilter;
  order: AnnotationOrder;
  onColorChange: (color: HighlightColor | null) => void;
  onOrderChange: (order: AnnotationOrder) => void;
}

const KIND_NOUNS: Record<AnnotationFilter['kind'], string> = {
  all: 'item',
  note: 'note',
  highlight: 'highlight',
  journalEntry: 'reflection',
};

const ORDER_OPTIONS: readonly MenuOption<AnnotationOrder>[] = [
  { value: 'newest', label: 'Newest' },
  { value: 'canonical', label: 'Bible order' },
];

/** The result count, the color filter and the sort order. */
export function ListToolbar({
  matchCount,
  filter,
  order,
  onColorChange,
  onOrderChange,
}: ListToolbarProps): ReactElement {
  const styles = useStyles();
  const countText = formatCount(matchCount, KIND_NOUNS[filter.kind]);
  useAnnouncement(countText);
  const colorOptions: MenuOption<HighlightColor | null>[] = [
    { value: null, label: 'Any color', leading: <View style={styles.swatch} /> },
    ...HIGHLIGHT_COLORS.map((color) => {
      const { label, backgroundColor } = getPickerSwatch(color);
      return { value: color, label, leading: <View style={[styles.swatch, { backgroundColor }]} /> };
    }),
  ];

  return (
    <View style={styles.row}>
      <AppText variant="reference" color="text" style={styles.count}>
        {countText}
      </AppText>
      <View style={styles.row}>
        <OptionMenu title="Highlight color" options={colorOptions} value={filter.color} onValueChange={onColorChange} />
        <OptionMenu title="Sort by" options={ORDER_OPTIONS} value={order} onValueChange={onOrderChange} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 14 },
  count: { flexGrow: 1 },
  swatch: { width: 28, height: 28, borderRadius: 14, borderWidth: 1, borderColor: colors.controlTrack },
}));
