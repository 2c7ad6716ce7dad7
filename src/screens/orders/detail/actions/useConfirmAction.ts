import {useToast} from '../../../../components';
import type {Order} from '../../../../domain';
import {buildTransition} from '../../../../features/orders/orderPayloads';
import {useCanTransition} from '../../../../features/orders/useCanTransition';
import type {OrderAction} from '../../../components/orders/orderAction';
import {useOrderSubmission} from '../../components/useOrderSubmission';

export function useConfirmAction(order: Order): OrderAction | null {
  const canConfirm = useCanTransition(order, 'confirmed');
  const showToast = useToast();
  const {submitOrder, stockSheet} = useOrderSubmission();
  if (!canConfirm) {
    return null;
  }
  return {
    label: 'Confirm',
    icon: 'check',
    placement: 'primary',
    sheet: stockSheet,
    onPress: () =>
      submitOrder({
        payloads: [buildTransition(order.id, 'confirmed')],
        onQueued: () => showToast('Order confirmed'),
      }),
  };
}
