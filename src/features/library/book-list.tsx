import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BOOK_SECTIONS } from '../../domain/book-sections';
import { BOOKS, TESTAMENT_NAMES, type Book, type Testament } from '../../domain/books';
import { formatCount } from '../../domain/count-format';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useNarrowLayout } from '../../ui/use-narrow-layout';

interface BookListProps {
  testament: Testament;
  onTestamentChange: (testament: Testament) => void;
  onBookPress: (book: Book) => void;
}

const TESTAMENTS: readonly Testament[] = ['OT', 'NT'];
/** A narrower list has no room for the book counts in the segment labels. */
const BOOK_COUNT_MIN_WIDTH = 310;

function formatTestamentWithCount(testament: Testament): string {
  const bookCount = BOOKS.filter((book) => book.testament === testament).length;
  return `${TESTAMENT_NAMES[testament]} · ${bookCount}`;
}

export function BookList({ testament, onTestamentChange, onBookPress }: BookListProps): ReactElement {
  const { isNarrow, onLayout } = useNarrowLayout(BOOK_COUNT_MIN_WIDTH);
  const isLargeText = useIsLargeText();
  const testamentOptions = TESTAMENTS.map((value) => ({
    value,
    label: isNarrow ? TESTAMENT_NAMES[value] : formatTestamentWithCount(value),
  }));
  return (
    <View onLayout={onLayout}>
      <SegmentedControl
        label="Testament"
        options={testamentOptions}
        value={testament}
        onValueChange={onTestamentChange}
      />
      {BOOK_SECTIONS[testament].map(({ title, books }) => (
        <View key={title}>
          <SectionHeader title={title} />
          <ListGroup>
            {books.map((book) => (
              <ListRow
                key={book.id}
                title={book.name}
                titleVariant="serifRow"
                value={isLargeText ? undefined : String(book.chapterCount)}
                aria-label={`${book.name}, ${formatCount(book.chapterCount, 'chapter')}`}
                onPress={() => onBookPress(book)}
              />
            ))}
          </ListGroup>
        </View>
      ))}
    </View>
  );
}
