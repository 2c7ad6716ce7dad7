import {assignToDriver, getParcelCheckbox, openColumn} from './deliverySteps';
import {openOrder, pressOrderMenuItem} from './orderSteps';
import {recordPayment} from './paymentSteps';
import {expect, test} from './support';

test('bulk assignment assigns two of three orders and names the one without an address', async ({
  business,
  openPhone,
}) => {
  await business.createOrder({status: 'packed'});
  await business.createOrder({status: 'packed', customer_name: 'Quayside Gym', address: null});
  await business.createOrder({status: 'packed'});
  const [driverPhone, phone] = [await openPhone('driver'), await openPhone('admin')];
  await phone.openTab('Dispatch');
  await phone.pressButton('Select all');
  await phone.pressButton('Assign driver to 3 orders');

  await assignToDriver(phone, 'Van driver');

  await expect(phone.page.getByRole('dialog', {name: '1 order not assigned'})).toContainText(
    /2 orders assigned.*#2 Quayside Gym.*Add an address/,
  );
  await expect(driverPhone.getButton(/^Picked up/)).toHaveCount(2);
});

test('an order is assigned after its address is added in the assign sheet', async ({
  business,
  openPhone,
}) => {
  const order = await business.createOrder({status: 'packed', address: null});
  await business.getMember('driver');
  const phone = await openPhone('admin');
  await phone.openTab('Dispatch');
  await getParcelCheckbox(phone, order).click();
  await phone.pressButton('Assign driver to 1 order');
  await assignToDriver(phone, 'Van driver');
  await phone.pressButton('Add address');
  await phone.getField('Address').fill('5 Chapel Street');
  await phone.pressButton('Save address');

  await phone.pressButton('Try again');

  await expect
    .poll(() => business.getOrder(order.id))
    .toMatchObject({status: 'assigned', address: '5 Chapel Street'});
});

test("a reassigned order leaves one driver's phone and alerts the other", async ({
  business,
  openPhone,
  launchPhone,
}) => {
  const order = await business.createOrder({status: 'assigned'});
  const courierPhone = await launchPhone({
    account: await business.addMember('driver', 'Bike courier'),
  });
  const [driverPhone, phone] = [await openPhone('driver'), await openPhone('admin')];
  await courierPhone.waitUntilOnline();
  await openColumn(phone, 'Assigned');
  await getParcelCheckbox(phone, order).click();
  await phone.pressButton('Assign driver to 1 order');

  await assignToDriver(phone, 'Bike courier');

  await courierPhone.waitForText('New delivery: #1 Riverside Bakery');
  await driverPhone.waitForText('No deliveries yet');
});

test('a return restocks one unit and writes off another', async ({business, openPhone}) => {
  const product = await business.createProduct({name: 'Honey', stock: 10, price_cents: 1000});
  const order = await business.createOrder({status: 'delivered', lines: [{product, qty: 3}]});
  const phone = await openPhone('admin');
  await openOrder(phone, order);
  await pressOrderMenuItem(phone, 'Return to stock');
  await phone.pressButton('Increase Restock Honey');
  await phone.pressButton('Increase Write off Honey');
  await phone.pressButton('Return 2 items');

  await phone.pressButton('Save return');

  await phone.waitForText(/2 returned$/);
  await expect.poll(() => business.getProduct(product.id)).toMatchObject({stock: 8});
});

test("a hand-in clears the driver's cash and shows them the difference", async ({
  business,
  openPhone,
}) => {
  await recordPayment(business, await business.createOrder({status: 'delivered'}), {
    member: await business.getMember('driver'),
  });
  const [driverPhone, phone] = [await openPhone('driver'), await openPhone('admin')];
  await driverPhone.pressButton(/^1 of 1 delivered/);
  await phone.openDrawerItem('Cash in hand');
  await phone.pressButton('Receive cash from Van driver');
  await phone.getField('Cash counted').fill('12');

  await phone.pressButton('Record hand-in');

  await driverPhone.waitForText(/^.0\.50 short$/);
  await expect(driverPhone.page.getByTestId('cash-total')).toHaveText(/^.0\.00$/);
});

test('a shared tracking link opens a page that makes no further request', async ({
  business,
  openPhone,
}) => {
  const order = await business.createOrder({status: 'out_for_delivery'});
  const phone = await openPhone('sales');
  await openOrder(phone, order);
  await pressOrderMenuItem(phone, 'Share tracking link');
  const sharedText = await phone.page.waitForFunction(() => previewPlatform.sharing.sharedTexts[0]);
  const url =
    String(await sharedText.jsonValue())
      .split(' ')
      .at(-1) ?? '';
  const customerPage = await phone.page.context().newPage();
  const requestedUrls: string[] = [];
  customerPage.on('request', request => requestedUrls.push(request.url()));

  await customerPage.goto(url);

  await expect(customerPage.getByRole('heading')).toHaveText('Your order is on its way');
  expect(requestedUrls).toEqual([url]);
});
