import {useState, type ReactElement} from 'react';
import {Button, IconTile, ListRow, RowGroup, Sheet, Text, useToast} from '../../../components';
import type {Order} from '../../../domain';
import {usePermission} from '../../../features/business/usePermission';
import {
  confirmOrders,
  MAX_BULK_CONFIRM_COUNT,
  type BulkConfirmResult,
} from '../../../features/orders/confirmOrders';
import {formatCount, formatNumber, formatOrderName} from '../../../formatting';
import {useAppDispatch} from '../../../store';

interface BulkConfirmButtonProps {
  orders: Order[];
  onDone: () => void;
}

function getDisabledReason(newOrderCount: number): string | null {
  if (newOrderCount > MAX_BULK_CONFIRM_COUNT) {
    return `Up to ${MAX_BULK_CONFIRM_COUNT} at a time`;
  }
  return newOrderCount === 0 ? 'Select new orders' : null;
}

export function BulkConfirmButton({orders, onDone}: BulkConfirmButtonProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const canConfirm = usePermission('orders.edit');
  const [partialResult, setPartialResult] = useState<BulkConfirmResult | null>(null);
  const newOrders = orders.filter(order => order.status === 'new');
  if (!canConfirm) {
    return null;
  }

  const confirmSelection = async () => {
    const result = await dispatch(confirmOrders(newOrders));
    if (result.failures.length > 0) {
      setPartialResult(result);
      return;
    }
    showToast(`${formatCount(result.confirmedCount, 'order')} confirmed`);
    onDone();
  };

  return (
    <>
      <Button
        label={newOrders.length > 0 ? `Confirm ${formatNumber(newOrders.length)}` : 'Confirm'}
        accessibilityLabel={`Confirm ${formatCount(newOrders.length, 'order')}`}
        disabledReason={getDisabledReason(newOrders.length)}
        fill
        onPress={confirmSelection}
      />
      {partialResult && (
        <Sheet
          isOpen
          title={`${formatCount(partialResult.failures.length, 'order')} not confirmed`}
          onClose={onDone}
          footer={<Button label="Done" onPress={onDone} />}>
          {partialResult.confirmedCount > 0 && (
            <Text color="muted">
              {formatCount(partialResult.confirmedCount, 'other order was', 'other orders were')}{' '}
              confirmed.
            </Text>
          )}
          <RowGroup>
            {partialResult.failures.map(({order, reason}) => (
              <ListRow
                key={order.id}
                title={formatOrderName(order)}
                subtitle={reason}
                leading={<IconTile icon="alert-outline" tone="warning" />}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
