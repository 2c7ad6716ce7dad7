import {useState, type ReactElement} from 'react';
import {Card, ConfirmSheet, TextField, ValueRow, type SheetControlProps} from '../../components';
import {MAX_TEXT_LENGTH, sumBy, type Order} from '../../domain';
import {useFormatter} from '../../features/business/useFormatter';
import {
  computeAmountDueAfterReturn,
  type DraftReturnLine,
} from '../../features/returns/returnDraft';
import {formatNumber} from '../../formatting';

interface ConfirmReturnSheetProps extends SheetControlProps {
  order: Order;
  draft: DraftReturnLine[];
  onConfirm: (reason: string | null) => Promise<void>;
}

export function ConfirmReturnSheet({
  order,
  draft,
  onConfirm,
  ...sheetProps
}: ConfirmReturnSheetProps): ReactElement {
  const {formatMoney} = useFormatter();
  const [reason, setReason] = useState('');
  const dueCents = computeAmountDueAfterReturn(order, draft);
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Save this return?"
      message={
        order.status === 'failed'
          ? "The order is closed as cancelled. This can't be undone."
          : "This can't be undone."
      }
      confirmLabel="Save return"
      onConfirm={() => onConfirm(reason.trim() || null)}>
      <Card gap="sm">
        <ValueRow
          label="Back in stock"
          value={formatNumber(sumBy(draft, line => line.restock_qty))}
        />
        <ValueRow
          label="Written off"
          value={formatNumber(sumBy(draft, line => line.write_off_qty))}
        />
        <ValueRow
          label={dueCents < 0 ? 'Refund due' : 'Left to pay'}
          value={formatMoney(Math.abs(dueCents))}
          color={dueCents < 0 ? 'danger' : 'text'}
          isStrong
        />
      </Card>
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
