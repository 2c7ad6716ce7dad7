import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  CardSeparator,
  EmptyState,
  List,
  SectionHeader,
  STATUS_APPEARANCE,
} from '../../../components';
import type {Order} from '../../../domain';
import type {DeliveryStatus} from '../../../features/dispatch/useDeliveryColumns';
import {formatNumber} from '../../../formatting';
import {useRefresh} from '../../../sync/hooks';
import {spacing} from '../../../theme';
import type {OpenOutcomeSheet} from '../../driver/outcome/useOutcomeSheet';
import {COLUMNS} from './columns';
import {DispatchCard} from './DispatchCard';
import type {DispatchSelection} from './useDispatchSelection';

interface ColumnListProps {
  status: DeliveryStatus;
  orders: Order[];
  selection: DispatchSelection;
  onOutcome: OpenOutcomeSheet;
}

export function ColumnList({status, orders, selection, onOutcome}: ColumnListProps): ReactElement {
  const refresh = useRefresh();
  const {isSelectable, countSuffix, emptyTitle, emptyMessage} = COLUMNS[status];
  const selectAction = orders.every(order => selection.ids.has(order.id))
    ? {label: 'Select none', onPress: () => selection.replace([])}
    : {label: 'Select all', onPress: () => selection.replace(orders.map(order => order.id))};

  return (
    <List
      data={orders}
      keyExtractor={order => order.id}
      renderItem={({item: order}) => (
        <DispatchCard
          order={order}
          isSelected={selection.ids.has(order.id)}
          onSelect={selection.setSelected}
          onOutcome={onOutcome}
        />
      )}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={
        orders.length > 0 ? (
          <SectionHeader
            title={`${formatNumber(orders.length)} ${countSuffix}`}
            action={isSelectable ? selectAction : undefined}
          />
        ) : null
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyState
          icon={STATUS_APPEARANCE[status].icon}
          title={emptyTitle}
          message={emptyMessage}
        />
      }
      contentContainerStyle={styles.content}
      onRefresh={refresh}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingTop: spacing.sm},
  header: {paddingBottom: spacing.md},
});
