import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {
  addDays,
  getDayStart,
  isClosedStatus,
  type Order,
  type OrderStatus,
  type UtcOffset,
} from '../../domain';
import {createSumSelector, type RecordTable} from '../../sync';
import type {BusinessCalendar} from './orderFilter';

/** Must not exceed CLOSED_RECORD_RETENTION_DAYS, beyond which the cache lacks closed orders. */
const TREND_DAY_COUNT = 7;

interface DayTotals {
  salesCents: number;
  orderCount: number;
}

const selectTable = (orders: RecordTable<Order>) => orders;

const getStatusCountsSelector = lruMemoize((today: string, utcOffsets: UtcOffset[]) => {
  const todayStart = getDayStart(today, utcOffsets);
  const getCountedStatus = ({status, closed_at}: Order) =>
    !isClosedStatus(status) || (closed_at ?? '') >= todayStart ? status : undefined;
  return createSumSelector(selectTable, getCountedStatus, () => 1);
});

const getDailyTotalsSelector = lruMemoize((today: string, utcOffsets: UtcOffset[]) => {
  const dayStarts = Array.from({length: TREND_DAY_COUNT}, (_, age) =>
    getDayStart(addDays(today, -age), utcOffsets),
  );
  const findDayStart = (order: Order) => dayStarts.find(start => order.created_at >= start);
  return createSelector(
    [
      createSumSelector(selectTable, findDayStart, order => order.sales_cents),
      createSumSelector(selectTable, findDayStart, () => 1),
    ],
    (sales, counts) =>
      dayStarts
        .map(start => ({salesCents: sales[start] ?? 0, orderCount: counts[start] ?? 0}))
        .reverse(),
  );
});

/** Counts every open order whatever its date, and the orders closed today. Memoised. */
export function countOrdersByStatus(
  orders: RecordTable<Order>,
  {today, utcOffsets}: BusinessCalendar,
): Partial<Record<OrderStatus, number>> {
  return getStatusCountsSelector(today, utcOffsets)(orders);
}

/** Totals the orders created on each recent day, oldest first and ending with today. Memoised. */
export function computeDailyTotals(
  orders: RecordTable<Order>,
  {today, utcOffsets}: BusinessCalendar,
): DayTotals[] {
  return getDailyTotalsSelector(today, utcOffsets)(orders);
}
