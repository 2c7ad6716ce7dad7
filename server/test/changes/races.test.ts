import {sql} from 'kysely';
import {beforeEach, describe, expect, it, vi} from 'vitest';
import {applyPayloads, runBusinessTransaction} from '../../src/changes/businessTransaction.ts';
import {
  buildChange,
  buildLine,
  buildOrderPayload,
  connectToServer,
  createOrder,
  createProduct,
  createTestBusiness,
  getMinutesAgo,
  getProduct,
  listMovements,
  pullChanges,
  pushChanges,
  requestTransition,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await createTestBusiness(server);
});

// A second server has its own write queue and pool, so its writes race as another process's do.
const secondServer = await setUpTestServer();

/** Holds the business row until every request has read its records and is waiting to write. */
async function raceRequests(startRequests: () => PromiseLike<unknown>[]) {
  const {database} = server.context;
  const {responses} = await database.transaction().execute(async transaction => {
    const {pid} = await transaction
      .selectFrom('businesses')
      .select(sql<number>`pg_backend_pid()`.as('pid'))
      .where('id', '=', business.id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const requests = startRequests();
    const pendingResponses = Promise.all(requests);
    const blockedBackends = sql`with recursive blocked (pid) as (
      select ${pid}::integer union
      select activity.pid from pg_stat_activity activity, blocked
      where blocked.pid = any(pg_blocking_pids(activity.pid))
    ) select from blocked offset 1`;
    await vi.waitUntil(
      async () => (await blockedBackends.execute(database)).rows.length === requests.length,
      {timeout: 20_000},
    );
    return {responses: pendingResponses};
  });
  return responses;
}

describe('concurrent writes', () => {
  it('confirm one order once when two phones confirm it', async () => {
    const product = await createProduct(business, {stock: 10});
    const order = await createOrder(business, {lines: [buildLine(product, 3)]});

    const responses = await raceRequests(() => [
      requestTransition(business.sales, order, 'confirmed'),
      requestTransition(connectToServer(secondServer, business.manager), order, 'confirmed'),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
    expect(await listMovements(business, product.id)).toEqual([
      ['received', 10],
      ['sale', -3],
    ]);
    expect((await getProduct(business, product.id)).stock).toBe(7);
  });

  it('sell the last unit once', async () => {
    const product = await createProduct(business, {stock: 1});
    const firstOrder = await createOrder(business, {lines: [buildLine(product)]});
    const secondOrder = await createOrder(business, {lines: [buildLine(product)]});

    const responses = await raceRequests(() => [
      requestTransition(business.sales, firstOrder, 'confirmed'),
      requestTransition(connectToServer(secondServer, business.sales), secondOrder, 'confirmed'),
    ]);

    expect(responses.flatMap(response => response.body.error?.code ?? [])).toEqual([
      'insufficient_stock',
    ]);
    expect((await getProduct(business, product.id)).stock).toBe(0);
  });

  it('apply two copies of one change once, with equal results', async () => {
    const {id} = await createProduct(business, {stock: 10});
    const change = buildChange({
      type: 'stock.adjust',
      product_id: id,
      delta: 5,
      reason: 'received',
    });

    const [firstResults, secondResults] = await raceRequests(() => [
      pushChanges(business.warehouse, [change]),
      pushChanges(connectToServer(secondServer, business.warehouse), [change]),
    ]);

    expect(secondResults).toEqual(firstResults);
    expect((await getProduct(business, id)).stock).toBe(15);
  });

  it('number orders without a gap or a duplicate', async () => {
    const product = await createProduct(business);
    const buildBatch = () =>
      Array.from({length: 20}, () => buildChange(buildOrderPayload([buildLine(product)])));

    await raceRequests(() => [
      pushChanges(business.sales, buildBatch()),
      pushChanges(connectToServer(secondServer, business.manager), buildBatch()),
    ]);

    const numbers = (await pullChanges(business.admin)).orders.map(order => order.number);
    expect(numbers.sort((left, right) => left - right)).toEqual(
      Array.from({length: 40}, (_item, index) => index + 1),
    );
  });
});

describe('a pull while a slow write is open', () => {
  it('returns a cursor that still delivers the write', async () => {
    const {id} = await createProduct(business, {stock: 10});
    const actor = {
      business_id: business.id,
      member_id: business.admin.memberId,
      role: 'admin',
    } as const;

    const {cursor} = await runBusinessTransaction(
      server.context,
      business.id,
      async transaction => {
        await applyPayloads(transaction, actor, [
          {
            payload: {type: 'stock.adjust', product_id: id, delta: 5, reason: 'received'},
            at: getMinutesAgo(0),
          },
        ]);
        return pullChanges(business.sales);
      },
    );

    expect((await pullChanges(business.sales, cursor)).products).toMatchObject([{id, stock: 15}]);
  });
});
