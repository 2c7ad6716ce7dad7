import type {ApiError} from '../../services/apiError';
import type {GetOrderApiResponse} from '../../services/generatedApi';
import type {AppThunk} from '../../store';
import {requireSyncEngine} from '../lifecycle';
import {recordsReceived} from '../state/recordsSlice';

/** Pushes and pulls at once. Resolves to the error that stopped it, or null. */
export function syncNow(): AppThunk<Promise<ApiError | null>> {
  return async (_dispatch, _getState, {sync}) => sync?.engine?.syncNow() ?? null;
}

/** Adds an order from the server's history to the cache, so that changes can be queued on it. */
export function loadOrder(orderId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, services) => {
    const {sendRequest, dispatch} = requireSyncEngine(services).context;
    const {order} = await sendRequest<GetOrderApiResponse>({
      url: `/orders/${encodeURIComponent(orderId)}`,
    });
    dispatch(recordsReceived({orders: [order]}));
  };
}
