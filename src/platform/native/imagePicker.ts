import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type {Permissions} from '../permissions';
import {MAX_IMAGE_BASE64_LENGTH, type ImagePicker, type ImagePickResult} from '../pickers';

const MAX_IMAGE_SIDE_PIXELS = 800;

// Android resizes only when both bounds are set. `compatible` converts HEIC to JPEG.
// The picked file is temporary, so only its base64 content is used.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_SIDE_PIXELS,
  maxHeight: MAX_IMAGE_SIDE_PIXELS,
  quality: 0.6,
  includeBase64: true,
  assetRepresentationMode: 'compatible',
};

function convertResponse({didCancel, errorCode, assets}: ImagePickerResponse): ImagePickResult {
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode === 'permission') {
    return {status: 'permission_denied'};
  }
  const {base64, type} = assets?.[0] ?? {};
  if (!base64) {
    return {status: 'failed'};
  }
  // iOS does not resize a GIF, and Android returns the original when resizing fails.
  if (base64.length > MAX_IMAGE_BASE64_LENGTH) {
    return {status: 'too_large'};
  }
  // The library labels JPEG data `image/jpg` on iOS and can label it `image/heic` on Android.
  return {status: 'picked', image: {base64, mimeType: type === 'image/png' ? type : 'image/jpeg'}};
}

export function createImagePicker(permissions: Permissions): ImagePicker {
  async function takePhoto(): Promise<ImagePickerResponse> {
    const status = await permissions.request('camera');
    return status === 'granted' ? launchCamera(PICKER_OPTIONS) : {errorCode: 'permission'};
  }

  return {
    pickImage(source) {
      const response = source === 'camera' ? takePhoto() : launchImageLibrary(PICKER_OPTIONS);
      return response.then(convertResponse, () => ({status: 'failed'}));
    },
  };
}
