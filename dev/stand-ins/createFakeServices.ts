import type { DeviceServices } from '../../src/shared/services/DeviceServices';
import type { Network } from '../../src/shared/services/Network';
import { fakeDocumentPicker } from './fakeDocumentPicker';
import { FakeFileShareService } from './FakeFileShareService';
import { fakeDateTimePicker } from './FakeDateTimePicker';
import { FakeAlertPlayer } from './FakeAlertPlayer';
import { createFakeListCache } from './FakeListCache';
import { FakePowerService } from './FakePowerService';
import { FakePushService } from './FakePushService';
import { fakeImagePicker } from './fakeImagePicker';
import { fakeTextSharing } from './fakeTextSharing';
import {
  createFakePreferenceStorage,
  createFakeTokenStorage,
  type KeyValueBackend,
} from './KeyValueStorage';

/** Returns stand-ins for the phone's services, for the preview and for component tests. They touch the DOM only when called. */
export function createFakeServices(
  network: Network,
  backend: KeyValueBackend,
  locale = 'en-US',
): DeviceServices {
  return {
    dateTimePicker: fakeDateTimePicker,
    imagePicker: fakeImagePicker,
    network,
    documentPicker: fakeDocumentPicker,
    fileShare: new FakeFileShareService(),
    getDeviceLocale: () => locale,
    alertPlayer: new FakeAlertPlayer(),
    listCache: createFakeListCache(backend),
    power: new FakePowerService(),
    push: new FakePushService(),
    preferences: createFakePreferenceStorage(backend),
    textSharing: fakeTextSharing,
    tokenStorage: createFakeTokenStorage(backend),
  };
}
