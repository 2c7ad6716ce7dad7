import type {Order} from '../../domain';
import {getErrorText} from '../../services/errorText';
import type {AppThunk} from '../../store';
import {compareNewestFirst, queueChange} from '../../sync';
import {buildTransition} from './orderPayloads';

export const MAX_BULK_CONFIRM_COUNT = 200;

export interface BulkConfirmResult {
  confirmedCount: number;
  failures: {order: Order; reason: string}[];
}

/** Confirms each order on its own, oldest first, so that limited stock goes to the earliest. */
export function confirmOrders(orders: Order[]): AppThunk<Promise<BulkConfirmResult>> {
  return async dispatch => {
    const failures: BulkConfirmResult['failures'] = [];
    for (const order of [...orders].sort(compareNewestFirst).reverse()) {
      try {
        await dispatch(queueChange(buildTransition(order.id, 'confirmed')));
      } catch (error) {
        failures.push({order, reason: getErrorText(error)});
      }
    }
    return {confirmedCount: orders.length - failures.length, failures};
  };
}
