import {act, screen} from '@testing-library/react-native';
import {scanWithHardware} from '../../../scanning/testing/hardwareScanner';
import {buildProduct, flushPromises} from '../../../testing';
import {fillField, pressButton} from '../../../testing/interactions';
import {renderScreen, type RenderedApp} from '../../../testing/renderScreen';

const honey = buildProduct({name: 'Honey', sku: 'HON-1', stock: 10});
const tea = buildProduct({name: 'Tea', sku: 'TEA-1', stock: 20});

async function renderAfterScans(codes: string[]): Promise<RenderedApp> {
  const app = await renderScreen('ReceiveStock', {products: [honey, tea], role: 'warehouse'});
  for (const code of codes) {
    await scanWithHardware(code);
    await act(flushPromises);
  }
  return app;
}

it('saves one received movement for each product, and empties the draft', async () => {
  const {listQueuedPayloads, store} = await renderAfterScans([honey.sku, tea.sku, honey.sku]);
  await pressButton(/Tea/);
  await fillField('Quantity received', '24');
  await pressButton('Set quantity');
  await pressButton('Finish');
  await fillField('Supplier or delivery note', 'Note 881');

  await pressButton('Add to stock');

  expect(listQueuedPayloads()).toMatchObject([
    {product_id: honey.id, delta: 2, reason: 'received', note: 'Note 881'},
    {product_id: tea.id, delta: 24, reason: 'received', note: 'Note 881'},
  ]);
  expect(store.getState().stockReceipt.lines).toEqual([]);
});

it('undoes the latest scan once', async () => {
  await renderAfterScans([honey.sku, honey.sku]);

  await pressButton('Undo');

  expect(screen.getByText('Makes 11')).toBeOnTheScreen();
  expect(screen.queryByText('Undo')).toBeNull();
});

it('adds nothing for an unknown code', async () => {
  await renderAfterScans(['NO-SUCH-CODE']);

  expect(screen.getByText('Unknown code')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Finish'})).toBeDisabled();
});

it('asks for the quantity of a product that is found by search', async () => {
  await renderAfterScans([]);
  await pressButton('Find product');

  await pressButton(/Tea/);

  expect(screen.getByLabelText('Quantity received')).toHaveDisplayValue('1');
});

it('lists a found product with the typed quantity', async () => {
  const {store} = await renderAfterScans([]);
  await pressButton('Find product');
  await pressButton(/Tea/);
  await fillField('Quantity received', '6');

  await pressButton('Set quantity');

  expect(store.getState().stockReceipt.lines).toEqual([{productId: tea.id, qty: 6}]);
});

it('adds no unit of a found product until its quantity is set', async () => {
  const {store} = await renderAfterScans([tea.sku]);
  await pressButton('Find product');

  await pressButton(/Tea/);

  expect(store.getState().stockReceipt.lines).toEqual([{productId: tea.id, qty: 1}]);
});

it('keeps the scans when they cannot be saved', async () => {
  const {platform, store} = await renderAfterScans([honey.sku]);
  await pressButton('Finish');
  platform.storage.setFailure('write');

  await pressButton('Add to stock');

  expect(store.getState().stockReceipt.lines).toEqual([{productId: honey.id, qty: 1}]);
});

it.each(['Product', 'Item'])('labels a total of 1 with the singular "%s"', async label => {
  await renderAfterScans([honey.sku]);

  await pressButton('Finish');

  expect(screen.getByText(label)).toBeOnTheScreen();
});
