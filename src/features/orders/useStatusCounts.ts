import type {OrderStatus} from '../../domain';
import {useAppSelector} from '../../store';
import {selectOrderTable} from '../../sync';
import {useFormatter} from '../business/useFormatter';
import {countOrdersByStatus} from './orderStatistics';

export function useStatusCounts(): Partial<Record<OrderStatus, number>> {
  const calendar = useFormatter();
  return useAppSelector(state => countOrdersByStatus(selectOrderTable(state), calendar));
}
