import {randomUUID} from 'node:crypto';
import type {ClientPayload} from '../dev/api/changes';
import type {Order} from '../src/domain';
import type {Phone, TestBusiness, TestProduct} from './support';

export const UNLINKED_BARCODE = '2000000000015';

/** Starts on a tab, and ends on Pack & verify. */
export async function openPacking(phone: Phone, order: Order): Promise<void> {
  await phone.openTab('Orders');
  await phone.getButton(new RegExp(order.customer_name)).first().click();
  await phone.pressButton(/^(Start|Continue) packing$/);
  await phone.waitForText(/of [\d,]+ packed/);
}

export async function cancelOrder(business: TestBusiness, orderId: string): Promise<void> {
  const {version} = await business.getOrder(orderId);
  await business.sendChanges([
    {type: 'order.transition', order_id: orderId, version, to_status: 'cancelled'},
  ]);
}

/** Starts an audit through the API, and returns its id. */
export async function createAudit(
  business: TestBusiness,
  counts: [product: Pick<TestProduct, 'id'>, counted: number][] = [],
): Promise<string> {
  const audit_id = randomUUID();
  await business.sendChanges([
    {type: 'audit.start', audit_id},
    ...counts.map(([{id}, delta]): ClientPayload => ({
      type: 'audit.count',
      audit_id,
      product_id: id,
      delta,
    })),
  ]);
  return audit_id;
}

/** Starts on the counting view. */
export async function applyAudit(phone: Phone): Promise<void> {
  await phone.pressButton('Summary');
  await phone.pressButton(/^(Apply \d+ changes?|Finish audit)$/);
  await phone.pressButton('Apply audit');
  await phone.waitForText('Audit applied');
}
