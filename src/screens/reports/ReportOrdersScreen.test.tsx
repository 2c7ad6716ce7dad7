import {screen} from '@testing-library/react-native';
import type {Order} from '../../domain';
import {buildOrder, buildOrderLine, buildProduct} from '../../testing';
import type {RouteHandler} from '../../testing/fakeRouter';
import {pressButton} from '../../testing/interactions';
import {renderScreen} from '../../testing/renderScreen';

const order = buildOrder({customer_name: 'Quay Deli'});

function renderOrders(handleRequest: RouteHandler, cachedOrders: Order[] = []) {
  return renderScreen('ReportOrders', {
    params: {heading: 'Web orders', caption: 'Today', query: {channel: 'web'}},
    orders: cachedOrders,
    setUpServer: server => server.respond('GET /orders', handleRequest),
  });
}

test('shows the cached version of a listed order', async () => {
  await renderOrders(() => ({orders: [order], next_cursor: null}), [{...order, status: 'packed'}]);

  expect(await screen.findByRole('button', {name: /Quay Deli/})).toHaveTextContent(/Packed/);
});

test('loads the next page', async () => {
  await renderOrders(({query}) =>
    query.cursor ? {orders: [order], next_cursor: null} : {orders: [], next_cursor: 'page-2'},
  );
  await screen.findByText('Load older orders');

  await pressButton('Load older orders');

  expect(await screen.findByText('Quay Deli')).toBeOnTheScreen();
});

test('reports when the figure has no orders', async () => {
  await renderOrders(() => ({orders: [], next_cursor: null}));

  expect(await screen.findByText('No orders')).toBeOnTheScreen();
});

describe('with a partly returned order and a new order', () => {
  const line = buildOrderLine(buildProduct({price_cents: 1000}), {qty: 3, returned_qty: 1});
  const returnedOrder = buildOrder({customer_name: 'Mill Inn', status: 'delivered', lines: [line]});
  const page = {orders: [order, returnedOrder], next_cursor: null};

  test("shows an order's contribution beside its grand total", async () => {
    await renderOrders(() => page);

    expect(await screen.findByRole('button', {name: /Mill Inn/})).toHaveTextContent(
      /\$20\.00of \$30\.00/,
    );
  });

  test('totals the contributions', async () => {
    await renderOrders(() => page);

    expect(await screen.findByText('2 orders · $20.00')).toBeOnTheScreen();
  });
});
