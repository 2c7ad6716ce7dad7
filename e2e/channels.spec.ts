import {connectStore, createFlaggedOrder, sendStoreOrder} from './importSteps';
import {expect, test} from './support';

test('shows an order live that a store sends with a new API key', async ({business, openPhone}) => {
  await business.createProduct({sku: 'WEB-HONEY'});
  const phone = await openPhone('admin');
  const warehousePhone = await openPhone('warehouse');
  await warehousePhone.openTab('Orders');

  await phone.openDrawerItem('Sales channels');
  await phone.pressButton('Connect a store');
  await phone.selectOption('API key');
  await phone.getField('Store name').fill('Online shop');
  await phone.pressButton('Create connection');
  await sendStoreOrder(await phone.getText(/^[0-9a-f]{48}$/).innerText());

  await expect(warehousePhone.getText('Maple Guesthouse')).toBeVisible();
});

test('adds a waiting order once its product is picked', async ({business, openPhone}) => {
  const product = await business.createProduct({name: 'Wildflower honey'});
  const phone = await openPhone('manager');
  await sendStoreOrder((await connectStore(business)).secret);

  await phone.pressButton(/Orders to match/);
  await phone.pressButton(/^Pick product/);
  await phone.selectOption(product.name);
  await phone.pressButton('Match');

  await phone.waitForText('Everything is matched');
  expect(await business.listOrders()).toMatchObject([{lines: [{product_id: product.id}]}]);
});

test('clears a rejected order from every Home when it is handled', async ({
  business,
  openPhone,
}) => {
  const {secret} = await connectStore(business);
  const phone = await openPhone('manager');
  const adminPhone = await openPhone('admin');
  await expect(sendStoreOrder(secret, {currency: 'CHF'})).rejects.toThrow();
  await adminPhone.waitForText(/It is in CHF/);

  await phone.pressButton(/Store order 5012 not accepted/);
  await phone.pressButton('Mark as handled');

  await expect(adminPhone.getText('Waiting for you')).toBeHidden();
});

test("clears a store's late change from Home when it is dismissed", async ({
  business,
  openPhone,
}) => {
  await createFlaggedOrder(business, (await connectStore(business)).secret);
  const phone = await openPhone('admin');

  await phone.pressButton(/The store changed the address/);
  await phone.waitForText(/New address: 31 Market Square/);
  await phone.pressButton('Dismiss');
  await phone.pressButton('Back');

  await expect(phone.getText('Waiting for you')).toBeHidden();
});
