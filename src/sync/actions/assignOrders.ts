import {v4 as createUuid} from 'uuid';

import {toApiError, type ApiError} from '../../services/apiError';
import {getTimestamp} from '../../services/clock';
import type {AppThunk} from '../../store';
import {sendDirectCall} from '../engine/sendChanges';
import type {SyncContext} from '../engine/syncContext';
import {requireSyncEngine} from '../lifecycle';
import {
  getOrderBase,
  selectHasIndeterminateChanges,
  selectHasUnconfirmedChanges,
  selectIsPending,
  type OrderBase,
} from '../selectors/queueSelectors';
import {selectIsOnline} from '../selectors/statusSelectors';
import {recordsReceived} from '../state/recordsSlice';

export interface AssignmentResult {
  orderId: string;
  /** Absent when the order was assigned. */
  error?: ApiError;
}

const OFFLINE_ERROR: ApiError = {
  code: 'assign_needs_connection',
  message: 'order.assign cannot be queued offline',
};

async function assignOrder(
  context: SyncContext,
  {orderId, version, depends_on_change_id}: OrderBase & {orderId: string},
  driverMemberId: string,
): Promise<ApiError | undefined> {
  const {order, error} = await sendDirectCall(context, `/orders/${orderId}/assign`, {
    change_id: createUuid(),
    created_at: getTimestamp(context.clock),
    depends_on_change_id,
    payload: {version, driver_member_id: driverMemberId},
  });
  const state = context.getState();
  // The order may contain a pending change whose result has not arrived; the next pull merges it.
  if (order && !selectIsPending(state, orderId) && !selectHasIndeterminateChanges(state)) {
    context.dispatch(recordsReceived({orders: [order]}));
  }
  return error;
}

/** Online only. Pushes the queue, then assigns each order as the user saw it. */
export function assignOrders(
  orderIds: string[],
  driverMemberId: string,
): AppThunk<Promise<AssignmentResult[]>> {
  return async (_dispatch, getState, services) => {
    const {context, syncNow, requestSync} = requireSyncEngine(services);
    const orders = orderIds.map(orderId => ({orderId, ...getOrderBase(getState(), orderId)}));
    // Once a request has no answer, the remaining orders fail with it instead of each timing out.
    let failure = selectIsOnline(getState()) ? null : OFFLINE_ERROR;
    if (!failure && selectHasUnconfirmedChanges(getState())) {
      failure = await syncNow();
    }
    const results: AssignmentResult[] = [];
    for (const order of orders) {
      try {
        const error =
          failure ?? (await context.lockNetwork(() => assignOrder(context, order, driverMemberId)));
        results.push({orderId: order.orderId, error});
      } catch (error) {
        failure = toApiError(error);
        results.push({orderId: order.orderId, error: failure});
      }
    }
    requestSync();
    return results;
  };
}
