import {useAppSelector} from '../../store';
import {selectIsOnline} from '../../sync';

/** Returns the `disabledReason` of an action that only works online. */
export function useOfflineReason(): string | null {
  return useAppSelector(selectIsOnline) ? null : 'Needs connection';
}
