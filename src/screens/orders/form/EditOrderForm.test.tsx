import {act, screen} from '@testing-library/react-native';
import type {Order} from '../../../domain';
import {buildOrder, buildOrderLine, buildProduct} from '../../../testing';
import {fillField, pressButton} from '../../../testing/interactions';
import {renderScreen} from '../../../testing/renderScreen';

const product = buildProduct({name: 'Oat biscuits', stock: 2});
const order = buildOrder({status: 'confirmed', lines: [buildOrderLine(product, {qty: 3})]});

function renderForm(fields: Partial<Order> = {}) {
  return renderScreen('OrderForm', {
    params: {orderId: order.id},
    role: 'sales',
    orders: [{...order, ...fields}],
    products: [product],
  });
}

test('sends only the changed field', async () => {
  const {listQueuedPayloads} = await renderForm();
  await fillField('Address', '2 Station Road');

  await pressButton('Save changes');

  expect(listQueuedPayloads()).toEqual([
    {type: 'order.update', order_id: order.id, version: 1, address: '2 Station Road'},
  ]);
});

test('warns about stock for the added units only', async () => {
  await renderForm();

  await fillField('Quantity of Oat biscuits', '5');

  expect(screen.getByText('$10.00 · 2 in stock')).toBeOnTheScreen();
});

test('locks the lines of a packed order', async () => {
  await renderForm({status: 'packed'});

  expect(screen.getByText("Items can't change once an order is packed.")).toBeOnTheScreen();
});

test('keeps the form open until discarding is confirmed', async () => {
  const {navigation} = await renderForm();
  await fillField('Address', '2 Station Road');

  await pressButton('Close');

  expect(navigation.getCurrentRoute()?.name).toBe('OrderForm');
});

test('closes the form when discarding is confirmed', async () => {
  const {navigation} = await renderForm();
  await fillField('Address', '2 Station Road');
  await pressButton('Close');

  await pressButton('Discard');

  expect(navigation.getCurrentRoute()?.name).toBe('Home');
});

describe('after an edit on another device', () => {
  async function renderConflict() {
    const app = await renderForm();
    await fillField('Address', '2 Station Road');
    await act(async () =>
      app.server.publishRecords({orders: [{...order, version: 2, customer_name: 'Corner Café'}]}),
    );
    return app;
  }

  test('reports the conflict', async () => {
    await renderConflict();

    await pressButton('Save changes');

    expect(screen.getByText('Order changed on another device')).toBeOnTheScreen();
  });

  test('keeps the edits of both devices', async () => {
    await renderConflict();

    await pressButton('Save changes');

    expect(screen.getAllByDisplayValue(/Corner Café|2 Station Road/)).toHaveLength(2);
  });
});
