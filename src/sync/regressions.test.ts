import {selectSessionStatus, signIn} from '../features/session';
import {
  buildMember,
  buildOrder,
  buildProduct,
  buildTokens,
  createTestStore,
  flushPromises,
  TEST_MEMBER_ID,
  type TestStore,
} from '../testing';
import {
  queueChange,
  selectIsPending,
  selectOrderById,
  selectOrders,
  selectUnsentCount,
  syncNow,
} from '.';
import {buildOrderCreate, buildTransition} from './testing/changeInputs';
import {queueAndFlushChanges, setConnected} from './testing/storeAccess';

const product = buildProduct();

/** The server stores a new order for each change id, so a change sent under two ids shows twice. */
async function startOrderTakingApp(): Promise<TestStore> {
  const app = await createTestStore({products: [product]});
  app.server.answerChanges(() => ({status: 'applied', records: {orders: [buildOrder()]}}));
  return app;
}

it('creates one order when the response to its batch is lost', async () => {
  const app = await startOrderTakingApp();
  const {fetch} = app.server;
  jest.spyOn(app.server, 'fetch').mockImplementationOnce(async (url, init) => {
    await fetch(url, init);
    throw new TypeError('Network request failed');
  });
  await queueAndFlushChanges(app, buildOrderCreate(product));

  await app.clock.advanceTime(5_000);

  expect(app.server.listRequests('POST /changes')).toHaveLength(2);
  expect(selectOrders(app.store.getState())).toHaveLength(1);
  expect(selectUnsentCount(app.store.getState())).toBe(0);
});

it('creates exactly 3 orders when reconnecting and refreshing at once', async () => {
  const app = await startOrderTakingApp();
  await setConnected(app, false);
  await queueAndFlushChanges(
    app,
    buildOrderCreate(product),
    buildOrderCreate(product),
    buildOrderCreate(product),
  );

  await Promise.all([setConnected(app, true), app.store.dispatch(syncNow())]);

  expect(app.server.listRequests('POST /changes')).toHaveLength(1);
  expect(selectOrders(app.store.getState())).toHaveLength(3);
});

it('keeps showing Delivered when a pull returns out_for_delivery first', async () => {
  const order = buildOrder({status: 'out_for_delivery', driver_member_id: TEST_MEMBER_ID});
  const app = await createTestStore({role: 'driver', orders: [order]});
  app.server.saveRecords({orders: [{...order, note: 'Pulled before the push'}]});
  app.server.answerChanges(() => ({
    status: 'applied',
    records: {orders: [{...order, status: 'delivered'}]},
  }));
  const {fetch} = app.server;
  const shownStates = new Set<string>();
  jest.spyOn(app.server, 'fetch').mockImplementationOnce(async (url, init) => {
    await app.store.dispatch(queueChange(buildTransition(order, 'delivered')));
    app.store.subscribe(() => {
      const {status, note} = selectOrderById(app.store.getState(), order.id)!;
      shownStates.add(
        `${status}, pending ${selectIsPending(app.store.getState(), order.id)}, note ${note}`,
      );
    });
    return fetch(url, init);
  });

  await app.store.dispatch(syncNow());

  expect([...shownStates]).toEqual([
    'delivered, pending true, note Pulled before the push',
    'delivered, pending false, note null',
  ]);
});

it('has the order after a restart right after an offline save', async () => {
  const app = await createTestStore({products: [product], isOnline: false});
  await app.store.dispatch(queueChange(buildOrderCreate(product)));
  app.platform.storage.setFailure('write');

  const {store} = await app.restart();

  expect(selectOrders(store.getState())).toMatchObject([{customer_name: 'Corner Café'}]);
});

describe('when the session expires with 2 changes queued', () => {
  const otherMember = buildMember({role: 'manager'});

  async function startExpiredApp(): Promise<TestStore> {
    const app = await createTestStore({products: [product], members: [otherMember]});
    await queueAndFlushChanges(app, buildOrderCreate(product), buildOrderCreate(product));
    app.server.respondWithError('POST /auth/refresh', 'unauthenticated');
    app.server.closeSockets(true);
    await flushPromises();
    expect(selectSessionStatus(app.store.getState())).toBe('expired');
    app.server.answerChanges(() => ({status: 'applied', records: {orders: [buildOrder()]}}));
    return app;
  }

  it('neither shows nor sends them for another user', async () => {
    const {store} = await startExpiredApp();

    await store.dispatch(signIn(buildTokens(otherMember)));
    await flushPromises();

    expect(selectOrders(store.getState())).toEqual([]);
  });

  it('sends them when their user signs in again', async () => {
    const {store, member} = await startExpiredApp();
    await store.dispatch(signIn(buildTokens(otherMember)));

    await store.dispatch(signIn(buildTokens(member)));
    await flushPromises();

    expect(selectOrders(store.getState())).toHaveLength(2);
    expect(selectUnsentCount(store.getState())).toBe(0);
  });
});
