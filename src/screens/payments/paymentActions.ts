import type {Order} from '../../domain';
import {usePermission} from '../../features/business/usePermission';
import {useAppSelector} from '../../store';
import {selectCurrentMember} from '../../sync';
import type {OrderAction} from '../components/orders/orderAction';
import {useSheetAction} from '../components/orders/useSheetAction';
import {PaymentSheet} from './PaymentSheet';
import {RefundSheet} from './RefundSheet';

export function usePaymentAction(order: Order): OrderAction | null {
  const canRecord = usePermission('payments.record');
  const isOwnDelivery = useAppSelector(selectCurrentMember)?.id === order.driver_member_id;
  return useSheetAction(order, {
    isAvailable: (canRecord || isOwnDelivery) && order.amount_due_cents > 0,
    label: 'Record payment',
    icon: 'cash-plus',
    placement: order.status === 'delivered' ? 'primary' : 'menu',
    Sheet: PaymentSheet,
  });
}

export function useRefundAction(order: Order): OrderAction | null {
  const canRefund = usePermission('payments.refund');
  return useSheetAction(order, {
    isAvailable: canRefund && order.paid_cents > 0,
    label: 'Refund',
    icon: 'cash-refund',
    placement: order.amount_due_cents < 0 ? 'primary' : 'menu',
    Sheet: RefundSheet,
  });
}
