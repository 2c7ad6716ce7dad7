import {openOrder, pressOrderMenuItem} from './orderSteps';
import {recordPayment} from './paymentSteps';
import {expect, test} from './support';

test('driver and manager are alerted when a reassigned prepaid order is delivered offline', async ({
  business,
  openPhone,
}) => {
  const order = await business.createOrder({status: 'assigned'});
  await recordPayment(business, order, {method: 'online'});
  const {memberId} = await business.addMember('driver', 'Bike courier');
  const [driverPhone, phone] = [await openPhone('driver'), await openPhone('admin')];
  await driverPhone.setOnline(false);
  await driverPhone.pressButton('Picked up #1');
  await driverPhone.pressButton('Delivered');
  await driverPhone.pressButton('Mark delivered');
  await business.sendChanges([
    {type: 'order.assign', order_id: order.id, version: order.version, driver_member_id: memberId},
  ]);

  await driverPhone.setOnline(true);

  await driverPhone.pressButton('Review');
  await driverPhone.waitForText(/^This order was given to another driver/);
  await expect(
    phone.getButton(/Van driver delivered this order, but it was reassigned/),
  ).toBeVisible();
});

test('nothing is due once a unit refused at the door is returned', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct({name: 'Honey', price_cents: 1000});
  const order = await business.createOrder({
    status: 'out_for_delivery',
    lines: [{product, qty: 3}],
  });
  const [driverPhone, phone] = [await openPhone('driver'), await openPhone('admin')];
  await driverPhone.pressButton('Delivered');
  await driverPhone.pressButton(/^Refused items/);
  await driverPhone.pressButton('Increase Refused Honey');
  await driverPhone.pressButton('Done');
  await driverPhone.pressButton('Mark delivered');
  await phone.pressButton(/Refused at the door: 1 × Honey/);
  await pressOrderMenuItem(phone, 'Return to stock');
  await phone.pressButton('Increase Restock Honey');
  await phone.pressButton('Return 1 item');

  await phone.pressButton('Save return');

  await expect
    .poll(() => business.getOrder(order.id))
    .toMatchObject({paid_cents: 2000, sales_cents: 2000, amount_due_cents: 0});
});

for (const screenName of ['Home', 'Order detail']) {
  test(`cash entered on ${screenName} is saved after the order leaves the driver's phone`, async ({
    business,
    openPhone,
  }) => {
    const order = await business.createOrder({status: 'assigned'});
    const {memberId} = await business.addMember('driver', 'Bike courier');
    const phone = await openPhone('driver');
    await phone.setOnline(false);
    await phone.pressButton('Picked up #1');
    if (screenName === 'Order detail') {
      await openOrder(phone, order);
    }
    await phone.pressButton('Delivered');
    await business.sendChanges([
      {
        type: 'order.assign',
        order_id: order.id,
        version: order.version,
        driver_member_id: memberId,
      },
    ]);
    await phone.setOnline(true);

    await phone.pressButton('Save details');

    await expect
      .poll(() => business.getOrder(order.id))
      .toMatchObject({payments: [{amount_cents: 1250, holder_member_id: order.driver_member_id}]});
  });
}
