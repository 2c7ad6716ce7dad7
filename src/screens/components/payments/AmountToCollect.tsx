import type {ReactElement} from 'react';
import type {Order} from '../../../domain';
import {AmountBanner} from './AmountBanner';

export function AmountToCollect({order}: {order: Order}): ReactElement {
  return order.amount_due_cents > 0 ? (
    <AmountBanner label="To collect" icon="cash" tone="warning" cents={order.amount_due_cents} />
  ) : (
    <AmountBanner label="Nothing to collect" icon="check-circle-outline" tone="success" />
  );
}
