import {useMemo} from 'react';
import {getDayStart, type Order} from '../../domain';
import {useAppSelector} from '../../store';
import {useFormatter} from '../business/useFormatter';
import {filterByStatus, selectCompletedDeliveries, selectOpenDeliveries} from './dispatchSelectors';

export const DELIVERY_STATUSES = [
  'packed',
  'assigned',
  'out_for_delivery',
  'delivered',
  'failed',
] as const;

export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];
export type DeliveryColumns = Record<DeliveryStatus, Order[]>;

/** `orders` are sorted latest first, so the older ones in the cache are never visited. */
function takeOrdersClosedSince(orders: Order[], start: string): Order[] {
  const olderIndex = orders.findIndex(order => (order.closed_at ?? '') < start);
  return olderIndex === -1 ? orders : orders.slice(0, olderIndex);
}

/**
 * Groups open deliveries, and those delivered today, by status. Overdue and due orders come first,
 * and those due on a later day last. `driverId` does not filter `packed`, which has no driver yet.
 */
export function useDeliveryColumns(driverId: string | null = null): DeliveryColumns {
  const openOrders = useAppSelector(selectOpenDeliveries);
  const completedOrders = useAppSelector(selectCompletedDeliveries);
  const {today, utcOffsets} = useFormatter();

  return useMemo(() => {
    const todayStart = getDayStart(today, utcOffsets);
    const matchesDriver = (order: Order) =>
      driverId === null || order.driver_member_id === driverId;
    const isDueLater = (order: Order) => (order.due_date ?? today) > today;
    const orders = [
      ...openOrders.filter(order => !isDueLater(order)),
      ...openOrders.filter(isDueLater),
    ];
    const driverOrders = orders.filter(matchesDriver);
    return {
      packed: filterByStatus(orders, 'packed'),
      assigned: filterByStatus(driverOrders, 'assigned'),
      out_for_delivery: filterByStatus(driverOrders, 'out_for_delivery'),
      delivered: takeOrdersClosedSince(completedOrders, todayStart).filter(matchesDriver),
      failed: filterByStatus(driverOrders, 'failed'),
    };
  }, [openOrders, completedOrders, driverId, today, utcOffsets]);
}
