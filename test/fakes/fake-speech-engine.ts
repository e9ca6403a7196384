import type { SpeechEngine, Utterance } from '../../src/services/speech-engine';

export class FakeSpeechEngine implements SpeechEngine {
  isVoiceInstalled = true;
  /** Every utterance so far, including stopped ones. */
  readonly utterances: Utterance[] = [];
  activeUtterance: Utterance | null = null;

  async hasVoice() {
    return this.isVoiceInstalled;
  }

  speakUtterance(utterance: Utterance) {
    this.utterances.push(utterance);
    this.activeUtterance = utterance;
  }

  async stopSpeech() {
    this.activeUtterance = null;
  }

  finishUtterance() {
    const utterance = this.activeUtterance;
    if (!utterance) throw new Error('finishUtterance requires an activeUtterance');
    this.activeUtterance = null;
    utterance.onDone();
  }
}
