import {screen} from '@testing-library/react-native';
import {buildOrder, buildOrderLine, buildProduct} from '../../../testing';
import {pressButton} from '../../../testing/interactions';
import {renderScreen} from '../../../testing/renderScreen';
import {CUSTOMER, CUSTOMER_ORDER_FIELDS} from '../testing/customerFixtures';

const product = buildProduct({price_cents: 700});
const archivedProduct = buildProduct({is_archived: true});
const order = buildOrder({
  ...CUSTOMER_ORDER_FIELDS,
  lines: [
    buildOrderLine(product, {qty: 3, unit_price_cents: 500}),
    buildOrderLine(archivedProduct),
  ],
});
const options = {
  role: 'sales' as const,
  params: {contact: CUSTOMER},
  products: [product, archivedProduct],
};

async function renderCustomer() {
  const view = await renderScreen('Customer', {
    ...options,
    setUpServer(server) {
      server.respond('GET /customers/lookup', CUSTOMER);
      server.respond('GET /orders', {orders: [order], next_cursor: null});
    },
  });
  await screen.findByText('Order again');
  return view;
}

test('shows the amount owed', async () => {
  await renderCustomer();

  expect(await screen.findByRole('button', {name: /^Owes/})).toHaveTextContent(/\$15\.00/);
});

test('calls the customer', async () => {
  const {platform} = await renderCustomer();

  await pressButton('Call');

  expect(platform.links.openedUrls).toEqual(['tel:01632960001']);
});

test("repeats the latest order at today's prices, without archived products", async () => {
  const {listQueuedPayloads} = await renderCustomer();
  await pressButton('Order again');

  await pressButton('Save');

  expect(listQueuedPayloads()).toMatchObject([
    {...CUSTOMER_ORDER_FIELDS, lines: [{product_id: product.id, qty: 3, unit_price_cents: 700}]},
  ]);
});

test("lists only this customer's cached orders when offline", async () => {
  await renderScreen('Customer', {...options, orders: [order, buildOrder()], isOnline: false});

  expect(await screen.findByRole('button', {name: /item/})).toHaveTextContent(/Quay Deli/);
});

test('opens from an order', async () => {
  const {navigation} = await renderScreen('OrderDetail', {
    role: 'sales',
    orders: [order],
    params: {orderId: order.id},
  });
  await pressButton('More actions');

  await pressButton('View customer');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Customer',
    params: {contact: {customer_key: CUSTOMER.customer_key}},
  });
});
