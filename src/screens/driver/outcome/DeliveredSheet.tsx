import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {Banner, createValidator, Text, useToast} from '../../../components';
import {formatOrderNumber} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {
  completeDelivery,
  deductRefusedUnits,
  type DeliveryValues,
} from '../../../features/delivery/completeDelivery';
import {createPaymentSchema, createPaymentValues} from '../../../features/payments/paymentValues';
import {joinDetails, STATUS_LABELS} from '../../../formatting';
import {useFeedback} from '../../../scanning';
import {useAppDispatch} from '../../../store';
import {useErrorToast} from '../../../sync/hooks';
import {FormSheet} from '../../components/FormSheet';
import {useFrozenValue} from '../../components/useFrozenValue';
import type {OrderSheetProps} from '../../components/useSheetAction';
import {AmountToCollect} from '../../payments/AmountToCollect';
import {PaymentFields} from '../../payments/PaymentFields';
import {ProofFields} from '../proof/ProofFields';
import {RefusedItemsField} from './RefusedItemsField';

const NO_PROOF = {recipientName: '', photoBase64: null, signaturePath: null};

export function DeliveredSheet({order, onClose}: OrderSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const playFeedback = useFeedback();
  const {currency} = useFormatter();
  const number = formatOrderNumber(order);

  const form = useFormik<DeliveryValues>({
    initialValues: {
      ...createPaymentValues(order.amount_due_cents, currency),
      cashHolderId: order.driver_member_id,
      refusedQtyByLineId: {},
      ...NO_PROOF,
    },
    validate: values =>
      deductRefusedUnits(order, values.refusedQtyByLineId).amount_due_cents > 0
        ? createValidator<DeliveryValues>(createPaymentSchema(currency))(values)
        : {},
    async onSubmit(values) {
      try {
        await dispatch(completeDelivery(order, values));
        playFeedback('success');
        showToast(
          order.status === 'out_for_delivery'
            ? `${number} delivered`
            : `Details saved on ${number}`,
        );
        onClose();
      } catch (error) {
        showError(error);
      }
    },
  });
  const shownOrder = useFrozenValue(order, form.isSubmitting);
  const payableOrder = deductRefusedUnits(shownOrder, form.values.refusedQtyByLineId);
  const hasChangedElsewhere = shownOrder.status !== 'out_for_delivery';

  return (
    <FormSheet
      title={`Deliver ${number}`}
      form={form}
      submitLabel={hasChangedElsewhere ? 'Save details' : 'Mark delivered'}
      onClose={onClose}>
      <Text color="muted" numberOfLines={2}>
        {joinDetails(order.customer_name, order.address)}
      </Text>
      {hasChangedElsewhere && (
        <Banner
          tone="warning"
          message={`Marked ${STATUS_LABELS[order.status]} on another device. You can still save the proof and payment.`}
        />
      )}
      <RefusedItemsField order={shownOrder} />
      <AmountToCollect order={payableOrder} />
      {payableOrder.amount_due_cents > 0 && <PaymentFields order={payableOrder} isOptional />}
      <ProofFields />
    </FormSheet>
  );
}
