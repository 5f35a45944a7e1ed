import type { DateTimePickerService } from './DateTimePickerService';
import type { DocumentPicker } from './DocumentPicker';
import type { FileShareService } from './FileShareService';
import type { AlertPlayer } from './AlertPlayer';
import type { ListCache } from './ListCache';
import type { ImagePicker } from './ImagePicker';
import type { Network } from './Network';
import type { PowerService } from './PowerService';
import type { PreferenceStorage } from './PreferenceStorage';
import type { PushService } from './PushService';
import type { TextSharing } from './TextSharing';
import type { TokenStorage } from './TokenStorage';

/** Everything that an entry point hands to App. */
export interface DeviceServices {
  dateTimePicker: DateTimePickerService;
  documentPicker: DocumentPicker;
  fileShare: FileShareService;
  /** Returns a BCP 47 tag, such as es-MX. */
  getDeviceLocale: () => string;
  alertPlayer: AlertPlayer;
  listCache: ListCache;
  imagePicker: ImagePicker;
  network: Network;
  power: PowerService;
  push: PushService;
  preferences: PreferenceStorage;
  textSharing: TextSharing;
  tokenStorage: TokenStorage;
}
