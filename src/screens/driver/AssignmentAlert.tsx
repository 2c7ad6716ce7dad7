import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useToast} from '../../components';
import {formatNumber, formatOrderName} from '../../formatting';
import {navigateToTab} from '../../navigation/navigateToTab';
import {useFeedback} from '../../scanning';
import {useActionListener, useAppStore} from '../../store';
import {orderAssigned, orderUnassigned, selectOrderById} from '../../sync';

/** Assignments that follow each other within this interval share one banner and one tone. */
const BATCH_INTERVAL_MS = 3000;

/** Notifies a driver, on any screen, of an order that was assigned to or unassigned from them. */
export function AssignmentAlert(): null {
  const navigation = useNavigation();
  const store = useAppStore();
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
        : `New delivery: ${formatOrderName(order)}`,
      {
        tone: 'info',
        action: {label: 'View', onPress: () => navigateToTab(navigation, 'Home')},
      },
    );
  });

  useActionListener(orderUnassigned, ({id}) => {
    const order = selectOrderById(store.getState(), id);
    if (order) {
      showToast(`${formatOrderName(order)} is no longer yours to deliver`, {tone: 'warning'});
    }
  });

  return null;
}
