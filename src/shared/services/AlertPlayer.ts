/** Plays the order alert, also while the phone is set to silent. */
export interface AlertPlayer {
  setLooping(isLooping: boolean): void;
  /** Does nothing while the alert is looping. Resolves to false if the sound could not be loaded. */
  playOnce(): Promise<boolean>;
}
