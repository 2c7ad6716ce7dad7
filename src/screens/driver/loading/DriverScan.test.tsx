import {screen} from '@testing-library/react-native';
import type {OrderStatus} from '../../../domain';
import {scanWithHardware} from '../../../scanning/testing/hardwareScanner';
import {fillField, pressButton} from '../../../testing/interactions';
import {renderScreen} from '../../../testing/renderScreen';
import {buildStop} from '../testing/driverFixtures';

function renderScan(status: OrderStatus = 'assigned') {
  return renderScreen('Scan', {
    role: 'driver',
    orders: [buildStop({number: 7, status}), buildStop({status: 'assigned'})],
  });
}

test('reports how many parcels remain after a pick-up', async () => {
  await renderScan();

  await scanWithHardware('ORD-7');

  expect(screen.getByText('1 more to load')).toBeOnTheScreen();
});

test('picks up a parcel by its typed number', async () => {
  const {listQueuedPayloads} = await renderScan();
  await pressButton('Type a code');
  await fillField('Order number', '7');

  await pressButton('Look up');

  expect(listQueuedPayloads()).toMatchObject([{to_status: 'out_for_delivery'}]);
});

test.each([
  {status: 'assigned', code: 'ORD-8', expected: 'Not your parcel', sound: 'error'},
  {status: 'assigned', code: '7', expected: 'Not an order label', sound: 'error'},
  {status: 'cancelled', code: 'ORD-7', expected: "Don't load #7", sound: 'error'},
  {status: 'out_for_delivery', code: 'ORD-7', expected: '#7 is already loaded', sound: 'success'},
] as const)(
  'queues nothing when the result is $expected',
  async ({status, code, expected, sound}) => {
    const {platform, listQueuedPayloads} = await renderScan(status);

    await scanWithHardware(code);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(platform.feedback.playedSounds).toEqual([sound]);
    expect(listQueuedPayloads()).toEqual([]);
  },
);
