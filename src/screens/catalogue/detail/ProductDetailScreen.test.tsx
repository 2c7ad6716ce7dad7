import {act, screen} from '@testing-library/react-native';
import {buildAdjustment} from '../../../features/catalogue/stockAdjustment';
import type {StockMovement} from '../../../services/generatedApi';
import {queueChanges} from '../../../sync';
import {buildMember, buildProduct, flushPromises} from '../../../testing';
import {pressButton} from '../../../testing/interactions';
import {renderScreen, type RenderedApp, type RenderOptions} from '../../../testing/renderScreen';

const HISTORY_ROUTE = 'GET /products/:id/movements';

const product = buildProduct({stock: 7});
const seller = buildMember({name: 'Counter staff', role: 'sales'});
const sale: StockMovement = {
  id: 'movement-2',
  product_id: product.id,
  position: 2,
  delta: -3,
  balance: 7,
  reason: 'sale',
  note: null,
  order_id: 'order-1',
  order_number: 41,
  member_id: seller.id,
  at: new Date().toISOString(),
};
const receipt: StockMovement = {...sale, id: 'movement-1', reason: 'received', order_number: null};

function renderDetail(options?: RenderOptions): Promise<RenderedApp> {
  return renderScreen('ProductDetail', {
    params: {productId: product.id},
    products: [product],
    members: [seller],
    setUpServer: server => server.respond(HISTORY_ROUTE, {movements: [sale], next_cursor: null}),
    ...options,
  });
}

it('lists a movement with its reason, author and balance', async () => {
  await renderDetail();

  expect(await screen.findByTestId('stock-movement-0')).toHaveTextContent(
    /Sale · #41Counter staff · .*−3Stock 7$/,
  );
});

it('lists unsent movements with a running balance while offline', async () => {
  const {store} = await renderDetail({isOnline: false});
  const adjustments = [
    buildAdjustment(product.id, 5, 'received'),
    buildAdjustment(product.id, -2, 'damaged'),
  ];

  await act(() => store.dispatch(queueChanges(adjustments)));

  const [latestRow, earlierRow] = screen.getAllByTestId(/^stock-movement/);
  expect(latestRow).toHaveTextContent(/Damaged.*Waiting to send−2Stock 10$/);
  expect(earlierRow).toHaveTextContent(/Received.*\+5Stock 12$/);
});

it('reloads the history when another phone changes the product', async () => {
  const {server} = await renderDetail();
  server.respond(HISTORY_ROUTE, {movements: [receipt, sale], next_cursor: null});

  await act(async () => server.publishRecords({products: [{...product, stock: 9}]}));
  await act(flushPromises);

  expect(await screen.findByText('Received')).toBeOnTheScreen();
});

it('retries a history that failed to load', async () => {
  const app = await renderDetail({
    setUpServer: server => server.respondWithError(HISTORY_ROUTE, 'internal_error'),
  });
  app.server.respond(HISTORY_ROUTE, {movements: [receipt], next_cursor: null});
  await screen.findByText('Try again');

  await pressButton('Try again');

  expect(await screen.findByText('Received')).toBeOnTheScreen();
});

it('restores an archived product', async () => {
  const {listQueuedPayloads} = await renderDetail({products: [{...product, is_archived: true}]});

  await pressButton('Restore');

  expect(listQueuedPayloads()).toMatchObject([{type: 'product.update', is_archived: false}]);
});

it('opens the label sheet', async () => {
  await renderDetail({role: 'sales'});

  await pressButton('Print labels');

  expect(screen.getByRole('button', {name: 'Print 1 label'})).toBeOnTheScreen();
});

it.each([
  ['manager', ['Edit', 'Adjust stock']],
  ['warehouse', ['Adjust stock']],
  ['sales', []],
] as const)('offers the %s role %j', async (role, expectedLabels) => {
  await renderDetail({role});

  expect(['Edit', 'Adjust stock'].filter(label => screen.queryByText(label))).toEqual(
    expectedLabels,
  );
});
