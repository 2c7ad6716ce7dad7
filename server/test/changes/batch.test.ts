import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it, vi} from 'vitest';
import {
  buildChange,
  buildLine,
  buildOrderPayload,
  createOrder,
  createProduct,
  createTestBusiness,
  createTestMember,
  getMinutesAgo,
  pullChanges,
  pushChange,
  pushChanges,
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

async function buildOrderChange(overrides = {}) {
  return buildChange(buildOrderPayload([buildLine(await createProduct(business))]), overrides);
}

describe('POST /changes', () => {
  it('returns the stored result for a repeated id and applies the change once', async () => {
    const change = await buildOrderChange();
    const firstResults = await pushChanges(business.sales, [change]);

    const secondResults = await pushChanges(business.sales, [change]);

    expect(secondResults).toEqual(firstResults);
    expect((await pullChanges(business.sales)).orders).toHaveLength(1);
  });

  it('returns the stored result before checking the role', async () => {
    const change = await buildOrderChange();
    const firstResults = await pushChanges(business.sales, [change]);
    await server.context.database
      .updateTable('members')
      .set({role: 'driver'})
      .where('id', '=', business.sales.memberId)
      .execute();

    expect(await pushChanges(business.sales, [change])).toEqual(firstResults);
  });

  it('repeats a rejection although the change would now succeed', async () => {
    const product_id = randomUUID();
    const change = buildChange({type: 'stock.adjust', product_id, delta: 1, reason: 'received'});
    await pushChanges(business.warehouse, [change]);
    await createProduct(business, {product_id});

    expect(await pushChanges(business.warehouse, [change])).toMatchObject([{status: 'rejected'}]);
  });

  it('scopes change ids to their member', async () => {
    const change = await buildOrderChange();
    await pushChanges(business.sales, [change]);

    await pushChanges(business.manager, [await buildOrderChange({id: change.id})]);

    expect((await pullChanges(business.sales)).orders).toHaveLength(2);
  });

  it.each([undefined, null, 'text', {type: 'unknown'}, {type: 'order.create'}])(
    'continues after the malformed payload %o',
    async payload => {
      const results = await pushChanges(business.sales, [
        await buildOrderChange({payload}),
        await buildOrderChange(),
      ]);

      expect(results).toMatchObject([
        {status: 'rejected', error: {code: 'validation_failed'}},
        {status: 'applied'},
      ]);
    },
  );

  it('defers a change that fails unexpectedly, and the rest of the batch', async () => {
    const changes = [await buildOrderChange(), await buildOrderChange(), await buildOrderChange()];
    // The second order's number overflows its integer column.
    await server.context.database
      .updateTable('businesses')
      .set({last_order_number: 2 ** 31 - 2})
      .where('id', '=', business.id)
      .execute();
    vi.spyOn(server.context.logger, 'error').mockReturnValueOnce();

    const results = await pushChanges(business.sales, changes);

    expect(results.map(result => result.status)).toEqual(['applied', 'deferred', 'deferred']);
  });

  it('rejects a change whose predicted version matches although its dependency was rejected', async () => {
    const {id: order_id} = await createOrder(business, {status: 'confirmed'});
    const staleEdit = buildChange({type: 'order.update', order_id, version: 1, note: 'First'});
    const nextEdit = buildChange(
      {type: 'order.update', order_id, version: 2, note: 'Second'},
      {depends_on_change_id: staleEdit.id},
    );

    const results = await pushChanges(business.sales, [staleEdit, nextEdit]);

    expect(results.map(result => result.error.code)).toEqual([
      'version_conflict',
      'dependency_failed',
    ]);
  });

  it('applies a change whose dependency was applied by a direct call', async () => {
    const order = await createOrder(business);
    const change_id = randomUUID();
    await requestTransition(business.sales, order, 'confirmed', {change_id});

    const result = await pushChange(
      business.sales,
      {type: 'order.update', order_id: order.id, version: 2, note: 'Next'},
      {depends_on_change_id: change_id},
    );

    expect(result.status).toBe('applied');
  });

  it('refuses more than 500 changes, naming the limit', async () => {
    const changes = Array(501).fill(await buildOrderChange());

    const response = await business.sales.api
      .post('/changes')
      .send({sent_at: getMinutesAgo(0), changes})
      .expect(400);

    expect(response.body.error.message).toContain('500');
  });
});

describe('a repeated direct call', () => {
  it('returns 200 with the first sync_version instead of a conflict', async () => {
    const order = await createOrder(business);
    const fields = {change_id: randomUUID()};
    const firstResponse = await requestTransition(business.sales, order, 'confirmed', fields);

    const secondResponse = await requestTransition(
      business.sales,
      order,
      'confirmed',
      fields,
    ).expect(200);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('omits the order when the driver no longer has it', async () => {
    const order = await createOrder(business, {status: 'out_for_delivery'});
    const fields = {change_id: randomUUID(), reason: 'Nobody in'};
    const {body} = await requestTransition(business.driver, order, 'failed', fields);
    await requestAssignment(
      business.manager,
      body.order,
      (await createTestMember(server, business.id, 'driver')).memberId,
    );

    const response = await requestTransition(business.driver, order, 'failed', fields);

    expect(response.body).toEqual({sync_version: body.sync_version});
  });
});
