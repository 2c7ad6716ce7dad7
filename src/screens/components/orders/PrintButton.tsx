import {useState, type ReactElement} from 'react';
import {Button} from '../../../components';
import type {Order} from '../../../domain';
import {OrderPrintSheet} from '../../../printing';

interface PrintButtonProps {
  label: string;
  orders: Order[];
  initialType: 'label' | 'receipt';
}

export function PrintButton({label, orders, initialType}: PrintButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={label}
        variant="secondary"
        disabledReason={orders.length === 0 ? 'Select orders' : null}
        fill
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OrderPrintSheet
          orders={orders}
          initialType={initialType}
          isOpen
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
