import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useFeedback} from '../../scanning';

/** Plays the alert tone and announces `message` when `value` changes on the focused screen. */
export function useChangeAlert(value: string | boolean, message: string): void {
  const playFeedback = useFeedback();
  const isFocused = useIsFocused();
  const previousValue = useRef(value);

  useEffect(() => {
    if (isFocused && value !== previousValue.current) {
      playFeedback('alert');
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousValue.current = value;
  }, [value, message, isFocused, playFeedback]);
}
