import type {AppInfo} from './appInfo';
import type {AppStateMonitor} from './appState';
import type {BarcodeCamera} from './camera';
import type {Feedback} from './feedback';
import type {Links} from './links';
import type {NetworkMonitor} from './network';
import type {Permissions} from './permissions';
import type {DatePicker, FilePicker, ImagePicker} from './pickers';
import type {PrinterTransport} from './printer';
import type {Sharing} from './sharing';
import type {KeyValueStorage, TokenStorage} from './storage';

/** Every device capability that the app uses. The entry point supplies the implementation. */
export interface DevicePlatform {
  appInfo: AppInfo;
  appState: AppStateMonitor;
  Camera: BarcodeCamera;
  datePicker: DatePicker;
  feedback: Feedback;
  filePicker: FilePicker;
  imagePicker: ImagePicker;
  links: Links;
  network: NetworkMonitor;
  permissions: Permissions;
  printer: PrinterTransport;
  sharing: Sharing;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
}
