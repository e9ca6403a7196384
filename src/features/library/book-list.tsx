import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BOOK_SECTIONS } from '../../domain/book-sections';
import { BOOKS, TESTAMENT_NAMES, type Book, type Testament } from '../../domain/books';
import { formatCount } from '../../domain/count-format';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { SegmentedControl, type SegmentOption } from '../../ui/segmented-control';

interface BookListProps {
  testament: Testament;
  onTestamentChange: (testament: Testament) => void;
  onBookPress: (book: Book) => void;
}

function createTestamentOption(testament: Testament): SegmentOption<Testament> {
  const bookCount = BOOKS.filter((book) => book.testament === testament).length;
  return { value: testament, label: `${TESTAMENT_NAMES[testament]} · ${bookCount}` };
}

const TESTAMENT_OPTIONS = [createTestamentOption('OT'), createTestamentOption('NT')];

export function BookList({ testament, onTestamentChange, onBookPress }: BookListProps): ReactElement {
  return (
    <View>
      <SegmentedControl
        label="Testament"
        options={TESTAMENT_OPTIONS}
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
                value={String(book.chapterCount)}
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
