import {useMemo, useState, type ReactElement} from 'react';
import {createOptions, SegmentedControl, type SheetControlProps} from '../../components';
import type {Order} from '../../domain';
import {useAppSelector} from '../../store';
import {selectBusiness} from '../../sync';
import {
  createOrderPrintRequest,
  ORDER_DOCUMENT_LABELS,
  ORDER_DOCUMENT_TYPES,
  type OrderDocumentType,
} from '../documents/orderDocuments';
import {PrintSheet} from './PrintSheet';

const DOCUMENT_OPTIONS = createOptions(ORDER_DOCUMENT_TYPES, ORDER_DOCUMENT_LABELS);

interface OrderPrintSheetProps extends SheetControlProps {
  orders: readonly Order[];
  initialType?: OrderDocumentType;
}

export function OrderPrintSheet({
  orders,
  initialType = 'label',
  isOpen,
  onClose,
}: OrderPrintSheetProps): ReactElement | null {
  const business = useAppSelector(selectBusiness);
  const [type, setType] = useState(initialType);
  const request = useMemo(
    () => business && createOrderPrintRequest(type, isOpen ? orders : [], business),
    [business, isOpen, orders, type],
  );

  if (!request) {
    return null;
  }
  return (
    <PrintSheet
      request={request}
      actionLabel={`Print ${orders.length === 1 ? type : request.title}`}
      isOpen={isOpen}
      onClose={onClose}>
      <SegmentedControl
        label="Document"
        options={DOCUMENT_OPTIONS}
        value={type}
        onChange={setType}
      />
    </PrintSheet>
  );
}
