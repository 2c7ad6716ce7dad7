import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {
  CheckboxRow,
  createValidator,
  FormMoneyField,
  RowGroup,
  SegmentedControl,
  Text,
  useToast,
} from '../../components';
import {formatOrderNumber} from '../../domain';
import {useFormatter} from '../../features/business/useFormatter';
import {selectOrderCashHolder} from '../../features/payments/cashSelectors';
import {
  buildEnteredRefund,
  createPaymentSchema,
  createPaymentValues,
  type PaymentValues,
} from '../../features/payments/paymentValues';
import {useAppSelector} from '../../store';
import {useQueueChange} from '../../sync/hooks';
import {FormSheet} from '../components/forms/FormSheet';
import type {OrderSheetProps} from '../components/orders/useSheetAction';
import {METHOD_OPTIONS} from '../components/payments/PaymentFields';

export function RefundSheet({order, onClose}: OrderSheetProps): ReactElement {
  const queueChange = useQueueChange();
  const showToast = useToast();
  const {currency, formatMoney} = useFormatter();
  const {amount_due_cents, paid_cents, payments} = order;
  const holder = useAppSelector(state => selectOrderCashHolder(state, order));
  const form = useFormik<PaymentValues>({
    initialValues: {
      ...createPaymentValues(amount_due_cents < 0 ? -amount_due_cents : paid_cents, currency),
      method: payments.at(-1)?.method ?? 'cash',
    },
    validate(values) {
      const maxCents =
        holder && values.method === 'cash' && values.cashHolderId
          ? Math.min(paid_cents, holder.cash_in_hand_cents)
          : paid_cents;
      return createValidator<PaymentValues>(createPaymentSchema(currency, maxCents))(values);
    },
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
      <Text color="muted">Packrun records the refund. It doesn't send any money.</Text>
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
      {holder && form.values.method === 'cash' && (
        <RowGroup>
          <CheckboxRow
            title={`Take it off ${holder.name}'s cash in hand`}
            subtitle="For cash that was recorded twice, or that the driver gave back"
            isChecked={form.values.cashHolderId !== null}
            onPress={() =>
              form.setFieldValue('cashHolderId', form.values.cashHolderId ? null : holder.id)
            }
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}
