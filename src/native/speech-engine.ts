import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechEngine } from '../services/speech-engine';

/** Android passes this value to `Locale(language)`, which does not parse a region such as "en-US". */
const LANGUAGE = 'en';

/** An estimate of AVSpeechUtterance's maximum speed, as a multiple of normal. expo-speech reaches it at `rate` 2. */
const IOS_MAX_SPEED = 4;

/** Android never answers a voice query when its engine was shut down before it finished starting. */
const VOICE_QUERY_TIMEOUT_MS = 10_000;

function getPlatformRate(rate: number): number {
  if (Platform.OS !== 'ios' || rate <= 1) return rate;
  return 1 + (rate - 1) / (IOS_MAX_SPEED - 1);
}

export const speechEngine: SpeechEngine = {
  async hasVoice() {
    try {
      const voices = await withTimeout(getAvailableVoicesAsync, VOICE_QUERY_TIMEOUT_MS);
      return voices.some((voice) => voice.language.startsWith(LANGUAGE));
    } catch {
      // Android rejects when its text-to-speech engine cannot list voices.
      return false;
    }
  },
  speakUtterance({ text, rate, onDone, onError }) {
    speak(text, {
      language: LANGUAGE,
      rate: getPlatformRate(rate),
      // The iOS silent switch mutes the application's default audio session.
      useApplicationAudioSession: false,
      onDone,
      onError,
      // The system can also stop an utterance, which would otherwise leave playback waiting for onDone.
      onStopped: () => onError(new Error('The utterance was stopped before its end')),
    });
  },
  stopSpeech: () => stop(),
};
