export { SpeechControls } from './speech-controls';
export { SpeechRateRow } from './speech-rate-row';
export { useSpeechPlayback, type SpeechPlayback } from './use-speech-playback';
