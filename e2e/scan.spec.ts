import {openPrintSheet, pairPrinter, readLatestPrintout} from './printerSteps';
import {UNLINKED_BARCODE} from './stockroomSteps';
import {expect, getDaysAgo, test} from './support';

test('acceptance 12: Scan shows the explanation and the manual entry field when the camera is denied', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct();
  const phone = await openPhone('sales', {deniedPermissions: ['camera']});

  await phone.openTab('Scan');
  await phone.waitForText('Camera access is off');
  await phone.waitForText(/uses the camera to read barcodes/);
  await phone.getField('Barcode or SKU').fill(product.sku);
  await phone.pressButton('Look up');

  await expect(phone.getText(product.name)).toBeVisible();
});

test("a printed label's barcode opens its order", async ({business, openPhone}) => {
  const order = await business.createOrder({status: 'packed'});
  const phone = await openPhone('warehouse');
  await pairPrinter(phone);
  await phone.pressButton('Back');
  await openPrintSheet(phone, order.customer_name);
  await phone.pressButton('Print label');
  await phone.waitForText('Label #1 sent to the printer');
  const [labelBarcode = ''] = (await readLatestPrintout(phone)).barcodes;
  await phone.pressButton('Back');

  await phone.openTab('Scan');
  await phone.scanCode(labelBarcode);

  await expect(phone.getText('Order #1')).toBeVisible();
});

test('the label of an order older than the cache opens it from the server', async ({
  business,
  openPhone,
}) => {
  await business.createOrder({status: 'delivered', at: getDaysAgo(20)});
  expect(await business.listOrders()).toEqual([]);
  const phone = await openPhone('sales');

  await phone.openTab('Scan');
  await phone.scanCode('ORD-1');

  await expect(phone.getText('Order #1')).toBeVisible();
});

test('linking an unknown code adds it beside the existing barcode', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct();
  const phone = await openPhone('warehouse');
  await phone.openTab('Scan');
  await phone.scanCode(UNLINKED_BARCODE);

  await phone.pressButton('Link to product');
  await phone.selectOption(product.name);
  await phone.pressButton('Link code');

  await phone.waitForText('In stock');
  await phone.waitUntilOnline();
  expect(await business.getProduct(product.id)).toMatchObject({
    barcode: product.barcode,
    alternate_barcodes: [UNLINKED_BARCODE],
  });
});
