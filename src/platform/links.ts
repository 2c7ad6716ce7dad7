import type {Unsubscribe} from './subscription';

export interface Links {
  /** The `packrun://` URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each URL opened while the app is running. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens a `tel:`, `sms:`, maps or web URL. Resolves false when no app handles it. */
  openUrl(url: string): Promise<boolean>;
}
