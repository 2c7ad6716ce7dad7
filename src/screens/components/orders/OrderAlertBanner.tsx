import type {ReactElement} from 'react';
import {Banner} from '../../../components';
import type {Order} from '../../../domain';
import {usePermission} from '../../../features/business/usePermission';
import {useQueueChange} from '../../../sync/hooks';

export function OrderAlertBanner({order}: {order: Order}): ReactElement | null {
  const canDismiss = usePermission('orders.override');
  const queueChange = useQueueChange();
  if (!order.alert) {
    return null;
  }
  const dismissAction = {
    label: 'Dismiss',
    onPress: () => queueChange({type: 'order.dismiss_alert', order_id: order.id}),
  };
  return (
    <Banner
      tone="warning"
      title="Needs a look"
      message={order.alert}
      action={canDismiss ? dismissAction : undefined}
    />
  );
}
