import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import { i18n } from '../shared/i18n';
import type { PowerService } from '../shared/services/PowerService';

const CHANNEL_ID = 'connection-v1';

/** Construct it in the entry file, because notifee needs the service's task before the service starts. */
export class NativePowerService implements PowerService {
  readonly supportsBackground = Platform.OS === 'android';
  private finishTask?: () => void;

  constructor() {
    // React Native runs JavaScript timers in the background only while a headless task, such as this one, is pending.
    notifee.registerForegroundService(
      () =>
        new Promise(resolve => {
          this.finishTask = resolve;
        }),
    );
  }

  async startBackgroundService({
    title,
    body,
  }: {
    title: string;
    body: string;
  }): Promise<void> {
    if (!this.supportsBackground) {
      return;
    }
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: i18n.t('alerts.channels.connection'),
      importance: AndroidImportance.LOW,
      badge: false,
    });
    await notifee.displayNotification({
      id: 'connection',
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MANIFEST,
        ],
        ongoing: true,
        autoCancel: false,
      },
    });
  }

  async stopBackgroundService(): Promise<void> {
    this.finishTask?.();
    await notifee.stopForegroundService();
  }

  isBatteryOptimized(): Promise<boolean> {
    return notifee.isBatteryOptimizationEnabled();
  }

  openBatterySettings(): Promise<void> {
    return notifee.openBatteryOptimizationSettings();
  }

  setKeepAwake(isEnabled: boolean): void {
    if (isEnabled) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  }
}
