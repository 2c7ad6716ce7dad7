import type {ReactElement} from 'react';
import type {ScreenProps} from '../../../navigation/routes';
import {OrderLoader} from '../../components/orders/OrderLoader';
import {EditOrderForm} from './EditOrderForm';
import {NewOrderForm} from './NewOrderForm';

export function OrderFormScreen({route}: ScreenProps<'OrderForm'>): ReactElement {
  const {orderId, prefill = {}} = route.params ?? {};
  if (orderId === undefined) {
    return <NewOrderForm prefill={prefill} />;
  }
  return (
    <OrderLoader title="Edit order" orderId={orderId}>
      {order => <EditOrderForm order={order} />}
    </OrderLoader>
  );
}
