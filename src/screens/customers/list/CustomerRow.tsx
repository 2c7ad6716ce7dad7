import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Avatar, ListRow, Stack, Text, useIsCompactWidth} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import type {CustomerContact} from '../../../features/customers/cachedCustomers';
import {formatCount} from '../../../formatting';
import type {Customer} from '../../../services/generatedApi';

export function CustomerRow({customer}: {customer: Customer | CustomerContact}): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompactWidth();
  return (
    <ListRow
      title={customer.name}
      subtitle={customer.phone ?? 'No phone number'}
      leading={!isCompact && <Avatar name={customer.name} />}
      trailing={'spent_cents' in customer && <CustomerAmounts customer={customer} />}
      onPress={() => navigation.navigate('Customer', {contact: customer})}
    />
  );
}

function CustomerAmounts({
  customer: {spent_cents, owed_cents, order_count},
}: {
  customer: Customer;
}): ReactElement {
  const {formatMoney} = useFormatter();
  return (
    <Stack gap="xxs" align="flex-end">
      <Text variant="bodyStrong">{formatMoney(spent_cents)}</Text>
      {owed_cents > 0 ? (
        <Text variant="captionStrong" color="warning">
          Owes {formatMoney(owed_cents)}
        </Text>
      ) : (
        <Text variant="caption" color="muted">
          {formatCount(order_count, 'order')}
        </Text>
      )}
    </Stack>
  );
}
