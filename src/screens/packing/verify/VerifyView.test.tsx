import {act, screen} from '@testing-library/react-native';
import {scanWithHardware, sendHardwareKeys} from '../../../scanning/testing/hardwareScanner';
import {
  buildMember,
  buildOrderLine,
  buildProduct,
  buildStatusEvent,
  flushPromises,
} from '../../../testing';
import {fillField, pressButton, pressControl} from '../../../testing/interactions';
import {createRenderSpy} from '../../components/testing/renderSpy';
import {
  bread,
  buildPackingOrder,
  honey,
  HONEY_BARCODE,
  renderPackScreen,
  tea,
  UNLINKED_BARCODE,
} from '../testing/renderPackScreen';

describe('checklist', () => {
  it('lists lines in natural shelf order, with unshelved products last', async () => {
    await renderPackScreen(
      buildPackingOrder({lines: [bread, tea, honey].map(product => buildOrderLine(product))}),
    );

    const names = screen.getAllByText(/^(Honey|Earl Grey|Bread)$/).map(node => node.props.children);

    expect(names).toEqual(['Honey', 'Earl Grey', 'Bread']);
  });

  it("shows the customer's note", async () => {
    await renderPackScreen(buildPackingOrder({note: 'Wrap the jars'}));

    expect(screen.getByText('Wrap the jars')).toBeOnTheScreen();
  });

  it('names another member who started the order', async () => {
    const packer = buildMember({name: 'Second packer'});
    const events = [buildStatusEvent({to_status: 'packing', member_id: packer.id})];

    await renderPackScreen(buildPackingOrder({events}), {members: [packer]});

    expect(screen.getByText(/^Started by Second packer/)).toBeOnTheScreen();
  });

  it('ticks a product without a barcode by hand', async () => {
    await renderPackScreen(buildPackingOrder({lines: [buildOrderLine(bread)]}));

    await pressButton('Tick one Bread');

    expect(screen.getByRole('button', {name: 'Mark packed'})).toBeEnabled();
  });

  it('has no tick for a product with a barcode', async () => {
    await renderPackScreen();

    expect(screen.queryByRole('button', {name: 'Tick one Honey'})).toBeNull();
  });

  it('has no quantity field before the first scan', async () => {
    await renderPackScreen();

    await pressButton(/^Honey/);

    expect(screen.getByText('Scan one first')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Packed quantity')).toBeNull();
  });

  it('accepts a typed quantity after one scan', async () => {
    await renderPackScreen(buildPackingOrder({lines: [buildOrderLine(honey, {qty: 24})]}));
    await scanWithHardware(HONEY_BARCODE);
    await pressButton('Enter quantity');
    await fillField('Packed quantity', '20');

    await pressButton('Save');

    expect(screen.getByText('20 of 24 packed')).toBeOnTheScreen();
  });
});

describe('scanning', () => {
  it('packs a unit for the EAN-13 form of a UPC-A barcode', async () => {
    const {listQueuedPayloads} = await renderPackScreen();

    await scanWithHardware(`0${HONEY_BARCODE}`);

    expect(listQueuedPayloads()).toMatchObject([{type: 'order.pack', delta: 1}]);
  });

  it.each([
    ['Unknown code', UNLINKED_BARCODE],
    ['Not on this order', tea.sku],
    ['One too many', HONEY_BARCODE],
    ["That's an order label", 'ORD-12'],
  ])('rejects a scan with "%s" and the error tone', async (title, code) => {
    const order = buildPackingOrder({lines: [buildOrderLine(honey, {packed_qty: 1})]});
    const {listQueuedPayloads, platform} = await renderPackScreen(order);

    await scanWithHardware(code);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(platform.feedback.playedSounds).toEqual(['error']);
    expect(listQueuedPayloads()).toEqual([]);
  });

  it('fills both lines of a product when a scan arrives before the previous one is stored', async () => {
    await renderPackScreen(
      buildPackingOrder({lines: [buildOrderLine(honey), buildOrderLine(honey)]}),
    );

    sendHardwareKeys(`${HONEY_BARCODE}\n${HONEY_BARCODE}\n`);
    await act(flushPromises);

    expect(screen.getByText('2 of 2 packed')).toBeOnTheScreen();
  });

  it('reverses a scan on Undo', async () => {
    await renderPackScreen();
    await scanWithHardware(HONEY_BARCODE);

    await pressButton('Undo');

    expect(screen.getByText('0 of 2 packed')).toBeOnTheScreen();
  });

  it('links an unknown code without packing a unit', async () => {
    const {listQueuedPayloads} = await renderPackScreen();
    await scanWithHardware(UNLINKED_BARCODE);
    await pressButton('Link to product');
    await pressControl('radio', /Honey/);

    await pressButton('Link code');

    expect(listQueuedPayloads()).toEqual([
      {type: 'product.link_barcode', product_id: honey.id, barcode: UNLINKED_BARCODE},
    ]);
  });

  it('reports a scan that storage refused', async () => {
    const {platform} = await renderPackScreen();
    platform.storage.setFailure('write');

    await scanWithHardware(HONEY_BARCODE);

    expect(screen.getByText('Scan not saved')).toBeOnTheScreen();
  });

  it('re-renders only the scanned row and the totals of a 592-line order', async () => {
    const {recordRenders} = createRenderSpy();
    const products = [honey, ...Array.from({length: 591}, () => buildProduct())];
    const order = buildPackingOrder({lines: products.map(product => buildOrderLine(product))});
    await renderPackScreen(order, {products});

    const renders = await recordRenders(() => scanWithHardware(HONEY_BARCODE));

    expect(renders).toEqual({productIds: [honey.id], screenCount: 0});
    expect(screen.getByText('1 of 592 packed')).toBeOnTheScreen();
  });
});
