import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ChipRow, IconButton, Row, SearchField, Stack, type Option} from '../../../components';
import {
  isClosedStatus,
  isDispatchedStatus,
  ORDER_STATUSES,
  type OrderStatus,
} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {usePermission} from '../../../features/business/usePermission';
import type {OrderFilter} from '../../../features/orders/orderFilter';
import {useStatusCounts} from '../../../features/orders/useStatusCounts';
import {STATUS_LABELS} from '../../../formatting';
import {spacing} from '../../../theme';
import {ActiveFilterSummary, listFilterLabels} from './ActiveFilterSummary';
import {OrderFilterSheet} from './OrderFilterSheet';

const DRIVER_STATUSES = ORDER_STATUSES.filter(
  status => isDispatchedStatus(status) || isClosedStatus(status),
);

interface OrderFilterBarProps {
  filter: OrderFilter;
  onChange: (filter: OrderFilter) => void;
}

export function OrderFilterBar({filter, onChange}: OrderFilterBarProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const statuses = usePermission('orders.read_all') ? ORDER_STATUSES : DRIVER_STATUSES;
  const counts = useStatusCounts();
  const filterLabels = listFilterLabels(filter, useFormatter().today);

  // The phone holds only recent closed orders, so it has no count for those statuses.
  const statusOptions: Option<OrderStatus | undefined>[] = statuses.map(status => ({
    value: status,
    label: STATUS_LABELS[status],
    count:
      isClosedStatus(status) || filterLabels.length > 0 || filter.search
        ? undefined
        : counts[status],
  }));

  const clearSheetFilters = () => onChange({search: filter.search, status: filter.status});

  return (
    <Stack gap="sm" style={styles.bar}>
      <Row>
        <SearchField
          placeholder="Number, name or phone"
          value={filter.search ?? ''}
          onChangeText={search => onChange({...filter, search: search || undefined})}
          fill
        />
        <IconButton
          icon="tune-variant"
          label="Filters"
          variant="outlined"
          badgeCount={filterLabels.length}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <ChipRow
        label="Status"
        options={[{value: undefined, label: 'All'}, ...statusOptions]}
        value={filter.status}
        onChange={status => onChange({...filter, status, isClosedToday: false})}
      />
      {filterLabels.length > 0 && (
        <ActiveFilterSummary labels={filterLabels} onClear={clearSheetFilters} />
      )}
      <OrderFilterSheet
        isOpen={isSheetOpen}
        filter={filter}
        onChange={onChange}
        onClear={clearSheetFilters}
        onClose={() => setIsSheetOpen(false)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {paddingTop: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
