import {
  addDays,
  getDayStart,
  getOrderSearchText,
  matchesOrderSearch,
  parseOrderSearch,
  type Order,
  type OrderChannel,
  type OrderStatus,
  type UtcOffset,
} from '../../domain';
import {memoizeByRecord} from '../../sync';

export interface OrderFilter {
  search?: string;
  status?: OrderStatus;
  channel?: OrderChannel;
  /** The first and last day of creation, inclusive, as YYYY-MM-DD in the business's time zone. */
  fromDay?: string;
  toDay?: string;
  isUnpaid?: boolean;
  isClosedToday?: boolean;
}

export interface BusinessCalendar {
  today: string;
  utcOffsets: UtcOffset[];
}

export const getCachedSearchText = memoizeByRecord<Order, string>(getOrderSearchText);

export function isFilterEmpty(filter: OrderFilter): boolean {
  return !Object.values(filter).some(Boolean);
}

export function filterOrders(
  orders: Order[],
  filter: OrderFilter,
  {today, utcOffsets}: BusinessCalendar,
): Order[] {
  if (isFilterEmpty(filter)) {
    return orders;
  }
  const {status, channel, isUnpaid, fromDay, toDay} = filter;
  const from = fromDay && getDayStart(fromDay, utcOffsets);
  const to = toDay && getDayStart(addDays(toDay, 1), utcOffsets);
  const closedFrom = filter.isClosedToday && getDayStart(today, utcOffsets);
  const search = filter.search && parseOrderSearch(filter.search);
  return orders.filter(
    order =>
      (!status || order.status === status) &&
      (!channel || order.channel === channel) &&
      (!isUnpaid || order.amount_due_cents > 0) &&
      (!from || order.created_at >= from) &&
      (!to || order.created_at < to) &&
      (!closedFrom || (order.closed_at ?? '') >= closedFrom) &&
      (!search || matchesOrderSearch(order, getCachedSearchText(order), search)),
  );
}
