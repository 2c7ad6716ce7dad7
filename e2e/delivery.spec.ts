import {getOrderLabelCode} from '../src/domain';
import {addProof, assignToDriver, openColumn} from './deliverySteps';
import {addProduct, getOrderCard, openOrder} from './orderSteps';
import {recordPayment} from './paymentSteps';
import {expect, test} from './support';

test('acceptance 8: assigning, picking up and delivering add 3 timeline events', async ({
  business,
  openPhone,
}) => {
  const order = await business.createOrder({status: 'packed'});
  const [driverPhone, phone] = [await openPhone('driver'), await openPhone('admin')];
  await openOrder(phone, order);
  const entries = phone.page.getByRole('list', {name: 'Timeline'}).getByRole('listitem');
  const initialCount = await entries.count();

  await phone.pressButton('Assign driver');
  await assignToDriver(phone, 'Van driver');
  await driverPhone.pressButton('Picked up #1');
  await driverPhone.pressButton('Delivered');
  await driverPhone.pressButton('Mark delivered');

  await expect(entries).toHaveCount(initialCount + 3);
  await expect(entries).toContainText(['Delivered', 'Out for delivery', 'Assigned to Van driver']);
});

test("acceptance 10: a driver's Orders list shows only the assigned orders", async ({
  business,
  openPhone,
}) => {
  const order = await business.createOrder({status: 'assigned'});
  await business.createOrder({
    status: 'assigned',
    driver: await business.addMember('driver', 'Bike courier'),
  });
  await business.createOrder({status: 'packed'});
  const phone = await openPhone('driver');

  await phone.openTab('Orders');

  await expect(getOrderCard(phone, order)).toBeVisible();
  await expect(phone.getButton(/^#\d+ /)).toHaveCount(1);
});

test('an order goes from New order to Delivered while a second phone follows', async ({
  business,
  openPhone,
}) => {
  test.slow();
  const product = await business.createProduct();
  const [driverPhone, phone, salesPhone] = [
    await openPhone('driver'),
    await openPhone('admin'),
    await openPhone('sales'),
  ];
  await salesPhone.openTab('Orders');
  const salesOrderCard = salesPhone.getButton(/^#1 /);

  await phone.pressButton('New order');
  await phone.getField('Customer name').fill('Corner Café');
  await phone.getField('Address').fill('2 Station Road');
  await addProduct(phone, product.name);
  await phone.pressButton('Save and confirm');
  await expect(salesOrderCard).toContainText('Confirmed');

  await phone.pressButton('Start packing');
  await phone.scanCode(product.barcode);
  await phone.pressButton('Mark packed');
  await expect(salesOrderCard).toContainText('Packed');

  await phone.pressButton('Back');
  await phone.pressButton('Assign driver');
  await assignToDriver(phone, 'Van driver');
  await expect(salesOrderCard).toContainText('Assigned');

  await driverPhone.pressButton('Scan labels');
  await driverPhone.scanCode('ORD-1');
  await expect(salesOrderCard).toContainText('Out for delivery');

  await driverPhone.pressButton(/^Ready to go/);
  await driverPhone.pressButton('Delivered');
  await driverPhone.pressButton('Mark delivered');
  await expect(salesOrderCard).toContainText(/Delivered.*Paid/);
});

test('a prepaid delivery takes 2 taps', async ({business, openPhone}) => {
  const order = await business.createOrder({status: 'out_for_delivery'});
  await recordPayment(business, order, {method: 'online'});
  const phone = await openPhone('driver');

  await phone.pressButton('Delivered');
  await phone.pressButton('Mark delivered');

  await expect
    .poll(() => business.getOrder(order.id))
    .toMatchObject({status: 'delivered', amount_due_cents: 0});
});

test("scanning another driver's parcel gives the error tone", async ({business, openPhone}) => {
  const order = await business.createOrder({
    status: 'assigned',
    driver: await business.addMember('driver', 'Bike courier'),
  });
  const phone = await openPhone('driver');
  await phone.openTab('Scan');

  await phone.scanCode(getOrderLabelCode(order));

  await phone.waitForText('Not your parcel');
  expect(await phone.page.evaluate(() => previewPlatform.feedback.playedSounds)).toEqual(['error']);
  expect((await business.getOrder(order.id)).status).toBe('assigned');
});

test('an offline delivery with proof and cash reaches a manager after a restart', async ({
  business,
  openPhone,
}) => {
  const order = await business.createOrder({status: 'out_for_delivery'});
  const [driverPhone, phone] = [await openPhone('driver'), await openPhone('admin')];
  await openOrder(phone, order);
  await driverPhone.setOnline(false);
  await driverPhone.pressButton('Delivered');
  await addProof(driverPhone);
  await driverPhone.pressButton('Mark delivered');
  await driverPhone.waitForText('All delivered');
  await driverPhone.restartApp();
  await driverPhone.waitForText('All delivered');

  await driverPhone.setOnline(true);

  await phone.waitForText('Received by Receptionist');
  await expect(phone.getButton('View photo').locator('img')).toBeAttached();
  await expect
    .poll(() => business.getOrder(order.id))
    .toMatchObject({
      status: 'delivered',
      payments: [{amount_cents: 1250, holder_member_id: order.driver_member_id}],
      proofs: [{signature_path: expect.stringMatching(/^M\d+ \d+(L\d+ \d+){20,}$/)}],
    });
});

test('cash and proof survive when the order was reassigned during an offline delivery', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct({price_cents: 4000});
  const order = await business.createOrder({status: 'assigned', lines: [{product, qty: 1}]});
  await business.addMember('driver', 'Bike courier');
  const [driverPhone, phone] = [await openPhone('driver'), await openPhone('admin')];
  await driverPhone.setOnline(false);
  await driverPhone.pressButton('Picked up #1');
  await driverPhone.pressButton('Delivered');
  await driverPhone.getField('Received by (optional)').fill('Receptionist');
  await driverPhone.pressButton('Mark delivered');
  await openOrder(phone, order);
  await phone.pressButton('Reassign');
  await assignToDriver(phone, 'Bike courier');
  await phone.waitForText('Assigned to Bike courier');

  await driverPhone.setOnline(true);

  await phone.waitForText('Received by Receptionist');
  await phone.pressButton('Back');
  await phone.openDrawerItem('Cash in hand');
  await phone.waitForText(/^Has .40\.00$/);
  await expect(phone.getButton('Receive cash from Van driver')).toBeVisible();
});

test('a failed delivery reaches the Dispatch board with its reason', async ({
  business,
  openPhone,
}) => {
  await business.createOrder({status: 'out_for_delivery'});
  const [driverPhone, phone] = [await openPhone('driver'), await openPhone('admin')];
  await openColumn(phone, 'Failed');
  await driverPhone.pressButton('Failed');
  await driverPhone.selectOption('Wrong address', {exact: true});

  await driverPhone.pressButton('Mark failed');

  await expect(phone.page.getByRole('checkbox')).toContainText('Wrong address');
});
