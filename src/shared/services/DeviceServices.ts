import type { DateTimePickerService } from './DateTimePickerService';
import type { FileShareService } from './FileShareService';
import type { Network } from './Network';
import type { PreferenceStorage } from './PreferenceStorage';
import type { TokenStorage } from './TokenStorage';

/** Everything that an entry point hands to App. */
export interface DeviceServices {
  dateTimePicker: DateTimePickerService;
  fileShare: FileShareService;
  network: Network;
  preferences: PreferenceStorage;
  tokenStorage: TokenStorage;
}
