import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {refreshCustomers} from '../../src/customers/refreshCustomers.ts';
import {refreshCustomersJob} from '../../src/customers/refreshCustomersJob.ts';
import {getCustomerKey, WALK_IN_CUSTOMER_NAME} from '../../src/domain/index.ts';
import {createSale, recordPayment} from '../reports/reportRequests.ts';
import {
  commitChange,
  createTestBusiness,
  getDaysAgo,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();

async function getPage({sales}: TestBusiness, query: object = {}) {
  return (await sales.api.get('/customers').query(query).expect(200)).body;
}

async function listNames(business: TestBusiness, query?: object): Promise<string[]> {
  return (await getPage(business, query)).customers.map(customer => customer.name);
}

describe('identity', () => {
  it('merges orders by phone digits, keeping the latest name and known address', async () => {
    const business = await createTestBusiness(server);
    await createSale(business, 100, {customer_phone: '01632 960001', at: getDaysAgo(2)});
    await createSale(business, 100, {
      customer_name: 'Quay Café',
      customer_phone: '(01632) 960-001',
      address: null,
    });

    const {customers} = await getPage(business);

    expect(customers).toMatchObject([
      {name: 'Quay Café', address: '2 Station Road', order_count: 2},
    ]);
  });

  it('merges orders without a phone by name, ignoring case and accents', async () => {
    const business = await createTestBusiness(server);
    await createSale(business, 100, {customer_name: 'corner cafe'});
    await createSale(business, 100, {customer_name: 'Corner Café'});

    expect(await listNames(business)).toEqual(['Corner Café']);
  });

  it('merges the national and international forms of a phone number', async () => {
    const business = await createTestBusiness(server);
    await createSale(business, 100, {customer_phone: '01632 960001'});
    await createSale(business, 20, {customer_phone: '+44 1632 960001'});

    expect((await getPage(business)).customers).toMatchObject([{spent_cents: 120}]);
  });

  it.each([
    ['+44 1632 960001', '01632 96'],
    ['01632 960001', '+44 1632 96'],
  ])('finds the phone number %s by %s', async (customer_phone, search) => {
    const business = await createTestBusiness(server);
    await createSale(business, 100, {customer_name: 'Quay Deli', customer_phone});

    expect(await listNames(business, {search})).toEqual(['Quay Deli']);
  });

  it('keeps the name of a customer whose latest order is a walk-in sale', async () => {
    const business = await createTestBusiness(server);
    const customer_phone = '01632 960001';
    await createSale(business, 100, {customer_name: 'Quay Deli', customer_phone});
    await createSale(business, 100, {customer_name: WALK_IN_CUSTOMER_NAME, customer_phone});

    expect(await listNames(business, {search: 'quay'})).toEqual(['Quay Deli']);
  });

  it('omits walk-in sales', async () => {
    const business = await createTestBusiness(server);
    await createSale(business, 100, {customer_name: WALK_IN_CUSTOMER_NAME});

    expect(await listNames(business)).toEqual([]);
  });
});

describe('totals', () => {
  it('does not offset a debt with a refund that is due', async () => {
    const business = await createTestBusiness(server);
    const order = await createSale(business, 5000, {discount_cents: 500});
    await recordPayment(business.sales, order, 1000);
    await recordPayment(
      business.sales,
      await createSale(business, 700, {status: 'cancelled'}),
      700,
    );

    const response = await business.sales.api
      .get('/customers/lookup')
      .query({customer_key: getCustomerKey(order)});

    expect(response.body).toMatchObject({spent_cents: 4500, owed_cents: 3500});
  });

  it('counts a new order as neither spent nor owed', async () => {
    const business = await createTestBusiness(server);
    await createSale(business, 5000, {status: 'new'});

    const {customers} = await getPage(business);

    expect(customers).toMatchObject([{order_count: 1, spent_cents: 0, owed_cents: 0}]);
  });

  it('shows a payment made since the previous read to each concurrent reader', async () => {
    const business = await createTestBusiness(server);
    const order = await createSale(business, 5000);
    await getPage(business);
    await recordPayment(business.sales, order, 2000);

    const pages = await Promise.all([getPage(business), getPage(business), getPage(business)]);

    expect(pages.map(page => page.customers[0].owed_cents)).toEqual([3000, 3000, 3000]);
  });

  it('removes a customer whose only order was edited to another name', async () => {
    const business = await createTestBusiness(server);
    const {id, version} = await createSale(business, 5000);
    await getPage(business);

    await commitChange(business.sales, {
      type: 'order.update',
      order_id: id,
      version,
      customer_name: 'Quay Deli',
    });

    expect(await listNames(business)).toEqual(['Quay Deli']);
  });

  it('includes the orders that were saved during a refresh', async () => {
    const business = await createTestBusiness(server);

    await Promise.all(
      Array.from({length: 8}, () => createSale(business, 100).then(() => getPage(business))),
    );

    expect((await getPage(business)).customers).toMatchObject([{spent_cents: 800}]);
  });

  it('skips the refresh of a business that no longer exists', async () => {
    await expect(refreshCustomers(server.context.database, randomUUID())).resolves.toBeUndefined();
  });

  it('is computed by the scheduled job before any read', async () => {
    const business = await createTestBusiness(server);
    await createSale(business, 5000);

    await refreshCustomersJob.run(server.context, {});

    const rows = await server.context.database
      .selectFrom('customers')
      .select('spent_cents')
      .where('business_id', '=', business.id)
      .execute();
    expect(rows).toEqual([{spent_cents: 5000}]);
  });
});

describe('after a phone number is edited', async () => {
  const business = await createTestBusiness(server);
  await createSale(business, 100, {customer_phone: '01632 960001'});
  await createSale(business, 20, {customer_phone: '01632 960002'});
  const {id, version} = await createSale(business, 3, {customer_phone: '01632 960001'});
  await getPage(business);
  await commitChange(business.sales, {
    type: 'order.update',
    order_id: id,
    version,
    customer_phone: '01632 960002',
  });
  const {customers} = await getPage(business, {sort: 'spent'});

  it("moves the order's sales to the other customer", () => {
    expect(customers).toMatchObject([{spent_cents: 100}, {spent_cents: 23}]);
  });

  it('deletes the replaced key', async () => {
    const rows = await server.context.database
      .selectFrom('replaced_customer_keys')
      .select('customer_key')
      .where('business_id', '=', business.id)
      .execute();

    expect(rows).toEqual([]);
  });
});

describe('list', async () => {
  const business = await createTestBusiness(server);
  await createSale(business, 300, {customer_name: 'Corner Café', at: getDaysAgo(2)});
  await createSale(business, 100, {customer_name: 'Quay Deli', customer_phone: '01632 960001'});
  const paidOrder = await createSale(business, 900, {customer_name: 'Mill Inn', at: getDaysAgo(1)});
  await recordPayment(business.sales, paidOrder, 900);

  it.each([
    [{}, ['Quay Deli', 'Mill Inn', 'Corner Café']],
    [{sort: 'spent'}, ['Mill Inn', 'Corner Café', 'Quay Deli']],
    [{sort: 'owed'}, ['Corner Café', 'Quay Deli']],
    [{search: 'CAFE'}, ['Corner Café']],
    [{search: '632 96'}, ['Quay Deli']],
    [{search: '%'}, []],
  ])('answers %o with %o', async (query, expectedNames) => {
    expect(await listNames(business, query)).toEqual(expectedNames);
  });

  it.each([
    ['recent', 'Corner Café'],
    ['spent', 'Quay Deli'],
  ])('continues sort %s from a cursor', async (sort, expectedName) => {
    const {next_cursor: cursor} = await getPage(business, {sort, limit: 2});

    expect(await listNames(business, {sort, cursor})).toEqual([expectedName]);
  });
});
