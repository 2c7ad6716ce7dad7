import {
  addDays,
  getDayStart,
  isClosedStatus,
  sumBy,
  type Order,
  type OrderLine,
  type OrderStatus,
} from '../../domain';
import type {BusinessCalendar} from './orderFilter';

/** Must not exceed CLOSED_RECORD_RETENTION_DAYS, beyond which the cache lacks closed orders. */
const TREND_DAY_COUNT = 7;

export interface DayTotals {
  salesCents: number;
  orderCount: number;
}

export function countUnits(lines: readonly Pick<OrderLine, 'qty'>[]): number {
  return sumBy(lines, line => line.qty);
}

/** Counts every open order whatever its date, and the orders closed today. */
export function countOrdersByStatus(
  orders: Order[],
  {today, utcOffsets}: BusinessCalendar,
): Partial<Record<OrderStatus, number>> {
  const todayStart = getDayStart(today, utcOffsets);
  const counts: Partial<Record<OrderStatus, number>> = {};
  for (const {status, closed_at} of orders) {
    if (!isClosedStatus(status) || (closed_at ?? '') >= todayStart) {
      counts[status] = (counts[status] ?? 0) + 1;
    }
  }
  return counts;
}

/** Totals the orders created on each recent day, oldest first and ending with today. */
export function computeDailyTotals(
  orders: Order[],
  {today, utcOffsets}: BusinessCalendar,
): DayTotals[] {
  const days = Array.from({length: TREND_DAY_COUNT}, (_, age) => ({
    start: getDayStart(addDays(today, -age), utcOffsets),
    totals: {salesCents: 0, orderCount: 0},
  }));
  for (const order of orders) {
    const day = days.find(({start}) => order.created_at >= start);
    if (day) {
      day.totals.salesCents += order.sales_cents;
      day.totals.orderCount += 1;
    }
  }
  return days.map(day => day.totals).reverse();
}
