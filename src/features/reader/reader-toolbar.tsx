import { memo, useLayoutEffect, type ReactElement } from 'react';

import { ChapterControls } from './chapter-controls';
import { FloatingToolbar } from './floating-toolbar';
import type { PositionTracker } from './use-position-tracker';
import type { ChapterVerse } from '../../domain/verse';
import type { ChapterLocation } from '../../domain/verse-id';
import { SpeechControls, useSpeechPlayback } from '../speech';

interface ReaderToolbarProps extends ChapterLocation {
  verses: readonly ChapterVerse[];
  position: PositionTracker;
  /** Receives null when playback stops. */
  onSpokenVerseChange: (verseId: number | null) => void;
}

export const ReaderToolbar = memo(function ReaderToolbar({
  bookId,
  chapter,
  verses,
  position,
  onSpokenVerseChange,
}: ReaderToolbarProps): ReactElement {
  const playback = useSpeechPlayback(verses);
  const { currentVerseId } = playback;
  useLayoutEffect(() => onSpokenVerseChange(currentVerseId), [currentVerseId, onSpokenVerseChange]);
  return (
    <FloatingToolbar>
      {playback.status === 'idle' ? (
        <ChapterControls
          location={{ bookId, chapter }}
          onListenPress={() => playback.playFromVerse(position.getTopVerseId())}
        />
      ) : (
        <SpeechControls playback={playback} />
      )}
    </FloatingToolbar>
  );
});
