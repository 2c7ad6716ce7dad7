import type {Order} from '../../../../domain';
import type {OrderAction} from '../../../components/orders/orderAction';
import {
  useOrderAgainAction,
  useViewCustomerAction,
} from '../../../customers/entryPoints/customerActions';
import {useAssignAction} from '../../../dispatch/useAssignAction';
import {useShareTrackingAction} from '../../../dispatch/useShareTrackingAction';
import {
  useDeliveredAction,
  useDirectionsAction,
  useFailedAction,
  usePickUpAction,
} from '../../../driver/deliveryActions';
import {usePackAction} from '../../../packing/entryPoints/usePackAction';
import {usePaymentAction, useRefundAction} from '../../../payments/paymentActions';
import {useReturnAction} from '../../../returns/useReturnAction';
import {useCancelAction} from './useCancelAction';
import {useConfirmAction} from './useConfirmAction';
import {useEditAction} from './useEditAction';
import {useHandOverAction} from './useHandOverAction';
import {usePrintAction} from './usePrintAction';

/** In order of priority. Each hook returns null when the role or the order rules its action out. */
export function useOrderActions(order: Order): OrderAction[] {
  return [
    useConfirmAction(order),
    useHandOverAction(order),
    usePackAction(order),
    useAssignAction(order),
    usePickUpAction(order),
    useDeliveredAction(order),
    useFailedAction(order),
    usePrintAction(order),
    useDirectionsAction(order),
    usePaymentAction(order),
    useRefundAction(order),
    useReturnAction(order),
    useShareTrackingAction(order),
    useEditAction(order),
    useOrderAgainAction(order),
    useViewCustomerAction(order),
    useCancelAction(order),
  ].filter(action => action !== null);
}
