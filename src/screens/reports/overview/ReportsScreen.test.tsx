import {act, fireEvent, screen} from '@testing-library/react-native';
import {addDays} from '../../../domain';
import {buildOrder, flushPromises} from '../../../testing';
import type {FakeRouter} from '../../../testing/fakeRouter';
import {pressButton, pressControl} from '../../../testing/interactions';
import {renderScreen} from '../../../testing/renderScreen';
import {buildSalesReport, TODAY} from '../testing/reportFactories';

function buildDurations(median_seconds: number) {
  return {
    packed: {order_count: 2, median_seconds},
    delivered: {order_count: 0, median_seconds: null},
  };
}

function respondWithReports(server: FakeRouter, sales = buildSalesReport(15_000, 10_000)) {
  const productSales = {sold_qty: 4, sales_cents: 900};
  const driverCounts = {delivery_count: 9, failure_count: 1};
  server.respond('GET /reports/sales', sales);
  server.respond('GET /reports/products', {
    products: [{product_id: 'tea-id', name: 'Tea', current: productSales, previous: productSales}],
  });
  server.respond('GET /reports/fulfilment', {
    current: buildDurations(3900),
    previous: buildDurations(7800),
  });
  server.respond('GET /reports/drivers', {
    drivers: [{member_id: 'van-id', name: 'Van', current: driverCounts, previous: driverCounts}],
  });
  server.respond('GET /orders', {
    orders: [buildOrder({customer_name: 'Quay Deli'})],
    next_cursor: null,
  });
}

async function renderReports(setUpServer: (server: FakeRouter) => void = respondWithReports) {
  const view = await renderScreen('Reports', {role: 'manager', setUpServer});
  await screen.findByText('Sales by day');
  return view;
}

test('shows sales beside the previous period', async () => {
  await renderReports();

  expect(screen.getByRole('button', {name: /^Sales/})).toHaveTextContent(
    /\$150\.00.*50%was \$100\.00/,
  );
});

test('shows the typical time to packed', async () => {
  await renderReports();

  expect(screen.getByRole('button', {name: /^Order to packed/})).toHaveTextContent(
    /1h 5m.*was 2h 10m/,
  );
});

test('requests the 30 days that end today', async () => {
  const {server} = await renderReports();

  await pressControl('radio', '30 days');
  await screen.findByText('Sales by day');

  expect(server.listRequests('GET /reports/sales').pop()?.query).toEqual({
    first_day: addDays(TODAY, -29),
    last_day: TODAY,
  });
});

test('shortens a picked range to the maximum length', async () => {
  const {server, platform} = await renderReports();
  await pressControl('radio', 'Range');
  platform.datePicker.setNextDate('2020-01-01');

  await pressButton(/^From/);
  await screen.findByText('Sales by day');

  expect(server.listRequests('GET /reports/sales').pop()?.query.last_day).toBe('2020-12-31');
});

test.each([0, 15_000])('draws the chart for sales of %i', async cents => {
  await renderReports(server => respondWithReports(server, buildSalesReport(cents, 0)));

  fireEvent(screen.getByTestId('sales-chart'), 'layout', {nativeEvent: {layout: {width: 320}}});
  await act(flushPromises);

  expect(screen.getByLabelText('Sales by day, as a chart')).toBeOnTheScreen();
});

test.each([0, 170])('selects the first of two days for a tap at x = %i', async locationX => {
  await renderReports();
  const chart = screen.getByTestId('sales-chart');
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 320}}});

  fireEvent(chart, 'responderRelease', {nativeEvent: {locationX}});

  expect(await screen.findByRole('button', {name: /^Yesterday/})).toBeOnTheScreen();
});

test('selects the day before the peak', async () => {
  await renderReports();

  await pressButton('Earlier');

  expect(screen.getByRole('button', {name: /^Yesterday/})).toHaveTextContent(/0 orders/);
});

test.each([
  {figure: /^Web/, expectedQuery: {channel: 'web'}},
  {figure: /^Tea/, expectedQuery: {product_id: 'tea-id', sold: 'true'}},
  {figure: /^Order to packed/, expectedQuery: {was_packed: 'true'}},
  {figure: /^Today/, expectedQuery: {created_from: `${TODAY}T00:00:00.000Z`}},
  {figure: /^1 Failed/, expectedQuery: {activity: 'failure', activity_member_id: 'van-id'}},
])('opens the orders behind $figure', async ({figure, expectedQuery}) => {
  const {server} = await renderReports();

  await pressButton(figure);
  await screen.findByText('Quay Deli');

  expect(server.listRequests('GET /orders').pop()?.query).toMatchObject(expectedQuery);
});

test('asks for a connection when offline', async () => {
  await renderScreen('Reports', {role: 'manager', isOnline: false});

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

test('loads after a failure is retried', async () => {
  const {server} = await renderScreen('Reports', {role: 'manager'});
  await screen.findByText("That didn't load");
  respondWithReports(server);

  await pressButton('Try again');

  expect(await screen.findByText('Sales by day')).toBeOnTheScreen();
});

test('is not allowed for sales staff', async () => {
  await renderScreen('Reports', {role: 'sales'});

  expect(screen.getByText('Not allowed for your role')).toBeOnTheScreen();
});
