import {useState} from 'react';
import type {Order} from '../../../../domain';
import {useCanTransition} from '../../../../features/orders/useCanTransition';
import type {OrderAction} from '../../../components/orders/orderAction';
import {HandOverSheet} from './HandOverSheet';

export function useHandOverAction(order: Order): OrderAction | null {
  const canDeliver = useCanTransition(order, 'delivered');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!canDeliver || order.fulfilment_method === 'delivery') {
    return null;
  }
  return {
    label: 'Hand over',
    icon: 'hand-extended-outline',
    placement: 'primary',
    onPress: () => setIsSheetOpen(true),
    sheet: isSheetOpen && <HandOverSheet order={order} onClose={() => setIsSheetOpen(false)} />,
  };
}
