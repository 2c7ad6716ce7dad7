import {useNavigation} from '@react-navigation/native';
import {v4 as createUuid} from 'uuid';
import {useQueueChange} from '../../sync/hooks';

/**
 * Returns a function that starts an audit and opens it, listing `productIdsToCount` first. It
 * resolves to false when the audit could not be started.
 */
export function useStartAudit(): (productIdsToCount?: string[]) => Promise<boolean> {
  const navigation = useNavigation();
  const queueChange = useQueueChange();

  return async productIdsToCount => {
    const auditId = createUuid();
    const isStarted = await queueChange({type: 'audit.start', audit_id: auditId});
    if (isStarted) {
      navigation.navigate('Audit', {auditId, productIdsToCount});
    }
    return isStarted;
  };
}
