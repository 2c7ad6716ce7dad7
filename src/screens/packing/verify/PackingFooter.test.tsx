import {act, screen} from '@testing-library/react-native';
import {setPrinter, setPrintLabelWhenPacked} from '../../../printing/printerSettingsSlice';
import {getPrintedTexts, TEST_PRINTER} from '../../../printing/testing/testPrinter';
import {buildMember, buildOrderLine, buildStatusEvent} from '../../../testing';
import {fillField, pressButton, pressControl} from '../../../testing/interactions';
import type {RenderedApp} from '../../../testing/renderScreen';
import {buildPackingOrder, honey, renderPackScreen, tea} from '../testing/renderPackScreen';

const packedLine = buildOrderLine(honey, {packed_qty: 1});
const completeOrder = buildPackingOrder({lines: [packedLine]});

async function openOverride(): Promise<RenderedApp> {
  const order = buildPackingOrder({lines: [packedLine, buildOrderLine(tea)]});
  const app = await renderPackScreen(order, {role: 'manager'});
  await pressButton('Override');
  return app;
}

describe('Mark packed', () => {
  it('is disabled while a line is incomplete', async () => {
    await renderPackScreen();

    expect(screen.getByRole('button', {name: 'Mark packed'})).toBeDisabled();
  });

  it('passes through packing when the order is still confirmed', async () => {
    const {listQueuedPayloads} = await renderPackScreen({...completeOrder, status: 'confirmed'});

    await pressButton('Mark packed');

    expect(listQueuedPayloads()).toMatchObject([{to_status: 'packing'}, {to_status: 'packed'}]);
  });

  it('prints the label when that setting is on', async () => {
    const {store, platform} = await renderPackScreen(completeOrder);
    act(() => {
      store.dispatch(setPrinter(TEST_PRINTER));
      store.dispatch(setPrintLabelWhenPacked(true));
    });

    await pressButton('Mark packed');

    await screen.findByText(/sent to the printer/);
    expect(getPrintedTexts(platform)).toEqual([expect.stringContaining('Riverside Bakery')]);
  });

  it('opens the next order with one more press', async () => {
    const nextOrder = buildPackingOrder({status: 'confirmed', number: 77});
    await renderPackScreen(completeOrder, {orders: [nextOrder]});
    await pressButton('Mark packed');

    await pressButton('Pack next order');

    expect(screen.getByText('Pack #77')).toBeOnTheScreen();
    expect(screen.getByText('0 of 2 packed')).toBeOnTheScreen();
  });

  it('does not offer an order that another member is packing', async () => {
    const events = [buildStatusEvent({to_status: 'packing', member_id: buildMember().id})];
    await renderPackScreen(completeOrder, {orders: [buildPackingOrder({events})]});

    await pressButton('Mark packed');

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });
});

describe('Override', () => {
  it('is hidden from warehouse staff', async () => {
    await renderPackScreen();

    expect(screen.queryByRole('button', {name: 'Override'})).toBeNull();
  });

  it('requires a choice and a reason', async () => {
    const {listQueuedPayloads} = await openOverride();
    await fillField('Reason', '  ');

    await pressButton('Override and mark packed');

    expect(screen.getByText('Choose where the items are')).toBeOnTheScreen();
    expect(screen.getByText('Give a reason')).toBeOnTheScreen();
    expect(listQueuedPayloads()).toEqual([]);
  });

  it('asks before a typed reason is discarded', async () => {
    await openOverride();
    await fillField('Reason', 'Torn barcode');

    await pressButton('Close');

    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });

  it('queues in_parcel with the reason', async () => {
    const {listQueuedPayloads} = await openOverride();
    await pressControl('radio', /In the parcel/);
    await fillField('Reason', 'Torn barcode');

    await pressButton('Override and mark packed');

    expect(listQueuedPayloads()).toMatchObject([
      {to_status: 'packed', packing_override: 'in_parcel', reason: 'Torn barcode'},
    ]);
  });

  it('offers an audit of the missing products', async () => {
    const {navigation} = await openOverride();
    await pressControl('radio', /^Missing/);
    await fillField('Reason', 'Shelf is empty');
    await pressButton('Override and mark packed');

    await pressButton('Count now');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Audit',
      params: {productIdsToCount: [tea.id]},
    });
  });

  it('disables Missing while nothing is packed', async () => {
    await renderPackScreen(buildPackingOrder(), {role: 'manager'});

    await pressButton('Override');

    expect(screen.getByRole('radio', {name: /^Missing/})).toBeDisabled();
  });
});
