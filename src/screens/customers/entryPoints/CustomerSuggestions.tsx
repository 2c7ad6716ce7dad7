import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {Avatar, Icon, Stack, Text, Touchable} from '../../../components';
import type {CustomerContact} from '../../../features/customers/cachedCustomers';
import {useCustomerSuggestions} from '../../../features/customers/useCustomerSuggestions';
import type {OrderFormValues} from '../../../features/orders/form/orderFormValues';
import {joinDetails} from '../../../formatting';
import {createStyles, radius, spacing} from '../../../theme';

export type CustomerFieldName = 'customer_name' | 'customer_phone';

function isFilledIn({name, phone, address}: CustomerContact, values: OrderFormValues): boolean {
  return (
    values.customer_name === name &&
    values.customer_phone === (phone ?? '') &&
    values.address === (address ?? '')
  );
}

/** Earlier customers that match one field of the order form. Choosing one fills in their details. */
export function CustomerSuggestions({
  fieldName,
}: {
  fieldName: CustomerFieldName;
}): ReactElement | null {
  const styles = useStyles();
  const {values, setValues} = useFormikContext<OrderFormValues>();
  const suggestions = useCustomerSuggestions(values[fieldName]);
  if (suggestions.length === 0 || suggestions.some(contact => isFilledIn(contact, values))) {
    return null;
  }

  const fillDetails = ({name, phone, address}: CustomerContact) => {
    setValues({
      ...values,
      customer_name: name,
      customer_phone: phone ?? '',
      address: address ?? '',
    });
    Keyboard.dismiss();
  };

  return (
    <Stack gap="none" style={styles.list}>
      {suggestions.map(contact => {
        const details = joinDetails(contact.phone, contact.address) || 'No phone or address';
        return (
          <Touchable
            key={contact.customer_key}
            aria-label={`Use ${contact.name}, ${details}`}
            onPress={() => fillDetails(contact)}
            style={styles.row}>
            <Avatar name={contact.name} size={32} />
            <Stack gap="none" fill>
              <Text variant="bodyStrong" numberOfLines={1}>
                {contact.name}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {details}
              </Text>
            </Stack>
            <Icon name="arrow-top-left" size={20} color="muted" />
          </Touchable>
        );
      })}
    </Stack>
  );
}

const useStyles = createStyles(({colors}) => ({
  list: {
    marginTop: -spacing.xs,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
}));
