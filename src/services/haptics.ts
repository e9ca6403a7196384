export interface Haptics {
  /** Confirms a save or a completion. Does nothing on a device without haptics. */
  playLightImpact(): void;
}
