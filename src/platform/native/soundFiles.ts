import type {FeedbackKind} from '../feedback';

/** The files are in `android/app/src/main/res/raw` and in the Xcode target's resources. */
export const SOUND_FILES: Record<FeedbackKind, string> = {
  success: 'tone_success.wav',
  error: 'tone_error.wav',
  alert: 'tone_alert.wav',
};
