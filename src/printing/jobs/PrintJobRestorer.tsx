import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useToast} from '../../components';
import {selectSessionStatus} from '../../features/session';
import {formatCount} from '../../formatting';
import {useAppSelector} from '../../store';
import {usePrintQueue} from './PrintQueueProvider';

/** Loads the signed-in member's unsent jobs into the queue, and reports them in a toast. */
export function PrintJobRestorer(): null {
  const queue = usePrintQueue();
  const navigation = useNavigation();
  const showToast = useToast();
  const isStarting = useAppSelector(selectSessionStatus) === 'starting';
  const ownerKey = useAppSelector(state =>
    selectSessionStatus(state) === 'active' ? state.lastSession.ownerKey : null,
  );

  const reportJobs = useEffectEvent((jobCount: number) => {
    if (jobCount > 0) {
      showToast(`${formatCount(jobCount, 'print job')} not sent`, {
        tone: 'warning',
        action: {label: 'View', onPress: () => navigation.navigate('Printers')},
      });
    }
  });

  useEffect(() => {
    if (!isStarting) {
      void queue.switchOwner(ownerKey).then(jobCount => reportJobs(jobCount));
    }
  }, [isStarting, ownerKey, queue]);

  return null;
}
