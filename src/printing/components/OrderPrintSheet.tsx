import {useMemo, useState, type ReactElement} from 'react';
import {
  Banner,
  createOptions,
  SegmentedControl,
  Sheet,
  type SheetControlProps,
} from '../../components';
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

/** About one roll of paper. It also bounds the time to lay out the preview. */
const MAX_ORDER_COUNT = 200;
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
  const isOverLimit = orders.length > MAX_ORDER_COUNT;
  const request = useMemo(
    () => business && createOrderPrintRequest(type, isOpen && !isOverLimit ? orders : [], business),
    [business, isOpen, isOverLimit, orders, type],
  );

  if (isOverLimit) {
    return (
      <Sheet title="Print" isOpen={isOpen} onClose={onClose}>
        <Banner
          tone="warning"
          title="Too many orders"
          message={`Select up to ${MAX_ORDER_COUNT} orders to print at a time.`}
        />
      </Sheet>
    );
  }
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
