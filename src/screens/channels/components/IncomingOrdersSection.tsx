import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {RowGroup, SectionHeader, SettingsRow} from '../../../components';
import {formatOrderNumber} from '../../../domain';
import {selectFlaggedOrders} from '../../../features/channels/selectFlaggedOrders';
import {formatCount, formatNumber, joinDetails} from '../../../formatting';
import {useCountOrdersToMatchQuery} from '../../../services/generatedApi';
import {useAppSelector} from '../../../store';
import {selectIsOnline} from '../../../sync';

const POLLING_INTERVAL_MS = 15_000;
const VISIBLE_ORDER_COUNT = 3;

/** Home's list of the store orders that wait for a manager. */
export function IncomingOrdersSection(): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const flaggedOrders = useAppSelector(selectFlaggedOrders);
  const [isExpanded, setIsExpanded] = useState(false);
  const {data} = useCountOrdersToMatchQuery(undefined, {
    skip: !isFocused || !isOnline,
    pollingInterval: POLLING_INTERVAL_MS,
  });
  const waitingCount = data?.order_count ?? 0;
  if (waitingCount + flaggedOrders.length === 0) {
    return null;
  }

  const visibleOrders = isExpanded ? flaggedOrders : flaggedOrders.slice(0, VISIBLE_ORDER_COUNT);
  const expandAction = {
    label: `See all ${formatNumber(flaggedOrders.length)}`,
    onPress: () => setIsExpanded(true),
  };
  return (
    <>
      <SectionHeader
        title="From your stores"
        action={visibleOrders.length < flaggedOrders.length ? expandAction : undefined}
      />
      <RowGroup>
        {waitingCount > 0 && (
          <SettingsRow
            icon="link-variant"
            tone="warning"
            title="Orders to match"
            subtitle={`${formatCount(waitingCount, 'order has', 'orders have')} unknown products`}
            onPress={() => navigation.navigate('OrdersToMatch')}
          />
        )}
        {visibleOrders.map(order => (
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
    </>
  );
}
