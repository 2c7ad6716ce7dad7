export interface AppInfo {
  version: string;
  /** The address that the sign-in screen starts with. Empty when the build names no server. */
  defaultServerUrl: string;
  /** False in release builds, where the server address must start with `https://`. */
  allowsCleartext: boolean;
}
