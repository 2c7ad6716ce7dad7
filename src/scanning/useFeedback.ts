import {useCallback} from 'react';
import {selectAreSoundsEnabled} from '../features/preferences';
import {usePlatform, type FeedbackKind} from '../platform';
import {useAppSelector} from '../store';

/** Returns a function that triggers a haptic and, unless sounds are switched off, plays a tone. */
export function useFeedback(): (kind: FeedbackKind) => void {
  const {feedback} = usePlatform();
  const areSoundsEnabled = useAppSelector(selectAreSoundsEnabled);

  return useCallback(
    kind => {
      feedback.triggerHaptic(kind);
      if (areSoundsEnabled) {
        feedback.playSound(kind);
      }
    },
    [areSoundsEnabled, feedback],
  );
}
