import {act, screen} from '@testing-library/react-native';
import {flushPromises} from '../../../testing';
import {pressButton} from '../../../testing/interactions';
import {buildStop, renderDriverHome} from '../testing/driverFixtures';

test('reports that there are no deliveries yet', async () => {
  await renderDriverHome([]);

  expect(screen.getByText('No deliveries yet')).toBeOnTheScreen();
});

test("shows the day's progress and the cash in hand", async () => {
  await renderDriverHome([buildStop({status: 'delivered'}), buildStop()], {
    member: {cash_in_hand_cents: 8640},
  });

  expect(screen.root).toHaveTextContent(/1 of 2 deliveredCash in hand\$86\.40/);
});

test('makes a parcel the next stop once it is picked up', async () => {
  await renderDriverHome([buildStop({status: 'assigned', number: 7})]);

  await pressButton('Picked up #7');

  expect(screen.getByTestId('next-stop')).toHaveTextContent(/#7/);
});

describe('Pick up all', () => {
  const parcels = [1, 2].map(number => buildStop({status: 'assigned', number}));
  const expected = parcels.map(({id}) => ({order_id: id, to_status: 'out_for_delivery'}));

  test('picks up every assigned parcel', async () => {
    const {listQueuedPayloads} = await renderDriverHome(parcels);
    await pressButton('Pick up all 2');

    await pressButton('Pick up 2 parcels');

    expect(listQueuedPayloads()).toMatchObject(expected);
  });

  test('excludes a parcel that is assigned while its sheet is open', async () => {
    const {listQueuedPayloads, server} = await renderDriverHome(parcels);
    await pressButton('Pick up all 2');
    await act(async () => {
      server.emitEvent('order:assigned', buildStop({status: 'assigned', number: 3}));
      await flushPromises();
    });

    await pressButton('Pick up 2 parcels');

    expect(listQueuedPayloads()).toMatchObject(expected);
  });
});

test('moves a later stop to the front', async () => {
  await renderDriverHome([1, 2, 3].map(number => buildStop({number})));

  await pressButton('Make #3 the next stop');

  expect(screen.getByTestId('next-stop')).toHaveTextContent(/#3/);
});

test('moves a stop later from the reorder sheet', async () => {
  await renderDriverHome([1, 2, 3].map(number => buildStop({number})));
  await pressButton('Reorder');

  await pressButton('Move #1 later');

  await pressButton('Done');
  expect(screen.getByTestId('next-stop')).toHaveTextContent(/#2/);
});

test.each([
  ['Call', 'tel:+441632960123'],
  ['Directions', 'https://maps.apple.com/?daddr=Flat%201%262%2C%20Mill%20Lane'],
])('%s opens %s', async (label, expected) => {
  const {platform} = await renderDriverHome([
    buildStop({customer_phone: '+44 1632 960123', address: 'Flat 1&2\nMill Lane'}),
  ]);

  await pressButton(label);

  expect(platform.links.openedUrls).toEqual([expected]);
});

test('alerts once for orders that are assigned together', async () => {
  const {server, platform} = await renderDriverHome([]);

  await act(async () => {
    server.emitEvent('order:assigned', buildStop({status: 'assigned'}));
    server.emitEvent('order:assigned', buildStop({status: 'assigned'}));
    await flushPromises();
  });

  expect(screen.getByText('2 new deliveries')).toBeOnTheScreen();
  expect(platform.feedback).toMatchObject({playedSounds: ['alert'], triggeredHaptics: ['alert']});
});

test('names an order that was reassigned to another driver', async () => {
  const order = buildStop({status: 'assigned', number: 7, customer_name: 'Corner Café'});
  const {server} = await renderDriverHome([order]);

  await act(async () => {
    server.emitEvent('order:unassigned', {id: order.id});
    await flushPromises();
  });

  expect(screen.getByText('#7 Corner Café is no longer yours to deliver')).toBeOnTheScreen();
});

test("shows the next stop's alert", async () => {
  await renderDriverHome([buildStop({alert: 'Cancelled in the store'})]);

  expect(screen.getByTestId('next-stop')).toHaveTextContent(/Cancelled in the store/);
});
