import type {DevicePlatform} from '../../src/platform';
import {createFakeAppState, type FakeAppState} from './fakeAppState';
import {createFakeCamera, type FakeCameraControls} from './fakeCamera';
import {createFakeFeedback, type FakeFeedback} from './fakeFeedback';
import {createFakeLinks, type FakeLinks} from './fakeLinks';
import {createFakeNetwork, type FakeNetwork} from './fakeNetwork';
import {createFakePermissions, type FakePermissions} from './fakePermissions';
import {
  createFakeDatePicker,
  createFakeFilePicker,
  createFakeImagePicker,
  type FakeDatePicker,
  type FakeFilePicker,
  type FakeImagePicker,
} from './fakePickers';
import {createFakeSharing, type FakeSharing} from './fakeSharing';
import {
  createFakeStorage,
  createFakeTokenStorage,
  type FakeStorage,
  type FakeTokenStorage,
} from './fakeStorage';
import {FakePrinterTransport} from './printer/FakePrinterTransport';

/** A `DevicePlatform` in which each capability also has controls for tests and the dev panel. */
export interface FakePlatform extends DevicePlatform {
  appState: FakeAppState;
  camera: FakeCameraControls;
  datePicker: FakeDatePicker;
  feedback: FakeFeedback;
  filePicker: FakeFilePicker;
  imagePicker: FakeImagePicker;
  links: FakeLinks;
  network: FakeNetwork;
  permissions: FakePermissions;
  printer: FakePrinterTransport;
  sharing: FakeSharing;
  storage: FakeStorage;
  tokenStorage: FakeTokenStorage;
}

/** Pass the `storage` and `tokenStorage` of an earlier platform to simulate an app restart. */
export function createFakePlatform(overrides: Partial<FakePlatform> = {}): FakePlatform {
  const appState = overrides.appState ?? createFakeAppState();
  const permissions = overrides.permissions ?? createFakePermissions(appState);
  const {Camera, controls: camera} = createFakeCamera();
  return {
    appInfo: {version: '1.0.0', defaultServerUrl: 'http://127.0.0.1:4000', allowsCleartext: true},
    appState,
    Camera,
    camera,
    datePicker: createFakeDatePicker(),
    feedback: createFakeFeedback(),
    filePicker: createFakeFilePicker(),
    imagePicker: createFakeImagePicker(permissions),
    links: createFakeLinks(),
    network: createFakeNetwork(),
    permissions,
    printer: new FakePrinterTransport(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(),
    ...overrides,
  };
}
