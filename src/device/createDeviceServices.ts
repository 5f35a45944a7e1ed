import { createXhrNetwork } from '../shared/api/xhrNetwork';
import type { DeviceServices } from '../shared/services/DeviceServices';
import { EncryptedTokenStorage } from './EncryptedTokenStorage';
import { RealmPreferenceStorage } from './RealmPreferenceStorage';

export function createDeviceServices(apiUrl: string): DeviceServices {
  const preferences = new RealmPreferenceStorage();
  return {
    network: createXhrNetwork(apiUrl),
    preferences,
    tokenStorage: new EncryptedTokenStorage(preferences),
  };
}
