import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {Banner, createValidator, Text, useToast} from '../../../components';
import {formatOrderNumber, type Order} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {
  completeDelivery,
  deductRefusedUnits,
  type DeliveryValues,
} from '../../../features/delivery/completeDelivery';
import {createPaymentSchema, createPaymentValues} from '../../../features/payments/paymentValues';
import {joinDetails, STATUS_LABELS} from '../../../formatting';
import {useFeedback} from '../../../scanning';
import {useAppDispatch, useAppSelector} from '../../../store';
import {selectOrderById} from '../../../sync';
import {useErrorToast} from '../../../sync/hooks';
import {FormSheet} from '../../components/forms/FormSheet';
import type {OrderSheetProps} from '../../components/orders/useSheetAction';
import {AmountToCollect} from '../../components/payments/AmountToCollect';
import {PaymentFields} from '../../components/payments/PaymentFields';
import {useFrozenValue} from '../../components/useFrozenValue';
import {ProofFields} from '../proof/ProofFields';
import {RefusedItemsField} from './RefusedItemsField';

const NO_PROOF = {recipientName: '', photoBase64: null, signaturePath: null};

/** Returns undefined while the order can still be marked delivered. */
function describeConflict(cachedOrder: Order | undefined): string | undefined {
  if (!cachedOrder) {
    return 'This order was given to another driver';
  }
  return cachedOrder.status === 'out_for_delivery'
    ? undefined
    : `Marked ${STATUS_LABELS[cachedOrder.status]} on another device`;
}

export function DeliveredSheet({order, onClose}: OrderSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const playFeedback = useFeedback();
  const {currency} = useFormatter();
  const conflict = useAppSelector(state => describeConflict(selectOrderById(state, order.id)));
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
        showToast(conflict ? `Details saved on ${number}` : `${number} delivered`);
        onClose();
      } catch (error) {
        showError(error);
      }
    },
  });
  const shownOrder = useFrozenValue(order, form.isSubmitting);
  const shownConflict = useFrozenValue(conflict, form.isSubmitting);
  const payableOrder = deductRefusedUnits(shownOrder, form.values.refusedQtyByLineId);

  return (
    <FormSheet
      title={`Deliver ${number}`}
      form={form}
      submitLabel={shownConflict ? 'Save details' : 'Mark delivered'}
      onClose={onClose}>
      <Text color="muted" numberOfLines={2}>
        {joinDetails(order.customer_name, order.address)}
      </Text>
      {shownConflict !== undefined && (
        <Banner
          tone="warning"
          message={`${shownConflict}. You can still save the proof and payment.`}
        />
      )}
      <RefusedItemsField order={shownOrder} />
      <AmountToCollect order={payableOrder} />
      {payableOrder.amount_due_cents > 0 && <PaymentFields order={payableOrder} isOptional />}
      <ProofFields />
    </FormSheet>
  );
}
