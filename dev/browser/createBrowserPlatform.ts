import {createEmitter} from '../../src/platform';
import {createFakePlatform} from '../fakes/createFakePlatform';
import {withCameraImage} from '../fakes/withCameraImage';
import type {DeviceOutput, PreviewPlatform} from '../previewPlatform';
import {browserDatePicker} from './browserDatePicker';
import {browserFilePicker} from './browserFilePicker';
import {createBrowserImagePicker} from './browserImagePicker';
import {createBrowserSharing} from './browserSharing';
import {createBrowserStorage, createBrowserTokenStorage} from './browserStorage';
import {restorePhoneState} from './phoneState';

/** The fake devices, with the browser's own storage, pickers and downloads. */
export function createBrowserPlatform(): PreviewPlatform {
  const fakes = createFakePlatform();
  const phoneId = restorePhoneState(fakes);
  const outputs = createEmitter<DeviceOutput>();

  return {
    ...fakes,
    outputs,
    appInfo: {...fakes.appInfo, defaultServerUrl: location.origin},
    Camera: withCameraImage(fakes.Camera),
    datePicker: browserDatePicker,
    filePicker: browserFilePicker,
    imagePicker: createBrowserImagePicker(fakes.permissions),
    sharing: createBrowserSharing(fakes.sharing, outputs),
    storage: createBrowserStorage(phoneId),
    tokenStorage: createBrowserTokenStorage(phoneId),
    feedback: {
      ...fakes.feedback,
      playSound(kind) {
        outputs.emit({title: 'Played sound', detail: kind});
        fakes.feedback.playSound(kind);
      },
    },
    links: {
      ...fakes.links,
      openUrl(url) {
        outputs.emit({title: 'Opened link', detail: url});
        return fakes.links.openUrl(url);
      },
    },
  };
}
