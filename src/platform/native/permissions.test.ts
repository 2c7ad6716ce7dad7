import {mockAndroidPlatform} from './testing/nativeModules';
import {requestMultiple} from 'react-native-permissions';
import {permissions} from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

test.each([
  [31, ['android.permission.BLUETOOTH_CONNECT', 'android.permission.BLUETOOTH_SCAN']],
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
])('requests the Bluetooth permissions of Android API %i', async (apiLevel, expected) => {
  mockAndroidPlatform(apiLevel);

  await permissions.request('bluetooth');

  expect(requestMultiple).toHaveBeenCalledWith(expected);
});

test('requests the Bluetooth permission on iOS', async () => {
  await permissions.request('bluetooth');

  expect(requestMultiple).toHaveBeenCalledWith(['ios.permission.BLUETOOTH']);
});

test.each([
  ['granted', 'granted', 'granted'],
  ['granted', 'denied', 'denied'],
  ['denied', 'blocked', 'blocked'],
  ['blocked', 'unavailable', 'unavailable'],
])('combines %s and %s into %s', async (connectStatus, scanStatus, expected) => {
  mockAndroidPlatform();
  (requestMultiple as jest.Mock).mockResolvedValueOnce({
    'android.permission.BLUETOOTH_CONNECT': connectStatus,
    'android.permission.BLUETOOTH_SCAN': scanStatus,
  });

  await expect(permissions.request('bluetooth')).resolves.toBe(expected);
});
