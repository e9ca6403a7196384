import { fromCallback, fromPromise, type EventObject } from 'xstate';

import type { SpeechEngine } from '../../services/speech-engine';
import type { WakeLock } from '../../services/wake-lock';

export type UtteranceEvent = { type: 'UTTERANCE_DONE' } | { type: 'UTTERANCE_FAILED' };

interface UtteranceInput {
  speechEngine: SpeechEngine;
  text: string;
  rate: number;
}

export const checkVoice = fromPromise<boolean, SpeechEngine>(({ input: speechEngine }) => speechEngine.hasVoice());

export const holdWakeLock = fromCallback<EventObject, WakeLock>(({ input: wakeLock }) => wakeLock.acquireLock());

/** XState discards `sendBack` from a stopped actor, so a late callback of a stopped utterance has no effect. */
export const speakUtterance = fromCallback<EventObject, UtteranceInput>(({ input, sendBack }) => {
  const { speechEngine, text, rate } = input;
  let hasEnded = false;

  function reportEnd(event: UtteranceEvent): void {
    hasEnded = true;
    sendBack(event);
  }

  speechEngine.speakUtterance({
    text,
    rate,
    onDone: () => reportEnd({ type: 'UTTERANCE_DONE' }),
    onError: () => reportEnd({ type: 'UTTERANCE_FAILED' }),
  });

  // Native calls run in order, so the next utterance does not need to await stopSpeech.
  return () => {
    if (!hasEnded) speechEngine.stopSpeech().catch(console.warn);
  };
});
