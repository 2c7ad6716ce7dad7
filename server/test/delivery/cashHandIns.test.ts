import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {
  commitChange,
  createOrder,
  createTestBusiness,
  createTestMember,
  requestAssignment,
  setUpTestServer,
  type TestUser,
} from '../support/index.ts';

const server = await setUpTestServer();
const business = await createTestBusiness(server);
const secondDriver = await createTestMember(server, business.id, 'driver');

async function createHandIn(driver: TestUser, received_cents: number): Promise<void> {
  const order = await createOrder(business, {status: 'packed'});
  await requestAssignment(business.manager, order, driver.memberId).expect(200);
  await commitChange(driver, {
    type: 'payment.record',
    order_id: order.id,
    payment_id: randomUUID(),
    amount_cents: 2000,
    method: 'cash',
  });
  await commitChange(business.manager, {
    type: 'cash.hand_in',
    driver_member_id: driver.memberId,
    expected_cents: 2000,
    received_cents,
  });
}

async function listHandIns({api}: TestUser, query: object = {}) {
  return (await api.get('/cash-hand-ins').query(query).expect(200)).body;
}

await createHandIn(business.driver, 1900);
await createHandIn(secondDriver, 2000);

it("lists every driver's hand-ins to a manager, newest first", async () => {
  expect((await listHandIns(business.manager)).hand_ins).toMatchObject([
    {driver_member_id: secondDriver.memberId, member_id: business.manager.memberId},
    {driver_member_id: business.driver.memberId, expected_cents: 2000, received_cents: 1900},
  ]);
});

it('lists only their own hand-ins to a driver', async () => {
  expect((await listHandIns(business.driver)).hand_ins).toMatchObject([{received_cents: 1900}]);
});

it('lists nothing to another business', async () => {
  const {admin} = await createTestBusiness(server);

  expect((await listHandIns(admin)).hand_ins).toEqual([]);
});

it('continues from next_cursor', async () => {
  const {next_cursor} = await listHandIns(business.manager, {limit: 1});

  const page = await listHandIns(business.manager, {limit: 1, cursor: next_cursor});

  expect(page).toMatchObject({hand_ins: [{received_cents: 1900}], next_cursor: null});
});
