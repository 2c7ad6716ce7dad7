import {screen} from '@testing-library/react-native';
import type {Payment, Role} from '../../domain';
import {buildMember, buildOrder} from '../../testing';
import {fillField, pressButton, pressControl} from '../../testing/interactions';
import {renderScreen} from '../../testing/renderScreen';

const driver = buildMember({cash_in_hand_cents: 2000});

/** Renders a delivered order of 10.00 with a payment for each of `paidAmounts`. */
function renderOrder(
  paidAmounts: number[],
  role: Role = 'manager',
  overrides: Partial<Payment> = {},
) {
  const payments = paidAmounts.map((amount_cents, index): Payment => ({
    id: `payment-${index}`,
    amount_cents,
    method: 'card',
    member_id: null,
    holder_member_id: null,
    at: new Date().toISOString(),
    ...overrides,
  }));
  const order = buildOrder({status: 'delivered', driver_member_id: driver.id, payments});
  return renderScreen('OrderDetail', {
    params: {orderId: order.id},
    orders: [order],
    members: [driver],
    role,
  });
}

test('records a part payment', async () => {
  const {listQueuedPayloads} = await renderOrder([], 'sales');
  await pressButton('Record payment');
  await pressControl('radio', 'Transfer');
  await fillField('Amount received', '4');

  await pressButton('Save payment');

  expect(listQueuedPayloads()).toMatchObject([{method: 'transfer', amount_cents: 400}]);
});

test.each([
  ['manager', 1],
  ['sales', 0],
] as const)('shows %s %i warning(s) on an overpaid order', async (role, expected) => {
  await renderOrder([1000, 1000], role);

  expect(screen.queryAllByText('Possible duplicate payment')).toHaveLength(expected);
});

test('refunds the excess by the method of the latest payment', async () => {
  const {listQueuedPayloads} = await renderOrder([1000, 300]);
  await pressButton('Refund');

  await pressButton('Save refund');

  expect(listQueuedPayloads()).toMatchObject([{method: 'card', amount_cents: -300}]);
});

test("takes duplicate cash off the driver's cash in hand", async () => {
  const {listQueuedPayloads} = await renderOrder([1000, 1000], 'manager', {
    method: 'cash',
    holder_member_id: driver.id,
  });
  await pressButton('Refund');
  await pressControl('checkbox', /Take it off/);

  await pressButton('Save refund');

  expect(listQueuedPayloads()).toMatchObject([{amount_cents: -1000, holder_member_id: driver.id}]);
});

test('refuses to refund more than was paid', async () => {
  await renderOrder([1000, 300]);
  await pressButton('Refund');
  await fillField('Amount refunded', '14');

  await pressButton('Save refund');

  expect(screen.getByText('Enter at most $13.00')).toBeOnTheScreen();
});

test('offers warehouse staff no payment', async () => {
  await renderOrder([], 'warehouse');

  expect(screen.queryByText('Record payment')).toBeNull();
});
