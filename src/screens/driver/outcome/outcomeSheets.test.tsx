import {act, fireEvent, screen} from '@testing-library/react-native';
import type {Order} from '../../../domain';
import {buildOrderLine, buildProduct, flushPromises} from '../../../testing';
import {fillField, pressButton, pressControl} from '../../../testing/interactions';
import {buildStop, renderDriverHome} from '../testing/driverFixtures';

const PROOF = {type: 'order.proof'};
const DELIVERED = {type: 'order.transition', to_status: 'delivered'};

async function openSheet(label: 'Delivered' | 'Failed', order: Order = buildStop()) {
  const app = await renderDriverHome([order]);
  await pressButton(label);
  return app;
}

function buildPrepaidStop(): Order {
  return buildStop({amount_due_cents: 0});
}

describe('Delivered', () => {
  test('completes a prepaid delivery with the second tap', async () => {
    const {listQueuedPayloads} = await openSheet('Delivered', buildPrepaidStop());

    await pressButton('Mark delivered');

    expect(listQueuedPayloads()).toMatchObject([PROOF, DELIVERED]);
  });

  test.each([
    ['7,45', 745],
    ['20', 1000],
  ])('records cash of %s as %i cents when 10.00 is due', async (amount, expected) => {
    const {listQueuedPayloads} = await openSheet('Delivered');
    await fillField('Amount received', amount);

    await pressButton('Mark delivered');

    expect(listQueuedPayloads()).toMatchObject([
      {method: 'cash', amount_cents: expected},
      PROOF,
      DELIVERED,
    ]);
  });

  test('records no payment when the customer did not pay', async () => {
    const {listQueuedPayloads} = await openSheet('Delivered');
    await fillField('Amount received', '');
    await pressControl('radio', 'Not paid');

    await pressButton('Mark delivered');

    expect(listQueuedPayloads()).toMatchObject([PROOF, DELIVERED]);
  });

  test('refuses an amount of zero', async () => {
    await openSheet('Delivered');
    await fillField('Amount received', '0');

    await pressButton('Mark delivered');

    expect(screen.getByText('Enter an amount above zero')).toBeOnTheScreen();
  });

  test('queues the recipient and the photo as a separate change', async () => {
    const {platform, listQueuedPayloads} = await openSheet('Delivered', buildPrepaidStop());
    platform.imagePicker.setNextImage({base64: '/9j/4AAQ', mimeType: 'image/jpeg'});
    await fillField('Received by (optional)', 'Receptionist');
    await pressButton('Add photo');
    await pressButton(/Take a photo/);

    await pressButton('Mark delivered');

    expect(listQueuedPayloads()).toMatchObject([
      {recipient_name: 'Receptionist', photo_url: expect.stringMatching(/^\/photos\//)},
      DELIVERED,
    ]);
  });

  test("scales a signature from the pad's size", async () => {
    const {listQueuedPayloads} = await openSheet('Delivered', buildPrepaidStop());
    await pressButton('Add signature');
    const pad = screen.getByTestId('signature-pad');
    fireEvent(pad, 'layout', {nativeEvent: {layout: {width: 300}}});
    fireEvent(pad, 'responderGrant', {
      nativeEvent: {locationX: 10, locationY: 20, pageX: 26, pageY: 520},
    });
    // Outside the pad, Android reports a location within another view.
    fireEvent(pad, 'responderMove', {
      nativeEvent: {locationX: 3, locationY: 40, pageX: 416, pageY: 495},
    });
    await pressButton('Done');

    await pressButton('Mark delivered');

    expect(listQueuedPayloads()).toMatchObject([{signature_path: 'M20 40L20 40L600 0'}, DELIVERED]);
  });

  test('keeps the cash when another phone closes the order meanwhile', async () => {
    const order = buildStop();
    const {server, listQueuedPayloads} = await openSheet('Delivered', order);
    await act(async () => {
      server.publishRecords({orders: [{...order, status: 'failed', version: 2}]});
      await flushPromises();
    });

    await pressButton('Save details');

    expect(listQueuedPayloads()).toMatchObject([
      {type: 'payment.record', amount_cents: 1000},
      PROOF,
    ]);
  });

  test('asks before discarding a proof', async () => {
    await openSheet('Delivered');
    await fillField('Received by (optional)', 'Receptionist');

    await pressButton('Close');

    expect(screen.getByRole('button', {name: 'Keep editing'})).toBeOnTheScreen();
  });
});

describe('Refused items', () => {
  const line = buildOrderLine(buildProduct({name: 'Honey', price_cents: 1000}), {qty: 3});

  async function refuseUnits(qty: string) {
    const app = await openSheet('Delivered', buildStop({lines: [line]}));
    await pressButton(/Refused items/);
    await fillField('Refused Honey', qty);
    return app;
  }

  test('collects for the accepted units and reports the refused one', async () => {
    const {listQueuedPayloads} = await refuseUnits('1');
    await pressButton('Done');

    await pressButton('Mark delivered');

    expect(listQueuedPayloads()).toMatchObject([
      {amount_cents: 2000},
      {refused_lines: [{line_id: line.id, qty: 1}]},
      DELIVERED,
    ]);
  });

  test('leaves at least one unit delivered', async () => {
    await refuseUnits('3');

    expect(screen.getByLabelText('Refused Honey')).toHaveDisplayValue('2');
  });
});

describe('Failed', () => {
  test('requires a reason', async () => {
    await openSheet('Failed');

    await pressButton('Mark failed');

    expect(screen.getByText('Choose a reason, or type one')).toBeOnTheScreen();
  });

  test('joins the listed reason and the typed details', async () => {
    const {listQueuedPayloads} = await openSheet('Failed');
    await pressControl('radio', 'Nobody home');
    await fillField('Details or another reason', 'Back at five');

    await pressButton('Mark failed');

    expect(listQueuedPayloads()).toMatchObject([
      {to_status: 'failed', reason: 'Nobody home · Back at five'},
    ]);
  });
});
