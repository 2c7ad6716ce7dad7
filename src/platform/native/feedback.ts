import {Platform} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';
import type {Feedback, FeedbackKind} from '../feedback';
import {SOUND_FILES} from './soundFiles';

const HAPTIC_TYPES = {
  success: 'notificationSuccess',
  error: 'notificationError',
  alert: 'notificationWarning',
} as const;

export function createFeedback(): Feedback {
  // Mixing keeps the user's music playing. On iOS the library combines it with a Bluetooth option
  // that applies only to the recording categories.
  const shouldMixWithOthers = Platform.OS === 'android';
  // Android reads the category at load time, and `play` does nothing until loading completes.
  Sound.setCategory('Playback', shouldMixWithOthers);
  const sounds: Record<FeedbackKind, Sound> = {
    success: new Sound(SOUND_FILES.success, Sound.MAIN_BUNDLE),
    error: new Sound(SOUND_FILES.error, Sound.MAIN_BUNDLE),
    alert: new Sound(SOUND_FILES.alert, Sound.MAIN_BUNDLE),
  };

  return {
    // Android drops a `play` call during playback.
    playSound: kind => sounds[kind].stop(() => sounds[kind].play()),
    triggerHaptic: kind => trigger(HAPTIC_TYPES[kind], {enableVibrateFallback: true}),
  };
}
