import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {ChipRow, Field, FormTextField, Text, useToast} from '../../../components';
import {formatOrderNumber, MAX_NAME_LENGTH, MAX_TEXT_LENGTH} from '../../../domain';
import {buildTransition} from '../../../features/orders/orderPayloads';
import {joinDetails} from '../../../formatting';
import {useQueueChange} from '../../../sync/hooks';
import {FormSheet} from '../../components/forms/FormSheet';
import type {OrderSheetProps} from '../../components/orders/useSheetAction';

const REASON_OPTIONS = [
  'Nobody home',
  'Wrong address',
  'Refused',
  "Couldn't pay",
  'Damaged',
  'Out of time',
].map(label => ({value: label, label}));

/** Leaves room in the reason for the listed option that precedes the details. */
const MAX_DETAILS_LENGTH = MAX_TEXT_LENGTH - MAX_NAME_LENGTH;

const INITIAL_VALUES = {option: '', details: ''};

function buildReason({option, details}: typeof INITIAL_VALUES): string {
  return joinDetails(option, details.trim());
}

export function FailedSheet({order, onClose}: OrderSheetProps): ReactElement {
  const queueChange = useQueueChange();
  const showToast = useToast();
  const number = formatOrderNumber(order);
  const form = useFormik({
    initialValues: INITIAL_VALUES,
    validate: values => (buildReason(values) ? {} : {option: 'Choose a reason, or type one'}),
    async onSubmit(values) {
      if (
        await queueChange({...buildTransition(order.id, 'failed'), reason: buildReason(values)})
      ) {
        showToast(`${number} marked as failed`);
        onClose();
      }
    },
  });

  return (
    <FormSheet
      title={`Couldn't deliver ${number}?`}
      form={form}
      submitLabel="Mark failed"
      isDestructive
      onClose={onClose}>
      <Text color="muted">
        The parcel goes back to the shop, to be sent out again or restocked.
      </Text>
      <Field label="Reason" error={form.submitCount > 0 ? form.errors.option : null}>
        <ChipRow
          label="Reason"
          options={REASON_OPTIONS}
          value={form.values.option}
          onChange={option =>
            form.setFieldValue('option', option === form.values.option ? '' : option)
          }
          wrap
        />
      </Field>
      <FormTextField
        name="details"
        label="Details or another reason"
        background="surface"
        maxLength={MAX_DETAILS_LENGTH}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
