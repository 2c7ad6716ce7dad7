import {act, screen} from '@testing-library/react-native';
import {MS_PER_DAY} from '../../domain';
import {buildMember, buildOrder, buildProduct} from '../../testing';
import {pressButton, waitForNavigators} from '../../testing/interactions';
import {renderScreen} from '../../testing/renderScreen';

const TWO_DAYS_AGO = new Date(Date.now() - 2 * MS_PER_DAY).toISOString();

test('offers three first steps to a new business', async () => {
  await renderScreen('Home');

  expect(screen.getByText('First steps · 0 of 3 done')).toBeOnTheScreen();
});

test('opens the product form from the first step', async () => {
  const {navigation} = await renderScreen('Home');

  await pressButton(/^Add a product/);

  expect(navigation.getCurrentRoute()?.name).toBe('ProductForm');
});

test('hides the first steps once all are done', async () => {
  await renderScreen('Home', {
    business: {created_at: TWO_DAYS_AGO},
    products: [buildProduct()],
    orders: [buildOrder()],
    members: [buildMember()],
  });

  expect(screen.queryByText(/First steps/)).toBeNull();
});

test("sums today's sales without new, cancelled or earlier orders", async () => {
  const orders = [
    buildOrder({status: 'confirmed'}),
    buildOrder({status: 'delivered'}),
    buildOrder({status: 'new'}),
    buildOrder({status: 'cancelled'}),
    buildOrder({status: 'confirmed', created_at: TWO_DAYS_AGO}),
  ];

  await renderScreen('Home', {role: 'manager', orders});

  expect(screen.getByRole('button', {name: /^Sales/})).toHaveTextContent(/\$20\.00/);
});

test('hides the sales figure from sales staff', async () => {
  await renderScreen('Home', {role: 'sales'});

  expect(screen.queryByText('Sales')).toBeNull();
});

test('counts open orders of any date', async () => {
  await renderScreen('Home', {orders: [buildOrder(), buildOrder({created_at: TWO_DAYS_AGO})]});

  expect(screen.getByRole('button', {name: '2 New'})).toBeOnTheScreen();
});

test('opens the orders closed today from the Delivered count', async () => {
  const orders = [
    buildOrder({status: 'delivered', number: 2}),
    buildOrder({status: 'delivered', number: 1, created_at: TWO_DAYS_AGO}),
  ];
  await renderScreen('Home', {orders});

  await pressButton('1 Delivered');
  await act(waitForNavigators);

  expect(screen.getByText(/^#\d$/)).toHaveTextContent('#2');
});

test('lists low stock with the lowest first', async () => {
  const products = [
    buildProduct({name: 'Black tea', stock: 2}),
    buildProduct({name: 'Green tea', stock: 0}),
    buildProduct({name: 'Mint tea', stock: 50}),
  ];

  await renderScreen('Home', {products});

  expect(screen.getAllByText(/ tea$/).map(text => text.props.children)).toEqual([
    'Green tea',
    'Black tea',
  ]);
});

test('shows a packer the longest-waiting order', async () => {
  const orders = [
    buildOrder({status: 'confirmed'}),
    buildOrder({status: 'confirmed', customer_name: 'Corner Café', created_at: TWO_DAYS_AGO}),
  ];

  await renderScreen('Home', {role: 'warehouse', orders});

  expect(screen.getByText('Corner Café')).toBeOnTheScreen();
});

test('offers no new order to a packer', async () => {
  await renderScreen('Home', {role: 'warehouse'});

  expect(screen.queryByRole('button', {name: 'New order'})).toBeNull();
});
