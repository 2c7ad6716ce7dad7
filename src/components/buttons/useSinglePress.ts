import {useRef, useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface SinglePress {
  handlePress: () => Promise<void>;
  isPending: boolean;
}

/** Ignores the second tap of a double tap, and reports whether `onPress`'s promise is pending. */
export function useSinglePress(onPress: () => unknown): SinglePress {
  const lastPressTime = useRef(-Infinity);
  const [isPending, setIsPending] = useState(false);

  const handlePress = async () => {
    // The absolute value keeps the control usable after the clock is set back.
    if (Math.abs(Date.now() - lastPressTime.current) < DOUBLE_TAP_INTERVAL_MS) {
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
