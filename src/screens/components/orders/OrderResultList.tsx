import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {EmptyState, List, Stack} from '../../../components';
import type {Order} from '../../../domain';
import type {OrderResults} from '../../../features/orders/useOrderQuery';
import type {GetContribution} from '../../../features/reports/orderContribution';
import {spacing} from '../../../theme';
import {HistoryFooter} from '../HistoryFooter';
import {OrderCard} from './OrderCard';

interface OrderResultListProps {
  results: OrderResults;
  header: ReactNode;
  emptyMessage: string;
  /** Defaults to the order's grand total. */
  getContribution?: GetContribution;
  onRefresh: () => unknown;
}

export function OrderResultList({
  results: {orders, historyStatus, loadMore},
  header,
  emptyMessage,
  getContribution,
  onRefresh,
}: OrderResultListProps): ReactElement {
  const navigation = useNavigation();
  const openOrder = useCallback(
    (order: Order) => navigation.navigate('OrderDetail', {orderId: order.id}),
    [navigation],
  );

  return (
    <List
      data={orders}
      keyExtractor={order => order.id}
      renderItem={({item}) => (
        <Stack style={styles.block}>
          <OrderCard
            order={item}
            showsDate
            amountCents={getContribution?.(item)}
            onPress={openOrder}
          />
        </Stack>
      )}
      onRefresh={onRefresh}
      onEndReached={historyStatus === 'more' ? loadMore : undefined}
      ListHeaderComponent={<Stack style={styles.block}>{header}</Stack>}
      ListEmptyComponent={
        historyStatus === 'complete' ? (
          <EmptyState icon="receipt-text-outline" title="No orders" message={emptyMessage} />
        ) : null
      }
      ListFooterComponent={
        <HistoryFooter subject="orders" status={historyStatus} onLoadMore={loadMore} />
      }
    />
  );
}

const styles = StyleSheet.create({block: {paddingBottom: spacing.md}});
