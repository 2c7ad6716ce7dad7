import {useNavigation} from '@react-navigation/native';
import type {Order} from '../../domain';
import {buildTransition} from '../../features/orders/orderPayloads';
import {useQueueChange} from '../../sync/hooks';

export function getStartPackingLabel(order: Order): string {
  return order.status === 'packing' ? 'Continue packing' : 'Start packing';
}

/** Returns a function that moves a confirmed order to `packing` and opens the Pack screen. */
export function useStartPacking(): (order: Order) => Promise<void> {
  const navigation = useNavigation();
  const queueChange = useQueueChange();

  return async order => {
    if (order.status === 'packing' || (await queueChange(buildTransition(order.id, 'packing')))) {
      // On the Pack screen this replaces the params, so the stack does not grow with each order.
      navigation.navigate('Pack', {orderId: order.id});
    }
  };
}
