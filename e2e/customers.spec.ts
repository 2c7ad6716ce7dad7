import {expect, getDaysAgo, test} from './support';

// Closed long enough ago to be absent from the phone's cache.
const OLD_ORDER = {
  status: 'delivered',
  customer_name: 'Quay Deli',
  customer_phone: '01632 960001',
  address: '3 Quay Street',
  at: getDaysAgo(40),
} as const;

test("repeats a customer's old order", async ({business, openPhone}) => {
  await business.createOrder(OLD_ORDER);
  const phone = await openPhone('sales');
  await phone.openDrawerItem('Customers');
  await phone.pressButton(/^Quay Deli/);
  await phone.pressButton('Order again');

  await phone.pressButton('Save');

  await expect
    .poll(() => business.listOrders())
    .toMatchObject([{customer_name: 'Quay Deli', address: '3 Quay Street', total_cents: 1250}]);
});

test('finds a customer by part of their phone number', async ({business, openPhone}) => {
  await business.createOrder(OLD_ORDER);
  await business.createOrder({customer_name: 'Mill Inn'});
  const phone = await openPhone('sales');
  await phone.openDrawerItem('Customers');

  await phone.getField('Name or phone').fill('960 001');

  await expect(phone.getButton(/Quay Deli|Mill Inn/)).toHaveText([/Quay Deli/]);
});

test('suggests a customer whom only the server knows', async ({business, openPhone}) => {
  await business.createOrder(OLD_ORDER);
  const phone = await openPhone('sales');
  await phone.pressButton('New order');
  await phone.getField('Customer name').fill('qua');

  await phone.pressButton(/^Use Quay Deli/);

  await expect(phone.getField('Address')).toHaveValue('3 Quay Street');
});
