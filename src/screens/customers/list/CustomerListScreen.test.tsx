import {screen} from '@testing-library/react-native';
import {WALK_IN_CUSTOMER_NAME} from '../../../domain';
import {buildOrder} from '../../../testing';
import {fillField, pressButton, pressControl} from '../../../testing/interactions';
import {renderScreen} from '../../../testing/renderScreen';
import {CUSTOMER, CUSTOMER_ORDER_FIELDS} from '../testing/customerFixtures';

/** The server has a match only for the default query. */
async function renderCustomers() {
  await renderScreen('Customers', {
    role: 'sales',
    setUpServer: server =>
      server.respond('GET /customers', ({query}) => ({
        customers: query.search || query.sort !== 'recent' ? [] : [CUSTOMER],
        next_cursor: null,
      })),
  });
  await screen.findByText('Quay Deli');
}

test('shows what a customer has spent and owes', async () => {
  await renderCustomers();

  expect(screen.getByRole('button', {name: /Quay Deli/})).toHaveTextContent(
    /\$480\.00Owes \$15\.00/,
  );
});

test('searches on the server', async () => {
  await renderCustomers();

  await fillField('Name or phone', 'mill');

  expect(await screen.findByText('No matching customers')).toBeOnTheScreen();
});

test('shows the empty state when no customer has an amount due', async () => {
  await renderCustomers();

  await pressControl('radio', 'Owing');

  expect(await screen.findByText('Nobody owes you')).toBeOnTheScreen();
});

test('lists each named customer of the cached orders once when offline', async () => {
  const orders = [
    CUSTOMER_ORDER_FIELDS,
    CUSTOMER_ORDER_FIELDS,
    {customer_name: WALK_IN_CUSTOMER_NAME},
  ].map(buildOrder);

  await renderScreen('Customers', {role: 'sales', orders, isOnline: false});

  expect(await screen.findAllByRole('button', {name: /Quay Deli|Walk-in/})).toHaveLength(1);
});

test('loads after a failure is retried', async () => {
  const {server} = await renderScreen('Customers', {role: 'sales'});
  await screen.findByText("Customers didn't load");
  server.respond('GET /customers', {customers: [CUSTOMER], next_cursor: null});

  await pressButton('Try again');

  expect(await screen.findByText('Quay Deli')).toBeOnTheScreen();
});
