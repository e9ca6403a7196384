export interface Utterance {
  text: string;
  /** A multiple of the normal speaking speed, from 0.5 to 2. */
  rate: number;
  onDone: () => void;
  onError: (error: Error) => void;
}

export interface SpeechEngine {
  /** Resolves to false when the device has no usable voice or its engine fails to start. Never rejects. */
  hasVoice(): Promise<boolean>;
  /** Queues `utterance`. Its callbacks can still arrive after `stopSpeech`. */
  speakUtterance(utterance: Utterance): void;
  stopSpeech(): Promise<void>;
}
