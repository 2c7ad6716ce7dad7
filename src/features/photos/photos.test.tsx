import {act, screen} from '@testing-library/react-native';
import {
  buildOrder,
  buildOrderLine,
  buildProduct,
  createTestStore,
  flushPromises,
  type TestStore,
  type TestStoreOptions,
} from '../../testing';
import {pressButton} from '../../testing/interactions';
import {renderScreen, renderWithProviders} from '../../testing/renderScreen';
import {savePhoto} from '../../sync';
import {signOut} from '../session';
import {getImageUri, Photo, ThumbnailCacheUpdater} from '.';
import {prefetchThumbnail, pruneThumbnails} from './photoCache';

const PHOTO_ROUTE = 'GET /photos/:id';
const PHOTO_URL = '/photos/1';
const BASE64 = '/9j/4AAQ';

const product = buildProduct({photo_url: PHOTO_URL});
const setUpServer: TestStoreOptions['setUpServer'] = server =>
  server.respond(PHOTO_ROUTE, {base64: BASE64});

async function createStoreWithThumbnail(options?: TestStoreOptions): Promise<TestStore> {
  const testStore = await createTestStore({setUpServer, ...options});
  await testStore.store.dispatch(prefetchThumbnail(PHOTO_URL));
  return testStore;
}

function isThumbnailStored({platform}: TestStore): boolean {
  return [...platform.storage.values.values()].includes(BASE64);
}

async function renderPhoto(testStore: TestStore, url = PHOTO_URL): Promise<void> {
  await renderWithProviders(<Photo url={url} label="Parcel" style={null} />, {testStore});
}

async function expectPhotoToShow(): Promise<void> {
  const image = await screen.findByLabelText('Parcel', {}, {timeout: 10_000});
  expect(image).toHaveProp('source', {uri: getImageUri(BASE64)});
}

it('shows a photo that is waiting for upload', async () => {
  const testStore = await createTestStore({isOnline: false});

  await renderPhoto(testStore, await testStore.store.dispatch(savePhoto(BASE64)));

  await expectPhotoToShow();
});

it('shows a stored thumbnail offline after a restart', async () => {
  const testStore = await (await createStoreWithThumbnail()).restart();
  testStore.server.respondWithError(PHOTO_ROUTE, 'service_unavailable');
  testStore.platform.network.setConnected(false);

  await renderPhoto(testStore);

  await expectPhotoToShow();
});

it('shows a photo that reaches the server after its record', async () => {
  const testStore = await createTestStore();
  testStore.server.respondWithError(PHOTO_ROUTE, 'not_found');
  await renderPhoto(testStore);

  setUpServer(testStore.server);

  await expectPhotoToShow();
});

it('stores the thumbnails of an order to pack before it is opened', async () => {
  const orders = [buildOrder({status: 'confirmed', lines: [buildOrderLine(product)]})];

  const app = await renderWithProviders(<ThumbnailCacheUpdater />, {
    role: 'warehouse',
    products: [product],
    orders,
    setUpServer,
  });
  await act(flushPromises);

  expect(isThumbnailStored(app)).toBe(true);
});

it.each([
  ['keeps', [product]],
  ['removes', []],
])('pruning %s a thumbnail according to whether a product has it', async (_result, products) => {
  const testStore = await createStoreWithThumbnail({products});

  await testStore.store.dispatch(pruneThumbnails());

  expect(isThumbnailStored(testStore)).toBe(products.length > 0);
});

it('erases thumbnails at sign-out', async () => {
  const testStore = await createStoreWithThumbnail({products: [product]});

  await testStore.store.dispatch(signOut());

  expect(isThumbnailStored(testStore)).toBe(false);
});

it('offers Settings when the camera is blocked', async () => {
  const {platform} = await renderScreen('ProductForm');
  platform.permissions.setStatus('camera', 'blocked');
  await pressButton('Add a photo');
  await pressButton('Take a photo');

  await pressButton('Open Settings');

  expect(platform.permissions.getOpenSettingsCount()).toBe(1);
});
