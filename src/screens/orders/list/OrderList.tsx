import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {List, SectionHeader, Stack} from '../../../components';
import {getBusinessDay, type Order} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import type {OrderFilter} from '../../../features/orders/orderFilter';
import type {HistoryStatus} from '../../../features/requests/pagination';
import {formatRelativeDay} from '../../../formatting';
import {useRefresh} from '../../../sync/hooks';
import {spacing} from '../../../theme';
import {HistoryFooter} from '../../components/HistoryFooter';
import {OrderCard} from '../../components/orders/OrderCard';

interface OrderListProps {
  orders: Order[];
  filter: OrderFilter;
  selectedIds: ReadonlySet<string> | undefined;
  historyStatus: HistoryStatus;
  onLoadMore: () => void;
  onPress: (order: Order) => void;
  onLongPress?: (order: Order) => void;
}

export function OrderList({
  orders,
  filter,
  selectedIds,
  historyStatus,
  onLoadMore,
  onPress,
  onLongPress,
}: OrderListProps): ReactElement {
  const {today, utcOffsets} = useFormatter();
  const refresh = useRefresh();
  const listRef = useRef<FlashListRef<Order>>(null);

  useEffect(() => listRef.current?.scrollToOffset({offset: 0, animated: false}), [filter]);

  const renderOrder = ({item: order, index}: {item: Order; index: number}) => {
    const day = getBusinessDay(order.created_at, utcOffsets);
    const previousOrder = orders[index - 1];
    const isFirstOfDay =
      !previousOrder || getBusinessDay(previousOrder.created_at, utcOffsets) !== day;
    return (
      <Stack style={styles.row}>
        {isFirstOfDay && <SectionHeader title={formatRelativeDay(day, today)} />}
        <OrderCard
          order={order}
          isSelected={selectedIds?.has(order.id)}
          onPress={onPress}
          onLongPress={onLongPress}
        />
      </Stack>
    );
  };

  return (
    <List
      ref={listRef}
      data={orders}
      keyExtractor={order => order.id}
      renderItem={renderOrder}
      onRefresh={refresh}
      onEndReached={historyStatus === 'more' ? onLoadMore : undefined}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListFooterComponent={
        <HistoryFooter subject="orders" status={historyStatus} onLoadMore={onLoadMore} />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 0},
  row: {paddingBottom: spacing.md},
});
