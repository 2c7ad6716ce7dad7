import {MS_PER_DAY} from '../../domain';
import {
  buildOrder,
  buildProduct,
  createTestStore,
  flushPromises,
  TEST_MEMBER_ID,
  type FakeRequest,
} from '../../testing';
import {
  loadOrder,
  selectConnection,
  selectOrderById,
  selectOrders,
  selectProductById,
  selectProducts,
  syncNow,
} from '..';
import {buildPayment, buildReceipt} from '../testing/changeInputs';
import {queueAndFlushChanges, setConnected} from '../testing/storeAccess';

const product = buildProduct({stock: 10});
const order = buildOrder();

describe('events', () => {
  it('replaces a cached record without a pull', async () => {
    const {store, server} = await createTestStore({products: [product]});
    server.respondWithError('GET /sync', 'service_unavailable');

    server.publishRecords({products: [{...product, stock: 4}]});

    expect(selectProductById(store.getState(), product.id)?.stock).toBe(4);
  });

  it('ignores a record that is older than the cached one', async () => {
    const {store, server} = await createTestStore({products: [product]});
    server.publishRecords({products: [{...product, stock: 4}]});

    server.emitEvent('product:updated', product);

    expect(selectProductById(store.getState(), product.id)?.stock).toBe(4);
  });

  it("removes a driver's order when it is reassigned", async () => {
    const delivery = buildOrder({status: 'assigned', driver_member_id: TEST_MEMBER_ID});
    const {store, server} = await createTestStore({role: 'driver', orders: [delivery]});
    server.saveRecords({orders: [{...delivery, driver_member_id: 'another-driver'}]});

    server.emitEvent('order:unassigned', {id: delivery.id});
    await flushPromises();

    expect(selectOrders(store.getState())).toEqual([]);
  });
});

describe('catching up on a lost event', () => {
  async function startOutdatedApp() {
    const app = await createTestStore();
    app.server.saveRecords({orders: [order]});
    return {...app, countOrders: () => selectOrders(app.store.getState()).length};
  }

  it('pulls every 30 seconds', async () => {
    const app = await startOutdatedApp();

    await app.clock.advanceTime(30_000);

    expect(app.countOrders()).toBe(1);
  });

  it('does not poll in the background', async () => {
    const app = await startOutdatedApp();
    app.platform.appState.setForeground(false);

    await app.clock.advanceTime(60_000);

    expect(app.countOrders()).toBe(0);
  });

  it('pulls on returning to the foreground', async () => {
    const app = await startOutdatedApp();
    app.platform.appState.setForeground(false);

    app.platform.appState.setForeground(true);
    await flushPromises();

    expect(app.countOrders()).toBe(1);
  });

  it('reconnects and pulls after a server restart', async () => {
    const app = await startOutdatedApp();

    app.server.closeSockets(false);
    await app.clock.advanceTime(2_000);

    expect(selectConnection(app.store.getState())).toBe('online');
    expect(app.countOrders()).toBe(1);
  });

  it('renews an expired token and reconnects without showing offline', async () => {
    const app = await startOutdatedApp();
    const connectionStates = new Set<string>();
    app.store.subscribe(() => connectionStates.add(selectConnection(app.store.getState())));
    app.server.expireAccessTokens();

    app.server.closeSockets(true);
    await flushPromises();

    expect([...connectionStates]).toEqual(['online']);
    expect(app.countOrders()).toBe(1);
  });
});

describe('after the database epoch changed', () => {
  const lostOrder = buildOrder();

  async function startAppBeforeRestore() {
    const app = await createTestStore({products: [product]});
    app.server.saveRecords({products: [{...product, stock: 4}], orders: [lostOrder]});
    await app.store.dispatch(syncNow());
    await setConnected(app, false);
    app.server.restoreBackup({products: [product]});
    return app;
  }

  it('replaces the stored cache, even with older records', async () => {
    const app = await startAppBeforeRestore();

    await setConnected(app, true);

    await setConnected(app, false);
    const state = (await app.restart()).store.getState();
    expect(selectProducts(state)).toMatchObject([{stock: 10}]);
    expect(selectOrders(state)).toEqual([]);
  });

  it('sends the queue to the restored database', async () => {
    const app = await startAppBeforeRestore();
    app.server.answerChanges(() => ({
      status: 'applied',
      records: {products: [{...product, stock: 15}]},
    }));
    await queueAndFlushChanges(app, buildReceipt(product, 5));

    await setConnected(app, true);

    expect(selectProducts(app.store.getState())).toMatchObject([{stock: 15}]);
  });
});

it('resumes a full sync at the page that failed', async () => {
  const app = await createTestStore({products: [product], orders: [order]});
  const page = app.server.readPage(app.member, undefined);
  const getLastPage = jest
    .fn()
    .mockRejectedValueOnce(new TypeError('Network request failed'))
    .mockResolvedValue({...page, is_full_sync: false, products: []});
  const getFirstPage = jest.fn(() => ({...page, cursor: 'page-2', has_more: true, orders: []}));
  app.server.respond('GET /sync', ({query}: FakeRequest) =>
    query.since === 'page-2' ? getLastPage() : getFirstPage(),
  );
  await app.store.dispatch(syncNow());

  await app.store.dispatch(syncNow());

  expect(getFirstPage).toHaveBeenCalledTimes(1);
  expect([
    ...selectProducts(app.store.getState()),
    ...selectOrders(app.store.getState()),
  ]).toHaveLength(2);
});

describe('the cache window', () => {
  const created_at = new Date(Date.now() - 8 * MS_PER_DAY).toISOString();
  const oldOrder = buildOrder({status: 'delivered', created_at});
  const recentOrder = buildOrder({status: 'delivered'});

  it('evicts orders closed over 7 days ago, unless they need unpacking', async () => {
    const unpackedOrder = buildOrder({status: 'cancelled', needs_unpacking: true, created_at});

    const {store} = await createTestStore({orders: [oldOrder, recentOrder, unpackedOrder]});

    expect(selectOrders(store.getState()).map(({id}) => id)).toEqual([
      recentOrder.id,
      unpackedOrder.id,
    ]);
  });

  it("keeps a driver's order from history through a pull", async () => {
    const {store, server} = await createTestStore({role: 'driver'});
    server.respond('GET /orders/:id', {order: {...oldOrder, driver_member_id: TEST_MEMBER_ID}});
    await store.dispatch(loadOrder(oldOrder.id));

    await store.dispatch(syncNow());

    expect(selectOrders(store.getState())).toHaveLength(1);
  });

  it('accepts a change to an order loaded from history', async () => {
    const app = await createTestStore({orders: [recentOrder]});
    app.server.respond('GET /orders/:id', {order: oldOrder});
    await app.store.dispatch(loadOrder(oldOrder.id));
    await app.store.dispatch(syncNow());

    await queueAndFlushChanges(app, buildPayment(oldOrder));

    expect(selectOrderById(app.store.getState(), oldOrder.id)?.amount_due_cents).toBe(0);
  });
});
