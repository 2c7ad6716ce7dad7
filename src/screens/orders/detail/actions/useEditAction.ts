import {useNavigation} from '@react-navigation/native';
import {isClosedStatus, type Order} from '../../../../domain';
import {usePermission} from '../../../../features/business/usePermission';
import type {OrderAction} from '../../../components/orders/orderAction';

export function useEditAction(order: Order): OrderAction | null {
  const navigation = useNavigation();
  const canEdit = usePermission('orders.edit');
  if (!canEdit || isClosedStatus(order.status)) {
    return null;
  }
  return {
    label: 'Edit order',
    icon: 'pencil-outline',
    placement: 'menu',
    onPress: () => navigation.navigate('OrderForm', {orderId: order.id}),
  };
}
