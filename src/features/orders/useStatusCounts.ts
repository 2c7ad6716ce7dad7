import {useMemo} from 'react';
import type {OrderStatus} from '../../domain';
import {useAppSelector} from '../../store';
import {selectOrders} from '../../sync';
import {useFormatter} from '../business/useFormatter';
import {countOrdersByStatus} from './orderStatistics';

export function useStatusCounts(): Partial<Record<OrderStatus, number>> {
  const {today, utcOffsets} = useFormatter();
  const orders = useAppSelector(selectOrders);
  return useMemo(
    () => countOrdersByStatus(orders, {today, utcOffsets}),
    [orders, today, utcOffsets],
  );
}
