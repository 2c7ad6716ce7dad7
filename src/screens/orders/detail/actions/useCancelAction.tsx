import {useState, type ReactElement} from 'react';
import {Banner, ConfirmSheet, TextField, useToast} from '../../../../components';
import {formatOrderNumber, MAX_TEXT_LENGTH, type Order} from '../../../../domain';
import {useFormatter} from '../../../../features/business/useFormatter';
import {buildTransition} from '../../../../features/orders/orderPayloads';
import {useCanTransition} from '../../../../features/orders/useCanTransition';
import {useQueueChange} from '../../../../sync/hooks';
import type {OrderAction} from '../../../components/orders/orderAction';

export function useCancelAction(order: Order): OrderAction | null {
  const canCancel = useCanTransition(order, 'cancelled');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!canCancel) {
    return null;
  }
  return {
    label: 'Cancel order',
    icon: 'close-circle-outline',
    placement: 'menu',
    isDestructive: true,
    onPress: () => setIsSheetOpen(true),
    sheet: isSheetOpen && <CancelSheet order={order} onClose={() => setIsSheetOpen(false)} />,
  };
}

function CancelSheet({order, onClose}: {order: Order; onClose: () => void}): ReactElement {
  const queueChange = useQueueChange();
  const showToast = useToast();
  const {formatMoney} = useFormatter();
  const [reason, setReason] = useState('');

  const cancelOrder = async () => {
    if (
      await queueChange({...buildTransition(order.id, 'cancelled'), reason: reason.trim() || null})
    ) {
      showToast('Order cancelled');
      onClose();
    }
  };

  return (
    <ConfirmSheet
      isOpen
      title={`Cancel order ${formatOrderNumber(order)}?`}
      message={
        order.status === 'new'
          ? "This can't be undone."
          : "Its items go back into stock. This can't be undone."
      }
      confirmLabel="Cancel order"
      cancelLabel="Keep order"
      isDestructive
      onConfirm={cancelOrder}
      onClose={onClose}>
      {order.lines.some(line => line.packed_qty > 0) && (
        <Banner
          tone="warning"
          icon="package-variant"
          message="Some items are already packed. The parcel will be listed under To unpack."
        />
      )}
      {order.paid_cents > 0 && (
        <Banner
          tone="warning"
          icon="cash-refund"
          message={`The customer has paid ${formatMoney(order.paid_cents)}, so a refund will be due.`}
        />
      )}
      <TextField
        label="Reason (optional)"
        background="surface"
        value={reason}
        onChangeText={setReason}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}
