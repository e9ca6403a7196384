import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBook } from '../../../domain/books';
import type { SearchFilter, TestamentFilter } from '../../../domain/search/search-request';
import { Chip } from '../../../ui/chip';
import { SegmentedControl, type SegmentOption } from '../../../ui/segmented-control';
import { SCREEN_MARGIN } from '../../../ui/tokens';
import { useIsLargeText } from '../../../ui/use-is-large-text';

interface FilterBarProps extends SearchFilter {
  onFilterChange: (filter: SearchFilter) => void;
  onOpenBookPicker: () => void;
}

const TESTAMENT_OPTIONS: readonly SegmentOption<TestamentFilter>[] = [
  { value: 'ALL', label: 'All' },
  { value: 'OT', label: 'OT' },
  { value: 'NT', label: 'NT' },
];

/** A book overrides the testament, so no segment is selected while there is one, and a press on a segment removes it. */
export const FilterBar = memo(function FilterBar({
  testament,
  bookId,
  onFilterChange,
  onOpenBookPicker,
}: FilterBarProps): ReactElement {
  const isLargeText = useIsLargeText();
  const bookLabel = bookId === null ? 'All books' : getBook(bookId).name;
  return (
    <View style={styles.bar}>
      <SegmentedControl
        label="Testament"
        options={TESTAMENT_OPTIONS}
        value={bookId === null ? testament : null}
        onValueChange={(nextTestament) => onFilterChange({ testament: nextTestament, bookId: null })}
        style={styles.segments}
      />
      <Chip
        label={bookLabel}
        aria-label={`Book: ${bookLabel}`}
        trailingIcon={isLargeText ? undefined : ChevronDown}
        isActive={bookId !== null}
        onPress={onOpenBookPicker}
        style={styles.bookChip}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, paddingBottom: 6 },
  segments: { flex: 1 },
  bookChip: { maxWidth: '50%' },
});
