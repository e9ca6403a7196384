import { getAvailableVoicesAsync, speak, stop, VoiceQuality, type Voice } from 'expo-speech';

import { selectByPlatform } from './support/select-by-platform';
import { speechEngine } from '../../src/native/speech-engine';

jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const UTTERANCE = { text: 'Jesus wept.', rate: 1, onDone: jest.fn(), onError: jest.fn() };

afterEach(() => {
  jest.useRealTimers();
});

function createVoice(language: string): Voice {
  return { identifier: language, name: language, quality: VoiceQuality.Default, language };
}

it.each([
  { languages: ['de-DE', 'en-GB'], expected: true },
  { languages: ['de-DE'], expected: false },
  { languages: [], expected: false },
])('resolves hasVoice to $expected for the languages $languages', async ({ languages, expected }) => {
  jest.mocked(getAvailableVoicesAsync).mockResolvedValue(languages.map(createVoice));

  expect(await speechEngine.hasVoice()).toBe(expected);
});

it('resolves hasVoice to false when the voice query rejects', async () => {
  jest.mocked(getAvailableVoicesAsync).mockRejectedValue(new Error('Unable to get voices'));

  expect(await speechEngine.hasVoice()).toBe(false);
});

it('resolves hasVoice to false when the voice query is unanswered for 10 seconds', async () => {
  jest.useFakeTimers();
  jest.mocked(getAvailableVoicesAsync).mockReturnValue(new Promise(() => {}));

  const result = speechEngine.hasVoice();
  jest.advanceTimersByTime(10_000);

  expect(await result).toBe(false);
});

it('speaks English outside the application audio session', () => {
  speechEngine.speakUtterance(UTTERANCE);

  expect(speak).toHaveBeenLastCalledWith('Jesus wept.', {
    language: 'en',
    rate: 1,
    useApplicationAudioSession: false,
    onDone: UTTERANCE.onDone,
    onError: UTTERANCE.onError,
    onStopped: expect.any(Function),
  });
});

it('reports a stopped utterance as an error', () => {
  const onError = jest.fn();
  speechEngine.speakUtterance({ ...UTTERANCE, onError });

  jest.mocked(speak).mock.lastCall?.[1]?.onStopped?.();

  expect(onError).toHaveBeenCalledWith(new Error('The utterance was stopped before its end'));
});

it.each([
  { rate: 0.5, ios: 0.5, android: 0.5 },
  { rate: 1.6, ios: 1.2, android: 1.6 },
  { rate: 2, ios: 1.333, android: 2 },
])('passes rate $rate as $ios on iOS and $android on Android', ({ rate, ...expectedRates }) => {
  speechEngine.speakUtterance({ ...UTTERANCE, rate });

  expect(jest.mocked(speak).mock.lastCall?.[1]?.rate).toBeCloseTo(selectByPlatform(expectedRates));
});

it('stops speech', async () => {
  await speechEngine.stopSpeech();

  expect(stop).toHaveBeenCalledTimes(1);
});
