export interface SharedFile {
  /** Includes the extension. */
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

/** Opens the system share sheet. Dismissing the sheet resolves too. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
