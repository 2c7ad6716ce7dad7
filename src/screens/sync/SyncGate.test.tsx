import {screen} from '@testing-library/react-native';

import {Text} from '../../components';
import {buildReceipt} from '../../sync/testing/changeInputs';
import {queueAndFlushChanges} from '../../sync/testing/storeAccess';
import {
  buildOrder,
  buildProduct,
  createTestStore,
  TEST_MEMBER_ID,
  type FakeRequest,
} from '../../testing';
import {pressButton} from '../../testing/interactions';
import {renderWithProviders} from '../../testing/renderScreen';

const content = <Text>App content</Text>;
const product = buildProduct();

it('opens from the cache while the server is unreachable', async () => {
  const app = await createTestStore({isOnline: false});

  await renderWithProviders(content, {testStore: await app.restart()});

  expect(screen.getByText('App content')).toBeOnTheScreen();
});

it('shows what the first sync has downloaded so far', async () => {
  await renderWithProviders(content, {
    products: [product, buildProduct()],
    orders: [buildOrder()],
    setUpServer(server) {
      const firstPage = {
        ...server.readPage(server.getMember(TEST_MEMBER_ID)!, undefined),
        has_more: true,
      };
      server.respond('GET /sync', ({query}: FakeRequest) =>
        query.since ? new Promise(() => undefined) : firstPage,
      );
    },
  });

  expect(screen.getByText('2 products · 1 order')).toBeOnTheScreen();
  expect(screen.queryByText('App content')).toBeNull();
});

it('finishes a failed first sync on Try again', async () => {
  const app = await renderWithProviders(content, {
    setUpServer: server => server.respondWithError('GET /sync', 'service_unavailable'),
  });
  app.server.respond('GET /sync', app.server.readPage(app.member, undefined));

  await pressButton('Try again');

  expect(screen.getByText('App content')).toBeOnTheScreen();
});

it('opens on Try again after storage could not be read', async () => {
  const app = await createTestStore();
  app.platform.storage.setFailure('read');
  await renderWithProviders(content, {testStore: await app.restart()});
  app.platform.storage.setFailure(null);

  await pressButton('Try again');

  expect(screen.getByText('App content')).toBeOnTheScreen();
});

it('restarts after a render error and keeps the queue', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const testStore = await createTestStore({products: [product], isOnline: false});
  await queueAndFlushChanges(testStore, buildReceipt(product));
  let shouldThrow = true;
  function UnstableScreen() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return content;
  }
  await renderWithProviders(<UnstableScreen />, {testStore});
  shouldThrow = false;
  consoleError.mockRestore();

  await pressButton('Restart Packrun');

  expect(screen.getByText('App content')).toBeOnTheScreen();
  expect(testStore.listQueuedPayloads()).toEqual([buildReceipt(product)]);
});
