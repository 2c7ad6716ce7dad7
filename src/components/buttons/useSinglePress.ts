import {useRef, useState} from 'react';
import {DOUBLE_TAP_INTERVAL_MS, isSecondTap, type Tap} from './doubleTap';

interface SinglePress {
  handlePress: (tap?: Tap) => Promise<void>;
  isPending: boolean;
}

/**
 * Ignores the second tap of a double tap, whichever control received the first, and reports whether
 * `onPress`'s promise is pending.
 */
export function useSinglePress(onPress: () => unknown): SinglePress {
  const lastPressTime = useRef(-Infinity);
  const [isPending, setIsPending] = useState(false);

  const handlePress = async (tap?: Tap) => {
    // The absolute value keeps the control usable after the clock is set back.
    const isRepeatedPress = Math.abs(Date.now() - lastPressTime.current) < DOUBLE_TAP_INTERVAL_MS;
    if (isRepeatedPress || (tap && isSecondTap(tap))) {
      return;
    }
    lastPressTime.current = Date.now();
    const result = onPress();
    if (result instanceof Promise) {
      setIsPending(true);
      await result.finally(() => setIsPending(false));
    }
  };

  return {handlePress, isPending};
}
