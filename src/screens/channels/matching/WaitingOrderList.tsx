import {useState, type ReactElement} from 'react';

import {ConfirmSheet, GroupedRow, IconButton, List, ListRow} from '../../../components';
import {formatCount, joinDetails} from '../../../formatting';
import type {WaitingOrder} from '../../../services/generatedApi';
import type {MatchActions} from './useMatchActions';

interface WaitingOrderListProps {
  orders: WaitingOrder[];
  header: ReactElement;
  actions: MatchActions;
  onRefresh: () => unknown;
}

export function WaitingOrderList({
  orders,
  header,
  actions,
  onRefresh,
}: WaitingOrderListProps): ReactElement {
  const [orderToDiscard, setOrderToDiscard] = useState<WaitingOrder>();

  async function confirmDiscard(): Promise<void> {
    if (orderToDiscard && (await actions.discardOrder(orderToDiscard.id))) {
      setOrderToDiscard(undefined);
    }
  }

  return (
    <>
      <List
        data={orders}
        keyExtractor={order => order.id}
        onRefresh={onRefresh}
        ListHeaderComponent={header}
        renderItem={({item, index}) => (
          <GroupedRow isFirst={index === 0} isLast={index === orders.length - 1}>
            <ListRow
              title={item.customer_name}
              subtitle={joinDetails(
                item.external_number && `Store order ${item.external_number}`,
                `${formatCount(item.unmatched_count, 'product')} to match`,
              )}
              control={
                <IconButton
                  icon="trash-can-outline"
                  label={`Discard the order of ${item.customer_name}`}
                  onPress={() => setOrderToDiscard(item)}
                />
              }
            />
          </GroupedRow>
        )}
      />
      <ConfirmSheet
        isOpen={orderToDiscard !== undefined}
        title="Discard this order?"
        message={`The order of ${orderToDiscard?.customer_name} is not added to Packrun. Nothing changes in your store.`}
        confirmLabel="Discard order"
        isDestructive
        onConfirm={confirmDiscard}
        onClose={() => setOrderToDiscard(undefined)}
      />
    </>
  );
}
