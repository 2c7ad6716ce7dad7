import {useCallback, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {ScanResult} from './scan';
import {useFeedback} from './useFeedback';

interface ScanResultState {
  result: ScanResult | null;
  /** Sets `result`, plays its tone and haptic, and announces it to screen readers. */
  showResult: (result: ScanResult) => void;
  clearResult: () => void;
}

export function useScanResult(): ScanResultState {
  const playFeedback = useFeedback();
  const [result, setResult] = useState<ScanResult | null>(null);

  const showResult = useCallback(
    (nextResult: ScanResult) => {
      const {status, title, detail} = nextResult;
      // A copy makes the frame flash again when the same object is shown twice.
      setResult({...nextResult});
      playFeedback(status);
      AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
    },
    [playFeedback],
  );
  const clearResult = useCallback(() => setResult(null), []);

  return {result, showResult, clearResult};
}
