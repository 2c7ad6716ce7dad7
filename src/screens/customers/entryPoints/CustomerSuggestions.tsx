import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {Avatar, Icon, Stack, Text, Touchable} from '../../../components';
import type {CustomerContact} from '../../../features/customers/cachedCustomers';
import {useCustomerSuggestions} from '../../../features/customers/useCustomerSuggestions';
import type {OrderFormValues} from '../../../features/orders/form/orderFormValues';
import {joinDetails} from '../../../formatting';
import {createStyles, radius, spacing} from '../../../theme';

export type CustomerFieldName = 'customer_name' | 'customer_phone';

interface CustomerSuggestionsProps {
  fieldName: CustomerFieldName;
  onSelect: (contact: CustomerContact) => void;
}

function isFilledIn({name, phone, address}: CustomerContact, values: OrderFormValues): boolean {
  return (
    values.customer_name === name &&
    (phone === null || values.customer_phone === phone) &&
    (address === null || values.address === address)
  );
}

/** Lists the earlier customers that match one field of the order form. */
export function CustomerSuggestions({
  fieldName,
  onSelect,
}: CustomerSuggestionsProps): ReactElement | null {
  const styles = useStyles();
  const {values} = useFormikContext<OrderFormValues>();
  const matches = useCustomerSuggestions(values[fieldName]);
  const suggestions = matches.filter(contact => !isFilledIn(contact, values));
  if (suggestions.length === 0) {
    return null;
  }

  return (
    <Stack gap="none" style={styles.list}>
      {suggestions.map(contact => {
        const details = joinDetails(contact.phone, contact.address) || 'No phone or address';
        return (
          <Touchable
            key={contact.customer_key}
            aria-label={`Use ${contact.name}, ${details}`}
            onPress={() => onSelect(contact)}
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
