import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useToast} from '../../components';
import {formatParcelName} from '../../features/dispatch/parcelLabels';
import {formatNumber} from '../../formatting';
import {navigateToTab} from '../../navigation/navigateToTab';
import {useFeedback} from '../../scanning';
import {useActionListener} from '../../store';
import {orderAssigned} from '../../sync';

/** Assignments that follow each other within this interval share one banner and one tone. */
const BATCH_INTERVAL_MS = 3000;

/** Tells a driver, on whichever screen is open, that they have been given an order. */
export function AssignmentAlert(): null {
  const navigation = useNavigation();
  const showToast = useToast();
  const playFeedback = useFeedback();
  const batch = useRef({count: 0, lastEventMs: 0});

  useActionListener(orderAssigned, order => {
    const isSameBatch = Date.now() - batch.current.lastEventMs < BATCH_INTERVAL_MS;
    const count = isSameBatch ? batch.current.count + 1 : 1;
    batch.current = {count, lastEventMs: Date.now()};
    if (!isSameBatch) {
      playFeedback('alert');
    }
    showToast(
      isSameBatch
        ? `${formatNumber(count)} new deliveries`
        : `New delivery: ${formatParcelName(order)}`,
      {
        tone: 'info',
        action: {label: 'View', onPress: () => navigateToTab(navigation, 'Home')},
      },
    );
  });

  return null;
}
