import {MAX_BATCH_CHANGE_COUNT} from '../../domain';
import {convertToApiError, type ApiError} from '../../services/apiError';
import type {AssignOrdersApiArg, AssignOrdersApiResponse} from '../../services/generatedApi';
import type {AppThunk} from '../../store';
import type {SyncContext} from '../engine/syncContext';
import {requireSyncEngine} from '../lifecycle';
import {
  getOrderBase,
  selectHasIndeterminateChanges,
  selectHasUnconfirmedChanges,
  selectIsPending,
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

async function sendAssignments(
  context: SyncContext,
  body: AssignOrdersApiArg['body'],
): Promise<AssignmentResult[]> {
  const request = {url: '/assignments', method: 'POST', body};
  const {results} = await context.sendRequest<AssignOrdersApiResponse>(request);
  const state = context.getState();
  // An order may contain a pending change whose result has not arrived; the next pull merges it.
  if (!selectHasIndeterminateChanges(state)) {
    const orders = results
      .flatMap(result => result.order ?? [])
      .filter(order => !selectIsPending(state, order.id));
    context.dispatch(recordsReceived({orders}));
  }
  return results.map(({order_id, error}) => ({orderId: order_id, error}));
}

/** Online only. Pushes the queue, then assigns each order as the user saw it. */
export function assignOrders(
  orderIds: string[],
  driver_member_id: string,
): AppThunk<Promise<AssignmentResult[]>> {
  return async (_dispatch, getState, services) => {
    const {context, syncNow, requestSync} = requireSyncEngine(services);
    const orders = orderIds.map(order_id => ({order_id, ...getOrderBase(getState(), order_id)}));
    let failure = selectIsOnline(getState()) ? null : OFFLINE_ERROR;
    if (!failure && selectHasUnconfirmedChanges(getState())) {
      failure = await syncNow();
    }
    const results: AssignmentResult[] = [];
    for (let start = 0; !failure && start < orders.length; start += MAX_BATCH_CHANGE_COUNT) {
      const body = {driver_member_id, orders: orders.slice(start, start + MAX_BATCH_CHANGE_COUNT)};
      try {
        results.push(...(await context.lockNetwork(() => sendAssignments(context, body))));
      } catch (error) {
        failure = convertToApiError(error);
      }
    }
    requestSync();
    // The orders of a failed request, and those after it, share its error.
    return orderIds.map(
      (orderId, index) => results[index] ?? {orderId, error: failure ?? undefined},
    );
  };
}
