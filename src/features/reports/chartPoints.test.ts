import type {PeriodSales} from '../../services/generatedApi';
import {listChartPoints} from './chartPoints';

const FIGURES = {sales_cents: 0, order_count: 0, new_order_count: 0};

test('labels a summer day that precedes the known UTC offsets', () => {
  const bounds = {starts_at: '2011-06-30T23:00:00.000Z', ends_at: '2011-07-01T23:00:00.000Z'};
  const sales: PeriodSales = {
    period: {first_day: '2011-07-01', last_day: '2011-07-01', ...bounds},
    totals: FIGURES,
    intervals: [{...bounds, ...FIGURES}],
  };
  const utcOffsets = [{starts_at: '2021-01-01T00:00:00.000Z', offset_minutes: 0}];

  const points = listChartPoints(
    {interval_unit: 'day', current: sales, previous: sales, channels: []},
    {today: '2026-03-02', utcOffsets},
  );

  expect(points).toMatchObject([{axisLabel: 'Fri'}]);
});
