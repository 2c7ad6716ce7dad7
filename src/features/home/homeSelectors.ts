import {isLowStock, isPackableStatus, type Order} from '../../domain';
import {
  compareByName,
  compareNewestFirst,
  compareText,
  createListSelector,
  selectOrderTable,
  selectProductTable,
} from '../../sync';

/** Lowest stock first. */
export const selectLowStockProducts = createListSelector(selectProductTable, {
  filter: isLowStock,
  compare: (left, right) => left.stock - right.stock || compareByName(left, right),
});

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
