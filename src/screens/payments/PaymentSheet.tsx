import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {createValidator, useToast} from '../../components';
import {formatOrderNumber} from '../../domain';
import {useFormatter} from '../../features/business/useFormatter';
import {
  buildEnteredPayment,
  createPaymentSchema,
  createPaymentValues,
  type PaymentValues,
} from '../../features/payments/paymentValues';
import {useQueueChange} from '../../sync/hooks';
import {FormSheet} from '../components/forms/FormSheet';
import type {OrderSheetProps} from '../components/orders/useSheetAction';
import {AmountToCollect} from '../components/payments/AmountToCollect';
import {PaymentFields} from '../components/payments/PaymentFields';
import {useFrozenValue} from '../components/useFrozenValue';

export function PaymentSheet({order, onClose}: OrderSheetProps): ReactElement {
  const queueChange = useQueueChange();
  const showToast = useToast();
  const {currency} = useFormatter();
  const form = useFormik<PaymentValues>({
    initialValues: createPaymentValues(order.amount_due_cents, currency),
    validate: createValidator(createPaymentSchema(currency)),
    async onSubmit(values, {setFieldError}) {
      if (order.amount_due_cents <= 0) {
        setFieldError('amount', 'This order has just been paid on another device');
      } else if (await queueChange(buildEnteredPayment(order, values))) {
        showToast('Payment recorded');
        onClose();
      }
    },
  });
  const shownOrder = useFrozenValue(order, form.isSubmitting);

  return (
    <FormSheet
      title={`Payment for ${formatOrderNumber(order)}`}
      form={form}
      submitLabel="Save payment"
      onClose={onClose}>
      <AmountToCollect order={shownOrder} />
      <PaymentFields order={shownOrder} />
    </FormSheet>
  );
}
