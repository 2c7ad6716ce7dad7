import type {LaunchOptions, PreviewPlatform} from '../previewPlatform';

export interface PanelProps {
  /** Replaced each time the app launches. */
  platform: PreviewPlatform;
  launchApp(options?: LaunchOptions): void;
  isSmall: boolean;
  setIsSmall(isSmall: boolean): void;
  hasLargeText: boolean;
  /** Also restarts the app. */
  changeTextSize(hasLargeText: boolean): void;
}
