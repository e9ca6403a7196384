import { isEqual } from 'es-toolkit/predicate/isEqual';
import { assign, emit, setup } from 'xstate';

import { checkVoice, holdWakeLock, speakUtterance, type UtteranceEvent } from './speech-actors';
import { findNextVerse, findPreviousVerse, findStartVerse, type SpokenVerse } from '../../domain/speech';
import type { SpeechEngine } from '../../services/speech-engine';
import type { WakeLock } from '../../services/wake-lock';

export type SpeechFailure = 'no-voice' | 'engine-error';

interface SpeechInput {
  speechEngine: SpeechEngine;
  wakeLock: WakeLock;
  rate: number;
}

interface SpeechContext extends SpeechInput {
  verses: readonly SpokenVerse[];
  /** An element of `verses`. Null only in the idle state. */
  currentVerse: SpokenVerse | null;
}

type SpeechEvent =
  | { type: 'PLAY'; verseId: number }
  | { type: 'PAUSE' }
  | { type: 'RESUME' }
  | { type: 'PREVIOUS' }
  | { type: 'NEXT' }
  | { type: 'STOP' }
  | { type: 'SET_RATE'; rate: number }
  | { type: 'SET_VERSES'; verses: readonly SpokenVerse[] }
  | UtteranceEvent;

interface SpeechMachineTypes {
  input: SpeechInput;
  context: SpeechContext;
  events: SpeechEvent;
  emitted: { type: 'failed'; failure: SpeechFailure };
}

export const speechMachine = setup({
  types: {} as SpeechMachineTypes,
  actors: { checkVoice, holdWakeLock, speakUtterance },
  guards: {
    hasNextVerse: ({ context }) => findNextVerse(context.verses, context.currentVerse) !== null,
  },
  actions: {
    selectNextVerse: assign({ currentVerse: ({ context }) => findNextVerse(context.verses, context.currentVerse) }),
    selectPreviousVerse: assign({
      currentVerse: ({ context }) => findPreviousVerse(context.verses, context.currentVerse) ?? context.currentVerse,
    }),
  },
}).createMachine({
  id: 'speech',
  context: ({ input }) => ({ ...input, verses: [], currentVerse: null }),
  initial: 'idle',
  on: {
    PLAY: {
      guard: ({ context, event }) => findStartVerse(context.verses, event.verseId) !== null,
      target: '.playing',
      actions: assign({ currentVerse: ({ context, event }) => findStartVerse(context.verses, event.verseId) }),
    },
    STOP: '.idle',
    PREVIOUS: { actions: 'selectPreviousVerse' },
    NEXT: { guard: 'hasNextVerse', actions: 'selectNextVerse' },
    SET_RATE: { actions: assign({ rate: ({ event }) => event.rate }) },
    SET_VERSES: {
      guard: ({ context, event }) => !isEqual(context.verses, event.verses),
      target: '.idle',
      actions: assign({ verses: ({ event }) => event.verses }),
    },
  },
  states: {
    idle: { entry: assign({ currentVerse: null }) },

    playing: {
      invoke: { src: 'holdWakeLock', input: ({ context }) => context.wakeLock },
      // expo-speech has no pause() on Android, so PAUSE stops the utterance and keeps currentVerse.
      on: { PAUSE: 'paused' },
      initial: 'checkingVoice',
      states: {
        checkingVoice: {
          invoke: {
            src: 'checkVoice',
            input: ({ context }) => context.speechEngine,
            onDone: [
              { guard: ({ event }) => event.output, target: 'speaking' },
              { target: '#speech.idle', actions: emit({ type: 'failed', failure: 'no-voice' }) },
            ],
          },
        },

        // Each re-entry stops the current utterance and starts a new one.
        speaking: {
          invoke: {
            src: 'speakUtterance',
            input: ({ context: { speechEngine, currentVerse, rate } }) => {
              if (!currentVerse) throw new Error('currentVerse must be set in the speaking state');
              return { speechEngine, text: currentVerse.text, rate };
            },
          },
          on: {
            UTTERANCE_DONE: [
              { guard: 'hasNextVerse', target: 'speaking', reenter: true, actions: 'selectNextVerse' },
              { target: '#speech.idle' },
            ],
            UTTERANCE_FAILED: { target: '#speech.paused', actions: emit({ type: 'failed', failure: 'engine-error' }) },
            PREVIOUS: { target: 'speaking', reenter: true, actions: 'selectPreviousVerse' },
            NEXT: { guard: 'hasNextVerse', target: 'speaking', reenter: true, actions: 'selectNextVerse' },
            SET_RATE: { target: 'speaking', reenter: true, actions: assign({ rate: ({ event }) => event.rate }) },
          },
        },
      },
    },

    paused: { on: { RESUME: 'playing' } },
  },
});
