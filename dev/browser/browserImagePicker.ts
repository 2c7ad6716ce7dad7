import {
  MAX_IMAGE_BASE64_LENGTH,
  type ImagePicker,
  type ImagePickResult,
  type Permissions,
} from '../../src/platform';
import {chooseFile} from './browserFilePicker';

const MAX_EDGE_PX = 1024;
const JPEG_QUALITY = 0.7;

async function resizeImage(file: File): Promise<ImagePickResult> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_EDGE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);

  const base64 = canvas.toDataURL('image/jpeg', JPEG_QUALITY).replace(/^data:[^,]*,/, '');
  return base64.length > MAX_IMAGE_BASE64_LENGTH
    ? {status: 'too_large'}
    : {status: 'picked', image: {base64, mimeType: 'image/jpeg'}};
}

/** Both the camera and the library open the browser's file chooser. */
export function createBrowserImagePicker(permissions: Permissions): ImagePicker {
  return {
    async pickImage(source) {
      if (source === 'camera' && (await permissions.request('camera')) !== 'granted') {
        return {status: 'permission_denied'};
      }
      const file = await chooseFile('image/*');
      return file ? resizeImage(file).catch(() => ({status: 'failed'})) : {status: 'cancelled'};
    },
  };
}
