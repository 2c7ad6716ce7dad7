import {expect, it} from 'vitest';
import {
  commitChange,
  createTestBusiness,
  getDaysAgo,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';
import {createSale, getToday, listOrderIds, recordPayment} from './reportRequests.ts';

const server = await setUpTestServer();

async function getDayClose({manager}: TestBusiness, day = getToday()) {
  return (await manager.api.get('/reports/day-close').query({day}).expect(200)).body;
}

it('totals each payment method net of refunds', async () => {
  const business = await createTestBusiness(server);
  const order = await createSale(business, 5000);
  await recordPayment(business.sales, order, 2000);
  await recordPayment(business.sales, order, 3000, {method: 'card'});
  await recordPayment(business.admin, order, -500, {method: 'card'});

  const {methods} = await getDayClose(business);

  expect(methods).toMatchObject([
    {method: 'cash', takings: {taken_cents: 2000, refunded_cents: 0, net_cents: 2000}},
    {method: 'card', takings: {taken_cents: 3000, refunded_cents: 500, net_cents: 2500}},
  ]);
});

it("counts a payment on its own day in the business's time zone", async () => {
  const business = await createTestBusiness(server, {time_zone: 'Pacific/Auckland'});
  const order = await createSale(business, 5000, {at: '2026-01-05T00:00:00Z'});
  await recordPayment(business.sales, order, 100, {at: '2026-01-11T10:30:00Z'});
  await recordPayment(business.sales, order, 2000, {at: '2026-01-11T11:30:00Z'});

  const {takings} = await getDayClose(business, '2026-01-12');

  expect(takings.net_cents).toBe(2000);
});

it('credits a driver with cash that a manager recorded for them', async () => {
  const business = await createTestBusiness(server);
  const {manager, driver} = business;
  const order = await createSale(business, 5000, {status: 'delivered'});
  await recordPayment(manager, order, 4000, {holder_member_id: driver.memberId});
  await recordPayment(manager, order, 1000, {method: 'card'});

  const {members} = await getDayClose(business);

  expect(members).toMatchObject([
    {member_id: driver.memberId, takings: {net_cents: 4000}},
    {member_id: manager.memberId, takings: {net_cents: 1000}},
  ]);
});

it("keeps a driver's cash out of the till", async () => {
  const business = await createTestBusiness(server);
  const order = await createSale(business, 5000, {status: 'delivered'});
  await recordPayment(business.sales, order, 1000);
  await recordPayment(business.driver, order, 4000);

  expect(await getDayClose(business)).toMatchObject({
    cash: {till_cents: 1000},
    drivers: [{member_id: business.driver.memberId, cash_in_hand_cents: 4000}],
  });
});

it('adds the received amount of a short hand-in to the till', async () => {
  const business = await createTestBusiness(server);
  const order = await createSale(business, 4000, {status: 'delivered'});
  await recordPayment(business.driver, order, 4000);
  await commitChange(business.manager, {
    type: 'cash.hand_in',
    driver_member_id: business.driver.memberId,
    expected_cents: 4000,
    received_cents: 3900,
    note: 'Parking',
  });

  expect(await getDayClose(business)).toMatchObject({
    cash: {till_cents: 3900, hand_in_difference_cents: -100},
    drivers: [],
  });
});

it("totals the day's unpaid orders apart from earlier ones", async () => {
  const business = await createTestBusiness(server);
  await recordPayment(business.sales, await createSale(business, 5000), 2000);
  await recordPayment(business.sales, await createSale(business, 800), 800);
  await createSale(business, 900, {status: 'cancelled'});
  await createSale(business, 700, {at: getDaysAgo(3)});

  const {unpaid} = await getDayClose(business);

  expect(unpaid).toEqual({
    same_day: {order_count: 1, amount_due_cents: 3000},
    earlier: {order_count: 1, amount_due_cents: 700},
  });
});

it("lists the orders behind a day's card takings", async () => {
  const business = await createTestBusiness(server);
  const [cardOrder, otherOrder] = [
    await createSale(business, 900),
    await createSale(business, 900),
  ];
  await recordPayment(business.sales, cardOrder, 900, {method: 'card'});
  await recordPayment(business.sales, otherOrder, 400, {method: 'card', at: getDaysAgo(1)});
  await recordPayment(business.sales, otherOrder, 500);
  const {period} = await getDayClose(business);

  const orderIds = await listOrderIds(business, {
    activity: 'payment',
    activity_method: 'card',
    activity_from: period.starts_at,
    activity_to: period.ends_at,
  });

  expect(orderIds).toEqual([cardOrder.id]);
});

it.each([{activity: 'refund'}, {activity: 'payment', activity_member_id: 'none'}])(
  "omits a member's payment from %o",
  async query => {
    const business = await createTestBusiness(server);
    await recordPayment(business.sales, await createSale(business, 900), 900);

    expect(await listOrderIds(business, query)).toEqual([]);
  },
);

it("omits an order with only a refund from the day's received payments", async () => {
  const business = await createTestBusiness(server);
  const order = await createSale(business, 900, {at: getDaysAgo(1)});
  await recordPayment(business.sales, order, 900, {at: getDaysAgo(1)});
  await recordPayment(business.admin, order, -100);
  const {period} = await getDayClose(business);

  const orderIds = await listOrderIds(business, {
    activity: 'received_payment',
    activity_from: period.starts_at,
  });

  expect(orderIds).toEqual([]);
});
