import {createSelector} from '@reduxjs/toolkit';
import {isActiveDriver, isDispatchedStatus, type Member, type Order} from '../../domain';
import {
  compareNewestFirst,
  compareText,
  createListSelector,
  selectMembers,
  selectOrderTable,
} from '../../sync';

export interface DriverLoad {
  driver: Member;
  assignedCount: number;
  outCount: number;
}

const MAX_DATE = '9999-12-31';

/** Deliveries from `packed` until they close: earliest due first, then undated, oldest first. */
export const selectOpenDeliveries = createListSelector(selectOrderTable, {
  filter: ({status, fulfilment_method}) =>
    isDispatchedStatus(status) || (status === 'packed' && fulfilment_method === 'delivery'),
  compare: (left, right) =>
    compareText(left.due_date ?? MAX_DATE, right.due_date ?? MAX_DATE) ||
    compareNewestFirst(right, left),
});

/** Latest delivered first. */
export const selectCompletedDeliveries = createListSelector(selectOrderTable, {
  filter: order => order.status === 'delivered' && order.fulfilment_method === 'delivery',
  compare: (left, right) => compareText(right.closed_at ?? '', left.closed_at ?? ''),
});

export const selectActiveDrivers = createSelector([selectMembers], members =>
  members.filter(isActiveDriver),
);

export const selectDriverLoads = createSelector(
  [selectActiveDrivers, selectOpenDeliveries],
  (drivers, orders) =>
    drivers.map((driver): DriverLoad => {
      const driverOrders = orders.filter(order => order.driver_member_id === driver.id);
      return {
        driver,
        assignedCount: filterByStatus(driverOrders, 'assigned').length,
        outCount: filterByStatus(driverOrders, 'out_for_delivery').length,
      };
    }),
);

export function filterByStatus(orders: Order[], status: Order['status']): Order[] {
  return orders.filter(order => order.status === status);
}
