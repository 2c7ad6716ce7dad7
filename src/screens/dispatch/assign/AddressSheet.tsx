import {useFormik} from 'formik';
import Joi from 'joi';
import type {ReactElement} from 'react';
import {Button, createValidator, FormTextField, Text} from '../../../components';
import {MAX_TEXT_LENGTH} from '../../../domain';
import {useCustomerLinks} from '../../../features/customers/useCustomerLinks';
import {formatOrderName} from '../../../formatting';
import {useQueueChange} from '../../../sync/hooks';
import {FormSheet} from '../../components/forms/FormSheet';
import type {OrderSheetProps} from '../../components/orders/useSheetAction';

const ADDRESS_SCHEMA = Joi.object({
  address: Joi.string().trim().messages({'string.empty': 'Enter the delivery address'}),
});

export function AddressSheet({
  order,
  onSaved,
  onClose,
}: OrderSheetProps & {onSaved?: () => void}): ReactElement {
  const queueChange = useQueueChange();
  const {callCustomer} = useCustomerLinks();
  const {customer_phone} = order;
  const form = useFormik({
    initialValues: {address: ''},
    validate: createValidator<{address: string}>(ADDRESS_SCHEMA),
    async onSubmit({address}) {
      if (await queueChange({type: 'order.update', order_id: order.id, address: address.trim()})) {
        onSaved?.();
      }
    },
  });

  return (
    <FormSheet title="Add an address" form={form} submitLabel="Save address" onClose={onClose}>
      <Text color="muted">{formatOrderName(order)}</Text>
      <FormTextField
        name="address"
        label="Address"
        background="surface"
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="words"
        multiline
      />
      {customer_phone ? (
        <Button
          label={`Call ${customer_phone}`}
          icon="phone-outline"
          variant="secondary"
          size="small"
          onPress={() => callCustomer(customer_phone)}
        />
      ) : null}
    </FormSheet>
  );
}
