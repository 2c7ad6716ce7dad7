import {
  getLatestMovement,
  getProductItem,
  openProduct,
  swipeProductRow,
  takeProductPhoto,
} from './catalogueSteps';
import {pairPrinter, readLatestPrintout} from './printerSteps';
import {expect, test} from './support';

test('an unknown code becomes a product from the Scan tab', async ({business, openPhone}) => {
  const phone = await openPhone('manager');
  await phone.openTab('Scan');
  await phone.scanCode('036000291452');
  await phone.pressButton('Create product');
  await phone.getField('Name').fill('Wildflower honey');
  await phone.getField('Price').fill('7,45');
  await phone.getField('SKU').fill('HON-1');
  await phone.getField('In stock').fill('12');

  await phone.pressButton('Save product');

  await expect(phone.getButton('View product')).toBeVisible();
  await expect
    .poll(() => business.listProducts())
    .toMatchObject([{barcode: '036000291452', price_cents: 745, stock: 12}]);
});

test('renaming a product keeps a sale made while the form was open', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct({stock: 10});
  const phone = await openPhone('admin');
  await openProduct(phone, product.name);
  await phone.pressButton('Edit');
  await phone.getField('Name').fill('House espresso');
  await business.createOrder({status: 'confirmed', lines: [{product, qty: 3}]});

  await phone.pressButton('Save product');

  await expect
    .poll(() => business.getProduct(product.id))
    .toMatchObject({name: 'House espresso', stock: 7});
});

test('a photo taken offline reaches a second phone, and shows there offline', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct();
  const adminPhone = await openPhone('admin');
  const packerPhone = await openPhone('warehouse');
  const thumbnail = getProductItem(packerPhone, product.name).locator('img');
  await packerPhone.openTab('Catalogue');
  await adminPhone.setOnline(false);
  await openProduct(adminPhone, product.name);
  await adminPhone.pressButton('Edit');
  await takeProductPhoto(adminPhone);
  await adminPhone.pressButton('Save product');
  await adminPhone.waitForText('Product saved');
  await adminPhone.restartApp();
  await adminPhone.waitForText(/^Offline/);

  await adminPhone.setOnline(true);

  await expect(thumbnail).toHaveJSProperty('naturalWidth', 400);
  await packerPhone.setOnline(false);
  await packerPhone.restartApp();
  await packerPhone.openTab('Catalogue');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 400);
});

test('an adjustment appears in the history with its reason and balance', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct({stock: 10});
  const phone = await openPhone('warehouse');
  await openProduct(phone, product.name);
  await phone.pressButton('Adjust stock');
  await phone.selectOption('Damaged', {exact: true});
  await phone.getField('Quantity').fill('2');
  await phone.getField('Note').fill('Split bags');

  await phone.pressButton('Save as damaged');

  await expect(getLatestMovement(phone)).toHaveText(/DamagedSplit bags.*\d:\d\d−2Stock 8$/s);
  await expect(phone.getText('Damaged')).toHaveCount(1);
});

test('a scanned delivery survives a restart and is saved once', async ({business, openPhone}) => {
  const beans = await business.createProduct({stock: 10});
  const tea = await business.createProduct({name: 'Earl Grey', stock: 0});
  const phone = await openPhone('warehouse');
  await phone.openDrawerItem('Receive stock');
  await phone.scanCode(beans.barcode);
  await phone.scanCode(tea.barcode);
  await phone.waitForText('2 products · 2 items');
  await phone.pressButton('Enter quantity');
  await phone.getField('Quantity received').fill('24');
  await phone.pressButton('Set quantity');
  await phone.waitForText('2 products · 25 items');
  await phone.pressButton('Back');
  await phone.restartApp();
  await phone.openDrawerItem('Receive stock');
  await phone.pressButton('Finish');

  await phone.getButton('Add to stock').dblclick();

  await phone.waitForText('25 items added to stock');
  await expect.poll(() => business.getProduct(tea.id)).toMatchObject({stock: 24});
  await phone.waitUntilOnline();
  expect(await business.getProduct(beans.id)).toMatchObject({stock: 11});
});

test('a product is archived by a swipe, and restored from its menu', async ({
  business,
  openPhone,
}) => {
  const {id, name} = await business.createProduct();
  const phone = await openPhone('admin');
  await phone.openTab('Catalogue');
  await phone.pressButton('Show as list');
  await swipeProductRow(phone, name);
  await phone.pressButton('Archive');
  await expect.poll(() => business.getProduct(id)).toMatchObject({is_archived: true});
  await phone.selectOption('Archived 1', {exact: true});
  await phone.pressButton(`Actions for ${name}`);

  await phone.pressButton('Restore');

  await expect.poll(() => business.getProduct(id)).toMatchObject({is_archived: false});
});

test('a printed product label scans as its product', async ({business, openPhone}) => {
  const product = await business.createProduct({sku: 'COF-ESP-1K', barcode: null});
  const phone = await openPhone('warehouse');
  await pairPrinter(phone);
  await phone.pressButton('Back');
  await openProduct(phone, product.name);
  await phone.pressButton('Print labels');
  await phone.pressButton('Print 1 label');
  await phone.waitForText('1 label sent to the printer');
  await phone.pressButton('Back');
  await phone.openTab('Scan');
  const [labelCode = ''] = (await readLatestPrintout(phone)).barcodes;

  await phone.scanCode(labelCode);

  await expect(phone.getButton('View product')).toBeVisible();
  await phone.waitForText(product.name);
});
