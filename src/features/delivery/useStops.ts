import {useMemo} from 'react';
import type {Order} from '../../domain';
import {useAppDispatch, useAppSelector} from '../../store';
import {setStopSequence} from './stopSequenceSlice';

export interface Stops {
  stops: Order[];
  moveStop: (orderId: string, toIndex: number) => void;
}

/** Sorts `loadedOrders` into the driver's sequence. Orders that are not in it yet come last. */
export function useStops(loadedOrders: Order[]): Stops {
  const dispatch = useAppDispatch();
  const orderIds = useAppSelector(state => state.stopSequence.orderIds);

  const stops = useMemo(() => {
    const indexesById = new Map(orderIds.map((id, index) => [id, index]));
    const getIndex = (order: Order) => indexesById.get(order.id) ?? orderIds.length;
    return [...loadedOrders].sort((left, right) => getIndex(left) - getIndex(right));
  }, [loadedOrders, orderIds]);

  const moveStop = (orderId: string, toIndex: number) => {
    const nextIds = stops.map(stop => stop.id).filter(id => id !== orderId);
    nextIds.splice(toIndex, 0, orderId);
    dispatch(setStopSequence(nextIds));
  };

  return {stops, moveStop};
}
