import type {DevicePlatform} from '../devicePlatform';
import {createAppInfo} from './appInfo';
import {createAppStateMonitor} from './appState';
import {datePicker} from './datePicker';
import {createFeedback} from './feedback';
import {filePicker} from './filePicker';
import {createImagePicker} from './imagePicker';
import {createKeyValueStorage} from './keyValueStorage';
import {links} from './links';
import {NativeCamera} from './NativeCamera';
import {createNetworkMonitor} from './network';
import {permissions} from './permissions';
import {createPrinterTransport} from './printer/createPrinterTransport';
import {sharing} from './sharing';
import {createTokenStorage} from './tokenStorage';

export function createNativePlatform(): DevicePlatform {
  return {
    appInfo: createAppInfo(),
    appState: createAppStateMonitor(),
    Camera: NativeCamera,
    datePicker,
    feedback: createFeedback(),
    filePicker,
    imagePicker: createImagePicker(permissions),
    links,
    network: createNetworkMonitor(),
    permissions,
    printer: createPrinterTransport(),
    sharing,
    storage: createKeyValueStorage('packrun'),
    // The install marker has its own database, so that clearing `storage` keeps the session.
    tokenStorage: createTokenStorage(createKeyValueStorage('packrun_install')),
  };
}
