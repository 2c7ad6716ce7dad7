import {useNavigation} from '@react-navigation/native';
import {isPackableStatus, type Order} from '../../../domain';
import {usePermission} from '../../../features/business/usePermission';
import type {OrderAction} from '../../components/orders/orderAction';
import {getStartPackingLabel, useStartPacking} from '../useStartPacking';

export function usePackAction(order: Order): OrderAction | null {
  const navigation = useNavigation();
  const canPack = usePermission('orders.pack');
  const startPacking = useStartPacking();

  if (canPack && isPackableStatus(order.status)) {
    return {
      label: getStartPackingLabel(order),
      icon: 'barcode-scan',
      placement: 'primary',
      onPress: () => startPacking(order),
    };
  }
  if (canPack && order.needs_unpacking) {
    return {
      label: 'Unpack parcel',
      icon: 'package-variant',
      placement: 'primary',
      onPress: () => navigation.navigate('Pack', {orderId: order.id}),
    };
  }
  return null;
}
