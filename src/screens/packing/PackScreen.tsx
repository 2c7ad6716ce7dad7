import {useState, type ReactElement} from 'react';
import {formatOrderNumber, isPackableStatus, type Order} from '../../domain';
import type {ScreenProps} from '../../navigation/routes';
import {OrderLoader} from '../components/orders/OrderLoader';
import {CancelledView} from './outcome/CancelledView';
import {PackedView} from './outcome/PackedView';
import {UnconfirmedView} from './outcome/UnconfirmedView';
import {useChangeAlert} from './useChangeAlert';
import {VerifyView} from './verify/VerifyView';

export function PackScreen({route}: ScreenProps<'Pack'>): ReactElement {
  return (
    <OrderLoader title="Pack" orderId={route.params.orderId}>
      {order => <PackOrder key={order.id} order={order} />}
    </OrderLoader>
  );
}

/** The view follows the order's status, whichever phone changed it. */
function PackOrder({order}: {order: Order}): ReactElement {
  const [missingProductIds, setMissingProductIds] = useState<string[]>([]);
  useChangeAlert(order.status === 'cancelled', 'Order cancelled');

  if (isPackableStatus(order.status)) {
    return (
      <VerifyView
        orderId={order.id}
        orderNumber={formatOrderNumber(order)}
        onProductsMissing={setMissingProductIds}
      />
    );
  }
  if (order.status === 'new') {
    return <UnconfirmedView order={order} />;
  }
  if (order.status === 'cancelled') {
    return <CancelledView order={order} />;
  }
  return (
    <PackedView
      order={order}
      missingProductIds={missingProductIds}
      onCountStarted={() => setMissingProductIds([])}
    />
  );
}
