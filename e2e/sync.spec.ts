import {getOrderCard, openOrder} from './orderSteps';
import {expect, test} from './support';
import {enterOrder, openSyncScreen, prepareAddressConflict} from './syncSteps';

test('acceptance 6: a status change shows on a second phone within 3 seconds', async ({
  business,
  openPhone,
}) => {
  const order = await business.createOrder();
  const salesPhone = await openPhone('sales');
  const adminPhone = await openPhone('admin');
  await adminPhone.openTab('Orders');
  await openOrder(salesPhone, order);

  await salesPhone.pressButton('Confirm');

  await expect(getOrderCard(adminPhone, order)).toContainText('Confirmed', {timeout: 3_000});
});

test('acceptance 7: an order created offline is pending until the phone reconnects', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct();
  const phone = await openPhone('sales');
  await phone.setOnline(false);
  await enterOrder(phone, 'Corner Café', product.name);
  await phone.waitForText('Pending');
  await phone.waitForText('Offline · 1');

  await phone.setOnline(true);

  await phone.waitUntilOnline();
  await expect(phone.getText('Pending')).toHaveCount(0);
  expect(await business.listOrders()).toMatchObject([{customer_name: 'Corner Café', number: 1}]);
});

test('an order is created, confirmed and packed offline, and sent after a restart', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct({stock: 10});
  const phone = await openPhone('admin');
  await phone.setOnline(false);
  await enterOrder(phone, 'Corner Café', product.name);
  await phone.pressButton('Confirm');
  await phone.getButton('Start packing').click({delay: 300});
  await phone.scanCode(product.barcode);
  await phone.pressButton('Mark packed');
  await phone.waitForText('Order packed');
  await phone.restartApp();
  await phone.waitForText('Offline · 5');

  await phone.setOnline(true);

  await phone.waitUntilOnline();
  expect(await business.listOrders()).toMatchObject([{status: 'packed', lines: [{packed_qty: 1}]}]);
  expect(await business.getProduct(product.id)).toMatchObject({stock: 9});
});

test('a conflicting edit is shown beside the latest order and can be applied again', async ({
  business,
  openPhone,
}) => {
  const phone = await openPhone('admin');
  const order = await prepareAddressConflict(phone, business);
  await phone.setOnline(true);
  await phone.waitForText('Order changed on another device');
  await openSyncScreen(phone);
  await phone.waitForText('Yours: 33 Market Square');
  await phone.waitForText('Now: 31 Market Square');

  await phone.pressButton('Apply again');

  await phone.waitUntilOnline();
  expect(await business.getOrder(order.id)).toMatchObject({address: '33 Market Square'});
});

test('an order whose response is lost is created once, without a notice', async ({
  business,
  consoleMonitor,
  openPhone,
}) => {
  const product = await business.createProduct();
  const phone = await openPhone('admin');
  consoleMonitor.allowMessage(/ERR_FAILED/);
  await phone.page.route('**/changes', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await enterOrder(phone, 'Corner Café', product.name);

  await phone.waitUntilOnline();
  await expect(phone.getText('Pending')).toHaveCount(0);
  expect(await business.listOrders()).toMatchObject([{number: 1}]);
});
