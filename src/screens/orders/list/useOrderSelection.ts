import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useBackHandler} from '../../../components';
import type {Order} from '../../../domain';

export interface OrderSelection {
  isActive: boolean;
  ids: ReadonlySet<string> | undefined;
  /** The selected orders that are still listed, so an action never touches a hidden one. */
  orders: Order[];
  isAllSelected: boolean;
  start: () => void;
  stop: () => void;
  toggle: (order: Order) => void;
  toggleAll: () => void;
}

export function useOrderSelection(listedOrders: Order[]): OrderSelection {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const isFocused = useIsFocused();
  const isActive = ids !== undefined;
  const orders = ids ? listedOrders.filter(order => ids.has(order.id)) : [];
  const isAllSelected = orders.length > 0 && orders.length === listedOrders.length;
  const stopSelecting = () => setIds(undefined);

  useBackHandler(isActive && isFocused, stopSelecting);

  const toggleOrder = useCallback(({id}: Order) => {
    setIds(currentIds => {
      const nextIds = new Set(currentIds);
      return nextIds.delete(id) ? nextIds : nextIds.add(id);
    });
  }, []);

  return {
    isActive,
    ids,
    orders,
    isAllSelected,
    start: () => setIds(new Set()),
    stop: stopSelecting,
    toggle: toggleOrder,
    toggleAll: () => setIds(new Set(isAllSelected ? [] : listedOrders.map(order => order.id))),
  };
}
