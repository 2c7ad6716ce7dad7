import {act, screen} from '@testing-library/react-native';
import {navigateToTab} from '../../../navigation/navigateToTab';
import {buildProduct, flushPromises} from '../../../testing';
import {fillField, pressButton, pressControl} from '../../../testing/interactions';
import {renderScreen} from '../../../testing/renderScreen';

const beans = buildProduct({name: 'Café beans', sku: 'COF-1', stock: 1, category: 'Coffee'});
const honey = buildProduct({name: 'Honey', barcode: '036000291452', available: false});
const jam = buildProduct({name: 'Plum jam', is_archived: true});
const products = [beans, honey, jam];

function listShownNames(): string[] {
  return products.map(product => product.name).filter(name => screen.queryByText(name));
}

it('offers Import as the alternative to adding a first product', async () => {
  const {navigation} = await renderScreen('Catalogue');
  expect(screen.getByText('Add your first product')).toBeOnTheScreen();

  await pressButton('Import products');

  expect(navigation.getCurrentRoute()).toMatchObject({name: 'Import', params: {kind: 'products'}});
});

it.each([
  ['beans cafe', [beans.name]],
  ['cof-1', [beans.name]],
  ['0360002', [honey.name]],
  ['0036000291452', [honey.name]],
  ['(01)00036000291452(10)LOT7', [honey.name]],
  ['plum', []],
])('finds unarchived products for "%s"', async (query, expectedNames) => {
  await renderScreen('Catalogue', {products});

  await fillField('Name, SKU or barcode', query);

  expect(listShownNames()).toEqual(expectedNames);
});

it.each([
  ['Low stock 1', beans.name],
  ['Unavailable 1', honey.name],
  ['Archived 1', jam.name],
  ['Coffee', beans.name],
])('filters by the chip %s', async (chipLabel, expectedName) => {
  await renderScreen('Catalogue', {products});

  await pressControl('radio', chipLabel);

  expect(listShownNames()).toEqual([expectedName]);
});

it('replaces an earlier search when it is opened for low stock', async () => {
  const {navigation} = await renderScreen('Catalogue', {products});
  await fillField('Name, SKU or barcode', 'honey');

  act(() => navigateToTab(navigation, 'Catalogue', {filter: 'low_stock'}));
  await act(flushPromises);

  expect(listShownNames()).toEqual([beans.name]);
});

it('switches availability in the list layout', async () => {
  const {listQueuedPayloads} = await renderScreen('Catalogue', {products});
  await pressButton('Show as list');

  await pressControl('switch', 'Honey available');

  expect(listQueuedPayloads()).toEqual([
    {type: 'product.update', product_id: honey.id, available: true},
  ]);
});

it('records a quick restock as received', async () => {
  const {listQueuedPayloads} = await renderScreen('Catalogue', {products, role: 'warehouse'});
  await pressButton('Actions for Honey');
  await pressButton('Restock');
  await pressButton('+12');
  await pressButton('+1');

  await pressButton('Add to stock');

  expect(listQueuedPayloads()).toMatchObject([
    {product_id: honey.id, delta: 13, reason: 'received'},
  ]);
});

it('hides an archived product until Undo is pressed', async () => {
  await renderScreen('Catalogue', {products});
  await pressButton('Actions for Honey');
  await pressButton('Archive');
  expect(listShownNames()).toEqual([beans.name]);

  await pressButton('Undo');

  expect(listShownNames()).toEqual([beans.name, honey.name]);
});

it('is read-only for sales staff', async () => {
  await renderScreen('Catalogue', {products, role: 'sales'});

  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByRole('button', {name: /Add product|Receive stock|More actions/})).toBeNull();
});
