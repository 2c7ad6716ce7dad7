import {screen} from '@testing-library/react-native';
import {buildOrder, buildOrderLine, buildStatusEvent, TEST_MEMBER_ID} from '../../../testing';
import {pressButton, pressControl} from '../../../testing/interactions';
import {renderScreen, type RenderOptions} from '../../../testing/renderScreen';
import {honey, tea} from '../testing/renderPackScreen';

const bakeryOrder = buildOrder({
  status: 'confirmed',
  number: 1,
  lines: [buildOrderLine(tea), buildOrderLine(honey, {qty: 2})],
});
const cafeOrder = buildOrder({
  status: 'packing',
  number: 2,
  customer_name: 'Corner Café',
  lines: [buildOrderLine(honey, {qty: 4, packed_qty: 1})],
});
const OPTIONS: RenderOptions = {
  role: 'warehouse',
  products: [honey, tea],
  orders: [bakeryOrder, cafeOrder],
};

async function pickAllOrders(): Promise<void> {
  await pressButton('Select all');
  await pressButton('Pick 2 orders');
}

it('shows the empty state when no order is waiting', async () => {
  await renderScreen('PickList');

  expect(screen.getByText('Nothing to pick')).toBeOnTheScreen();
});

it('sums the unscanned units of a product across orders', async () => {
  await renderScreen('PickList', OPTIONS);

  await pickAllOrders();

  expect(screen.getByRole('checkbox', {name: /Honey/})).toHaveTextContent(/2 for #1 · 3 for #2× 5/);
});

it('groups the items by shelf in natural order', async () => {
  await renderScreen('PickList', OPTIONS);

  await pickAllOrders();

  const shelves = screen.getAllByText(/^Shelf/).map(node => node.props.children);
  expect(shelves).toEqual(['Shelf A2', 'Shelf A10']);
});

it('omits the orders that were not chosen', async () => {
  await renderScreen('PickList', OPTIONS);
  await pressControl('checkbox', /Corner Café/);

  await pressButton('Pick 1 order');

  expect(screen.getByText('1 order · 1 product')).toBeOnTheScreen();
});

it('starts a new list without the ticks of the previous one', async () => {
  await renderScreen('PickList', OPTIONS);
  await pickAllOrders();
  await pressControl('checkbox', /Honey/);
  await pressButton('New list');

  await pickAllOrders();

  expect(screen.getByRole('checkbox', {name: /Honey/})).not.toBeChecked();
});

it('opens Pack & verify for the first order that nobody has started', async () => {
  const {navigation} = await renderScreen('PickList', OPTIONS);
  await pickAllOrders();

  await pressButton('Start packing');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Pack',
    params: {orderId: bakeryOrder.id},
  });
});

it('continues the order that this member started before it starts another', async () => {
  const events = [buildStatusEvent({to_status: 'packing', member_id: TEST_MEMBER_ID})];
  const orders = [bakeryOrder, {...cafeOrder, events}];
  const {navigation} = await renderScreen('PickList', {...OPTIONS, orders});
  await pickAllOrders();

  await pressButton('Continue packing');

  expect(navigation.getCurrentRoute()).toMatchObject({params: {orderId: cafeOrder.id}});
});

it('shows no progress figures when every item has been scanned', async () => {
  const lines = [buildOrderLine(honey, {qty: 4, packed_qty: 4})];
  await renderScreen('PickList', {...OPTIONS, orders: [{...cafeOrder, lines}]});
  await pressButton('Select all');

  await pressButton('Pick 1 order');

  expect(screen.getByText('Nothing left to pick')).toBeOnTheScreen();
  expect(screen.queryByText('0 of 0 picked')).toBeNull();
});
