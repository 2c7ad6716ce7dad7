import {beforeEach, describe, expect, it} from 'vitest';
import {
  createOrder,
  createTestBusiness,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await createTestBusiness(server);
});

async function listNumbers(query: object, member = business.sales): Promise<number[]> {
  const response = await member.api.get('/orders').query(query).expect(200);
  return response.body.orders.map(order => order.number);
}

describe('GET /orders', () => {
  describe('with three orders', () => {
    beforeEach(async () => {
      await createOrder(business, {
        customer_name: 'Corner Café',
        customer_phone: '(555) 0746',
        order_id: 'abcdef98-0000-4000-8000-000000000000',
      });
      await createOrder(business, {
        customer_name: '50% Outlet',
        channel: 'web',
        status: 'cancelled',
      });
      await createOrder(business, {customer_name: 'Quayside Gym', status: 'assigned'});
    });

    it.each([
      [{}, [3, 2, 1]],
      [{search: 'CAFE'}, [1]],
      [{search: 'co'}, [1]],
      [{search: 'o'}, [2]],
      [{search: '555-07'}, [1]],
      [{search: '#3'}, [3]],
      [{search: '7'}, []],
      [{search: '#746'}, []],
      [{search: '746'}, [1]],
      [{search: 'REF-ABCDEF98'}, [1]],
      [{search: '%'}, [2]],
      [{status: 'assigned'}, [3]],
      [{channel: 'web'}, [2]],
      [{unpaid: true}, [3, 1]],
      [{customer_key: 'phone:5550746'}, [1]],
    ])('returns for %o the orders %o', async (query, expected) => {
      expect(await listNumbers(query)).toEqual(expected);
    });

    it('continues at next_cursor after a newer order is created', async () => {
      const firstPage = await business.sales.api.get('/orders').query({limit: 2});
      await createOrder(business);

      expect(await listNumbers({cursor: firstPage.body.next_cursor})).toEqual([1]);
    });

    it('returns only assigned orders to a driver', async () => {
      expect(await listNumbers({}, business.driver)).toEqual([3]);
    });
  });

  it.each([
    ['2026-01-11', []],
    ['2026-01-12', [1]],
  ])(
    'filters an order of 11 January 11:30 UTC in Pacific/Auckland by day %s',
    async (day, expected) => {
      const otherBusiness = await createTestBusiness(server, {time_zone: 'Pacific/Auckland'});
      await createOrder(otherBusiness, {}, {created_at: '2026-01-11T11:30:00.000Z'});

      expect(await listNumbers({created_from: day, created_to: day}, otherBusiness.sales)).toEqual(
        expected,
      );
    },
  );

  it('returns 400 for a malformed cursor', async () => {
    expect((await business.sales.api.get('/orders').query({cursor: 'abc'})).status).toBe(400);
  });
});
