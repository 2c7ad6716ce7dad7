import {MAX_BATCH_CHANGE_COUNT} from '../../domain';
import {getErrorText} from '../../services/errorText';
import type {AssignOrdersApiArg} from '../../services/generatedApi';
import {buildMember, buildOrder, createTestStore, type FakeRequest} from '../../testing';
import {assignOrders, selectOrderById} from '..';
import {buildAddressEdit} from '../testing/changeInputs';
import {listSentChanges, queueAndFlushChanges} from '../testing/storeAccess';

const ASSIGN_ROUTE = 'POST /assignments';

const driver = buildMember();
const order = buildOrder({status: 'packed'});
const orderWithoutAddress = buildOrder({status: 'packed', address: null});
const records = {members: [driver], orders: [order, orderWithoutAddress]};

it('reports that assigning needs a connection while offline', async () => {
  const {store} = await createTestStore({...records, isOnline: false});

  const [result] = await store.dispatch(assignOrders([order.id], driver.id));

  expect(getErrorText(result?.error)).toContain('needs connection');
});

it('assigns the other orders when one is refused', async () => {
  const {store, server} = await createTestStore(records);
  server.respond(ASSIGN_ROUTE, {
    results: [
      {order_id: orderWithoutAddress.id, error: {code: 'address_required'}},
      {order_id: order.id, order: {...order, status: 'assigned', sync_version: 2}},
    ],
  });

  const results = await store.dispatch(assignOrders([orderWithoutAddress.id, order.id], driver.id));

  expect(results.map(({error}) => error?.code)).toEqual(['address_required', undefined]);
  expect(selectOrderById(store.getState(), order.id)?.status).toBe('assigned');
});

it('pushes a queued edit first and builds on it', async () => {
  const app = await createTestStore(records);
  await queueAndFlushChanges(app, buildAddressEdit(orderWithoutAddress, '31 Market Square'));
  app.server.answerChanges(() => ({status: 'applied'}));

  await app.store.dispatch(assignOrders([orderWithoutAddress.id], driver.id));

  expect(app.listQueuedPayloads()).toEqual([]);
  expect(app.server.listRequests(ASSIGN_ROUTE)).toMatchObject([
    {body: {orders: [{version: 2, depends_on_change_id: listSentChanges(app)[0]?.id}]}},
  ]);
});

it('stops after a request that gets no response', async () => {
  const {store, server} = await createTestStore(records);
  server.respond(ASSIGN_ROUTE, () => Promise.reject(new TypeError('Network request failed')));

  const results = await store.dispatch(assignOrders([order.id, orderWithoutAddress.id], driver.id));

  expect(results.map(({error}) => error?.code)).toEqual(['network_error', 'network_error']);
  expect(server.listRequests(ASSIGN_ROUTE)).toHaveLength(1);
});

it.each([
  [MAX_BATCH_CHANGE_COUNT, 1],
  [MAX_BATCH_CHANGE_COUNT + 1, 2],
])('sends %i orders in %i request(s)', async (orderCount, expectedCount) => {
  const orders = Array.from({length: orderCount}, () => buildOrder({status: 'packed'}));
  const orderIds = orders.map(({id}) => id);
  const {store, server} = await createTestStore({members: [driver], orders});
  server.respond(ASSIGN_ROUTE, ({body}: FakeRequest) => ({
    results: (body as AssignOrdersApiArg['body']).orders.map(({order_id}) => ({order_id})),
  }));

  await store.dispatch(assignOrders(orderIds, driver.id));

  expect(server.listRequests(ASSIGN_ROUTE)).toHaveLength(expectedCount);
});
