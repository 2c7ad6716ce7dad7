import {
  MAX_IMAGE_BASE64_LENGTH,
  type DatePicker,
  type FilePicker,
  type ImagePicker,
  type Permissions,
  type PickedFile,
  type PickedImage,
} from '../../src/platform';

// Each `setNext…` call answers one pick. A pick without an answer is cancelled.

export interface FakeImagePicker extends ImagePicker {
  setNextImage(image: PickedImage): void;
}

export function createFakeImagePicker(permissions: Permissions): FakeImagePicker {
  const images: PickedImage[] = [];
  return {
    setNextImage: image => images.push(image),
    async pickImage(source) {
      if (source === 'camera' && (await permissions.request('camera')) !== 'granted') {
        return {status: 'permission_denied'};
      }
      const image = images.shift();
      if (!image) {
        return {status: 'cancelled'};
      }
      return image.base64.length > MAX_IMAGE_BASE64_LENGTH
        ? {status: 'too_large'}
        : {status: 'picked', image};
    },
  };
}

export interface FakeFilePicker extends FilePicker {
  setNextFile(name: string, content: string | Blob): void;
}

export function createFakeFilePicker(): FakeFilePicker {
  const files: PickedFile[] = [];
  return {
    setNextFile(name, content) {
      const formPart = new File([content], name);
      files.push({name, sizeBytes: formPart.size, formPart});
    },
    pickFile: async () => files.shift() ?? null,
  };
}

export interface FakeDatePicker extends DatePicker {
  setNextDate(date: string): void;
}

export function createFakeDatePicker(): FakeDatePicker {
  const dates: string[] = [];
  return {
    setNextDate: date => dates.push(date),
    async pickDate({minimumDate, maximumDate}) {
      const date = dates.shift();
      if (date && (date < (minimumDate ?? date) || date > (maximumDate ?? date))) {
        throw new Error(`date must be between ${minimumDate} and ${maximumDate}, received ${date}`);
      }
      return date ?? null;
    },
  };
}
