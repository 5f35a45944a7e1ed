import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import {
  createFakePreferenceStorage,
  createMemoryBackend,
} from '../../dev/stand-ins/KeyValueStorage';
import type { PushMessage } from '../shared/api/schema.generated';
import { NotifeePushService } from './NotifeePushService';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const MESSAGE: PushMessage = {
  id: 'message-1',
  kind: 'new_order',
  orderId: 'order-1',
};
const NOTIFICATION = {
  id: 'message-1',
  data: { message: JSON.stringify(MESSAGE) },
};
const library = jest.mocked(notifee);

function createService(backend = createMemoryBackend()) {
  return new NotifeePushService(createFakePreferenceStorage(backend));
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [AuthorizationStatus.AUTHORIZED, false, 'granted'],
  [AuthorizationStatus.AUTHORIZED, true, 'denied'],
  [AuthorizationStatus.DENIED, false, 'denied'],
  [AuthorizationStatus.NOT_DETERMINED, false, 'denied'],
])(
  'status %d with isChannelBlocked %s is %s',
  async (authorizationStatus, isChannelBlocked, expected) => {
    library.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus,
    } as NotificationSettings);
    library.isChannelBlocked.mockResolvedValue(isChannelBlocked);

    expect(await createService().getPermission()).toBe(expected);
  },
);

test('the token is the same after a restart', async () => {
  const backend = createMemoryBackend();
  const token = await createService(backend).getToken();

  expect(token).toMatch(/^.{16,512}$/);
  expect(await createService(backend).getToken()).toBe(token);
});

test('a notification uses the high-importance channel with the alert sound, and opens the app', async () => {
  await createService().showNotification({
    message: MESSAGE,
    title: 'New order',
    body: 'Accept it',
  });

  expect(library.createChannel.mock.lastCall![0]).toMatchObject({
    id: 'orders-v1',
    importance: 4,
    sound: 'order_alert',
  });
  expect(library.displayNotification.mock.lastCall![0]).toMatchObject({
    ...NOTIFICATION,
    android: { channelId: 'orders-v1', pressAction: { id: 'default' } },
  });
});

test('a press before the first listener is reported once', async () => {
  const service = createService();
  await library.onBackgroundEvent.mock.lastCall![0]({
    type: EventType.PRESS,
    detail: { notification: NOTIFICATION },
  });
  const listener = jest.fn();

  service.onOpen(listener)();
  service.onOpen(listener);

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test('dismissing a notification opens nothing', () => {
  const listener = jest.fn();
  createService().onOpen(listener);

  library.onForegroundEvent.mock.lastCall![0]({
    type: EventType.DISMISSED,
    detail: { notification: NOTIFICATION },
  });

  expect(listener).not.toHaveBeenCalled();
});

test('on Android the notification that launched the app is reported', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  library.getInitialNotification.mockResolvedValueOnce({
    notification: NOTIFICATION,
    pressAction: { id: 'default' },
  });

  expect(await new Promise(resolve => createService().onOpen(resolve))).toEqual(
    MESSAGE,
  );
  platform.restore();
});

test('cancelling every message spares the notification of the foreground service', async () => {
  library.getDisplayedNotifications.mockResolvedValueOnce(
    [{ id: 'connection' }, NOTIFICATION].map(notification => ({
      notification,
      trigger: { type: 0, timestamp: 0 },
    })),
  );

  await createService().cancelNotifications(() => true);

  expect(library.cancelDisplayedNotification.mock.calls).toEqual([
    ['message-1'],
  ]);
});

test('on iOS the settings open through Linking', async () => {
  await createService().openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
