import type {Order} from '../../domain';
import {
  buildOrder,
  buildOrderLine,
  createTestStore,
  flushPromises,
  TEST_MEMBER_ID,
  type TestStore,
} from '../../testing';
import {
  applyChangesAgain,
  getOrderBase,
  selectFailedChanges,
  selectOrderById,
  selectUnsentCount,
} from '..';
import {buildAddressEdit, buildPayment, buildScan, buildTransition} from '../testing/changeInputs';
import {listSentChanges, queueAndFlushChanges} from '../testing/storeAccess';

const order = buildOrder({status: 'assigned', driver_member_id: TEST_MEMBER_ID});

/** Starts a phone that has missed `remoteEdit`, against a server that checks only versions. */
async function startOutdatedApp(
  cachedOrder: Order,
  remoteEdit: Partial<Order>,
): Promise<TestStore> {
  const app = await createTestStore({orders: [cachedOrder]});
  let latest = {...cachedOrder, ...remoteEdit, version: cachedOrder.version + 1};
  app.server.saveRecords({orders: [latest]});
  app.server.answerChanges(payload => {
    if (!('version' in payload)) {
      return {status: 'applied'};
    }
    if (payload.version !== latest.version) {
      const sync_version = app.server.getSyncVersion();
      return {status: 'rejected', code: 'version_conflict', order: {...latest, sync_version}};
    }
    const {address = latest.address, to_status = latest.status} = {
      address: undefined,
      to_status: undefined,
      ...payload,
    };
    latest = {...latest, address, status: to_status, version: latest.version + 1};
    return {status: 'applied', records: {orders: [latest]}};
  });
  return app;
}

function listFailures({store}: TestStore): string[] {
  return selectFailedChanges(store.getState()).map(
    ({payload, outcome}) => `${payload.type} ${'error' in outcome && outcome.error.code}`,
  );
}

async function applyFailedChangesAgain({store}: TestStore): Promise<void> {
  await store.dispatch(applyChangesAgain(selectFailedChanges(store.getState()).map(({id}) => id)));
  await flushPromises();
}

it('repeats pickup and delivery automatically after an edited note', async () => {
  const app = await startOutdatedApp(order, {note: 'Side door'});

  await queueAndFlushChanges(
    app,
    buildTransition(order, 'out_for_delivery'),
    buildTransition(order, 'delivered'),
  );

  expect(selectOrderById(app.store.getState(), order.id)).toMatchObject({
    status: 'delivered',
    note: 'Side door',
  });
  expect(selectUnsentCount(app.store.getState())).toBe(0);
});

it.each<[string, Partial<Order>]>([
  ['status', {status: 'cancelled'}],
  ['driver', {driver_member_id: null}],
  ['address', {address: '31 Market Square'}],
  ['lines', {lines: [buildOrderLine()]}],
])('leaves a transition to the user when the %s changed', async (_field, remoteEdit) => {
  const app = await startOutdatedApp(order, remoteEdit);

  await queueAndFlushChanges(app, buildTransition(order, 'out_for_delivery'));

  expect(listFailures(app)).toEqual(['order.transition version_conflict']);
});

it('does not carry an edit past a conflict with the transition before it', async () => {
  const app = await startOutdatedApp(order, {note: 'Side door'});

  await queueAndFlushChanges(
    app,
    buildTransition(order, 'out_for_delivery'),
    buildAddressEdit(order, 'A'),
  );

  expect(listFailures(app)).toEqual(['order.update version_conflict']);
});

it('rejects a dependant whose predicted version matches by accident', async () => {
  const app = await startOutdatedApp(order, {note: 'Side door'});

  await queueAndFlushChanges(
    app,
    buildAddressEdit(order, 'A'),
    buildTransition(order, 'out_for_delivery'),
  );

  expect(listFailures(app)).toEqual([
    'order.update version_conflict',
    'order.transition dependency_failed',
  ]);
});

