import {
  buildOrder,
  buildProduct,
  createTestStore,
  flushPromises,
  type TestStore,
} from '../../testing';
import {queueChange, queueChanges, restartSync, selectOrders, selectSyncStatus, syncNow} from '..';
import {buildReceipt, buildScan} from '../testing/changeInputs';
import {getStock, queueAndFlushChanges, setConnected} from '../testing/storeAccess';

const product = buildProduct({stock: 10});

function findKey({platform}: TestStore, pattern: RegExp): string {
  return [...platform.storage.values.keys()].find(key => pattern.test(key))!;
}

async function restartOffline(app: TestStore): Promise<TestStore> {
  await setConnected(app, false);
  return app.restart();
}

describe('queueing', () => {
  it('writes one key for a change', async () => {
    const app = await createTestStore({products: [product], isOnline: false});
    const setMany = jest.spyOn(app.platform.storage, 'setMany');

    await app.store.dispatch(queueChange(buildReceipt(product)));

    expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toHaveLength(1);
  });

  it('decides simultaneous scans one after the other', async () => {
    const order = buildOrder({status: 'packing'});
    const {store} = await createTestStore({orders: [order]});

    const results = await Promise.allSettled([
      store.dispatch(queueChange(buildScan(order))),
      store.dispatch(queueChange(buildScan(order))),
    ]);

    expect(results).toMatchObject([{status: 'fulfilled'}, {reason: {code: 'quantity_exceeded'}}]);
  });

  it('queues nothing when one of several changes is refused', async () => {
    const app = await createTestStore({products: [product]});

    await app.store
      .dispatch(queueChanges([buildReceipt(product), buildReceipt(buildProduct())]))
      .catch(() => undefined);

    expect(getStock(await restartOffline(app), product)).toBe(10);
  });

  it('rolls back 501 changes whose second batch was not written', async () => {
    const app = await createTestStore({products: [product]});
    const {setMany} = app.platform.storage;
    jest.spyOn(app.platform.storage, 'setMany').mockImplementation(async entries => {
      await setMany(entries);
      if (Object.keys(entries).length === 500) {
        app.platform.storage.setFailure('full');
      }
    });

    const queueing = queueAndFlushChanges(
      app,
      ...Array.from({length: 501}, () => buildReceipt(product)),
    );

    await expect(queueing).rejects.toMatchObject({code: 'storage_failed'});
    expect(getStock(await restartOffline(app), product)).toBe(10);
  });
});

describe('full storage', () => {
  it('refuses a new change and keeps the earlier one', async () => {
    const app = await createTestStore({products: [product], isOnline: false});
    await queueAndFlushChanges(app, buildReceipt(product, 1));
    app.platform.storage.setFailure('full');

    const queueing = queueAndFlushChanges(app, buildReceipt(product, 5));

    await expect(queueing).rejects.toMatchObject({code: 'storage_failed'});
    expect(getStock(app, product)).toBe(11);
  });

  it('stores the records that it missed before the cursor moves past them', async () => {
    const app = await createTestStore({products: [product]});
    app.server.saveRecords({products: [{...product, stock: 4}]});
    app.platform.storage.setFailure('full');
    await app.store.dispatch(syncNow());
    app.platform.storage.setFailure(null);

    await app.store.dispatch(syncNow());

    expect(getStock(await restartOffline(app), product)).toBe(4);
  });

  it('does not count an applied change twice when it could not be deleted', async () => {
    const app = await createTestStore({products: [product]});
    app.server.answerChanges(() => ({
      status: 'applied',
      records: {products: [{...product, stock: 15}]},
    }));
    jest.spyOn(app.platform.storage, 'removeMany').mockRejectedValue(new Error('Disk error'));
    await queueAndFlushChanges(app, buildReceipt(product, 5));

    const restartedApp = await restartOffline(app);

    expect(getStock(restartedApp, product)).toBe(15);
  });
});

describe('loading', () => {
  async function startAppWithChange(): Promise<TestStore> {
    const app = await createTestStore({
      products: [product],
      orders: [buildOrder()],
      isOnline: false,
    });
    await queueAndFlushChanges(app, buildReceipt(product, 5));
    return app;
  }

  it('keeps the queue through a failed read', async () => {
    const app = await startAppWithChange();
    app.platform.storage.setFailure('read');
    const restartedApp = await app.restart();
    app.platform.storage.setFailure(null);

    await restartedApp.store.dispatch(restartSync());

    expect(getStock(restartedApp, product)).toBe(15);
  });

  it('reports a change in an unknown format and leaves it in storage', async () => {
    const app = await startAppWithChange();
    const key = findKey(app, /^change:/);
    app.platform.storage.values.set(key, '{"format_version":2}');

    const {store} = await app.restart();

    expect(selectSyncStatus(store.getState()).unreadableChangeCount).toBe(1);
    expect(app.platform.storage.values.has(key)).toBe(true);
  });

  it('replaces a corrupt cache with a full sync', async () => {
    const app = await createTestStore({orders: [buildOrder()]});
    app.platform.storage.values.set(findKey(app, /:orders:/), '{');

    const {store} = await app.restart();
    await flushPromises();

    expect(selectOrders(store.getState())).toHaveLength(1);
  });
});
