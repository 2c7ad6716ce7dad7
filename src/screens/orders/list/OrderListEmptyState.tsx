import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {EmptyState, ErrorState, SkeletonList} from '../../../components';
import {usePermission} from '../../../features/business/usePermission';
import type {HistoryStatus} from '../../../features/requests/pagination';
import {useAppSelector} from '../../../store';
import {selectCurrentRole} from '../../../sync';
import {spacing} from '../../../theme';

interface OrderListEmptyStateProps {
  isFiltered: boolean;
  historyStatus: HistoryStatus;
  onRetry: () => void;
  onClearFilter: () => void;
  /** Undefined for a role that cannot create orders. */
  onCreateOrder: (() => void) | undefined;
}

export function OrderListEmptyState(props: OrderListEmptyStateProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyContent {...props} />
    </ScrollView>
  );
}

function EmptyContent({
  isFiltered,
  historyStatus,
  onRetry,
  onClearFilter,
  onCreateOrder,
}: OrderListEmptyStateProps): ReactElement {
  const navigation = useNavigation();
  const canImport = usePermission('data.import');
  const isDriver = useAppSelector(selectCurrentRole) === 'driver';
  if (historyStatus === 'loading') {
    return <SkeletonList rowCount={4} />;
  }
  if (historyStatus === 'failed') {
    return (
      <ErrorState
        title="Older orders didn't load"
        message="There are no recent orders to show."
        onRetry={onRetry}
      />
    );
  }
  if (isFiltered) {
    const message =
      historyStatus === 'offline'
        ? "You're offline, so only recent orders were searched."
        : 'Try another name, number or filter.';
    return (
      <EmptyState
        icon="text-search"
        title="No matching orders"
        message={message}
        secondaryAction={{label: 'Show all orders', onPress: onClearFilter}}
      />
    );
  }
  if (onCreateOrder) {
    const openImport = () => navigation.navigate('Import', {kind: 'orders'});
    return (
      <EmptyState
        icon="receipt-text-plus-outline"
        title="No orders yet – create one"
        message="Orders from your shop, phone and website appear here for the whole team."
        action={{label: 'New order', icon: 'plus', onPress: onCreateOrder}}
        secondaryAction={canImport ? {label: 'Import orders', onPress: openImport} : undefined}
      />
    );
  }
  const message = isDriver
    ? 'Orders appear here when they are assigned to you.'
    : 'Orders appear here as soon as your team takes them.';
  return <EmptyState icon="receipt-text-outline" title="No orders yet" message={message} />;
}

const styles = StyleSheet.create({content: {flexGrow: 1, padding: spacing.lg}});
