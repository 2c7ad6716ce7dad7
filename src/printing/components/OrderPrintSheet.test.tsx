import {fireEvent, screen, within} from '@testing-library/react-native';
import type {Order} from '../../domain';
import {pressButton} from '../../testing/interactions';
import {renderScreen} from '../../testing/renderScreen';
import {createPrinterTestStore, type PrinterTestOptions} from '../testing/createPrinterTestStore';
import {renderSheet} from '../testing/renderSheet';
import {buildSampleOrder} from '../testing/sampleOrder';
import {getPrintedTexts} from '../testing/testPrinter';
import {OrderPrintSheet} from './OrderPrintSheet';

async function openPrintSheet(options: PrinterTestOptions = {}, overrides: Partial<Order> = {}) {
  const order = buildSampleOrder(overrides);
  const testStore = await createPrinterTestStore({orders: [order], ...options});
  const app = await renderScreen('OrderDetail', {params: {orderId: order.id}, testStore});
  await pressButton('Print');
  return app;
}

it.each([
  ['Label', 'DELIVER TO'],
  ['Slip', 'PACKING SLIP'],
  ['Receipt', 'RECEIPT'],
])('prints the %s while offline', async (name, expectedHeading) => {
  const {platform} = await openPrintSheet({isOnline: false});
  fireEvent.press(screen.getByRole('radio', {name}));

  await pressButton(`Print ${name.toLowerCase()}`);

  await screen.findByText(`${name} #1047 sent to the printer`);
  expect(getPrintedTexts(platform)).toEqual([expect.stringContaining(expectedHeading)]);
});

it('shows a character that the printer lacks before printing', async () => {
  await openPrintSheet({}, {customer_name: 'Tea House 茶'});

  expect(screen.getByText('The printer can’t print 茶')).toBeOnTheScreen();
  expect(within(screen.getByTestId('print-preview')).getByText('Tea House ?')).toBeOnTheScreen();
});

it('returns to the chosen document after a printer is paired', async () => {
  await openPrintSheet({hasPrinter: false});
  fireEvent.press(screen.getByRole('radio', {name: 'Slip'}));
  await pressButton('Print slip');
  await pressButton('Pair POS-58');
  await screen.findByText('Test page sent to the printer');

  await pressButton('Continue printing');

  expect(await screen.findByRole('button', {name: 'Print slip'})).toBeOnTheScreen();
});

it('prompts to turn Bluetooth on, and prints on Retry', async () => {
  const {platform} = await openPrintSheet({printerState: {adapterState: 'off'}});
  await pressButton('Print label');
  await pressButton('Turn on Bluetooth');

  await pressButton('Retry');

  await screen.findByText('Label #1047 sent to the printer');
  expect(getPrintedTexts(platform)).toHaveLength(1);
});

it('refuses more than 200 orders, and names the limit', async () => {
  const orders = Array.from({length: 201}, () => buildSampleOrder());

  await renderSheet(<OrderPrintSheet orders={orders} isOpen onClose={jest.fn()} />);

  expect(screen.getByText('Select up to 200 orders to print at a time.')).toBeOnTheScreen();
});
