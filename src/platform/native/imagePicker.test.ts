import {nativeModules} from './testing/nativeModules';
import type {ImagePickerResponse} from 'react-native-image-picker';
import {createFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {MAX_IMAGE_BASE64_LENGTH} from '../pickers';
import {createImagePicker} from './imagePicker';

const {launchCamera, launchImageLibrary} = nativeModules.ImagePicker;

function createTestPicker(response: ImagePickerResponse) {
  for (const launchPicker of [launchCamera, launchImageLibrary]) {
    launchPicker.mockImplementation((_options, onResponse) => onResponse(response));
  }
  const {permissions} = createFakePlatform();
  return {permissions, imagePicker: createImagePicker(permissions)};
}

test('returns the base64 content with a standard MIME type', async () => {
  const {imagePicker} = createTestPicker({assets: [{base64: '/9j/4AAQ', type: 'image/jpg'}]});

  await expect(imagePicker.pickImage('camera')).resolves.toEqual({
    status: 'picked',
    image: {base64: '/9j/4AAQ', mimeType: 'image/jpeg'},
  });
});

test('accepts an incompressible PNG of the requested dimensions', async () => {
  const base64 = Buffer.alloc(800 * 800 * 4).toString('base64');
  const {imagePicker} = createTestPicker({assets: [{base64, type: 'image/png'}]});

  const {status} = await imagePicker.pickImage('library');

  expect(status).toBe('picked');
});

test('bounds both sides of the image and requests a compatible format', async () => {
  const {imagePicker} = createTestPicker({didCancel: true});

  await imagePicker.pickImage('library');

  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    maxWidth: 800,
    maxHeight: 800,
    assetRepresentationMode: 'compatible',
  });
});

test.each<[string, ImagePickerResponse]>([
  ['cancelled', {didCancel: true}],
  ['failed', {errorCode: 'others'}],
  ['too_large', {assets: [{base64: 'A'.repeat(MAX_IMAGE_BASE64_LENGTH + 1)}]}],
])('reports the status %s', async (status, response) => {
  const {imagePicker} = createTestPicker(response);

  await expect(imagePicker.pickImage('library')).resolves.toEqual({status});
});

test('does not launch the camera without its permission', async () => {
  const {imagePicker, permissions} = createTestPicker({didCancel: true});
  permissions.setStatus('camera', 'blocked');

  await expect(imagePicker.pickImage('camera')).resolves.toEqual({status: 'permission_denied'});
  expect(launchCamera).not.toHaveBeenCalled();
});
