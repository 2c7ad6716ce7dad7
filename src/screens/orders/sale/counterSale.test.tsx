import {screen} from '@testing-library/react-native';
import {COUNTER_SALE_PREFILL} from '../../../features/orders/form/orderPrefill';
import {buildProduct} from '../../../testing';
import {fillField, pressButton} from '../../../testing/interactions';
import {renderScreen} from '../../../testing/renderScreen';

async function renderChargeSheet(product = buildProduct({price_cents: 1250})) {
  const prefill = {...COUNTER_SALE_PREFILL, lines: [{product_id: product.id, qty: 1}]};
  const app = await renderScreen('OrderForm', {
    params: {prefill},
    role: 'sales',
    products: [product],
  });
  await pressButton('Charge');
  return app;
}

test('creates, confirms, takes payment and hands over in one step', async () => {
  const {listQueuedPayloads} = await renderChargeSheet();

  await pressButton('Card');

  expect(listQueuedPayloads()).toMatchObject([
    {type: 'order.create', customer_name: 'Walk-in customer'},
    {to_status: 'confirmed'},
    {type: 'payment.record', method: 'card', amount_cents: 1250},
    {to_status: 'delivered'},
  ]);
});

test('records no payment for a free order', async () => {
  const {listQueuedPayloads} = await renderChargeSheet(buildProduct({price_cents: 0}));

  await pressButton('Cash');

  expect(listQueuedPayloads().map(({type}) => type)).toEqual([
    'order.create',
    'order.transition',
    'order.transition',
  ]);
});

test('queues nothing when the stock check refuses the sale', async () => {
  const {listQueuedPayloads} = await renderChargeSheet(buildProduct({stock: 0}));

  await pressButton('Cash');

  expect(listQueuedPayloads()).toEqual([]);
});

test('refuses cash below the total', async () => {
  await renderChargeSheet();
  await fillField('Cash received (optional)', '10');

  await pressButton('Cash');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter at least $12.50');
});

test('shows the change to give', async () => {
  await renderChargeSheet();
  await fillField('Cash received (optional)', '20');

  await pressButton('Cash');

  expect(screen.root).toHaveTextContent(/Change to give\$7\.50/);
});

test('offers the receipt', async () => {
  await renderChargeSheet();
  await pressButton('Cash');

  await pressButton('Print receipt');

  expect(screen.getByRole('radio', {checked: true})).toHaveTextContent('Receipt');
});
