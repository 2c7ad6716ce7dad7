import {screen} from '@testing-library/react-native';
import {buildOrder, buildOrderLine, buildProduct} from '../../../testing';
import type {FakeRequest} from '../../../testing/fakeRouter';
import {fillField, pressButton, pressControl} from '../../../testing/interactions';
import {renderScreen} from '../../../testing/renderScreen';

const product = buildProduct({stock: 3});
const lines = [buildOrderLine(product, {qty: 2})];
const bakeryOrder = buildOrder({number: 11, lines});
const cafeOrder = buildOrder({number: 12, lines, customer_name: 'Corner Café', channel: 'web'});
const paidOrder = buildOrder({number: 13, status: 'packed', amount_due_cents: 0});
const records = {products: [product], orders: [bakeryOrder, cafeOrder, paidOrder]};

function buildOldOrder(number: number) {
  return buildOrder({
    number,
    status: 'delivered',
    customer_name: 'Quayside Gym',
    created_at: '2020-01-01T10:00:00.000Z',
  });
}

function listOrderNumbers(): string[] {
  return screen
    .queryAllByText(/^#\d+$/)
    .map(text => text.props.children)
    .sort();
}

test('invites a new business to create an order', async () => {
  await renderScreen('Orders');

  expect(await screen.findByText('No orders yet – create one')).toBeOnTheScreen();
});

describe('filters', () => {
  test('searches by customer name', async () => {
    await renderScreen('Orders', records);

    await fillField('Number, name or phone', 'cafe');

    expect(listOrderNumbers()).toEqual(['#12']);
  });

  test('filters by status', async () => {
    await renderScreen('Orders', records);

    await pressControl('radio', 'Packed 1');

    expect(listOrderNumbers()).toEqual(['#13']);
  });

  test.each([
    {role: 'radio', name: 'Web', expected: ['#12']},
    {role: 'radio', name: 'Yesterday', expected: []},
    {role: 'switch', name: 'Unpaid', expected: ['#11', '#12']},
  ])('filters by $name', async ({role, name, expected}) => {
    await renderScreen('Orders', records);
    await pressButton('Filters');
    await pressControl(role, name);

    await pressButton('Show orders');

    expect(listOrderNumbers()).toEqual(expected);
  });
});

describe('history', () => {
  test('adds each page of older orders', async () => {
    const getPage = ({query}: FakeRequest) =>
      query.cursor
        ? {orders: [buildOldOrder(1)], next_cursor: null}
        : {orders: [buildOldOrder(2)], next_cursor: 'next'};
    await renderScreen('Orders', {setUpServer: server => server.respond('GET /orders', getPage)});

    expect(await screen.findByText('#1')).toBeOnTheScreen();
  });

  test('searches older orders on the server', async () => {
    const getPage = ({query}: FakeRequest) => ({
      orders: query.search === 'gym' ? [buildOldOrder(1)] : [],
      next_cursor: null,
    });
    await renderScreen('Orders', {
      ...records,
      setUpServer: server => server.respond('GET /orders', getPage),
    });

    await fillField('Number, name or phone', 'gym');

    expect(await screen.findByText('Quayside Gym')).toBeOnTheScreen();
  });

  test('loads older orders on retry after a failure', async () => {
    const {server} = await renderScreen('Orders', {
      ...records,
      setUpServer: ({respondWithError}) => respondWithError('GET /orders', 'internal_error'),
    });
    await screen.findByText("Older orders didn't load.");
    server.respond('GET /orders', {orders: [buildOldOrder(1)], next_cursor: null});

    await pressButton('Try again');

    expect(await screen.findByText('Quayside Gym')).toBeOnTheScreen();
  });

  test('reports that an offline search covered only recent orders', async () => {
    await renderScreen('Orders', {...records, isOnline: false});

    await fillField('Number, name or phone', 'gym');

    expect(screen.getByText(/only recent orders were searched/)).toBeOnTheScreen();
  });
});

describe('confirming in bulk', () => {
  async function renderWithAllSelected() {
    const app = await renderScreen('Orders', records);
    await pressButton('Select orders');
    await pressButton('Select all');
    return app;
  }

  test('allocates insufficient stock to the oldest order', async () => {
    const {listQueuedPayloads} = await renderWithAllSelected();

    await pressButton('Confirm 2 orders');

    expect(listQueuedPayloads()).toMatchObject([
      {order_id: bakeryOrder.id, to_status: 'confirmed'},
    ]);
  });

  test('names an order that was not confirmed, with the reason', async () => {
    await renderWithAllSelected();

    await pressButton('Confirm 2 orders');

    expect(screen.getByLabelText('1 order not confirmed')).toHaveTextContent(
      /#12 Corner Café.*Not enough stock/,
    );
  });
});
