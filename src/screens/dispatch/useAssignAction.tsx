import type {ReactElement} from 'react';
import {isAssignable, type Order} from '../../domain';
import {usePermission} from '../../features/business/usePermission';
import type {OrderAction} from '../components/orders/orderAction';
import {useSheetAction, type OrderSheetProps} from '../components/orders/useSheetAction';
import {AddressSheet} from './assign/AddressSheet';
import {AssignSheet} from './assign/AssignSheet';

export function useAssignAction(order: Order): OrderAction | null {
  const canAssign = usePermission('orders.assign');
  return useSheetAction(order, {
    isAvailable: canAssign && isAssignable(order),
    label: order.status === 'packed' ? 'Assign driver' : 'Reassign',
    icon: 'account-arrow-right-outline',
    placement: 'primary',
    Sheet: AssignOrderSheet,
  });
}

function AssignOrderSheet({order, onClose}: OrderSheetProps): ReactElement {
  return order.address ? (
    <AssignSheet orders={[order]} onClose={onClose} />
  ) : (
    <AddressSheet order={order} onClose={onClose} />
  );
}
