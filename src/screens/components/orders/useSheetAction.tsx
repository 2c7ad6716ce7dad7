import {useState, type ComponentType} from 'react';
import type {Order} from '../../../domain';
import type {OrderAction} from './orderAction';

export interface OrderSheetProps {
  order: Order;
  onClose: () => void;
}

interface SheetActionOptions extends Omit<OrderAction, 'onPress' | 'sheet'> {
  isAvailable: boolean;
  Sheet: ComponentType<OrderSheetProps>;
}

/** An Order detail action that opens a sheet. A change from another phone does not close the sheet. */
export function useSheetAction(
  order: Order,
  {isAvailable, Sheet, ...action}: SheetActionOptions,
): OrderAction | null {
  // The action bar keys each sheet by its label, so the label is frozen while the sheet is open.
  const [openLabel, setOpenLabel] = useState<string | null>(null);
  if (!isAvailable && openLabel === null) {
    return null;
  }
  return {
    ...action,
    label: openLabel ?? action.label,
    onPress: () => setOpenLabel(action.label),
    sheet: openLabel !== null && <Sheet order={order} onClose={() => setOpenLabel(null)} />,
  };
}
