import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Stack, ValueRow} from '../../../components';
import type {Order} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {formatUnitCount} from '../../../features/orders/unitCount';
import {spacing} from '../../../theme';

export function OrderTotals({order}: {order: Order}): ReactElement {
  const {formatMoney} = useFormatter();
  const {delivery_fee_cents, discount_cents, tax_cents, paid_cents, amount_due_cents} = order;
  const hasCharges = delivery_fee_cents + discount_cents + tax_cents > 0;
  const isPaidInFull = amount_due_cents === 0 && paid_cents > 0;

  const renderAmount = (label: string, cents: number) =>
    cents !== 0 && <ValueRow label={label} value={formatMoney(cents)} />;

  return (
    <Stack gap="sm" style={styles.totals}>
      {hasCharges && renderAmount('Subtotal', order.total_cents)}
      {renderAmount('Delivery fee', delivery_fee_cents)}
      {renderAmount('Discount', -discount_cents)}
      {renderAmount('Tax', tax_cents)}
      <ValueRow
        label={`Total · ${formatUnitCount(order.lines)}`}
        value={formatMoney(order.grand_total_cents)}
        isStrong
      />
      {renderAmount(
        order.status === 'cancelled' ? 'Cancellation' : 'Returned',
        -order.returned_cents,
      )}
      {isPaidInFull ? (
        <ValueRow label="Paid in full" value={formatMoney(paid_cents)} color="success" isStrong />
      ) : (
        renderAmount('Paid', -paid_cents)
      )}
      {amount_due_cents > 0 && (
        <ValueRow
          label="Amount due"
          value={formatMoney(amount_due_cents)}
          color="warning"
          isStrong
        />
      )}
      {amount_due_cents < 0 && (
        <ValueRow
          label="Refund due"
          value={formatMoney(-amount_due_cents)}
          color="danger"
          isStrong
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({totals: {paddingVertical: spacing.md}});
