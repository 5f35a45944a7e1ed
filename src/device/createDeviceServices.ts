import { createXhrNetwork } from '../shared/api/xhrNetwork';
import type { DeviceServices } from '../shared/services/DeviceServices';
import { EncryptedTokenStorage } from './EncryptedTokenStorage';
import { NativeFileShareService } from './NativeFileShareService';
import { nativeDateTimePicker } from './NativeDateTimePicker';
import { RealmPreferenceStorage } from './RealmPreferenceStorage';

export function createDeviceServices(apiUrl: string): DeviceServices {
  const preferences = new RealmPreferenceStorage();
  return {
    dateTimePicker: nativeDateTimePicker,
    network: createXhrNetwork(apiUrl),
    fileShare: new NativeFileShareService(),
    preferences,
    tokenStorage: new EncryptedTokenStorage(preferences),
  };
}
