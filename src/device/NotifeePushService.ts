import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { nanoid } from '@reduxjs/toolkit';
import { Linking, Platform } from 'react-native';
import type { PushMessage } from '../shared/api/schema.generated';
import { i18n } from '../shared/i18n';
import type { PreferenceStorage } from '../shared/services/PreferenceStorage';
import { PushEvents } from '../shared/services/PushEvents';
import type {
  PushPermission,
  PushService,
  SystemNotification,
} from '../shared/services/PushService';

/** Android never changes the sound or importance of an existing channel, so a change of either needs a new ID. */
const CHANNEL_ID = 'orders-v1';
const TOKEN_KEY = 'pushToken';

function parseMessage(
  notification: Notification | undefined,
): PushMessage | undefined {
  const encodedMessage = notification?.data?.message;
  return typeof encodedMessage === 'string'
    ? JSON.parse(encodedMessage)
    : undefined;
}

async function toPermission({
  authorizationStatus,
}: NotificationSettings): Promise<PushPermission> {
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID))
    ? 'granted'
    : 'denied';
}

/** Construct it in the entry file, because notifee needs its background handler before the first render. */
export class NotifeePushService extends PushEvents implements PushService {
  private hasReadInitialNotification = false;

  constructor(private readonly preferences: PreferenceStorage) {
    super();
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(async event => this.handleEvent(event));
  }

  async requestPermission(): Promise<PushPermission> {
    return toPermission(await notifee.requestPermission());
  }

  async getPermission(): Promise<PushPermission> {
    return toPermission(await notifee.getNotificationSettings());
  }

  /** notifee's own call does nothing on iOS. */
  openSettings(): Promise<void> {
    return Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings();
  }

  /** The token names this installation. It is no secret: the server delivers only to the session that saved it. */
  async getToken(): Promise<string> {
    const token = this.preferences.getValue(TOKEN_KEY) ?? nanoid();
    this.preferences.setValue(TOKEN_KEY, token);
    return token;
  }

  override onOpen(listener: (message: PushMessage) => void): () => void {
    // iOS reports the tap that launched the app as an ordinary event.
    if (Platform.OS === 'android' && !this.hasReadInitialNotification) {
      this.hasReadInitialNotification = true;
      notifee
        .getInitialNotification()
        .then(initial => this.reportPress(initial?.notification));
    }
    return super.onOpen(listener);
  }

  async showNotification({
    message,
    title,
    body,
  }: SystemNotification): Promise<void> {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: i18n.t('alerts.channels.orders'),
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      sound: 'order_alert',
    });
    await notifee.displayNotification({
      id: message.id,
      title,
      body,
      data: { message: JSON.stringify(message) },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        // Android 7 has no channels, and reads these two from the notification.
        importance: AndroidImportance.HIGH,
        sound: 'order_alert',
      },
      ios: { sound: 'order_alert.wav' },
    });
  }

  async cancelNotifications(
    shouldCancel: (message: PushMessage) => boolean,
  ): Promise<void> {
    for (const { notification } of await notifee.getDisplayedNotifications()) {
      const message = parseMessage(notification);
      if (message && shouldCancel(message)) {
        await notifee.cancelDisplayedNotification(message.id);
      }
    }
  }

  private handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      this.reportPress(detail.notification);
    }
  }

  private reportPress(notification: Notification | undefined): void {
    const message = parseMessage(notification);
    if (message) {
      this.reportOpen(message);
    }
  }
}
