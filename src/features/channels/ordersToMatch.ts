import {generatedApi, type OrdersToMatch} from '../../services/generatedApi';
import type {AppThunk} from '../../store';

/** Caches the list that every matching call returns. */
export function storeOrdersToMatch(list: OrdersToMatch): AppThunk {
  return dispatch => {
    dispatch(
      generatedApi.util.upsertQueryEntries([
        {endpointName: 'getOrdersToMatch', arg: undefined, value: list},
        {
          endpointName: 'countOrdersToMatch',
          arg: undefined,
          value: {order_count: list.order_count},
        },
      ]),
    );
  };
}
