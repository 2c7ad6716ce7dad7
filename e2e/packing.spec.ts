import {pairPrinter, readLatestPrintout} from './printerSteps';
import {applyAudit, cancelOrder, openPacking, UNLINKED_BARCODE} from './stockroomSteps';
import {expect, test} from './support';

test('acceptance 4: two scans enable Mark packed, and a third is rejected', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct();
  const order = await business.createOrder({status: 'packing', lines: [{product, qty: 2}]});
  const phone = await openPhone('warehouse');
  await phone.pressButton('Continue packing');

  await phone.scanCode(product.barcode);
  await phone.waitForText('1 of 2 packed');
  await expect(phone.getButton('Mark packed')).toBeDisabled();
  await phone.scanCode(product.barcode);
  await expect(phone.getButton('Mark packed')).toBeEnabled();
  await phone.scanCode(product.barcode);

  await phone.waitForText('One too many');
  await phone.waitUntilOnline();
  expect((await business.getOrder(order.id)).lines).toMatchObject([{packed_qty: 2}]);
});

test('acceptance 5: an unlinked code shows Unknown code and leaves the checklist unchanged', async ({
  business,
  openPhone,
}) => {
  const order = await business.createOrder({status: 'packing'});
  const phone = await openPhone('warehouse');
  await phone.pressButton('Continue packing');

  await phone.scanCode(UNLINKED_BARCODE);

  await phone.waitForText('Unknown code');
  await phone.waitForText('0 of 1 packed');
  await phone.waitUntilOnline();
  expect((await business.getOrder(order.id)).lines).toMatchObject([{packed_qty: 0}]);
});

test('an offline scan and its undo both reach the server after a restart', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct();
  const order = await business.createOrder({status: 'confirmed', lines: [{product, qty: 3}]});
  const phone = await openPhone('warehouse');
  await phone.setOnline(false);
  await phone.pressButton('Start packing');
  await phone.scanCode(product.barcode);
  await phone.scanCode(product.barcode);
  await phone.waitForText('2 of 3 packed');

  await phone.pressButton('Undo');
  await phone.waitForText('1 of 3 packed');
  await phone.restartApp();
  await phone.waitForText(/^Offline/);
  await phone.setOnline(true);

  await phone.waitUntilOnline();
  expect(await business.getOrder(order.id)).toMatchObject({
    status: 'packing',
    lines: [{packed_qty: 1}],
  });
});

test('two taps lead from a packed order to scanning the next, and the label prints', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct();
  const lines = [{product, qty: 1}];
  await business.createOrder({status: 'confirmed', lines});
  await business.createOrder({status: 'confirmed', lines, customer_name: 'Corner Café'});
  const phone = await openPhone('warehouse');
  await pairPrinter(phone);
  await phone.page.getByRole('switch', {name: 'Print label when packed'}).click();
  await phone.pressButton('Back');
  await phone.pressButton('Start packing');
  await phone.scanCode(product.barcode);

  await phone.pressButton('Mark packed');
  await phone.waitForText('Label #1 sent to the printer');
  await phone.pressButton('Pack next order');
  await phone.scanCode(product.barcode);

  await phone.waitForText('Pack #2');
  await phone.waitForText('1 of 1 packed');
  expect((await readLatestPrintout(phone)).barcodes).toEqual(['ORD-1']);
});

test('an override for missing units reduces the order, and the offered count corrects stock', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct({stock: 3, price_cents: 500});
  const order = await business.createOrder({status: 'confirmed', lines: [{product, qty: 3}]});
  const phone = await openPhone('manager');
  await openPacking(phone, order);
  await phone.scanCode(product.barcode);
  await phone.waitForText('1 of 3 packed');

  await phone.pressButton('Override');
  await phone.selectOption(/^Missing/);
  await phone.getField('Reason').fill('Shelf is empty');
  await phone.pressButton('Override and mark packed');
  await phone.pressButton('Count now');
  await phone.pressButton(/To count$/);
  await phone.getField('Counted').fill('0');
  await phone.pressButton('Save count');
  await applyAudit(phone);

  expect(await business.getOrder(order.id)).toMatchObject({status: 'packed', total_cents: 500});
  expect(await business.getProduct(product.id)).toMatchObject({stock: 0});
});

test('a cancelled parcel is listed under To unpack until it is back on the shelf', async ({
  business,
  openPhone,
}) => {
  const order = await business.createOrder({status: 'packed'});
  const phone = await openPhone('warehouse');
  await cancelOrder(business, order.id);

  await phone.pressButton(/1 item to put back/);
  await phone.pressButton('Back on the shelf');

  await phone.waitForText('Nothing to pack');
  await expect(phone.getText(/^To unpack/)).toBeHidden();
  await phone.waitUntilOnline();
  expect(await business.getOrder(order.id)).toMatchObject({needs_unpacking: false});
});

test('a pick list merges the chosen orders by shelf and keeps its ticks after a restart', async ({
  business,
  openPhone,
}) => {
  const tea = await business.createProduct({name: 'Earl Grey', shelf_location: 'A10'});
  const honey = await business.createProduct({name: 'Honey', shelf_location: 'A2'});
  await business.createOrder({
    status: 'confirmed',
    lines: [
      {product: tea, qty: 1},
      {product: honey, qty: 2},
    ],
  });
  await business.createOrder({status: 'confirmed', lines: [{product: honey, qty: 3}]});
  const phone = await openPhone('warehouse');

  await phone.pressButton('Pick list');
  await phone.pressButton('Select all');
  await phone.pressButton('Pick 2 orders');
  const items = phone.page.getByRole('checkbox');
  await expect(items).toHaveText([/Honey.*× 5/s, /Earl Grey.*× 1/s]);
  await items.first().click();
  await phone.waitForText('5 of 6 picked');
  await phone.pressButton('Back');
  await phone.restartApp();

  await phone.pressButton('Pick list');
  await expect(phone.page.getByRole('checkbox', {name: /Honey/})).toBeChecked();
});

test('a double tap on Pick does not press Start packing, which replaces it', async ({
  business,
  openPhone,
}) => {
  const order = await business.createOrder({status: 'confirmed'});
  const phone = await openPhone('warehouse');
  await phone.pressButton('Pick list');
  await phone.pressButton('Select all');

  await phone.getButton('Pick 1 order').dblclick();

  await phone.waitUntilOnline();
  await expect(phone.getButton('New list')).toBeVisible();
  expect(await business.getOrder(order.id)).toMatchObject({status: 'confirmed'});
});
