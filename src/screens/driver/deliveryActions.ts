import {isDispatchedStatus, type Order} from '../../domain';
import {useCustomerLinks} from '../../features/customers/useCustomerLinks';
import {useCanTransition} from '../../features/orders/useCanTransition';
import type {OrderAction} from '../components/orders/orderAction';
import {useSheetAction} from '../components/orders/useSheetAction';
import {usePickUp} from './loading/usePickUp';
import {DeliveredSheet} from './outcome/DeliveredSheet';
import {FailedSheet} from './outcome/FailedSheet';

export function usePickUpAction(order: Order): OrderAction | null {
  const canPickUp = useCanTransition(order, 'out_for_delivery');
  const pickUpOrder = usePickUp();
  if (!canPickUp) {
    return null;
  }
  return {
    label: 'Picked up',
    icon: 'truck-fast-outline',
    placement: 'primary',
    onPress: () => pickUpOrder(order),
  };
}

export function useDeliveredAction(order: Order): OrderAction | null {
  const canDeliver = useCanTransition(order, 'delivered');
  return useSheetAction(order, {
    isAvailable: canDeliver && order.fulfilment_method === 'delivery',
    label: 'Delivered',
    icon: 'check-all',
    placement: 'primary',
    Sheet: DeliveredSheet,
  });
}

export function useFailedAction(order: Order): OrderAction | null {
  return useSheetAction(order, {
    isAvailable: useCanTransition(order, 'failed'),
    label: 'Failed',
    icon: 'alert-circle-outline',
    placement: 'secondary',
    isDestructive: true,
    Sheet: FailedSheet,
  });
}

export function useDirectionsAction({address, status}: Order): OrderAction | null {
  const {openDirections} = useCustomerLinks();
  if (!address || !isDispatchedStatus(status)) {
    return null;
  }
  return {
    label: 'Directions',
    icon: 'navigation-variant-outline',
    placement: 'menu',
    onPress: () => openDirections(address),
  };
}
