import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {createValidator, FormMoneyField, SegmentedControl, Text, useToast} from '../../components';
import {formatOrderNumber} from '../../domain';
import {useFormatter} from '../../features/business/useFormatter';
import {
  buildEnteredRefund,
  createPaymentSchema,
  createPaymentValues,
  type PaymentValues,
} from '../../features/payments/paymentValues';
import {useQueueChange} from '../../sync/hooks';
import {FormSheet} from '../components/FormSheet';
import type {OrderSheetProps} from '../components/useSheetAction';
import {METHOD_OPTIONS} from './PaymentFields';

export function RefundSheet({order, onClose}: OrderSheetProps): ReactElement {
  const queueChange = useQueueChange();
  const showToast = useToast();
  const {currency, formatMoney} = useFormatter();
  const {amount_due_cents, paid_cents, payments} = order;
  const form = useFormik<PaymentValues>({
    initialValues: {
      ...createPaymentValues(amount_due_cents < 0 ? -amount_due_cents : paid_cents, currency),
      method: payments.at(-1)?.method ?? 'cash',
    },
    validate: createValidator(createPaymentSchema(currency, paid_cents)),
    async onSubmit(values) {
      if (await queueChange(buildEnteredRefund(order, values))) {
        showToast('Refund recorded');
        onClose();
      }
    },
  });

  return (
    <FormSheet
      title={`Refund for ${formatOrderNumber(order)}`}
      form={form}
      submitLabel="Save refund"
      isDestructive
      onClose={onClose}>
      <Text color="muted">Give the money back first. Packrun only keeps the record.</Text>
      <SegmentedControl
        label="Refund method"
        options={METHOD_OPTIONS}
        value={form.values.method}
        onChange={method => form.setFieldValue('method', method)}
      />
      <FormMoneyField
        name="amount"
        label="Amount refunded"
        background="surface"
        currency={currency}
        hint={`The customer has paid ${formatMoney(paid_cents)}`}
        selectTextOnFocus
      />
    </FormSheet>
  );
}
