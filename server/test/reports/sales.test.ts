import {describe, expect, it} from 'vitest';
import {
  buildLine,
  createOrder,
  createProduct,
  createTestBusiness,
  setUpTestServer,
} from '../support/index.ts';
import {createSale, getReport, returnUnits} from './reportRequests.ts';

const server = await setUpTestServer();

function listSales({intervals}): number[] {
  return intervals.map(interval => interval.sales_cents);
}

describe('totals', () => {
  it('excludes the orders of another business', async () => {
    await createSale(await createTestBusiness(server), 1000);

    const report = await getReport(await createTestBusiness(server), 'sales');

    expect(report.current.totals).toEqual({sales_cents: 0, order_count: 0, new_order_count: 0});
  });

  it('counts new and cancelled orders without adding them to sales', async () => {
    const business = await createTestBusiness(server);
    await createSale(business, 1000);
    await createSale(business, 200, {status: 'new'});
    await createSale(business, 30, {status: 'cancelled'});

    const report = await getReport(business, 'sales');

    expect(report.current.totals).toEqual({sales_cents: 1000, order_count: 3, new_order_count: 1});
  });

  it('adds the delivery fee and tax, and subtracts the discount', async () => {
    const business = await createTestBusiness(server);
    await createSale(business, 5000, {
      delivery_fee_cents: 350,
      tax_cents: 400,
      discount_cents: 1000,
    });

    const report = await getReport(business, 'sales');

    expect(report.current.totals.sales_cents).toBe(4750);
  });

  it('subtracts a returned unit with its share of the discount', async () => {
    const business = await createTestBusiness(server);
    const lines = [buildLine(await createProduct(business), 3)];
    const order = await createOrder(business, {status: 'delivered', lines, discount_cents: 300});
    await returnUnits(business, order, 1);

    const report = await getReport(business, 'sales');

    expect(report.current.totals.sales_cents).toBe(1800);
  });

  it('keeps the third decimal of BHD', async () => {
    const business = await createTestBusiness(server, {currency: 'BHD'});
    const lines = [buildLine(await createProduct(business, {price_cents: 1255}), 3)];
    await createOrder(business, {status: 'confirmed', lines, discount_cents: 1});

    const report = await getReport(business, 'sales');

    expect(report.current.totals.sales_cents).toBe(3764);
  });

  it('sums beyond 32 bits', async () => {
    const business = await createTestBusiness(server);
    await createSale(business, 3_000_000_001);
    await createSale(business, 3_000_000_002);

    const report = await getReport(business, 'sales');

    expect(report.current.totals.sales_cents).toBe(6_000_000_003);
  });

  it('ranks channels by sales and keeps one that sold only in the previous period', async () => {
    const business = await createTestBusiness(server);
    await createSale(business, 100, {channel: 'phone', at: '2026-03-02T12:00:00Z'});
    await createSale(business, 900, {channel: 'web', at: '2026-03-02T12:00:00Z'});
    await createSale(business, 50, {channel: 'other', at: '2026-03-01T12:00:00Z'});

    const report = await getReport(business, 'sales', '2026-03-02');

    expect(report.channels).toMatchObject([
      {channel: 'web', current: {sales_cents: 900}},
      {channel: 'phone', current: {sales_cents: 100}},
      {channel: 'other', current: {sales_cents: 0}, previous: {sales_cents: 50}},
    ]);
  });
});

describe('periods', () => {
  it('lists each day beside the equally long previous period', async () => {
    const business = await createTestBusiness(server);
    await createSale(business, 1, {at: '2026-03-06T12:00:00Z'});
    await createSale(business, 20, {at: '2026-03-07T12:00:00Z'});
    await createSale(business, 300, {at: '2026-03-12T12:00:00Z'});

    const report = await getReport(business, 'sales', '2026-03-10', '2026-03-12');

    expect([report.previous, report.current].map(listSales)).toEqual([
      [20, 0, 0],
      [0, 0, 300],
    ]);
  });

  it('puts 11:30 UTC on 11 January into 12 January in Auckland', async () => {
    const business = await createTestBusiness(server, {time_zone: 'Pacific/Auckland'});
    await createSale(business, 500, {at: '2026-01-11T11:30:00Z'});

    const report = await getReport(business, 'sales', '2026-01-11', '2026-01-12');

    expect(listSales(report.current)).toEqual([0, 500]);
  });

  it('gives 23 hours to the day on which daylight saving starts', async () => {
    const business = await createTestBusiness(server, {time_zone: 'Europe/London'});
    await createSale(business, 1, {at: '2025-03-30T00:30:00Z'});
    await createSale(business, 20, {at: '2025-03-30T22:30:00Z'});
    await createSale(business, 300, {at: '2025-03-30T23:30:00Z'});

    const report = await getReport(business, 'sales', '2025-03-30', '2025-03-31');

    expect(listSales(report.current)).toEqual([21, 300]);
  });

  it('gives 25 hours to the day on which daylight saving ends', async () => {
    const business = await createTestBusiness(server, {time_zone: 'Europe/London'});
    await createSale(business, 1, {at: '2025-10-25T23:30:00Z'});
    await createSale(business, 20, {at: '2025-10-26T23:30:00Z'});

    const report = await getReport(business, 'sales', '2025-10-25', '2025-10-27');

    expect(listSales(report.current)).toEqual([0, 21, 0]);
  });

  it.each([
    ['2025-03-30T01:30:00Z', 2],
    ['2025-10-26T00:30:00Z', 1],
    ['2025-10-26T01:30:00Z', 1],
  ])('puts %s into wall-clock hour %i in London', async (at, hour) => {
    const business = await createTestBusiness(server, {time_zone: 'Europe/London'});
    await createSale(business, 500, {at});

    const report = await getReport(business, 'sales', at.slice(0, 10));

    expect(listSales(report.current).indexOf(500)).toBe(hour);
  });

  it('groups a year by week, ending with the last day', async () => {
    const business = await createTestBusiness(server);

    const report = await getReport(business, 'sales', '2025-01-01', '2025-12-31');

    expect(report.current.intervals.slice(52)).toMatchObject([
      {starts_at: '2025-12-31T00:00:00.000Z', ends_at: '2026-01-01T00:00:00.000Z'},
    ]);
  });

  it.each([
    ['2026-03-02', '2026-03-01'],
    ['2025-01-01', '2026-01-02'],
  ])('refuses the range %s to %s', async (first_day, last_day) => {
    const {admin} = await createTestBusiness(server);

    const response = await admin.api.get('/reports/sales').query({first_day, last_day});

    expect(response.body.error.code).toBe('validation_failed');
  });
});
