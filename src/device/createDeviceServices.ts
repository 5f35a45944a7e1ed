import { createXhrNetwork } from '../shared/api/xhrNetwork';
import type { DeviceServices } from '../shared/services/DeviceServices';
import { EncryptedTokenStorage } from './EncryptedTokenStorage';
import { getDeviceLocale } from './getDeviceLocale';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { NativeFileShareService } from './NativeFileShareService';
import { nativeDateTimePicker } from './NativeDateTimePicker';
import { NativeAlertPlayer } from './NativeAlertPlayer';
import { NativePowerService } from './NativePowerService';
import { NotifeePushService } from './NotifeePushService';
import { RealmListCache } from './RealmListCache';
import { nativeImagePicker } from './nativeImagePicker';
import { RealmPreferenceStorage } from './RealmPreferenceStorage';
import { systemTextSharing } from './systemTextSharing';

export function createDeviceServices(apiUrl: string): DeviceServices {
  const preferences = new RealmPreferenceStorage();
  return {
    dateTimePicker: nativeDateTimePicker,
    imagePicker: nativeImagePicker,
    network: createXhrNetwork(apiUrl),
    documentPicker: nativeDocumentPicker,
    fileShare: new NativeFileShareService(),
    getDeviceLocale,
    alertPlayer: new NativeAlertPlayer(),
    listCache: new RealmListCache(),
    power: new NativePowerService(),
    push: new NotifeePushService(preferences),
    preferences,
    textSharing: systemTextSharing,
    tokenStorage: new EncryptedTokenStorage(preferences),
  };
}
