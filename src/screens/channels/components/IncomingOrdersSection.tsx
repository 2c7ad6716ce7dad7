import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {RowGroup, SectionHeader, SettingsRow} from '../../../components';
import {formatOrderNumber} from '../../../domain';
import {useGetIntakeStatusQuery} from '../../../features/channels/intakeApi';
import {selectFlaggedOrders} from '../../../features/channels/selectFlaggedOrders';
import {formatCount, formatNumber, joinDetails} from '../../../formatting';
import type {RejectedOrder} from '../../../services/generatedApi';
import {useAppSelector} from '../../../store';
import {selectIsOnline} from '../../../sync';
import {FailingConnectionRow} from './FailingConnectionRow';
import {RejectedOrderSheet} from './RejectedOrderSheet';

/** Covers a lost `intake:updated` event. */
const POLLING_INTERVAL_MS = 60_000;
const VISIBLE_ORDER_COUNT = 3;

/** Home's list of the store orders and flagged orders that wait for a manager. */
export function IncomingOrdersSection(): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const flaggedOrders = useAppSelector(selectFlaggedOrders);
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedOrder, setSelectedOrder] = useState<RejectedOrder>();
  const {data} = useGetIntakeStatusQuery(undefined, {
    skip: !isFocused || !isOnline,
    pollingInterval: POLLING_INTERVAL_MS,
  });
  const waitingCount = data?.waiting_count ?? 0;
  const rejectedOrders = data?.rejected_orders ?? [];
  const failingConnections = data?.failing_connections ?? [];
  const orderCount = rejectedOrders.length + flaggedOrders.length;
  if (waitingCount + failingConnections.length + orderCount === 0) {
    return null;
  }

  const visibleCount = isExpanded ? orderCount : VISIBLE_ORDER_COUNT;
  const hasHiddenOrders = Math.max(rejectedOrders.length, flaggedOrders.length) > visibleCount;
  const expandAction = {
    label: `See all ${formatNumber(orderCount)}`,
    onPress: () => setIsExpanded(true),
  };
  return (
    <>
      <SectionHeader title="Waiting for you" action={hasHiddenOrders ? expandAction : undefined} />
      <RowGroup>
        {failingConnections.map(connection => (
          <FailingConnectionRow key={connection.id} {...connection} />
        ))}
        {rejectedOrders.slice(0, visibleCount).map(order => (
          <SettingsRow
            key={order.id}
            icon="alert-circle-outline"
            tone="danger"
            title={`Store order ${order.external_number} not accepted`}
            subtitle={order.reason}
            onPress={() => setSelectedOrder(order)}
          />
        ))}
        {waitingCount > 0 && (
          <SettingsRow
            icon="link-variant"
            tone="warning"
            title="Orders to match"
            subtitle={`${formatCount(waitingCount, 'order has', 'orders have')} unknown products`}
            onPress={() => navigation.navigate('OrdersToMatch')}
          />
        )}
        {flaggedOrders.slice(0, visibleCount).map(order => (
          <SettingsRow
            key={order.id}
            icon="alert-outline"
            tone="orange"
            title={joinDetails(formatOrderNumber(order), order.customer_name)}
            subtitle={order.alert?.split('\n')[0]}
            onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}
          />
        ))}
      </RowGroup>
      {selectedOrder && (
        <RejectedOrderSheet order={selectedOrder} onClose={() => setSelectedOrder(undefined)} />
      )}
    </>
  );
}
