import {canTransition, type Order, type OrderStatus} from '../../domain';
import {useAppSelector} from '../../store';
import {selectCurrentRole} from '../../sync';

export function useCanTransition(order: Order, toStatus: OrderStatus): boolean {
  return canTransition(useAppSelector(selectCurrentRole), order, toStatus);
}
