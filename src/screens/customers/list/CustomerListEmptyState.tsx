import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {EmptyState, ErrorState, SkeletonList} from '../../../components';
import type {CustomerList, CustomerSort} from '../../../features/customers/useCustomerList';

interface CustomerListEmptyStateProps {
  list: CustomerList;
  search: string;
  sort: CustomerSort;
}

export function CustomerListEmptyState({
  list: {historyStatus, refetch},
  search,
  sort,
}: CustomerListEmptyStateProps): ReactElement {
  const navigation = useNavigation();
  if (historyStatus === 'loading') {
    return <SkeletonList />;
  }
  if (historyStatus === 'failed') {
    return (
      <ErrorState
        title="Customers didn't load"
        message="Check your connection."
        onRetry={refetch}
      />
    );
  }
  if (search.trim()) {
    return (
      <EmptyState
        icon="account-search-outline"
        title="No matching customers"
        message="Try another name or phone number."
      />
    );
  }
  if (historyStatus === 'offline') {
    return <EmptyState icon="cloud-off-outline" tone="neutral" title="No recent customers" />;
  }
  if (sort === 'owed') {
    return (
      <EmptyState
        icon="cash-check"
        tone="success"
        title="Nobody owes you"
        message="Every customer has paid in full."
      />
    );
  }
  return (
    <EmptyState
      icon="account-heart-outline"
      title="No customers yet"
      message="Each name or phone number on an order becomes a customer here."
      action={{label: 'New order', icon: 'plus', onPress: () => navigation.navigate('OrderForm')}}
    />
  );
}
