import type {GetOrderApiResponse} from '../../services/generatedApi';
import type {AppThunk} from '../../store';
import {requireSyncEngine} from '../lifecycle';
import {recordsReceived} from '../state/recordsSlice';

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
