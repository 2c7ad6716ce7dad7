import {useCallback, useEffect, useState} from 'react';

import type {Order} from '../../domain';
import {convertToApiError, type ApiError} from '../../services/apiError';
import {useAppDispatch, useAppSelector} from '../../store';
import {loadOrder} from '../actions/loadOrder';
import {selectOrderById} from '../selectors/recordSelectors';

/** The order is loading while both `order` and `error` are undefined. */
interface OrderQuery {
  order: Order | undefined;
  error: ApiError | undefined;
  retry(): Promise<void>;
}

/** Returns an order from the cache, and loads it into the cache when it is older than that. */
export function useOrder(orderId: string): OrderQuery {
  const dispatch = useAppDispatch();
  const order = useAppSelector(state => selectOrderById(state, orderId));
  const [error, setError] = useState<ApiError>();
  const isCached = order !== undefined;

  const fetchOrder = useCallback(async () => {
    setError(undefined);
    await dispatch(loadOrder(orderId)).catch(thrown => setError(convertToApiError(thrown)));
  }, [dispatch, orderId]);

  useEffect(() => {
    if (!isCached) {
      void fetchOrder();
    }
  }, [isCached, fetchOrder]);

  return {order, error: isCached ? undefined : error, retry: fetchOrder};
}
