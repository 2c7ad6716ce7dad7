import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useAppSelector} from '../../store';
import {selectUnsentCount} from '../../sync';

/**
 * Refetches when the user returns to the screen and this phone's changes have reached the server,
 * because figures that the server computes are not updated by the sync engine.
 */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const hasUnsentChanges = useAppSelector(state => selectUnsentCount(state) > 0);
  const isStaleRef = useRef(false);

  useEffect(() => {
    if (!isFocused || hasUnsentChanges) {
      isStaleRef.current = true;
    } else if (isStaleRef.current) {
      isStaleRef.current = false;
      refetch();
    }
  }, [isFocused, hasUnsentChanges, refetch]);
}
