import {act, screen} from '@testing-library/react-native';
import {addDays} from '../../../domain';
import {setPrinter} from '../../../printing/printerSettingsSlice';
import {getPrintedTexts, TEST_PRINTER} from '../../../printing/testing/testPrinter';
import {pressButton} from '../../../testing/interactions';
import {renderScreen} from '../../../testing/renderScreen';
import {DAY_CLOSE, TODAY} from '../testing/reportFactories';

const {starts_at, ends_at} = DAY_CLOSE.period;
const DAY_ACTIVITY = {activity_from: starts_at, activity_to: ends_at};

async function renderDayClose(currency = 'USD') {
  const view = await renderScreen('DayClose', {
    role: 'manager',
    business: {currency},
    setUpServer(server) {
      server.respond('GET /reports/day-close', DAY_CLOSE);
      server.respond('GET /orders', {orders: [], next_cursor: null});
    },
  });
  await screen.findByText('Net takings');
  return view;
}

test.each([
  {row: /^Card/, expectedText: /3 payments, \$5\.00 refunded\$85\.00/},
  {row: /^Refunds/, expectedText: /−\$5\.00/},
  {row: /^Van driver/, expectedText: /\$40\.00/},
  {row: /^Hand-ins were short/, expectedText: /−\$1\.00/},
])('shows the amount of $row', async ({row, expectedText}) => {
  await renderDayClose();

  expect(screen.getByRole('button', {name: row})).toHaveTextContent(expectedText);
});

test.each([
  {row: /^Card/, expectedQuery: {...DAY_ACTIVITY, activity: 'payment', activity_method: 'card'}},
  {row: /^From earlier days/, expectedQuery: {unpaid: 'true', created_to: starts_at}},
])('opens the orders behind $row', async ({row, expectedQuery}) => {
  const {server} = await renderDayClose();

  await pressButton(row);
  await screen.findByText('No orders');

  expect(server.listRequests('GET /orders').pop()?.query).toEqual(expectedQuery);
});

test('reloads on return from the orders', async () => {
  const {server} = await renderDayClose();
  await pressButton(/^From this day/);
  server.respond('GET /reports/day-close', {...DAY_CLOSE, drivers: []});

  await pressButton('Back');

  expect(await screen.findByText('No driver holds cash')).toBeOnTheScreen();
});

test('requests the previous day', async () => {
  const {server} = await renderDayClose();

  await pressButton('Previous day');
  await screen.findByText('Net takings');

  expect(server.listRequests('GET /reports/day-close').pop()?.query.day).toBe(addDays(TODAY, -1));
});

test('prints the takings with the three decimals of BHD', async () => {
  const {store, platform} = await renderDayClose('BHD');
  act(() => {
    store.dispatch(setPrinter(TEST_PRINTER));
  });
  await pressButton('Print');

  await pressButton('Print day close');
  await screen.findByText(/sent to the printer/, undefined, {timeout: 10_000});

  expect(getPrintedTexts(platform)[0]).toMatch(/NET TAKINGS +BHD 8\.500/);
});
