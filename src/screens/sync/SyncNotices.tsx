import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {useToast} from '../../components';
import {getErrorText} from '../../services/errorText';
import {useActionListener, useAppSelector, useAppStore} from '../../store';
import {changeFailed, selectFailedCount, selectSyncStatus} from '../../sync';

/** Shows a toast, on whichever screen is open, when a queued change or a storage write fails. */
export function SyncNotices(): null {
  const navigation = useNavigation();
  const store = useAppStore();
  const showToast = useToast();
  const hasStorageFailure = useAppSelector(state => selectSyncStatus(state).hasStorageFailure);

  useActionListener(changeFailed, error => {
    // A transition that was queued again by itself leaves nothing to review.
    const needsReview = selectFailedCount(store.getState()) > 0;
    const action = {label: 'Review', onPress: () => navigation.navigate('Sync')};
    showToast(getErrorText(error), needsReview ? {tone: 'warning', action} : {tone: 'info'});
  });

  useEffect(() => {
    if (hasStorageFailure) {
      showToast(getErrorText({code: 'storage_failed'}), {tone: 'danger'});
    }
  }, [hasStorageFailure, showToast]);

  return null;
}
