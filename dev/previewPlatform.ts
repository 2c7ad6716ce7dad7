import type {DevicePermission, DevicePlatform, Emitter} from '../src/platform';
import type {FakePlatform} from './fakes/createFakePlatform';

/** Vite serves this path, and forwards every other path to the API server. */
export const PREVIEW_BASE_PATH = '/preview/';

type BrowserCapability = 'datePicker' | 'filePicker' | 'imagePicker' | 'storage' | 'tokenStorage';

/** Something that the app handed to the operating system: a sound, a link or shared content. */
export interface DeviceOutput {
  title: string;
  detail: string;
}

export interface PreviewPlatform
  extends Omit<FakePlatform, BrowserCapability>, Pick<DevicePlatform, BrowserCapability> {
  outputs: Emitter<DeviceOutput>;
}

declare global {
  /** Set by the phone page, for the dev panel and Playwright. */
  var previewPlatform: PreviewPlatform;
}

export interface SessionTokens {
  access_token: string;
  refresh_token: string;
}

/** Applied to the phone once, before the app mounts. */
export interface LaunchOptions {
  tokens?: SessionTokens;
  /** The link that launches the app. */
  initialUrl?: string;
  deniedPermissions?: DevicePermission[];
  /** The system text size, as a multiple of the default. */
  fontScale?: number;
}

export function buildPhonePath(options?: LaunchOptions): string {
  const query = options ? `?launch=${encodeURIComponent(JSON.stringify(options))}` : '';
  return `${PREVIEW_BASE_PATH}phone.html${query}`;
}

export const PHONE_SIZES = {
  regular: {width: 390, height: 844},
  small: {width: 320, height: 568},
};
