import type {OrderStatus} from '../../src/domain';
import {
  DELIVERY_CUSTOMERS,
  HANDOVER_CUSTOMERS,
  WALK_IN_CUSTOMERS,
  type DemoCustomer,
} from './demoCustomers';

export const MS_PER_MINUTE = 60_000;
const OPENING_HOUR = 9;
const PAST_ORDER_INTERVAL_MINUTES = 38;
const RECENT_ORDER_INTERVAL_MINUTES = 13;

const ORDER_COUNTS_BY_PAST_DAY = [9, 10, 8, 10, 11, 9, 10, 9, 10, 10, 12, 10, 13];
/** The last orders of yesterday, which are the first of RECENT_ORDERS. */
const OVERNIGHT_ORDER_COUNT = 7;
// Every second order is a counter sale, which takes the fewest changes to create.
const PAST_CUSTOMER_GROUPS = [
  DELIVERY_CUSTOMERS,
  HANDOVER_CUSTOMERS,
  DELIVERY_CUSTOMERS,
  DELIVERY_CUSTOMERS,
].flatMap(customers => [customers, WALK_IN_CUSTOMERS]);
const CANCELLATION_INTERVAL = 19;

// Oldest first.
const RECENT_ORDERS: [OrderStatus, DemoCustomer[]][] = [
  ['delivered', DELIVERY_CUSTOMERS],
  ['delivered', DELIVERY_CUSTOMERS],
  ['failed', DELIVERY_CUSTOMERS],
  ['out_for_delivery', DELIVERY_CUSTOMERS],
  ['out_for_delivery', DELIVERY_CUSTOMERS],
  ['out_for_delivery', DELIVERY_CUSTOMERS],
  ['cancelled', HANDOVER_CUSTOMERS],
  ['delivered', WALK_IN_CUSTOMERS],
  ['assigned', DELIVERY_CUSTOMERS],
  ['assigned', DELIVERY_CUSTOMERS],
  ['packed', HANDOVER_CUSTOMERS],
  ['packed', DELIVERY_CUSTOMERS],
  ['packed', DELIVERY_CUSTOMERS],
  ['delivered', WALK_IN_CUSTOMERS],
  ['packing', DELIVERY_CUSTOMERS],
  ['confirmed', DELIVERY_CUSTOMERS],
  ['confirmed', HANDOVER_CUSTOMERS],
  ['confirmed', DELIVERY_CUSTOMERS],
  ['new', DELIVERY_CUSTOMERS],
  ['new', HANDOVER_CUSTOMERS],
  ['new', DELIVERY_CUSTOMERS],
];

export interface ScheduledOrder {
  status: OrderStatus;
  customers: DemoCustomer[];
  createdAt: Date;
  /** The time from which the order's status changes are dated. */
  startedAt: Date;
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length]!;
}

export function getPastTime(daysAgo: number, minutesAfterOpening = 0): Date {
  const time = new Date();
  time.setDate(time.getDate() - daysAgo);
  time.setHours(OPENING_HOUR, minutesAfterOpening);
  return time;
}

/** Lists two weeks of closed orders and a few hours of orders in every status, oldest first. */
export function listScheduledOrders(): ScheduledOrder[] {
  const pastTimes = ORDER_COUNTS_BY_PAST_DAY.flatMap((orderCount, dayIndex) => {
    const daysAgo = ORDER_COUNTS_BY_PAST_DAY.length - dayIndex;
    return Array.from({length: orderCount}, (_, index) =>
      getPastTime(daysAgo, dayIndex + index * PAST_ORDER_INTERVAL_MINUTES),
    );
  });
  const overnightTimes = pastTimes.slice(-OVERNIGHT_ORDER_COUNT);
  const closedOrderTimes = pastTimes.slice(0, -OVERNIGHT_ORDER_COUNT);
  const pastOrders = closedOrderTimes.map((createdAt, index): ScheduledOrder => ({
    status: (index + 1) % CANCELLATION_INTERVAL === 0 ? 'cancelled' : 'delivered',
    customers: getCyclicItem(PAST_CUSTOMER_GROUPS, index),
    createdAt,
    startedAt: createdAt,
  }));
  const recentOrders = RECENT_ORDERS.map(([status, customers], index) => {
    const minutesAgo = (RECENT_ORDERS.length - index) * RECENT_ORDER_INTERVAL_MINUTES;
    const startedAt = new Date(Date.now() - minutesAgo * MS_PER_MINUTE);
    return {status, customers, createdAt: overnightTimes[index] ?? startedAt, startedAt};
  });
  return [...pastOrders, ...recentOrders];
}
