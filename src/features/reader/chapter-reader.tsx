import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useToolbarHeight } from './floating-toolbar';
import { ReaderHeader } from './reader-header';
import { ReaderToolbar } from './reader-toolbar';
import { useHistoryRecording } from './use-history-recording';
import { usePositionTracker } from './use-position-tracker';
import { useReplaceChapter } from './use-replace-chapter';
import { useVerseSelection } from './use-verse-selection';
import { VerseActionsSheet } from './verse-actions/verse-actions-sheet';
import { useIsFlashActive } from './verse-list/verse-flash';
import { VerseList } from './verse-list/verse-list';
import { useChapterAnnotations } from '../../data/annotations/use-chapter-annotations';
import { useDisplayedChapter } from '../../data/translations/use-displayed-chapter';
import { useBundledChapter } from '../../data/verses/verse-queries';
import { getAnnotationRange } from '../../domain/reader/chapter-verses';
import type { ReaderRoute } from '../../domain/reader/reader-route';
import { formatChapterReference } from '../../domain/reference-format';
import { containsVerse, decodeVerseId, getChapterRange } from '../../domain/verse-id';
import { getTranslationChapterLocation } from '../../domain/versification';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { RenumberingBanner, TranslationFallbackBanner } from '../translations';

interface ChapterReaderProps {
  /** Only its value when the component mounts applies. */
  initialRoute: ReaderRoute;
  isToolbarVisible: boolean;
}

export function ChapterReader({ initialRoute, isToolbarVisible }: ChapterReaderProps): ReactElement {
  // The parent parses a new object on each render, which would re-render the memoized list.
  const [route] = useState(initialRoute);
  // The route uses the bundled numbering. A translation can reorder its verses or print them in another chapter.
  const { targetRange } = route;
  const { startVerseId } = targetRange ?? getChapterRange(route.location);
  const displayedChapter = useDisplayedChapter(startVerseId);
  const { chapter, fallback } = displayedChapter;
  const location = chapter ?? route.location;
  const verses = chapter?.verses ?? [];
  const targetVerse = targetRange && verses.find(({ id }) => containsVerse(targetRange, id));
  const annotations = useChapterAnnotations(getAnnotationRange(location, verses));
  const hasStartVerse = useBundledChapter(route.location).data?.verses.some(({ id }) => id === startVerseId);
  const isTextVisible = hasStartVerse === true && chapter !== undefined && annotations !== undefined;

  const selection = useVerseSelection(verses);
  const [spokenVerseId, setSpokenVerseId] = useState<number | null>(null);
  const position = usePositionTracker(targetVerse?.id ?? startVerseId, isTextVisible);
  const isFlashActive = useIsFlashActive(isTextVisible);
  const replaceChapter = useReplaceChapter();
  useHistoryRecording(location, isTextVisible ? chapter.translationId : undefined);

  // A change of either value resizes every row, so the list remounts and opens at the selected or the top verse.
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const toolbarHeight = useToolbarHeight();
  // The height is kept after the sheet closes: removing the padding would move the text at the end of a chapter.
  const [sheetHeight, setSheetHeight] = useState(0);
  const bottomPadding = Math.max(toolbarHeight, sheetHeight);

  const keepTopVerseInView = useCallback(
    (translationId: string) => {
      const topVerseId = position.getTopVerseId();
      const topVerseChapter = getTranslationChapterLocation(translationId, topVerseId).chapter;
      const routeChapter = getTranslationChapterLocation(translationId, startVerseId).chapter;
      if (topVerseChapter === routeChapter) return;
      const topLocation = decodeVerseId(topVerseId);
      replaceChapter(topLocation, topLocation.verse);
    },
    [position, startVerseId, replaceChapter],
  );

  if (hasStartVerse === false) {
    return <NotFoundScreen message={`${formatChapterReference(location)} doesn’t have that verse.`} />;
  }

  return (
    <Screen>
      <ReaderHeader
        location={location}
        displayedChapter={displayedChapter}
        onSheetOpen={selection.clearSelection}
        onTranslationSelect={keepTopVerseInView}
      />
      {fallback && <TranslationFallbackBanner fallback={fallback} style={styles.banner} />}
      {chapter && targetRange && (
        <RenumberingBanner translationId={chapter.translationId} range={targetRange} style={styles.banner} />
      )}
      {isTextVisible && (
        <>
          <VerseList
            key={[chapter.translationId, windowWidth, fontScale].join()}
            route={route}
            chapter={chapter}
            annotations={annotations}
            selection={selection}
            position={position}
            spokenVerseId={spokenVerseId}
            flashedVerseId={isFlashActive && targetVerse ? targetVerse.id : null}
            obscuredHeight={selection.selectedVerses.length > 0 ? bottomPadding : toolbarHeight}
            bottomPadding={bottomPadding}
          />
          <VerseActionsSheet
            chapter={chapter}
            selectedVerses={selection.selectedVerses}
            annotations={annotations}
            onHeightChange={setSheetHeight}
            onClose={selection.clearSelection}
          />
        </>
      )}
      {isToolbarVisible && (
        <ReaderToolbar
          bookId={location.bookId}
          chapter={location.chapter}
          verses={verses}
          position={position}
          onSpokenVerseChange={setSpokenVerseId}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 16, marginBottom: 4 },
});
