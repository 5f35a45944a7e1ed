import notifee from '@notifee/react-native';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import { NativePowerService } from './NativePowerService';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const TEXT = { title: 'Listening for orders', body: 'Green Corner Market' };
const library = jest.mocked(notifee);

function createService(platformName: 'android' | 'ios') {
  const platform = jest.replaceProperty(Platform, 'OS', platformName);
  const service = new NativePowerService();
  platform.restore();
  return service;
}

beforeEach(() => jest.clearAllMocks());

test('on Android the service runs under a permanent notification', async () => {
  await createService('android').startBackgroundService(TEXT);

  expect(library.displayNotification.mock.lastCall![0]).toMatchObject({
    ...TEXT,
    android: { asForegroundService: true, ongoing: true },
  });
});

test('on iOS no notification claims that the app is listening', async () => {
  await createService('ios').startBackgroundService(TEXT);

  expect(library.displayNotification).not.toHaveBeenCalled();
});

test('stopping the service ends its headless task', async () => {
  const service = createService('android');
  const task = library.registerForegroundService.mock.lastCall![0]({});

  await service.stopBackgroundService();

  await expect(task).resolves.toBeUndefined();
  expect(library.stopForegroundService).toHaveBeenCalled();
});

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('setKeepAwake(%s) calls the library', (isEnabled, expectedCall) => {
  createService('ios').setKeepAwake(isEnabled);

  expect(expectedCall).toHaveBeenCalledTimes(1);
});
