import {addDays} from '../../../domain';
import {getToday} from '../../../formatting';
import type {
  DayClose,
  PeriodSales,
  ReportPeriod,
  SalesFigures,
  SalesReport,
  Takings,
} from '../../../services/generatedApi';

export const TODAY = getToday([]);

function buildPeriod(first_day: string, last_day = first_day): ReportPeriod {
  return {
    first_day,
    last_day,
    starts_at: new Date(first_day).toISOString(),
    ends_at: new Date(addDays(last_day, 1)).toISOString(),
  };
}

function buildFigures(sales_cents: number): SalesFigures {
  return {sales_cents, order_count: sales_cents > 0 ? 2 : 0, new_order_count: 0};
}

/** Two days, with all sales on `lastDay`. */
function buildPeriodSales(lastDay: string, cents: number): PeriodSales {
  const firstDay = addDays(lastDay, -1);
  return {
    period: buildPeriod(firstDay, lastDay),
    totals: buildFigures(cents),
    intervals: [
      {...buildPeriod(firstDay), ...buildFigures(0)},
      {...buildPeriod(lastDay), ...buildFigures(cents)},
    ],
  };
}

export function buildSalesReport(cents: number, previousCents: number): SalesReport {
  return {
    interval_unit: 'day',
    current: buildPeriodSales(TODAY, cents),
    previous: buildPeriodSales(addDays(TODAY, -2), previousCents),
    channels: [
      {channel: 'web', current: buildFigures(cents), previous: buildFigures(previousCents)},
    ],
  };
}

const TAKINGS: Takings = {
  payment_count: 3,
  taken_cents: 9000,
  refund_count: 1,
  refunded_cents: 500,
  net_cents: 8500,
};

export const DAY_CLOSE: DayClose = {
  period: buildPeriod(TODAY),
  takings: TAKINGS,
  methods: [{method: 'card', takings: TAKINGS}],
  members: [{member_id: null, name: null, takings: TAKINGS}],
  cash: {direct_cents: 0, handed_in_cents: 3900, hand_in_difference_cents: -100, till_cents: 3900},
  drivers: [{member_id: 'driver-id', name: 'Van driver', cash_in_hand_cents: 4000}],
  unpaid: {
    same_day: {order_count: 2, amount_due_cents: 1200},
    earlier: {order_count: 1, amount_due_cents: 700},
  },
};
