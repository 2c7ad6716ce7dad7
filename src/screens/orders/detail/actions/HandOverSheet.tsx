import {useState, type ReactElement} from 'react';
import {
  Banner,
  ConfirmSheet,
  createOptions,
  Field,
  SegmentedControl,
  TextField,
  useToast,
} from '../../../../components';
import {
  formatOrderNumber,
  MAX_CODE_LENGTH,
  type Order,
  type PaymentMethod,
} from '../../../../domain';
import {useFormatter} from '../../../../features/business/useFormatter';
import {usePermission} from '../../../../features/business/usePermission';
import {buildHandOver, IN_PERSON_PAYMENT_METHODS} from '../../../../features/orders/orderPayloads';
import {PAYMENT_METHOD_LABELS} from '../../../../formatting';
import {useOrderSubmission} from '../../components/useOrderSubmission';

const PAYMENT_OPTIONS = [
  {value: null, label: 'Later'},
  ...createOptions(IN_PERSON_PAYMENT_METHODS, PAYMENT_METHOD_LABELS),
];

interface HandOverSheetProps {
  order: Order;
  onClose: () => void;
}

export function HandOverSheet({order, onClose}: HandOverSheetProps): ReactElement {
  const showToast = useToast();
  const {submitOrder} = useOrderSubmission();
  const {formatMoney} = useFormatter();
  const canRecordPayment = usePermission('payments.record');
  const [trackingNumber, setTrackingNumber] = useState('');
  const [paymentMethod, setPaymentMethod] = useState<PaymentMethod | null>(null);
  const isCarrier = order.fulfilment_method === 'carrier';
  const isUnpaid = order.amount_due_cents > 0;

  const handOverOrder = () =>
    submitOrder({
      payloads: buildHandOver(order, {paymentMethod, trackingNumber}),
      onQueued: () => {
        showToast('Order handed over');
        onClose();
      },
    });

  return (
    <ConfirmSheet
      isOpen
      title={`Hand over ${formatOrderNumber(order)}`}
      message={
        isCarrier
          ? 'The order is complete once the carrier has the parcel.'
          : `The order is complete once ${order.customer_name} has it.`
      }
      confirmLabel="Hand over"
      onConfirm={handOverOrder}
      onClose={onClose}>
      {isUnpaid && (
        <Banner
          tone="warning"
          icon="cash"
          message={`${formatMoney(order.amount_due_cents)} is still due.`}
        />
      )}
      {isUnpaid && canRecordPayment && !isCarrier && (
        <Field label="Payment">
          <SegmentedControl
            label="Payment"
            options={PAYMENT_OPTIONS}
            value={paymentMethod}
            onChange={setPaymentMethod}
          />
        </Field>
      )}
      {isCarrier && (
        <TextField
          label="Tracking number (optional)"
          background="surface"
          value={trackingNumber}
          onChangeText={setTrackingNumber}
          maxLength={MAX_CODE_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </ConfirmSheet>
  );
}
