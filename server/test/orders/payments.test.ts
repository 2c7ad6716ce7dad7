import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';
import {
  commitChange,
  createOrder,
  createTestBusiness,
  createTestMember,
  getOrder,
  pullChanges,
  pushChange,
  requestAssignment,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await createTestBusiness(server);
});

function recordPayment(member, order, amount_cents: number, fields = {}) {
  return pushChange(member, {
    type: 'payment.record',
    order_id: order.id,
    payment_id: randomUUID(),
    amount_cents,
    method: 'cash',
    ...fields,
  });
}

async function getDriverCash(): Promise<number> {
  const {members} = await pullChanges(business.manager);
  return members.find(member => member.id === business.driver.memberId).cash_in_hand_cents;
}

async function createReassignedOrder() {
  const order = await createOrder(business, {status: 'assigned'});
  const secondDriver = await createTestMember(server, business.id, 'driver');
  await requestAssignment(business.manager, order, secondDriver.memberId).expect(200);
  return order;
}

describe('payment.record', () => {
  it('reduces amount_due_cents without changing version', async () => {
    const order = await createOrder(business);

    await recordPayment(business.sales, order, 1500);

    expect(await getOrder(business, order.id)).toMatchObject({amount_due_cents: 500, version: 1});
  });

  it('forbids a refund by sales staff', async () => {
    const order = await createOrder(business);
    await recordPayment(business.sales, order, 2000);

    expect((await recordPayment(business.sales, order, -500)).error.code).toBe('forbidden');
  });

  it('refuses a refund above paid_cents', async () => {
    const order = await createOrder(business);
    await recordPayment(business.sales, order, 500);

    expect((await recordPayment(business.manager, order, -501)).error.code).toBe('amount_exceeded');
  });

  it('records cash against a driver whose order was reassigned meanwhile', async () => {
    const order = await createReassignedOrder();

    await recordPayment(business.driver, order, 4000);

    expect(await getDriverCash()).toBe(4000);
  });

  it('adds no card payment to cash_in_hand_cents', async () => {
    const order = await createOrder(business, {status: 'out_for_delivery'});

    const result = await recordPayment(business.driver, order, 2000, {method: 'card'});

    expect([result.status, await getDriverCash()]).toEqual(['applied', 0]);
  });

  it("lets a manager record cash on the driver's behalf", async () => {
    const order = await createOrder(business, {status: 'out_for_delivery'});

    await recordPayment(business.manager, order, 2000, {
      holder_member_id: business.driver.memberId,
    });

    expect(await getDriverCash()).toBe(2000);
  });

  it('is not_found for a driver who never had the order', async () => {
    const order = await createOrder(business, {status: 'packed'});

    expect((await recordPayment(business.driver, order, 2000)).error.code).toBe('not_found');
  });
});

describe('order.proof', () => {
  it('is accepted from a driver whose order was reassigned meanwhile', async () => {
    const order = await createReassignedOrder();

    await commitChange(business.driver, {
      type: 'order.proof',
      order_id: order.id,
      recipient_name: 'Front desk',
    });

    expect((await getOrder(business, order.id)).proofs).toMatchObject([
      {recipient_name: 'Front desk', member_id: business.driver.memberId},
    ]);
  });
});

describe('cash.hand_in', () => {
  beforeEach(async () => {
    await recordPayment(business.driver, await createOrder(business, {status: 'delivered'}), 2000);
  });

  function handInCash() {
    return pushChange(business.manager, {
      type: 'cash.hand_in',
      driver_member_id: business.driver.memberId,
      expected_cents: 2000,
      received_cents: 1900,
    });
  }

  it('clears expected_cents from the driver although less was received', async () => {
    await handInCash();

    expect(await getDriverCash()).toBe(0);
  });

  it('refuses a second hand-in of the same cash', async () => {
    await handInCash();

    expect((await handInCash()).error.code).toBe('amount_exceeded');
  });
});
