import {isPackableStatus, type Order} from '../../domain';
import {compareNewestFirst, compareText, createListSelector, selectOrderTable} from '../../sync';

/** An order without a due date is due on the day that it was placed. */
function getDueDay(order: Order): string {
  return order.due_date ?? order.created_at.slice(0, 10);
}

/** Earliest due first, then oldest first. */
export const selectOrdersToPack = createListSelector(selectOrderTable, {
  filter: order => isPackableStatus(order.status),
  compare: (left, right) =>
    compareText(getDueDay(left), getDueDay(right)) || compareNewestFirst(right, left),
});
