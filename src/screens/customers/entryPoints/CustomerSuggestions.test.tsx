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
