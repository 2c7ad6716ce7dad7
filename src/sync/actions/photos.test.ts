import {buildProduct, createTestStore, flushPromises} from '../../testing';
import {savePhoto, selectFailedPhotos, selectUnsentCount} from '..';
import {buildReceipt} from '../testing/changeInputs';
import {queueAndFlushChanges, setConnected} from '../testing/storeAccess';

const UPLOAD_ROUTE = 'PUT /photos/:id';
const PHOTO_BASE64 = '/9j/4AAQ';

it('counts a stored photo as unsent work after a restart', async () => {
  const app = await createTestStore({isOnline: false});
  await app.store.dispatch(savePhoto(PHOTO_BASE64));

  const {store} = await app.restart();

  expect(selectUnsentCount(store.getState())).toBe(1);
});

it('uploads a photo on reconnecting and frees its storage', async () => {
  const app = await createTestStore({isOnline: false});
  app.server.respond(UPLOAD_ROUTE, {});
  const path = await app.store.dispatch(savePhoto(PHOTO_BASE64));

  await setConnected(app, true);

  expect(app.server.listRequests(UPLOAD_ROUTE)).toMatchObject([
    {path, body: {base64: PHOTO_BASE64}},
  ]);
  expect([...app.platform.storage.values.values()]).not.toContain(PHOTO_BASE64);
});

describe('a photo above the row size of Android', () => {
  const base64 = ['A', 'B', 'C'].map(character => character.repeat(1_100_000)).join('');

  async function uploadAfterRestart() {
    const offlineApp = await createTestStore({isOnline: false});
    offlineApp.server.respond(UPLOAD_ROUTE, {});
    await offlineApp.store.dispatch(savePhoto(base64));
    const app = await offlineApp.restart();
    await setConnected(app, true);
    return app;
  }

  it('is uploaded whole', async () => {
    const {server} = await uploadAfterRestart();

    expect(server.listRequests(UPLOAD_ROUTE)).toMatchObject([{body: {base64}}]);
  });

  it('leaves no part in storage after the upload', async () => {
    const {platform} = await uploadAfterRestart();

    expect([...platform.storage.values.keys()].filter(key => key.startsWith('photo'))).toEqual([]);
  });
});

it('sends changes while an upload is pending', async () => {
  const product = buildProduct();
  const app = await createTestStore({products: [product]});
  app.server.answerChanges(() => ({status: 'applied'}));
  app.server.respond(UPLOAD_ROUTE, () => new Promise(() => undefined));
  await app.store.dispatch(savePhoto(PHOTO_BASE64));
  await flushPromises();

  await queueAndFlushChanges(app, buildReceipt(product));

  expect(app.listQueuedPayloads()).toEqual([]);
});

it('keeps a refused photo with its reason', async () => {
  const {store, server} = await createTestStore();
  server.respondWithError(UPLOAD_ROUTE, 'payload_too_large');

  await store.dispatch(savePhoto(PHOTO_BASE64));
  await flushPromises();

  expect(selectFailedPhotos(store.getState())).toMatchObject([
    {error: {code: 'payload_too_large'}},
  ]);
});
