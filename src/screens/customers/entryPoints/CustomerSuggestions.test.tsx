import {fireEvent, screen} from '@testing-library/react-native';
import {buildOrder} from '../../../testing';
import {fillField, pressButton} from '../../../testing/interactions';
import {renderScreen} from '../../../testing/renderScreen';
import {CUSTOMER, CUSTOMER_ORDER_FIELDS} from '../testing/customerFixtures';

const SUGGESTION_NAME = /^Use Quay Deli/;
const offlineOptions = {orders: [buildOrder(CUSTOMER_ORDER_FIELDS)], isOnline: false};

function typeIntoField(label: string, text: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'focus');
  return fillField(label, text);
}

test.each([
  ['Customer name', 'deli'],
  ['Phone', '01632 9'],
])('fills in a cached customer found by %s when offline', async (label, text) => {
  await renderScreen('OrderForm', offlineOptions);
  await typeIntoField(label, text);

  await pressButton(SUGGESTION_NAME);

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('3 Quay Street');
});

test('hides the suggestions once one is chosen', async () => {
  await renderScreen('OrderForm', offlineOptions);
  await typeIntoField('Customer name', 'deli');

  await pressButton(SUGGESTION_NAME);

  expect(screen.queryByRole('button', {name: SUGGESTION_NAME})).toBeNull();
});

test('suggests an older customer from the server', async () => {
  await renderScreen('OrderForm', {
    setUpServer: server =>
      server.respond('GET /customers', {customers: [CUSTOMER], next_cursor: null}),
  });

  await typeIntoField('Customer name', 'quay');

  expect(await screen.findByLabelText(SUGGESTION_NAME)).toBeOnTheScreen();
});

describe('with a customer who has no phone or address', () => {
  const nameOnlyOrder = buildOrder({customer_name: 'Quay', address: null});
  const options = {orders: [...offlineOptions.orders, nameOnlyOrder], isOnline: false};

  test('keeps the typed address', async () => {
    await renderScreen('OrderForm', options);
    await typeIntoField('Address', '9 Mill Lane');
    await typeIntoField('Customer name', 'qua');

    await pressButton(/^Use Quay,/);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('9 Mill Lane');
  });

  test('clears the address of the previously selected customer', async () => {
    await renderScreen('OrderForm', options);
    await typeIntoField('Customer name', 'deli');
    await pressButton(SUGGESTION_NAME);
    await typeIntoField('Customer name', 'qua');

    await pressButton(/^Use Quay,/);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('');
  });

  test('suggests the other matches once that name is typed in full', async () => {
    await renderScreen('OrderForm', options);

    await typeIntoField('Customer name', 'Quay');

    expect(screen.getByLabelText(SUGGESTION_NAME)).toBeOnTheScreen();
  });
});
