import {matchesOrderLabel, type Order, type OrderLabel} from '../../domain';
import {generatedApi} from '../../services/generatedApi';
import type {AppThunk, RootState} from '../../store';
import {selectOrders} from '../../sync';

export function selectOrderByLabel(state: RootState, label: OrderLabel): Order | undefined {
  return selectOrders(state).find(order => matchesOrderLabel(order, label));
}

/** Looks in the cache, then in the server's history. `error` is set when that request failed. */
export function findOrderByLabel(
  label: OrderLabel,
  labelCode: string,
): AppThunk<Promise<{order?: Order; error?: unknown}>> {
  return async (dispatch, getState) => {
    const cachedOrder = selectOrderByLabel(getState(), label);
    if (cachedOrder) {
      return {order: cachedOrder};
    }
    const {data, error} = await dispatch(
      generatedApi.endpoints.listOrders.initiate(
        {search: labelCode},
        {subscribe: false, forceRefetch: true},
      ),
    );
    return {order: data?.orders.find(order => matchesOrderLabel(order, label)), error};
  };
}
