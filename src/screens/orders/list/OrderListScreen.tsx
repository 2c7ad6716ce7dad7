import {useCallback, useDeferredValue, useEffect, useState, type ReactElement} from 'react';
import {FloatingButton, IconButton, Screen} from '../../../components';
import type {Order} from '../../../domain';
import {usePermissionCheck} from '../../../features/business/usePermission';
import {isFilterEmpty, type OrderFilter} from '../../../features/orders/orderFilter';
import {useOrderList} from '../../../features/orders/useOrderList';
import {formatNumber} from '../../../formatting';
import type {TabScreenProps} from '../../../navigation/routes';
import {BulkActionBar} from './BulkActionBar';
import {OrderFilterBar} from './OrderFilterBar';
import {OrderList} from './OrderList';
import {OrderListEmptyState} from './OrderListEmptyState';
import {useOrderSelection} from './useOrderSelection';

export function OrderListScreen({navigation, route}: TabScreenProps<'Orders'>): ReactElement {
  const isPermitted = usePermissionCheck();
  const requestedFilter = route.params?.filter;
  const [filter, setFilter] = useState<OrderFilter>(requestedFilter ?? {});
  // The search field shows a keystroke before the list is filtered for it.
  const appliedFilter = useDeferredValue(filter);
  const {orders, historyStatus, loadMore} = useOrderList(appliedFilter);
  const selection = useOrderSelection(orders);

  useEffect(() => {
    if (requestedFilter) {
      setFilter(requestedFilter);
    }
  }, [requestedFilter]);

  const openOrder = useCallback(
    (order: Order) => navigation.navigate('OrderDetail', {orderId: order.id}),
    [navigation],
  );
  const openNewOrder = isPermitted('orders.edit')
    ? () => navigation.navigate('OrderForm')
    : undefined;
  const isFiltered = !isFilterEmpty(filter) || !isFilterEmpty(appliedFilter);
  const hasOrders = orders.length > 0;
  const canSelect = isPermitted('orders.read_all') && hasOrders;

  const screenProps = selection.isActive
    ? {
        title: `${formatNumber(selection.orders.length)} selected`,
        leading: 'close' as const,
        onLeadingPress: selection.stop,
        headerActions: (
          <IconButton
            icon={
              selection.isAllSelected
                ? 'checkbox-multiple-marked'
                : 'checkbox-multiple-marked-outline'
            }
            label={selection.isAllSelected ? 'Select none' : 'Select all'}
            variant="onSolid"

            onPress={selection.toggleAll}
          />
        ),
        footer: <BulkActionBar selection={selection} />,
      }
    : {
        title: 'Orders',
        headerActions: canSelect && (
          <IconButton
            icon="format-list-checks"
            label="Select orders"
            variant="onSolid"
            onPress={selection.start}
          />
        ),
        floatingButton: openNewOrder && hasOrders && (
          <FloatingButton label="New order" onPress={openNewOrder} />
        ),
      };

  return (
    <Screen layout="fixed" {...screenProps}>
      {(hasOrders || isFiltered) && <OrderFilterBar filter={filter} onChange={setFilter} />}
      {hasOrders ? (
        <OrderList
          orders={orders}
          filter={appliedFilter}
          selectedIds={selection.ids}
          historyStatus={historyStatus}
          onLoadMore={loadMore}
          onPress={selection.isActive ? selection.toggle : openOrder}
          onLongPress={canSelect ? selection.toggle : undefined}
        />
      ) : (
        <OrderListEmptyState
          isFiltered={isFiltered}
          historyStatus={historyStatus}
          onRetry={loadMore}
          onClearFilter={() => setFilter({})}
          onCreateOrder={openNewOrder}
        />
      )}
    </Screen>
  );
}