it('still sends the scans that follow a conflict', async () => {
  const confirmedOrder = buildOrder({status: 'confirmed'});
  const app = await startOutdatedApp(confirmedOrder, {status: 'packing'});

  await queueAndFlushChanges(
    app,
    buildTransition(confirmedOrder, 'packing'),
    buildScan(confirmedOrder),
  );

  expect(listSentChanges(app)).toMatchObject([{payload: {type: 'order.pack'}}]);
});

it('keeps a payment between the transitions that it repeats', async () => {
  const app = await startOutdatedApp(order, {note: 'Side door'});
  const fetch = jest.spyOn(app.server, 'fetch');

  await queueAndFlushChanges(
    app,
    buildTransition(order, 'out_for_delivery'),
    buildPayment(order),
    buildTransition(order, 'delivered'),
  );

  const posts = fetch.mock.calls.filter(([, {method}]) => method === 'POST');
  expect(posts.map(([url]) => url.split('/').pop())).toEqual([
    'transition',
    'transition',
    'changes',
    'transition',
    'transition',
  ]);
});

it('finishes packing an order that another phone started packing first', async () => {
  const confirmedOrder = buildOrder({status: 'confirmed'});
  const app = await startOutdatedApp(confirmedOrder, {status: 'packing'});

  await queueAndFlushChanges(
    app,
    buildTransition(confirmedOrder, 'packing'),
    buildScan(confirmedOrder),
    buildTransition(confirmedOrder, 'packed'),
  );

  expect(selectOrderById(app.store.getState(), confirmedOrder.id)?.status).toBe('packed');
  expect(selectUnsentCount(app.store.getState())).toBe(0);
});

it('leaves a repeated cancellation to the user, because it has its own reason', async () => {
  const app = await startOutdatedApp(order, {status: 'cancelled'});

  await queueAndFlushChanges(app, buildTransition(order, 'cancelled'));

  expect(listFailures(app)).toEqual(['order.transition version_conflict']);
});

it('keeps the time of a transition that is applied again', async () => {
  const app = await startOutdatedApp(order, {address: '31 Market Square'});
  await queueAndFlushChanges(app, buildTransition(order, 'out_for_delivery'));
  await app.clock.advanceTime(10_000);

  await applyFailedChangesAgain(app);

  const [firstTime, secondTime] = app.server
    .listRequests('POST /orders/:id/transition')
    .map(({body}) => (body as {created_at: string}).created_at);
  expect(secondTime).toBe(firstTime);
});

it('does not apply a dependant again while its edit is refused', async () => {
  const confirmedOrder = buildOrder({
    status: 'confirmed',
    lines: [buildOrderLine(undefined, {unit_price_cents: 1000})],
  });
  const lines = [buildOrderLine(undefined, {unit_price_cents: 100})];
  const app = await startOutdatedApp(confirmedOrder, {lines});
  await queueAndFlushChanges(
    app,
    {type: 'order.update', order_id: confirmedOrder.id, discount_cents: 500},
    buildTransition(confirmedOrder, 'packing'),
  );

  await applyFailedChangesAgain(app);

  expect(listFailures(app)).toEqual([
    'order.update validation_failed',
    'order.transition dependency_failed',
  ]);
});

it('applies an edit and its dependant again on the latest order', async () => {
  const app = await startOutdatedApp(order, {address: '31 Market Square'});
  await queueAndFlushChanges(
    app,
    buildAddressEdit(order, '33 Market Square'),
    buildTransition(order, 'out_for_delivery'),
  );

  await applyFailedChangesAgain(app);

  expect(selectOrderById(app.store.getState(), order.id)).toMatchObject({
    address: '33 Market Square',
    status: 'out_for_delivery',
  });
  expect(selectUnsentCount(app.store.getState())).toBe(0);
});

it('refuses a form that was opened before another phone changed the order', async () => {
  const app = await createTestStore({orders: [order]});
  const base = getOrderBase(app.store.getState(), order.id);
  app.server.publishRecords({orders: [{...order, version: 2}]});

  const saving = queueAndFlushChanges(app, {
    type: 'order.update',
    order_id: order.id,
    note: 'A',
    ...base,
  });

  await expect(saving).rejects.toMatchObject({code: 'version_conflict'});
});
