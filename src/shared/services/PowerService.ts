/** Keeps the device awake enough to receive orders. */
export interface PowerService {
  /** False where the system suspends an app that is not on screen. */
  supportsBackground: boolean;
  /** Keeps the app running in the background, under a permanent notification. Call it in the foreground. */
  startBackgroundService(notification: {
    title: string;
    body: string;
  }): Promise<void>;
  stopBackgroundService(): Promise<void>;
  /** Reports whether the system may cut the app's network to save battery. */
  isBatteryOptimized(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
}
