import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useReplaceChapter } from './use-replace-chapter';
import { getBook, type Book } from '../../domain/books';
import type { ChapterLocation } from '../../domain/verse-id';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { BookList, ChapterGrid } from '../library';

interface ChapterPickerSheetProps {
  currentLocation: ChapterLocation;
  onClose: () => void;
}

/** Opens on the chapters of the current book, with a button that lists all books. */
export function ChapterPickerSheet({ currentLocation, onClose }: ChapterPickerSheetProps): ReactElement {
  const replaceChapter = useReplaceChapter();
  const currentBook = getBook(currentLocation.bookId);
  const [book, setBook] = useState<Book | null>(currentBook);
  const [testament, setTestament] = useState(currentBook.testament);
  const title = book?.name ?? 'Books';

  function handleChapterPress(location: ChapterLocation): void {
    onClose();
    replaceChapter(location);
  }

  return (
    <Sheet title={title} contentKey={title} hasFixedHeight onClose={onClose}>
      {book ? (
        <>
          <Button
            variant="neutral"
            icon={ChevronLeft}
            label="All books"
            isCompact
            onPress={() => setBook(null)}
            style={styles.booksButton}
          />
          <ChapterGrid
            book={book}
            currentChapter={book === currentBook ? currentLocation.chapter : undefined}
            onChapterPress={handleChapterPress}
          />
        </>
      ) : (
        <BookList testament={testament} onTestamentChange={setTestament} onBookPress={setBook} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  booksButton: { alignSelf: 'flex-start', marginBottom: 16 },
});
