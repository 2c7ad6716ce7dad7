import {screen} from '@testing-library/react-native';
import {buildOrder, buildOrderLine, buildProduct} from '../../testing';
import {fillField, pressButton} from '../../testing/interactions';
import {renderScreen} from '../../testing/renderScreen';

const product = buildProduct({name: 'Honey', price_cents: 1000});

function renderReturn(status: 'delivered' | 'failed', returned_qty = 0) {
  const order = buildOrder({status, lines: [buildOrderLine(product, {qty: 3, returned_qty})]});
  return renderScreen('ReturnToStock', {
    params: {orderId: order.id},
    orders: [order],
    products: [product],
  });
}

test('starts a delivered order with nothing to return', async () => {
  await renderReturn('delivered');

  expect(screen.getByRole('button', {name: 'Return items'})).toBeDisabled();
});

test('previews what is left to pay', async () => {
  await renderReturn('delivered');
  await fillField('Restock Honey', '1');

  await pressButton('Return 1 item');

  expect(screen.root).toHaveTextContent(/Left to pay\$20\.00/);
});

test('returns no more than the units that remain delivered', async () => {
  await renderReturn('delivered', 1);
  await pressButton('Return all');

  await fillField('Write off Honey', '5');

  expect(screen.getByRole('button', {name: 'Return 2 items'})).toBeEnabled();
});

test('restocks every unit of a failed order that is not written off', async () => {
  const {listQueuedPayloads} = await renderReturn('failed');
  await fillField('Write off Honey', '1');
  await pressButton('Return 3 items');

  await pressButton('Save return');

  expect(listQueuedPayloads()).toMatchObject([
    {type: 'order.return', lines: [{restock_qty: 2, write_off_qty: 1}]},
  ]);
});
