import {useNavigation} from '@react-navigation/native';
import {useToast} from '../../components';
import type {Order} from '../../domain';
import {formatCount} from '../../formatting';
import {useAppStore} from '../../store';
import {selectProductById} from '../../sync';
import type {OrderPrefill} from '../orders/form/orderPrefill';

/** Opens New order with an earlier order's customer and products, at today's prices. */
export function useOrderAgain(): (order: Order) => void {
  const navigation = useNavigation();
  const {getState} = useAppStore();
  const showToast = useToast();

  return ({customer_name, customer_phone, address, channel, fulfilment_method, lines}) => {
    const currentLines = lines.filter(
      line => selectProductById(getState(), line.product_id)?.is_archived === false,
    );
    const prefill: OrderPrefill = {
      customer_name,
      customer_phone,
      address,
      fulfilment_method,
      // A member enters this order, so it does not come from a web shop or a marketplace.
      channel: channel === 'in_store' ? channel : 'phone',
      lines: currentLines.map(({product_id, qty}) => ({product_id, qty})),
    };
    navigation.navigate('OrderForm', {prefill});

    const omittedCount = lines.length - currentLines.length;
    if (omittedCount > 0) {
      showToast(`${formatCount(omittedCount, 'archived product')} left out`, {tone: 'warning'});
    }
  };
}
