import {buildProduct, createTestStore, type TestStore} from '../../testing';
import {saveStockReceipt} from './saveStockReceipt';
import {addReceivedUnit} from './stockReceiptSlice';

const honey = buildProduct();

/** Returns an offline app whose storage holds a receipt of one unit. */
async function createAppWithStoredReceipt(): Promise<TestStore> {
  const app = await createTestStore({products: [honey], isOnline: false});
  app.store.dispatch(addReceivedUnit(honey.id));
  return app.restart();
}

/** Simulates a process that is killed before redux-persist writes again. */
function dropDraftWrites({platform: {storage}}: TestStore): void {
  const {setMany} = storage;
  storage.setMany = async entries => ('persist:root' in entries ? undefined : setMany(entries));
}

it('does not restore a saved receipt when the app is killed before the draft is erased', async () => {
  const app = await createAppWithStoredReceipt();
  dropDraftWrites(app);
  await app.store.dispatch(saveStockReceipt());

  const {store, listQueuedPayloads} = await app.restart();

  expect(listQueuedPayloads()).toHaveLength(1);
  expect(store.getState().stockReceipt.lines).toEqual([]);
});

it('restores a new receipt while the previous one is still queued', async () => {
  const app = await createAppWithStoredReceipt();
  await app.store.dispatch(saveStockReceipt());
  app.store.dispatch(addReceivedUnit(honey.id));

  const {store} = await app.restart();

  expect(store.getState().stockReceipt.lines).toEqual([{productId: honey.id, qty: 1}]);
});
