import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {advanceOrder, commitChange, setUpTestServer} from '../support/index.ts';
import {createTestStore, getOnlyOrder, type TestStore} from './channelRequests.ts';
import {buildOrder, LATER} from './wooCommerceFixtures.ts';

const server = await setUpTestServer();
const PAID_ORDER = buildOrder({...LATER, payment_method: 'bacs'});

async function createStoreWithHeldOrder(): Promise<TestStore> {
  const store = await createTestStore(server, 'woocommerce');
  await store.sendWebhook('order.created', buildOrder({status: 'on-hold', payment_method: 'bacs'}));
  return store;
}

describe('a WooCommerce order that is on hold', () => {
  it('arrives unpaid and flagged', async () => {
    const {business} = await createStoreWithHeldOrder();

    expect(await getOnlyOrder(business)).toMatchObject({
      status: 'new',
      amount_due_cents: 4400,
      alert: 'On hold in the store until it is paid.',
    });
  });

  it('is paid and no longer flagged once the store processes it', async () => {
    const {business, sendWebhook} = await createStoreWithHeldOrder();

    await sendWebhook('order.updated', PAID_ORDER);

    expect(await getOnlyOrder(business)).toMatchObject({amount_due_cents: 0, alert: null});
  });

  it('is cancelled and no longer flagged once the store cancels it', async () => {
    const {business, sendWebhook} = await createStoreWithHeldOrder();

    await sendWebhook('order.deleted', {id: 727});

    expect(await getOnlyOrder(business)).toMatchObject({status: 'cancelled', alert: null});
  });

  it('is flagged with a cancellation that follows its confirmation', async () => {
    const {business, sendWebhook} = await createStoreWithHeldOrder();
    await advanceOrder(business, await getOnlyOrder(business), 'confirmed');

    await sendWebhook('order.deleted', {id: 727});

    expect((await getOnlyOrder(business)).alert).toBe('The store cancelled this order.');
  });

  it('does not count a transfer that the team has already recorded', async () => {
    const {business, sendWebhook} = await createStoreWithHeldOrder();
    await commitChange(business.manager, {
      type: 'payment.record',
      order_id: (await getOnlyOrder(business)).id,
      payment_id: randomUUID(),
      amount_cents: 4400,
      method: 'transfer',
    });

    await sendWebhook('order.updated', PAID_ORDER);

    expect((await getOnlyOrder(business)).paid_cents).toBe(4400);
  });
});
