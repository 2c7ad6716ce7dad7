import {useCallback, useState} from 'react';
import {isAssignable, type Order} from '../../../domain';
import {selectOpenDeliveries} from '../../../features/dispatch/dispatchSelectors';
import {useAppSelector} from '../../../store';

export interface DispatchSelection {
  ids: ReadonlySet<string>;
  /** The selected orders that can still be assigned. A scan selects from any column. */
  orders: Order[];
  setSelected: (orderId: string, isSelected: boolean) => void;
  replace: (orderIds: string[]) => void;
}

export function useDispatchSelection(): DispatchSelection {
  const openOrders = useAppSelector(selectOpenDeliveries);
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());

  const setSelected = useCallback((orderId: string, isSelected: boolean) => {
    setIds(
      currentIds =>
        new Set(
          isSelected ? [...currentIds, orderId] : [...currentIds].filter(id => id !== orderId),
        ),
    );
  }, []);

  return {
    ids,
    orders: openOrders.filter(order => ids.has(order.id) && isAssignable(order)),
    setSelected,
    replace: orderIds => setIds(new Set(orderIds)),
  };
}
