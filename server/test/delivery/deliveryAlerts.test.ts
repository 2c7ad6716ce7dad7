import {beforeEach, expect, it} from 'vitest';
import type {Order} from '../../src/domain/index.ts';
import {
  buildLine,
  createOrder,
  createProduct,
  createTestBusiness,
  createTestMember,
  getOrder,
  pushChange,
  requestAssignment,
  requestTransition,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();
let business: TestBusiness;
let order: Order;

beforeEach(async () => {
  business = await createTestBusiness(server);
  const lines = [buildLine(await createProduct(business), 3)];
  order = await createOrder(business, {status: 'assigned', lines});
});

function pushProof(refusedQty?: number) {
  const refused_lines = refusedQty ? [{line_id: order.lines[0]!.id, qty: refusedQty}] : [];
  return pushChange(business.driver, {type: 'order.proof', order_id: order.id, refused_lines});
}

async function getAlert() {
  return (await getOrder(business, order.id)).alert;
}

it("stores the current driver's empty proof without an alert", async () => {
  await pushProof();

  expect(await getOrder(business, order.id)).toMatchObject({
    alert: null,
    proofs: [{member_id: business.driver.memberId}],
  });
});

it('raises an alert when the order was reassigned before its proof arrived', async () => {
  const {memberId} = await createTestMember(server, business.id, 'driver');
  await requestAssignment(business.admin, order, memberId).expect(200);

  await pushProof();

  expect(await getAlert()).toContain('delivered this order, but it was reassigned');
});

it('raises an alert when the order was cancelled before its proof arrived', async () => {
  await requestTransition(business.admin, order, 'cancelled', {reason: 'Duplicate'}).expect(200);

  await pushProof();

  expect(await getAlert()).toContain('delivered this order, but it was marked cancelled');
});

it('names the refused units in an alert', async () => {
  await pushProof(1);

  expect(await getAlert()).toContain('Refused at the door: 1 × Wildflower honey');
});

it("rejects a refused qty above the line's qty", async () => {
  expect((await pushProof(4)).error.code).toBe('validation_failed');
});
