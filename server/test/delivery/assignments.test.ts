import {randomUUID} from 'node:crypto';
import {beforeEach, expect, it} from 'vitest';
import {MAX_BATCH_CHANGE_COUNT} from '../../src/domain/index.ts';
import {
  createOrder,
  createTestBusiness,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await createTestBusiness(server);
});

async function createPackedOrder(fields: {address?: null} = {}) {
  const {id, version} = await createOrder(business, {status: 'packed', ...fields});
  return {order_id: id, version};
}

function requestAssignments(orders: object[]) {
  return business.manager.api
    .post('/assignments')
    .send({driver_member_id: business.driver.memberId, orders});
}

it('assigns the other orders when one has no address', async () => {
  const orders = [
    await createPackedOrder(),
    await createPackedOrder({address: null}),
    await createPackedOrder(),
  ];

  const {body} = await requestAssignments(orders);

  const order = {status: 'assigned', driver_member_id: business.driver.memberId};
  expect(body.results).toMatchObject([
    {order},
    {order_id: orders[1]!.order_id, error: {code: 'address_required'}},
    {order},
  ]);
});

it('returns version_conflict for a repeated request', async () => {
  const orders = [await createPackedOrder()];
  await requestAssignments(orders);

  const {body} = await requestAssignments(orders);

  expect(body.results).toMatchObject([{error: {code: 'version_conflict'}}]);
});

it('refuses an order whose depends_on_change_id was not applied', async () => {
  const order = {...(await createPackedOrder()), depends_on_change_id: randomUUID()};

  const {body} = await requestAssignments([order]);

  expect(body.results).toMatchObject([{error: {code: 'dependency_failed'}}]);
});

it('refuses more orders than MAX_BATCH_CHANGE_COUNT', async () => {
  const order = await createPackedOrder();

  const {body} = await requestAssignments(
    Array.from({length: MAX_BATCH_CHANGE_COUNT + 1}, () => order),
  );

  expect(body.error.code).toBe('validation_failed');
});
