import {describe, expect, it} from 'vitest';
import type {OrderStatus} from '../../src/domain/index.ts';
import {
  advanceOrder,
  commitChange,
  createOrder,
  createTestBusiness,
  createTestMember,
  getDaysAgo,
  getOrder,
  requestAssignment,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';
import {createSale, getReport, listOrderIds} from './reportRequests.ts';

const server = await setUpTestServer();
const DAY = '2026-03-02';

async function setStatusAt(
  business: TestBusiness,
  order_id: string,
  to_status: OrderStatus,
  time: string,
) {
  const {version} = await getOrder(business, order_id);
  await commitChange(
    business.admin,
    {type: 'order.transition', order_id, version, to_status},
    {created_at: `${DAY}T${time}:00Z`},
  );
}

/** Creates a collection order at 09:00 on DAY, and packs it at `time`. */
async function createPackedOrder(business: TestBusiness, time: string): Promise<string> {
  const {id, lines} = await createSale(business, 100, {
    status: 'packing',
    fulfilment_method: 'collection',
    at: `${DAY}T09:00:00Z`,
  });
  await commitChange(business.admin, {
    type: 'order.pack',
    order_id: id,
    line_id: lines[0]!.id,
    delta: 1,
  });
  await setStatusAt(business, id, 'packed', time);
  return id;
}

/** The business's driver fails the delivery, and a second driver completes it. */
async function createRedeliveredOrder(business: TestBusiness) {
  const secondDriver = await createTestMember(server, business.id, 'driver');
  const order = await createOrder(business, {status: 'failed'});
  const response = await requestAssignment(business.admin, order, secondDriver.memberId);
  await advanceOrder(business, response.body.order, 'delivered');
  return {order, secondDriver};
}

describe('fulfilment times', () => {
  it('reports the median time to packed', async () => {
    const business = await createTestBusiness(server);
    for (const time of ['09:10', '09:30', '17:00']) {
      await createPackedOrder(business, time);
    }

    const {current} = await getReport(business, 'fulfilment', DAY);

    expect(current.packed.median_seconds / 60).toBeCloseTo(30, 0);
  });

  it('measures the time to delivered without cancelled orders', async () => {
    const business = await createTestBusiness(server);
    await setStatusAt(business, await createPackedOrder(business, '09:10'), 'delivered', '11:00');
    await setStatusAt(business, await createPackedOrder(business, '09:10'), 'cancelled', '18:00');

    const {current} = await getReport(business, 'fulfilment', DAY);

    expect(current.delivered.median_seconds / 60).toBeCloseTo(120, 0);
  });

  it('omits a counter sale', async () => {
    const business = await createTestBusiness(server);
    const {id} = await createSale(business, 100, {
      channel: 'in_store',
      fulfilment_method: 'collection',
      at: `${DAY}T09:00:00Z`,
    });
    await setStatusAt(business, id, 'delivered', '09:01');

    const {current} = await getReport(business, 'fulfilment', DAY);

    expect(current.delivered).toEqual({order_count: 0, median_seconds: null});
  });

  it('lists the orders that were packed', async () => {
    const business = await createTestBusiness(server);
    const order = await createOrder(business, {status: 'assigned'});
    await createOrder(business, {status: 'packing'});

    expect(await listOrderIds(business, {was_packed: true})).toEqual([order.id]);
  });
});

describe('drivers', () => {
  it('keeps a failure with the driver who had the order at the time', async () => {
    const business = await createTestBusiness(server);
    const {secondDriver} = await createRedeliveredOrder(business);

    const {drivers} = await getReport(business, 'drivers');

    expect(drivers).toMatchObject([
      {member_id: secondDriver.memberId, current: {delivery_count: 1, failure_count: 0}},
      {member_id: business.driver.memberId, current: {delivery_count: 0, failure_count: 1}},
    ]);
  });

  it('counts a delivery on the day that it was made', async () => {
    const business = await createTestBusiness(server);
    await createSale(business, 100, {status: 'delivered', at: getDaysAgo(1)});

    const {drivers} = await getReport(business, 'drivers');

    expect(drivers).toMatchObject([{current: {delivery_count: 1}, previous: {delivery_count: 0}}]);
  });

  it.each([
    ['failure', 1],
    ['delivery', 0],
  ])('lists for the first driver and activity %s %i order(s)', async (activity, orderCount) => {
    const business = await createTestBusiness(server);
    await createRedeliveredOrder(business);

    const orderIds = await listOrderIds(business, {
      activity,
      activity_member_id: business.driver.memberId,
    });

    expect(orderIds).toHaveLength(orderCount);
  });
});
