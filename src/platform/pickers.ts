/** The upper bound of `PickedImage.base64.length`. Any PNG of 800 x 800 pixels at 32 bits fits. */
export const MAX_IMAGE_BASE64_LENGTH = 3500 * 1024;

export type ImageSource = 'camera' | 'library';

export interface PickedImage {
  base64: string;
  mimeType: string;
}

export type ImagePickResult =
  | {status: 'picked'; image: PickedImage}
  | {status: 'cancelled' | 'permission_denied' | 'too_large' | 'failed'};

export interface ImagePicker {
  /** Requests the camera permission when `source` needs it. Never rejects. */
  pickImage(source: ImageSource): Promise<ImagePickResult>;
}

export interface PickedFile {
  name: string;
  /** Null when the file's provider reports no size. */
  sizeBytes: number | null;
  /** The value for `FormData.append`. Leave the request's `Content-Type` unset. */
  formPart: Blob | {uri: string; name: string; type: string};
}

export interface FilePicker {
  /** Resolves null when the user cancels, and rejects when the file cannot be read. */
  pickFile(): Promise<PickedFile | null>;
}

/** Every date is a calendar day in the form `YYYY-MM-DD`. */
export interface DatePickOptions {
  initialDate: string;
  minimumDate?: string;
  maximumDate?: string;
}

export interface DatePicker {
  /** Resolves a `YYYY-MM-DD` date, or null when the user cancels. */
  pickDate(options: DatePickOptions): Promise<string | null>;
}
