import {useCallback} from 'react';

import {useAppDispatch} from '../../store';
import {syncNow} from '../actions/syncNow';
import {useErrorToast} from './useErrorToast';

/** Returns the `onRefresh` handler of a list or screen. */
export function useRefresh(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();

  return useCallback(
    async function refreshRecords() {
      const error = await dispatch(syncNow());
      if (error) {
        showError(error, refreshRecords);
      }
    },
    [dispatch, showError],
  );
}
