import {useState} from 'react';
import {isCounterSale, type Order} from '../../../../domain';
import {OrderPrintSheet} from '../../../../printing';
import type {OrderAction} from '../../../components/orders/orderAction';

export function usePrintAction(order: Order): OrderAction {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return {
    label: 'Print',
    icon: 'printer-outline',
    placement: 'secondary',
    onPress: () => setIsSheetOpen(true),
    sheet: (
      <OrderPrintSheet
        orders={[order]}
        initialType={isCounterSale(order) ? 'receipt' : 'label'}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    ),
  };
}
