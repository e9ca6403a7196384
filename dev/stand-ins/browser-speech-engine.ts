import type { SpeechEngine, Utterance } from '../../src/services/speech-engine';

const SILENT_CHARACTER_DURATION_MS = 65;

/** Uses the Web Speech API. In a browser with no voices, it stays silent for as long as the text takes to say. */
export class BrowserSpeechEngine implements SpeechEngine {
  isVoiceInstalled = true;
  private silenceTimeout: number | undefined;

  constructor() {
    // Chromium starts to load its voices on the first call.
    speechSynthesis.getVoices();
  }

  async hasVoice(): Promise<boolean> {
    return this.isVoiceInstalled;
  }

  speakUtterance({ text, rate, onDone, onError }: Utterance): void {
    if (speechSynthesis.getVoices().length === 0) {
      this.silenceTimeout = window.setTimeout(onDone, (text.length * SILENT_CHARACTER_DURATION_MS) / rate);
      return;
    }
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = 'en';
    utterance.rate = rate;
    utterance.addEventListener('end', onDone);
    utterance.addEventListener('error', (event) => onError(new Error(`Speech synthesis failed: ${event.error}`)));
    speechSynthesis.speak(utterance);
  }

  async stopSpeech(): Promise<void> {
    clearTimeout(this.silenceTimeout);
    speechSynthesis.cancel();
  }
}
