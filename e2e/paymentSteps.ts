import {randomUUID} from 'node:crypto';
import type {MemberSession} from '../dev/api/accounts';
import type {Order, PaymentMethod} from '../src/domain';
import type {TestBusiness} from './support/testBusiness';

interface PaymentOptions {
  cents?: number;
  method?: PaymentMethod;
  member?: MemberSession;
}

/** Pays the whole order in cash, unless `options` say otherwise. */
export function recordPayment(
  business: TestBusiness,
  order: Order,
  options: PaymentOptions = {},
): Promise<void> {
  const {cents: amount_cents = order.grand_total_cents, method = 'cash', member} = options;
  return business.sendChanges(
    [{type: 'payment.record', order_id: order.id, payment_id: randomUUID(), amount_cents, method}],
    member,
  );
}
