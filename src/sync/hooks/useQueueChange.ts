import {useCallback} from 'react';

import {useAppDispatch} from '../../store';
import {queueChanges} from '../actions/queueChanges';
import type {ChangeInput} from '../changes/queueDraft';
import {useErrorToast} from './useErrorToast';

/**
 * Returns a stable function that queues a change, or all of a list, and resolves to true once it
 * is in storage. After a refusal it shows the reason and resolves to false.
 */
export function useQueueChange(): (input: ChangeInput | ChangeInput[]) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();

  return useCallback(
    async input => {
      try {
        await dispatch(queueChanges([input].flat()));
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [dispatch, showError],
  );
}
