import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';
import {applyPayloads, runBusinessTransaction} from '../../src/changes/businessTransaction.ts';
import {
  commitChange,
  createOrder,
  createProduct,
  createTestBusiness,
  createTestMember,
  getDaysAgo,
  getMinutesAgo,
  pullChanges,
  requestAssignment,
  requestTransition,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await createTestBusiness(server);
});

async function cancelOrderDaysAgo(order, dayCount: number) {
  await requestTransition(business.admin, order, 'cancelled', {
    created_at: getDaysAgo(dayCount),
  }).expect(200);
}

function createManyProducts(productCount: number) {
  const actor = {business_id: business.id, member_id: null, role: 'admin'} as const;
  const payloads = Array.from({length: productCount}, () => ({
    payload: {
      type: 'product.create',
      product_id: randomUUID(),
      name: 'Jam',
      sku: randomUUID(),
      price_cents: 100,
    } as const,
    at: getMinutesAgo(0),
  }));
  return runBusinessTransaction(server.context, business.id, transaction =>
    applyPayloads(transaction, actor, payloads),
  );
}

describe('GET /sync', () => {
  it('returns only the records that changed after the cursor', async () => {
    await createOrder(business);
    const {cursor} = await pullChanges(business.sales);
    const product = await createProduct(business);

    expect(await pullChanges(business.sales, cursor)).toMatchObject({
      is_full_sync: false,
      products: [product],
      orders: [],
      members: [],
    });
  });

  it.each([
    [6, 1],
    [8, 0],
  ])('a full sync holds an order closed %i days ago %i times', async (dayCount, expectedCount) => {
    await cancelOrderDaysAgo(await createOrder(business), dayCount);

    expect((await pullChanges(business.sales)).orders).toHaveLength(expectedCount);
  });

  it('a full sync holds an old cancelled order that is waiting to be unpacked', async () => {
    await cancelOrderDaysAgo(await createOrder(business, {status: 'packed'}), 30);

    expect((await pullChanges(business.warehouse)).orders).toHaveLength(1);
  });

  it('returns an order that an old offline change closed', async () => {
    const order = await createOrder(business);
    const {cursor} = await pullChanges(business.sales);
    await cancelOrderDaysAgo(order, 30);

    expect((await pullChanges(business.sales, cursor)).orders).toMatchObject([
      {status: 'cancelled'},
    ]);
  });

  it('returns every record once across pages, with is_full_sync on the first', async () => {
    await createManyProducts(2_500);
    await createManyProducts(10);

    const firstPage = await pullChanges(business.sales);
    const secondPage = await pullChanges(business.sales, firstPage.cursor);

    expect(
      [firstPage, secondPage].map(page => [page.products.length, page.has_more, page.is_full_sync]),
    ).toEqual([
      [2_500, true, true],
      [10, false, false],
    ]);
  });

  it('starts a full sync for a malformed cursor', async () => {
    expect((await pullChanges(business.sales, 'abc')).is_full_sync).toBe(true);
  });

  it('starts a full sync for the cursor of another business', async () => {
    const {cursor} = await pullChanges((await createTestBusiness(server)).sales);

    expect((await pullChanges(business.sales, cursor)).is_full_sync).toBe(true);
  });

  it('starts a full sync for a future cursor', async () => {
    await createProduct(business);
    const {cursor} = await pullChanges(business.sales);
    await server.context.database
      .updateTable('businesses')
      .set({sync_version: 1})
      .where('id', '=', business.id)
      .execute();

    expect((await pullChanges(business.sales, cursor)).is_full_sync).toBe(true);
  });

  it('starts a full sync after a role change', async () => {
    const {cursor} = await pullChanges(business.sales);
    await server.context.database
      .updateTable('members')
      .set({role: 'driver'})
      .where('id', '=', business.sales.memberId)
      .execute();

    expect((await pullChanges(business.sales, cursor)).is_full_sync).toBe(true);
  });
});

describe('GET /sync for a driver', () => {
  it('returns only their orders and their own member record', async () => {
    await createOrder(business, {status: 'packed'});
    await commitChange(business.manager, {type: 'audit.start', audit_id: randomUUID()});
    const {id} = await createOrder(business, {status: 'assigned'});

    expect(await pullChanges(business.driver)).toMatchObject({
      orders: [{id}],
      assigned_order_ids: [id],
      members: [{id: business.driver.memberId}],
      products: [],
      audits: [],
    });
  });

  it('drops a reassigned order from assigned_order_ids', async () => {
    const order = await createOrder(business, {status: 'assigned'});
    const {cursor} = await pullChanges(business.driver);
    await requestAssignment(
      business.manager,
      order,
      (await createTestMember(server, business.id, 'driver')).memberId,
    );

    expect(await pullChanges(business.driver, cursor)).toMatchObject({
      orders: [],
      assigned_order_ids: [],
    });
  });
});
