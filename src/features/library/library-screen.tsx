import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { BookList } from './book-list';
import { ContinueReadingCard } from './continue-reading-card';
import { getReadingPosition } from '../../data/reading-position/reading-position-store';
import { getBook, type Testament } from '../../domain/books';
import { decodeVerseId } from '../../domain/verse-id';
import { useServices } from '../../services/services-context';
import { Screen } from '../../ui/screen';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { ScreenTitle } from '../../ui/screen-title';
import { ColorSchemeProvider } from '../../ui/theme';

function getInitialTestament(readingPosition: number | null): Testament {
  return readingPosition === null ? 'OT' : getBook(decodeVerseId(readingPosition).bookId).testament;
}

export function LibraryScreen(): ReactElement {
  const { keyValueStore } = useServices();
  // A subscription to the position would re-render the book list while the user scrolls in the Reader.
  const [testament, setTestament] = useState(() => getInitialTestament(getReadingPosition(keyValueStore)));
  return (
    <Screen>
      <ScreenScrollView>
        <ScreenTitle title="Library" isTabRoot />
        {/* The dark scheme's accent is too bright for a surface of this size. */}
        <ColorSchemeProvider value="light">
          <ContinueReadingCard />
        </ColorSchemeProvider>
        <BookList
          testament={testament}
          onTestamentChange={setTestament}
          onBookPress={(book) => router.navigate(`/book/${book.id}`)}
        />
      </ScreenScrollView>
    </Screen>
  );
}
