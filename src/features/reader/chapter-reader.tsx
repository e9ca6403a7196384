import { useState, type ReactElement } from 'react';

import { ChapterControls } from './chapter-controls';
import { FloatingToolbar, useToolbarHeight } from './floating-toolbar';
import { ReaderHeader } from './reader-header';
import { useChapterAnnotations } from './use-chapter-annotations';
import { useHistoryRecording } from './use-history-recording';
import { usePositionTracker } from './use-position-tracker';
import { useVerseSelection } from './use-verse-selection';
import { VerseActionsSheet } from './verse-actions/verse-actions-sheet';
import { useIsFlashActive } from './verse-list/verse-flash';
import { VerseList } from './verse-list/verse-list';
import { useDisplayedChapter } from '../../data/translations/use-displayed-chapter';
import { useBundledChapter } from '../../data/verses/verse-queries';
import { getAnnotationRange } from '../../domain/reader/chapter-verses';
import type { ReaderRoute } from '../../domain/reader/reader-route';
import { formatChapterReference } from '../../domain/reference-format';
import { getChapterRange } from '../../domain/verse-id';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { SpeechControls, useSpeechPlayback } from '../speech';
import { TranslationFallbackBanner } from '../translations';

/** The Reader for one `route`, which must not change while it is mounted. */
export function ChapterReader({ route }: { route: ReaderRoute }): ReactElement {
  const { location, targetRange } = route;
  const { startVerseId } = targetRange ?? getChapterRange(location);
  const displayedChapter = useDisplayedChapter(location);
  const { chapter } = displayedChapter;
  const verses = chapter?.verses ?? [];
  const annotations = useChapterAnnotations(getAnnotationRange(location, verses));
  // The route uses the bundled numbering in every translation.
  const hasStartVerse = useBundledChapter(location).data?.verses.some(({ id }) => id === startVerseId);
  const isTextVisible = hasStartVerse === true && chapter !== undefined && annotations !== undefined;

  const selection = useVerseSelection(verses);
  const playback = useSpeechPlayback(verses);
  const position = usePositionTracker(startVerseId, isTextVisible);
  const isFlashActive = useIsFlashActive(isTextVisible);
  useHistoryRecording(location, isTextVisible ? chapter.translationId : undefined);

  const toolbarHeight = useToolbarHeight();
  // The height is kept after the sheet closes: removing the padding would move the text at the end of a chapter.
  const [sheetHeight, setSheetHeight] = useState(0);
  const bottomPadding = Math.max(toolbarHeight, sheetHeight);

  if (hasStartVerse === false) {
    return <NotFoundScreen message={`${formatChapterReference(location)} doesn’t have that verse.`} />;
  }

  return (
    <Screen>
      <ReaderHeader location={location} displayedChapter={displayedChapter} onSheetOpen={selection.clearSelection} />
      <TranslationFallbackBanner fallback={displayedChapter.fallback} />
      {isTextVisible && (
        <>
          <VerseList
            key={chapter.translationId}
            route={route}
            chapter={chapter}
            annotations={annotations}
            selection={selection}
            position={position}
            spokenVerseId={playback.currentVerseId}
            isFlashActive={isFlashActive}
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
      <FloatingToolbar>
        {playback.status === 'idle' ? (
          <ChapterControls location={location} onListenPress={() => playback.playFromVerse(position.getTopVerseId())} />
        ) : (
          <SpeechControls playback={playback} />
        )}
      </FloatingToolbar>
    </Screen>
  );
}
