import {act, screen} from '@testing-library/react-native';
import {selectOrders, selectProducts} from '../../../sync';
import {buildProduct, flushPromises} from '../../../testing';
import {fillField, pressButton, pressControl} from '../../../testing/interactions';
import {renderScreen, type RenderedApp, type RenderOptions} from '../../../testing/renderScreen';

const honey = buildProduct({name: 'Honey {raw}', sku: 'HON-1', barcode: '036000291452', stock: 10});

async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
}

function renderEditForm(options?: RenderOptions): Promise<RenderedApp> {
  return renderScreen('ProductForm', {
    params: {productId: honey.id},
    products: [honey],
    ...options,
  });
}

async function reopenSavedProduct({navigation, store}: RenderedApp): Promise<void> {
  const [{id: productId}] = selectProducts(store.getState());
  act(() => navigation.navigate('ProductForm', {productId}));
  await act(flushPromises);
}

describe('a new product', () => {
  it('is saved with every field', async () => {
    const {listQueuedPayloads} = await renderScreen('ProductForm', {params: {barcode: '111'}});
    await pressButton('Add another barcode');
    await fillFields({
      Name: ' Tea ',
      Price: '4.25',
      SKU: 'TEA',
      'Barcode 2': '222',
      'In stock': '12',
    });
    await fillFields({'Low stock at': '3', Category: 'Drinks', Shelf: 'A2'});
    await pressControl('switch', 'Available to sell');

    await pressButton('Save product');

    expect(listQueuedPayloads()).toMatchObject([
      {
        type: 'product.create',
        name: 'Tea',
        price_cents: 425,
        sku: 'TEA',
        barcode: '111',
        alternate_barcodes: ['222'],
        stock: 12,
        low_stock_threshold: 3,
        category: 'Drinks',
        shelf_location: 'A2',
        available: false,
        is_stock_tracked: true,
      },
    ]);
  });

  it.each([
    ['Name', ' ', "Enter the product's name"],
    ['Price', '-1', 'Enter an amount like 12.50'],
    ['In stock', '1.5', 'Enter a whole number from 0 to 1,000,000'],
    ['SKU', ' hon-1', 'Honey {raw} already has this SKU'],
    ['Barcode', '0036000291452', 'Honey {raw} already has this barcode'],
  ])('is refused when %s is "%s"', async (label, text, expectedError) => {
    const {listQueuedPayloads} = await renderScreen('ProductForm', {products: [honey]});
    await fillFields({Name: 'Tea', Price: '1', SKU: 'TEA', [label]: text});

    await pressButton('Save product');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(listQueuedPayloads()).toEqual([]);
  });

  it('takes its barcode from the camera', async () => {
    const {platform} = await renderScreen('ProductForm');
    await pressButton('Scan barcode');

    await act(async () => platform.camera.showOnce('036000291452'));

    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('036000291452');
  });

  it.each([
    ['CLP', '1000', 1000],
    ['BHD', '1.255', 1255],
    ['EUR', '7,45', 745],
  ])('keeps the %s price %s as %i through two saves', async (currency, price, price_cents) => {
    const app = await renderScreen('ProductForm', {business: {currency}});
    await fillFields({Name: 'Tea', Price: price, SKU: 'TEA'});
    await pressButton('Save product');
    await reopenSavedProduct(app);
    expect(screen.getByLabelText('Price')).toHaveDisplayValue(price.replace(',', '.'));

    await pressButton('Save product');

    expect(app.listQueuedPayloads()).toMatchObject([{type: 'product.create', price_cents}]);
  });

  it.each([
    {currency: 'CLP', price: '1000', qty: '2', totalCents: 2000, totalText: '$2,000'},
    {currency: 'BHD', price: '1.255', qty: '3', totalCents: 3765, totalText: 'BHD 3.765'},
  ])(
    'sells $qty at $currency $price for $totalText',
    async ({currency, price, qty, totalCents, totalText}) => {
      const {store} = await renderScreen('ProductForm', {business: {currency}});
      await fillFields({Name: 'Tea', Price: price, SKU: 'TEA', 'In stock': '9'});
      await pressButton('Save product');
      await pressButton('New order');
      await pressButton('Add a product');
      await pressButton(/^Tea/);
      await fillFields({'Customer name': 'Corner Café', 'Quantity of Tea': qty});

      await pressButton('Save');

      expect(selectOrders(store.getState())).toMatchObject([{total_cents: totalCents}]);
      expect(screen.getAllByText(totalText)).not.toHaveLength(0);
    },
  );
});

describe('after another phone sells 3 of the 10 that the form shows', () => {
  async function renderStaleForm(): Promise<RenderedApp> {
    const app = await renderEditForm();
    await act(async () => app.server.publishRecords({products: [{...honey, stock: 7}]}));
    return app;
  }

  it('sends only the new name, and stock stays 7', async () => {
    const {store, listQueuedPayloads} = await renderStaleForm();
    await fillField('Name', 'Heather honey');

    await pressButton('Save product');

    expect(listQueuedPayloads()).toEqual([
      {type: 'product.update', product_id: honey.id, name: 'Heather honey'},
    ]);
    expect(selectProducts(store.getState())).toMatchObject([{name: 'Heather honey', stock: 7}]);
  });

  it('sends a stock of 12 as a correction of 2', async () => {
    const {listQueuedPayloads} = await renderStaleForm();
    await fillField('In stock', '12');

    await pressButton('Save product');

    expect(listQueuedPayloads()).toMatchObject([{delta: 2, reason: 'correction'}]);
  });
});

describe('an existing product', () => {
  it('can be edited while its stock is negative', async () => {
    const {listQueuedPayloads} = await renderEditForm({products: [{...honey, stock: -4}]});
    await fillField('Shelf', 'C1');

    await pressButton('Save product');

    expect(listQueuedPayloads()).toMatchObject([{type: 'product.update', shelf_location: 'C1'}]);
  });

  it('does not read an emptied stock field as 0', async () => {
    const {listQueuedPayloads} = await renderEditForm();
    await fillField('In stock', '');

    await pressButton('Save product');

    expect(listQueuedPayloads()).toEqual([]);
  });

  it('gets the URL under which its new photo is stored', async () => {
    const {platform, listQueuedPayloads} = await renderEditForm({isOnline: false});
    platform.imagePicker.setNextImage({base64: '/9j/4AAQ', mimeType: 'image/jpeg'});
    await pressButton('Add a photo');
    await pressButton('Take a photo');

    await pressButton('Save product');

    expect(listQueuedPayloads()).toMatchObject([{photo_url: expect.stringMatching(/^\/photos\//)}]);
    expect([...platform.storage.values.values()]).toContain('/9j/4AAQ');
  });

  it('asks before its edits are discarded', async () => {
    await renderEditForm();
    await fillField('Name', 'Heather honey');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
