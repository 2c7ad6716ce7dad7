import {useAppSelector} from '../../store';
import {selectIsOnline} from '../../sync';
import {selectSessionStatus} from '../session';

/** The `disabledReason` of an online-only action. Outside a business, no connection is monitored. */
export function useOfflineReason(): string | null {
  const isOffline = useAppSelector(
    state => selectSessionStatus(state) === 'active' && !selectIsOnline(state),
  );
  return isOffline ? 'Needs connection' : null;
}
