import type {ReactElement} from 'react';
import {Screen} from '../../../components';
import {formatOrderNumber, type Order} from '../../../domain';
import type {ScreenProps} from '../../../navigation/routes';
import {useRefresh} from '../../../sync/hooks';
import {OrderAlertBanner} from '../../components/orders/OrderAlertBanner';
import {OrderLoader} from '../../components/orders/OrderLoader';
import {ProofSection} from '../../driver/proof/ProofSection';
import {OverpaymentBanner} from '../../payments/OverpaymentBanner';
import {PaymentsSection} from '../../payments/PaymentsSection';
import {OrderActionBar, OrderActionSheets} from './actions/OrderActionBar';
import {useOrderActions} from './actions/useOrderActions';
import {OrderLinesCard} from './OrderLinesCard';
import {OrderSummaryCard} from './OrderSummaryCard';
import {OrderTimeline} from './OrderTimeline';

export function OrderDetailScreen({route}: ScreenProps<'OrderDetail'>): ReactElement {
  return (
    <OrderLoader title="Order" orderId={route.params.orderId}>
      {order => <OrderDetail key={order.id} order={order} />}
    </OrderLoader>
  );
}

function OrderDetail({order}: {order: Order}): ReactElement {
  const refresh = useRefresh();
  const actions = useOrderActions(order);
  return (
    <Screen
      title={`Order ${formatOrderNumber(order)}`}
      onRefresh={refresh}
      footer={actions.length > 0 && <OrderActionBar order={order} actions={actions} />}>
      <OrderAlertBanner order={order} />
      <OverpaymentBanner order={order} />
      <OrderSummaryCard order={order} />
      <OrderLinesCard order={order} />
      <PaymentsSection order={order} />
      <ProofSection order={order} />
      <OrderTimeline order={order} />
      <OrderActionSheets actions={actions} />
    </Screen>
  );
}
