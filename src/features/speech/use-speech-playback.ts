import { useActorRef, useSelector } from '@xstate/react';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import type { SnapshotFrom } from 'xstate';

import { speechMachine, type SpeechFailure } from './speech-machine';
import { useSetting } from '../../data/settings/settings-queries';
import type { SpokenVerse } from '../../domain/speech';
import { useServices } from '../../services/services-context';
import { useAppStateChange } from '../../services/use-app-state-change';
import { useShowToast } from '../../ui/toast';

export type SpeechStatus = 'idle' | 'playing' | 'paused';

/** The functions keep their identity between renders. */
export interface SpeechPlayback {
  status: SpeechStatus;
  /** Null while `status` is idle. */
  currentVerseId: number | null;
  hasNextVerse: boolean;
  playFromVerse: (verseId: number) => void;
  pausePlayback: () => void;
  /** Continues from the start of the current verse. */
  resumePlayback: () => void;
  /** On the first verse, restarts that verse. */
  skipToPreviousVerse: () => void;
  skipToNextVerse: () => void;
  stopPlayback: () => void;
}

/** A rate change restarts the current verse, so one drag of the slider must count as one change. */
const RATE_DEBOUNCE_MS = 300;

const FAILURE_MESSAGES: Record<SpeechFailure, string> = {
  'no-voice': 'Speech unavailable on this device',
  'engine-error': 'Couldn’t read this verse aloud. Please try again.',
};

/**
 * Reads `verses` aloud one at a time, at the stored speech rate. Playback stops when the calling screen loses focus or
 * unmounts, or when the content of `verses` changes. It pauses when the app moves to the background.
 */
export function useSpeechPlayback(verses: readonly SpokenVerse[]): SpeechPlayback {
  const { speechEngine, wakeLock } = useServices();
  const showToast = useShowToast();
  const [rate] = useDebounce(useSetting('speechRate'), RATE_DEBOUNCE_MS);
  const actor = useActorRef(speechMachine, { input: { speechEngine, wakeLock, rate } });
  const status = useSelector(actor, getStatus);
  const currentVerseId = useSelector(actor, ({ context }) => context.currentVerse?.id ?? null);
  const hasNextVerse = useSelector(actor, (snapshot) => snapshot.can({ type: 'NEXT' }));

  const commands = useMemo(
    () => ({
      playFromVerse: (verseId: number) => actor.send({ type: 'PLAY', verseId }),
      pausePlayback: () => actor.send({ type: 'PAUSE' }),
      resumePlayback: () => actor.send({ type: 'RESUME' }),
      skipToPreviousVerse: () => actor.send({ type: 'PREVIOUS' }),
      skipToNextVerse: () => actor.send({ type: 'NEXT' }),
      stopPlayback: () => actor.send({ type: 'STOP' }),
    }),
    [actor],
  );

  useEffect(() => actor.send({ type: 'SET_VERSES', verses }), [actor, verses]);
  useEffect(() => actor.send({ type: 'SET_RATE', rate }), [actor, rate]);
  useEffect(() => {
    const subscription = actor.on('failed', ({ failure }) => showToast({ message: FAILURE_MESSAGES[failure] }));
    return () => subscription.unsubscribe();
  }, [actor, showToast]);

  // The effect returns stopPlayback as its cleanup, which runs on blur.
  useFocusEffect(useCallback(() => commands.stopPlayback, [commands]));
  useAppStateChange((appState) => {
    if (appState === 'background') commands.pausePlayback();
  });

  return useMemo(
    () => ({ status, currentVerseId, hasNextVerse, ...commands }),
    [status, currentVerseId, hasNextVerse, commands],
  );
}

function getStatus(snapshot: SnapshotFrom<typeof speechMachine>): SpeechStatus {
  if (snapshot.matches('playing')) return 'playing';
  return snapshot.matches('paused') ? 'paused' : 'idle';
}
