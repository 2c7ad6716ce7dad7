import {useToast} from '../../../components';
import {formatOrderNumber, type Order} from '../../../domain';
import {buildTransition} from '../../../features/orders/orderPayloads';
import {useQueueChange} from '../../../sync/hooks';

export function usePickUp(): (order: Order) => Promise<void> {
  const queueChange = useQueueChange();
  const showToast = useToast();
  return async order => {
    if (await queueChange(buildTransition(order.id, 'out_for_delivery'))) {
      showToast(`${formatOrderNumber(order)} picked up`);
    }
  };
}
