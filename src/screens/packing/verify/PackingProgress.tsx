import type {ReactElement} from 'react';
import {countUnits} from '../../../features/orders/unitCount';
import {countPackedUnits} from '../../../features/packing/packingProgress';
import {useAppSelector} from '../../../store';
import {selectOrderById} from '../../../sync';
import {ProgressHeader} from '../../components/ProgressHeader';

export function PackingProgress({orderId}: {orderId: string}): ReactElement | null {
  const order = useAppSelector(state => selectOrderById(state, orderId));
  if (!order) {
    return null;
  }
  return (
    <ProgressHeader
      title={order.customer_name}
      value={countPackedUnits(order.lines)}
      max={countUnits(order.lines)}
      suffix="packed"
    />
  );
}
