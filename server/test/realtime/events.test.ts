import {randomUUID} from 'node:crypto';
import {decodeJwt, SignJWT} from 'jose';
import {beforeEach, describe, expect, it} from 'vitest';
import {
  advanceOrder,
  buildChange,
  buildLine,
  connectSocket,
  createOrder,
  createProduct,
  createTestBusiness,
  createTestMember,
  getProduct,
  pushChanges,
  requestAssignment,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await createTestBusiness(server);
});

const secondServer = await setUpTestServer();

describe('socket events', () => {
  it('carry a confirmed order and its product to staff', async () => {
    const order = await createOrder(business);
    const {events} = await connectSocket(server.url, business.warehouse.accessToken);

    const confirmedOrder = await advanceOrder(business, order, 'confirmed');

    const product = await getProduct(business, order.lines[0].product_id);
    await expect
      .poll(() => events.slice(-2), {timeout: 20_000})
      .toEqual([
        ['order:updated', confirmedOrder],
        ['product:updated', product],
      ]);
  });

  it('carry an audit with all of its counts', async () => {
    const audit_id = randomUUID();
    const products = [await createProduct(business), await createProduct(business)];
    const {waitForEvent} = await connectSocket(server.url, business.manager.accessToken);

    await pushChanges(business.warehouse, [
      buildChange({type: 'audit.start', audit_id}),
      ...products.map(({id}) =>
        buildChange({type: 'audit.count', audit_id, product_id: id, delta: 1}),
      ),
    ]);

    expect((await waitForEvent('audit:updated')).counts).toHaveLength(2);
  });

  it.each([1, 200])(
    'carry an order of %i lines to a socket on another server process',
    async lineCount => {
      const product = await createProduct(business);
      const {waitForEvent} = await connectSocket(secondServer.url, business.sales.accessToken);

      const order = await createOrder(business, {
        lines: Array.from({length: lineCount}, () => buildLine(product)),
      });

      expect(await waitForEvent('order:updated')).toEqual(order);
    },
  );

  it('reach a driver only from the assignment on', async () => {
    const {events, waitForEvent} = await connectSocket(server.url, business.driver.accessToken);

    const order = await createOrder(business, {status: 'assigned'});

    await waitForEvent('order:updated');
    expect(events).toEqual([
      ['order:assigned', order],
      ['order:updated', order],
    ]);
  });

  it('give the previous driver only the id of a reassigned order', async () => {
    const order = await createOrder(business, {status: 'assigned'});
    const {waitForEvent} = await connectSocket(server.url, business.driver.accessToken);

    await requestAssignment(
      business.manager,
      order,
      (await createTestMember(server, business.id, 'driver')).memberId,
    );

    expect(await waitForEvent('order:unassigned')).toEqual({id: order.id});
  });

  it('do not reach another business', async () => {
    const {events, waitForEvent} = await connectSocket(server.url, business.admin.accessToken);

    await createOrder(await createTestBusiness(server));

    const ownProduct = await createProduct(business);
    await waitForEvent('product:updated');
    expect(events).toEqual([['product:updated', ownProduct]]);
  });
});

describe('a socket connection', () => {
  it('is refused with an invalid token', async () => {
    await expect(connectSocket(server.url, 'invalid')).rejects.toMatchObject({
      data: {code: 'unauthenticated'},
    });
  });

  it('ends when its token expires', async () => {
    const token = await new SignJWT(decodeJwt(business.sales.accessToken))
      .setProtectedHeader({alg: 'HS256'})
      .setExpirationTime('4 seconds')
      .sign(server.context.keys.accessToken);

    const {socket} = await connectSocket(server.url, token);

    expect(await new Promise(resolve => socket.on('disconnect', resolve))).toBe(
      'io server disconnect',
    );
  });
});
