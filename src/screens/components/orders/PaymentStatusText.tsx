import type {ReactElement} from 'react';
import {Text} from '../../../components';
import type {Order} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import type {ForegroundColor} from '../../../theme';

function describePayment(
  order: Order,
  formatMoney: (cents: number) => string,
): {label: string; color: ForegroundColor} | null {
  const {amount_due_cents, paid_cents, status} = order;
  if (amount_due_cents < 0) {
    return {label: 'Refund due', color: 'danger'};
  }
  if (amount_due_cents > 0) {
    return {
      label:
        amount_due_cents === order.grand_total_cents
          ? 'Unpaid'
          : `${formatMoney(amount_due_cents)} due`,
      color: status === 'delivered' ? 'warning' : 'muted',
    };
  }
  return paid_cents > 0 ? {label: 'Paid', color: 'success'} : null;
}

export function PaymentStatusText({order}: {order: Order}): ReactElement | null {
  const payment = describePayment(order, useFormatter().formatMoney);
  return (
    payment && (
      <Text variant="smallStrong" color={payment.color}>
        {payment.label}
      </Text>
    )
  );
}
