import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { ChapterGrid } from './chapter-grid';
import { useOpenedChapterNumbers } from '../../data/history/history-queries';
import { findBook, TESTAMENT_NAMES, type Book } from '../../domain/books';
import { formatCount } from '../../domain/count-format';
import { buildChapterPath } from '../../domain/routes';
import type { ChapterLocation } from '../../domain/verse-id';
import { AppText } from '../../ui/app-text';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { ScreenTitle } from '../../ui/screen-title';
import { SectionHeader } from '../../ui/section-header';

const bookParameterSchema = z.string().transform(Number).transform(findBook);

function openChapter(location: ChapterLocation): void {
  router.navigate(buildChapterPath(location));
}

export function BookScreen(): ReactElement {
  const { data: book } = bookParameterSchema.safeParse(useLocalSearchParams().bookId);
  return book ? <BookChapters book={book} /> : <NotFoundScreen />;
}

function BookChapters({ book }: { book: Book }): ReactElement {
  const openedCount = useOpenedChapterNumbers(book.id).data?.length ?? 0;
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <ScreenTitle overline={TESTAMENT_NAMES[book.testament]} title={book.name} />
        <SectionHeader
          title={formatCount(book.chapterCount, 'chapter')}
          trailing={openedCount > 0 && <AppText variant="caption">{openedCount} opened</AppText>}
        />
        <ChapterGrid book={book} onChapterPress={openChapter} />
      </ScreenScrollView>
    </Screen>
  );
}
