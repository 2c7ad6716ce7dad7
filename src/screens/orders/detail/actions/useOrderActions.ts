import type {Order} from '../../../../domain';
import {usePackAction} from '../../../packing/entryPoints/usePackAction';
import type {OrderAction} from './orderAction';
import {useCancelAction} from './useCancelAction';
import {useConfirmAction} from './useConfirmAction';
import {useEditAction} from './useEditAction';
import {useHandOverAction} from './useHandOverAction';
import {usePrintAction} from './usePrintAction';

/** In order of priority. Each hook returns null when the role or the order rules its action out. */
export function useOrderActions(order: Order): OrderAction[] {
  return [
    useConfirmAction(order),
    useHandOverAction(order),
    usePackAction(order),
    usePrintAction(order),
    useEditAction(order),
    useCancelAction(order),
  ].filter(action => action !== null);
}
