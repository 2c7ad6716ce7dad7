import {act, screen} from '@testing-library/react-native';

import {savePhoto, selectUnsentCount} from '../../sync';
import {
  buildAddressEdit,
  buildOrderCreate,
  buildScan,
  buildTransition,
} from '../../sync/testing/changeInputs';
import {queueAndFlushChanges} from '../../sync/testing/storeAccess';
import {
  buildOrder,
  buildOrderLine,
  buildProduct,
  createTestStore,
  flushPromises,
  type TestStore,
} from '../../testing';
import {pressButton} from '../../testing/interactions';
import {renderScreen} from '../../testing/renderScreen';

const ALL_ATTEMPTS_MS = 60_000;

const product = buildProduct();
const order = buildOrder({
  number: 1043,
  status: 'confirmed',
  lines: [buildOrderLine(product, {qty: 2})],
});
const records = {products: [product], orders: [order]};

async function createConflict(): Promise<TestStore> {
  const testStore = await createTestStore(records);
  testStore.server.saveRecords({orders: [{...order, address: '31 Market Square', version: 2}]});
  testStore.server.answerChanges(() => ({status: 'rejected', code: 'version_conflict'}));
  await queueAndFlushChanges(
    testStore,
    buildAddressEdit(order, '33 Market Square'),
    buildTransition(order, 'packing'),
  );
  testStore.server.respondWithError('POST /changes', 'service_unavailable');
  return testStore;
}

it('reports that nothing is waiting', async () => {
  await renderScreen('Sync');

  expect(screen.getByText('Nothing waiting to send')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Sync: Online'})).toBeOnTheScreen();
});

it("lists offline work, with an order's scans as one row", async () => {
  const testStore = await createTestStore({...records, isOnline: false});
  await queueAndFlushChanges(
    testStore,
    buildScan(order),
    buildOrderCreate(product),
    buildScan(order),
  );

  await renderScreen('Sync', {testStore});

  expect(screen.getByRole('button', {name: 'Sync: Offline · 3'})).toBeOnTheScreen();
  expect(screen.getByText('New order for Corner Café')).toBeOnTheScreen();
  expect(screen.getByText('Packed 2 items on #1043')).toBeOnTheScreen();
});

it("offers a retry when Sync now can't reach the server", async () => {
  await renderScreen('Sync', {isOnline: false});

  await pressButton('Sync now');

  expect(screen.getByText("Can't reach server")).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

describe('a conflict', () => {
  it('shows both values and the change that depended on it', async () => {
    await renderScreen('Sync', {testStore: await createConflict()});

    expect(screen.getByText('Address change on #1043')).toBeOnTheScreen();
    expect(screen.getByText('Yours: 33 Market Square')).toBeOnTheScreen();
    expect(screen.getByText('Now: 31 Market Square')).toBeOnTheScreen();
    expect(screen.getByText('Started packing #1043')).toBeOnTheScreen();
  });

  it('is applied again on the latest version', async () => {
    const app = await renderScreen('Sync', {testStore: await createConflict()});

    await pressButton('Apply again');

    expect(app.listQueuedPayloads()).toMatchObject([{version: 2}, {version: 3}]);
  });

  it('is discarded after a confirmation', async () => {
    const {store} = await renderScreen('Sync', {testStore: await createConflict()});
    await pressButton('Discard');

    await pressButton('Discard for good');

    expect(selectUnsentCount(store.getState())).toBe(0);
  });

  it('is announced on the current screen, with a way to review it', async () => {
    const app = await renderScreen('Home', records);
    app.server.answerChanges(() => ({status: 'rejected', code: 'version_conflict'}));

    await act(() => queueAndFlushChanges(app, buildAddressEdit(order, '33 Market Square')));

    expect(screen.getByText('Order changed on another device')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Review'})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Sync: Attention · 1'})).toBeOnTheScreen();
  });
});

it('only lets a forbidden change be dismissed', async () => {
  const testStore = await createTestStore(records);
  testStore.server.answerChanges(() => ({status: 'rejected', code: 'forbidden'}));
  await queueAndFlushChanges(testStore, buildTransition(order, 'packing'));

  await renderScreen('Sync', {testStore});

  expect(screen.getByText('Not allowed for your role')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Dismiss'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Apply again'})).toBeNull();
});

it('offers Retry but not Discard for a change without a response', async () => {
  const testStore = await createTestStore(records);
  testStore.server.respond('POST /changes', () =>
    Promise.reject(new TypeError('Network request failed')),
  );
  await queueAndFlushChanges(testStore, buildScan(order));
  await testStore.clock.advanceTime(ALL_ATTEMPTS_MS);

  await renderScreen('Sync', {testStore});

  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Discard'})).toBeNull();
});

it('sends a deferred change on Retry', async () => {
  const testStore = await createTestStore(records);
  testStore.server.answerChanges(() => ({status: 'deferred'}));
  await queueAndFlushChanges(testStore, buildScan(order));
  await testStore.clock.advanceTime(ALL_ATTEMPTS_MS);
  testStore.server.answerChanges(() => ({status: 'applied'}));
  await renderScreen('Sync', {testStore});

  await pressButton('Retry');

  expect(screen.getByText('Nothing waiting to send')).toBeOnTheScreen();
});

it('shows a refused photo from storage', async () => {
  const testStore = await createTestStore();
  testStore.server.respondWithError('PUT /photos/:id', 'payload_too_large');
  await testStore.store.dispatch(savePhoto('/9j/4AAQ'));
  await flushPromises();

  await renderScreen('Sync', {testStore});

  expect(screen.getByLabelText("The photo that wasn't sent")).toHaveProp('source', {
    uri: 'data:image/jpeg;base64,/9j/4AAQ',
  });
});

it('reports full storage at once', async () => {
  const app = await renderScreen('Sync', records);
  app.platform.storage.setFailure('full');

  await act(async () => {
    app.server.publishRecords({products: [{...product, stock: 4}]});
    await flushPromises();
  });

  expect(screen.getByText("This phone can't save")).toBeOnTheScreen();
  expect(screen.getByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
});
