import {randomBytes} from 'node:crypto';
import {NativeModules, Platform} from 'react-native';

// Import this module before any adapter: the libraries look up their native module on import.

// Metro follows the package's `react-native` field to its source, and Jest does not.
jest.mock('react-native-camera-kit', () => require('react-native-camera-kit/src'));

const eventEmitterMethods = {addListener: jest.fn(), removeListeners: jest.fn()};

export const nativeModules = {
  BleManager: {},
  ImagePicker: {launchCamera: jest.fn(), launchImageLibrary: jest.fn()},
  RNAsyncStorage: {
    getKeys: jest.fn().mockResolvedValue([]),
    getValues: jest.fn().mockResolvedValue([]),
    removeValues: jest.fn(),
    setValues: jest.fn(),
  },
  RNCameraKitModule: {},
  RNCNetInfo: {
    ...eventEmitterMethods,
    configure: jest.fn(),
    getCurrentState: jest.fn().mockResolvedValue({type: 'wifi', isConnected: true}),
  },
  RNDocumentPicker: {keepLocalCopy: jest.fn(), pick: jest.fn()},
  RNGetRandomValues: {getRandomBase64: (size: number) => randomBytes(size).toString('base64')},
  RNHapticFeedback: {trigger: jest.fn()},
  RNKeychainManager: {
    getConstants: () => ({}),
    getGenericPasswordForOptions: jest.fn().mockResolvedValue(false),
    resetGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
  },
  RNPermissions: {check: jest.fn(), request: jest.fn(), getConstants: () => ({available: []})},
  RNShare: {getConstants: () => ({}), open: jest.fn().mockResolvedValue({success: true})},
  RNSound: {
    ...eventEmitterMethods,
    getDirectories: () => ({MainBundlePath: '/bundle'}),
    play: jest.fn(),
    prepare: jest.fn((_path, _key, _options, onLoad) => onLoad(null, {})),
    setCategory: jest.fn(),
    stop: jest.fn((_key, onStop) => onStop()),
  },
};

Object.assign(NativeModules, nativeModules);

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

/** The Jest preset reports iOS. The override lasts for the current test. */
export function mockAndroidPlatform(apiLevel = 36): void {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
