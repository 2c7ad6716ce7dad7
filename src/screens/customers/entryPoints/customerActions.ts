import {useNavigation} from '@react-navigation/native';
import {isAnonymousCustomer, isClosedStatus, type Order} from '../../../domain';
import {usePermission} from '../../../features/business/usePermission';
import {getCustomerContact} from '../../../features/customers/cachedCustomers';
import {useOrderAgain} from '../../../features/customers/useOrderAgain';
import type {OrderAction} from '../../components/orders/orderAction';

export function useViewCustomerAction(order: Order): OrderAction | null {
  const navigation = useNavigation();
  const canReadCustomers = usePermission('customers.read');
  const contact = getCustomerContact(order);
  if (!canReadCustomers || isAnonymousCustomer(contact.customer_key)) {
    return null;
  }
  return {
    label: 'View customer',
    icon: 'account-outline',
    placement: 'menu',
    onPress: () => navigation.navigate('Customer', {contact}),
  };
}

export function useOrderAgainAction(order: Order): OrderAction | null {
  const orderAgain = useOrderAgain();
  const canCreateOrders = usePermission('orders.edit');
  if (!canCreateOrders || !isClosedStatus(order.status)) {
    return null;
  }
  return {
    label: 'Order again',
    icon: 'repeat',
    placement: 'menu',
    onPress: () => orderAgain(order),
  };
}
