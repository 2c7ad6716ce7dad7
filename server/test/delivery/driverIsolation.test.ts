import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import type {Order} from '../../src/domain/index.ts';
import {uploadPhoto} from '../photos/photoRequests.ts';
import {
  buildChange,
  commitChange,
  connectSocket,
  createOrder,
  createTestBusiness,
  createTestMember,
  pullChanges,
  requestAssignment,
  requestTransition,
  setUpTestServer,
} from '../support/index.ts';

const PRIVATE_TEXT = 'Confidential';

const server = await setUpTestServer();
const business = await createTestBusiness(server);
const {driver, manager} = business;
const otherDriver = await createTestMember(server, business.id, 'driver');
const {cursor: initialCursor} = await pullChanges(driver);

/** With status `assigned`, the order is `driver`'s before it goes to `otherDriver`. */
async function createOtherDriversOrder(status: 'packed' | 'assigned'): Promise<Order> {
  const order = await createOrder(business, {
    status,
    customer_name: PRIVATE_TEXT,
    address: PRIVATE_TEXT,
  });
  return (await requestAssignment(manager, order, otherDriver.memberId).expect(200)).body.order;
}

const REQUESTS: Record<string, (order: Order) => PromiseLike<{text: string}>> = {
  'a full sync': () => driver.api.get('/sync').expect(200),
  'an incremental sync': () => driver.api.get('/sync').query({since: initialCursor}).expect(200),
  'a search': () => driver.api.get('/orders').query({search: PRIVATE_TEXT}).expect(200),
  "the other driver's list": () =>
    driver.api.get('/orders').query({driver_member_id: otherDriver.memberId}).expect(200),
  'the order by id': ({id}) => driver.api.get(`/orders/${id}`).expect(404),
  'a stale transition': order =>
    requestTransition(driver, order, 'out_for_delivery', {version: 1}).expect(404),
  'a tracking link': ({id}) => driver.api.post(`/orders/${id}/tracking-link`).expect(404),
  'a payment': ({id}) => {
    const change = buildChange({
      type: 'payment.record',
      order_id: id,
      payment_id: randomUUID(),
      amount_cents: 100,
      method: 'cash',
    });
    return driver.api
      .post('/changes')
      .send({sent_at: change.created_at, changes: [change]})
      .expect(200);
  },
};

describe.each([
  ["an order that was never the driver's", 'packed'],
  ['an order that was taken from the driver', 'assigned'],
] as const)('%s', (_title, status) => {
  it.each(Object.entries(REQUESTS))(
    'is absent from the response to %s',
    async (_name, sendRequest) => {
      const order = await createOtherDriversOrder(status);

      const response = await sendRequest(order);

      expect(response.text).not.toContain(PRIVATE_TEXT);
    },
  );

  it('has a proof photo that the driver cannot read', async () => {
    const order = await createOtherDriversOrder(status);
    const photo_url = await uploadPhoto(otherDriver);
    await commitChange(otherDriver, {type: 'order.proof', order_id: order.id, photo_url});

    expect((await driver.api.get(photo_url)).status).toBe(404);
  });

  it('sends the driver no socket event', async () => {
    const order = await createOtherDriversOrder(status);
    const {events, waitForEvent} = await connectSocket(server.url, driver.accessToken);

    await requestTransition(otherDriver, order, 'out_for_delivery').expect(200);

    await createOrder(business, {status: 'assigned'});
    await waitForEvent('order:assigned');
    expect(JSON.stringify(events)).not.toContain(PRIVATE_TEXT);
  });
});
