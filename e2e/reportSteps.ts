import {randomUUID} from 'node:crypto';
import type {MemberSession} from '../dev/api/accounts';
import {MS_PER_DAY, type Order, type PaymentMethod} from '../src/domain';
import type {Phone} from './support/phone';
import type {TestBusiness} from './support/testBusiness';

interface PaymentOptions {
  cents?: number;
  method?: PaymentMethod;
  member?: MemberSession;
}

export function getDaysAgo(dayCount: number): Date {
  return new Date(Date.now() - dayCount * MS_PER_DAY);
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

/** Starts on a tab. */
export async function openReports(phone: Phone, period = '7 days'): Promise<void> {
  await phone.openDrawerItem('Reports');
  await phone.page.getByRole('radio', {name: period}).click();
}

/** Starts on a tab. */
export async function openReportScreen(
  phone: Phone,
  name: 'Day close' | 'Reorder list',
): Promise<void> {
  await phone.openDrawerItem('Reports');
  await phone.pressButton(name);
}
