import {getLatestMovement, openProduct} from './catalogueSteps';
import {addProduct, openOrder, pressOrderMenuItem} from './orderSteps';
import {expect, test, type TestBusiness} from './support';

async function getStock(business: TestBusiness, productId: string) {
  return (await business.getProduct(productId))?.stock;
}

test('acceptance 2: confirming an order for 3 takes stock from 10 to 7', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct({stock: 10});
  const phone = await openPhone('sales');
  await phone.pressButton('New order');
  await phone.getField('Customer name').fill('Corner Café');
  await addProduct(phone, product.name);
  await phone.getField(`Quantity of ${product.name}`).fill('3');
  await phone.pressButton('Save');

  await phone.pressButton('Confirm');

  await expect.poll(() => getStock(business, product.id)).toBe(7);
  await phone.pressButton('Back');
  await phone.openTab('Catalogue');
  await phone.waitForText('7 in stock');
  await openProduct(phone, product.name);
  await expect(getLatestMovement(phone)).toHaveText(/Sale · #1.*−3Stock 7$/);
});

test('acceptance 3: cancelling a confirmed order restores its stock', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct({stock: 10});
  const order = await business.createOrder({status: 'confirmed', lines: [{product, qty: 3}]});
  const phone = await openPhone('sales');
  await openOrder(phone, order);
  await pressOrderMenuItem(phone, 'Cancel order');

  await phone.pressButton('Cancel order');

  await expect(phone.page.getByTestId('order-summary')).toContainText('Cancelled');
  await expect.poll(() => getStock(business, product.id)).toBe(10);
  await phone.pressButton('Back');
  await phone.openTab('Catalogue');
  await phone.waitForText('10 in stock');
  await openProduct(phone, product.name);
  await expect(getLatestMovement(phone)).toHaveText(/Back in stock · #1.*\+3Stock 10$/);
});

test('editing a confirmed order from 3 to 5 takes 2 more from stock', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct({stock: 10});
  const order = await business.createOrder({status: 'confirmed', lines: [{product, qty: 3}]});
  const phone = await openPhone('admin');
  await openOrder(phone, order);
  await pressOrderMenuItem(phone, 'Edit order');
  await phone.getField(`Quantity of ${product.name}`).fill('5');

  await phone.pressButton('Save changes');

  await phone.waitForText('Timeline');
  await expect.poll(() => getStock(business, product.id)).toBe(5);
});

test('the form scrolls to its items when one is added', async ({business, openPhone}) => {
  const product = await business.createProduct();
  const phone = await openPhone('admin');
  await phone.pressButton('New order');

  await addProduct(phone, product.name);

  await expect(phone.getText('Note, due date and fees')).toBeInViewport({ratio: 1});
});

test('a draft survives a restart', async ({business, openPhone}) => {
  const product = await business.createProduct();
  const phone = await openPhone('admin');
  await phone.pressButton('New order');
  await phone.getField('Customer name').fill('Corner Café');
  await phone.pressButton('Scan products');
  await phone.scanCode(product.barcode);
  await phone.pressButton('Done · 1 item');

  await phone.restartApp();

  await phone.pressButton('New order');
  await expect(phone.getField('Customer name')).toHaveValue('Corner Café');
  await expect(phone.getField(`Quantity of ${product.name}`)).toHaveValue('1');
});

test('a manager confirms an order with short stock', async ({business, openPhone}) => {
  const product = await business.createProduct({stock: 2});
  const order = await business.createOrder({lines: [{product, qty: 5}]});
  const phone = await openPhone('manager');
  await openOrder(phone, order);
  await phone.pressButton('Confirm');

  await phone.pressButton('Confirm anyway');

  await expect.poll(() => getStock(business, product.id)).toBe(-3);
});

test('a collection order is paid and handed over', async ({business, openPhone}) => {
  const order = await business.createOrder({status: 'packed', fulfilment_method: 'collection'});
  const phone = await openPhone('sales');
  await openOrder(phone, order);
  await phone.pressButton('Hand over');
  await phone.selectOption('Card', {exact: true});

  await phone.pressButton('Hand over');

  await expect
    .poll(() => business.getOrder(order.id))
    .toMatchObject({status: 'delivered', amount_due_cents: 0});
});

test('a carrier order is handed over with its tracking number', async ({business, openPhone}) => {
  const order = await business.createOrder({status: 'packed', fulfilment_method: 'carrier'});
  const phone = await openPhone('warehouse');
  await openOrder(phone, order);
  await phone.pressButton('Hand over');
  await phone.getField('Tracking number (optional)').pressSequentially('AB123');

  await phone.pressButton('Hand over');

  await expect
    .poll(() => business.getOrder(order.id))
    .toMatchObject({status: 'delivered', tracking_number: 'AB123'});
});

test('a one-item counter sale takes 5 taps from Home', async ({business, openPhone}) => {
  const product = await business.createProduct({price_cents: 1250});
  const phone = await openPhone('sales');

  await phone.pressButton('Counter sale');
  await addProduct(phone, product.name);
  await phone.pressButton('Charge');
  await phone.pressButton('Cash');

  await expect(phone.getButton('Print receipt')).toBeVisible();
  await expect
    .poll(() => business.listOrders())
    .toMatchObject([{status: 'delivered', channel: 'in_store', paid_cents: 1250}]);
});

test('a double tap on Cash does not press Save under the sheet', async ({business, openPhone}) => {
  const product = await business.createProduct();
  const phone = await openPhone('sales');
  await phone.pressButton('Counter sale');
  await addProduct(phone, product.name);
  await phone.pressButton('Charge');

  await phone.getButton('Cash').dblclick();

  await phone.waitForText('Sale complete');
  expect(await phone.getText('That has been saved already').count()).toBe(0);
});

test('the back button works while a toast covers the header', async ({business, openPhone}) => {
  const order = await business.createOrder();
  const phone = await openPhone('admin');
  await openOrder(phone, order);
  await phone.pressButton('Confirm');
  await phone.waitForText('Order confirmed');

  // Without `force`, Playwright would wait for a blocking toast to disappear.
  await phone.getButton('Back').click({force: true, delay: 300});

  await expect(phone.getButton('Filters')).toBeVisible();
});
