import { memo, type ReactElement } from 'react';

import { ChapterControls } from './chapter-controls';
import { FloatingToolbar } from './floating-toolbar';
import type { PositionTracker } from './use-position-tracker';
import type { ChapterLocation } from '../../domain/verse-id';
import { SpeechControls, type SpeechPlayback } from '../speech';

interface ReaderToolbarProps extends ChapterLocation {
  playback: SpeechPlayback;
  position: PositionTracker;
}

export const ReaderToolbar = memo(function ReaderToolbar({
  bookId,
  chapter,
  playback,
  position,
}: ReaderToolbarProps): ReactElement {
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
