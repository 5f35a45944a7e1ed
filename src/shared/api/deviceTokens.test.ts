import {
  createFakePreferenceStorage,
  createMemoryBackend,
} from '../../../dev/stand-ins/KeyValueStorage';
import { listDeviceTokens, saveDeviceToken } from './deviceTokens';

test('a later sign-in replaces only its own account’s token', () => {
  const preferences = createFakePreferenceStorage(createMemoryBackend());
  saveDeviceToken(preferences, {
    account: { id: 'maria' },
    deviceToken: 'maria-1',
  });
  saveDeviceToken(preferences, {
    account: { id: 'jonas' },
    deviceToken: 'jonas-1',
  });

  saveDeviceToken(preferences, {
    account: { id: 'maria' },
    deviceToken: 'maria-2',
  });

  expect(listDeviceTokens(preferences)).toEqual(['maria-2', 'jonas-1']);
});

test('the 21st account evicts the oldest token', () => {
  const preferences = createFakePreferenceStorage(createMemoryBackend());

  for (let index = 0; index < 21; index++) {
    saveDeviceToken(preferences, {
      account: { id: `account-${index}` },
      deviceToken: `token-${index}`,
    });
  }

  expect(listDeviceTokens(preferences)).toHaveLength(20);
  expect(listDeviceTokens(preferences)).not.toContain('token-0');
});
