import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  EmptyState,
  GroupedRow,
  List,
  Row,
  Screen,
  SectionHeader,
} from '../../../components';
import {formatShelf} from '../../../features/catalogue/shelfOrder';
import {countUnits} from '../../../features/orders/unitCount';
import {selectNextPickListOrder} from '../../../features/packing/packingSelectors';
import {
  selectPickedUnitCount,
  selectPickItems,
  selectPickListOrders,
  type PickItem,
} from '../../../features/packing/pickList';
import {formatCount, joinDetails} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {useRefresh} from '../../../sync/hooks';
import {spacing} from '../../../theme';
import {ProgressHeader} from '../../components/ProgressHeader';
import {getStartPackingLabel, useStartPacking} from '../useStartPacking';
import {PickItemRow} from './PickItemRow';

function getShelfTitle({product}: PickItem): string {
  return formatShelf(product) ?? 'No shelf';
}

function isSameShelf(item: PickItem, other: PickItem | undefined): boolean {
  return (
    other !== undefined && getShelfTitle(item).toLowerCase() === getShelfTitle(other).toLowerCase()
  );
}

export function PickChecklist({onNewList}: {onNewList: () => void}): ReactElement {
  const refresh = useRefresh();
  const startPacking = useStartPacking();
  const orders = useAppSelector(selectPickListOrders);
  const items = useAppSelector(selectPickItems);
  const pickedCount = useAppSelector(selectPickedUnitCount);
  const nextOrder = useAppSelector(selectNextPickListOrder);
  const unitCount = countUnits(items);

  const renderItem = ({item, index}: {item: PickItem; index: number}) => {
    const isFirst = !isSameShelf(item, items[index - 1]);
    return (
      <>
        {isFirst && (
          <View style={[styles.shelf, index > 0 && styles.laterShelf]}>
            <SectionHeader title={getShelfTitle(item)} />
          </View>
        )}
        <GroupedRow isFirst={isFirst} isLast={!isSameShelf(item, items[index + 1])}>
          <PickItemRow item={item} />
        </GroupedRow>
      </>
    );
  };

  return (
    <Screen
      title="Pick list"
      layout="fixed"
      footer={
        <Row>
          <Button label="New list" variant="secondary" onPress={onNewList} />
          {nextOrder && (
            <Button
              label={getStartPackingLabel(nextOrder)}
              fill
              onPress={() => startPacking(nextOrder)}
            />
          )}
        </Row>
      }>
      {items.length === 0 ? (
        <EmptyState
          icon="check-all"
          tone="success"
          title="Nothing left to pick"
          message="Every item of these orders has been scanned."
        />
      ) : (
        <>
          <ProgressHeader
            title={joinDetails(
              formatCount(orders.length, 'order'),
              formatCount(items.length, 'product'),
            )}
            value={pickedCount}
            max={unitCount}
            suffix="picked"
          />
          <List
            data={items}
            keyExtractor={item => item.product.id}
            onRefresh={refresh}
            renderItem={renderItem}
            contentContainerStyle={styles.list}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingTop: 0},
  shelf: {paddingBottom: spacing.sm},
  laterShelf: {paddingTop: spacing.sm},
});
