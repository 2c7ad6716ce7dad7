import {useNavigation} from '@react-navigation/native';
import type {Order} from '../../domain';
import {usePermission} from '../../features/business/usePermission';
import {isReturnable} from '../../features/returns/returnDraft';
import type {OrderAction} from '../components/orders/orderAction';

export function useReturnAction(order: Order): OrderAction | null {
  const navigation = useNavigation();
  const canReturn = usePermission('orders.return');
  if (!canReturn || !isReturnable(order)) {
    return null;
  }
  return {
    label: 'Return to stock',
    icon: 'package-down',
    placement: 'menu',
    onPress: () => navigation.navigate('ReturnToStock', {orderId: order.id}),
  };
}
