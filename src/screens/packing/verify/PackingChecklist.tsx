import type {FlashListRef} from '@shopify/flash-list';
import {memo, useImperativeHandle, useRef, type Ref} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import {GroupedRow, List} from '../../../components';
import {selectLinesByShelf} from '../../../features/packing/packingSelectors';
import {useAppSelector} from '../../../store';
import {useRefresh} from '../../../sync/hooks';
import {ChecklistNotices} from './ChecklistNotices';
import {PackingLineRow} from './PackingLineRow';

/** The viewport position to which a scanned row is scrolled, from 0 (top) to 1 (bottom). */
const SCANNED_ROW_POSITION = 0.3;

export interface ChecklistHandle {
  scrollToLine: (lineId: string) => void;
}

interface PackingChecklistProps {
  orderId: string;
  onEditLine: (lineId: string) => void;
  ref: Ref<ChecklistHandle>;
}

/** A packed row keeps its index, so that no touch target moves between two taps. */
export const PackingChecklist = memo(({orderId, onEditLine, ref}: PackingChecklistProps) => {
  const refresh = useRefresh();
  const listRef = useRef<FlashListRef<string>>(null);
  const lineIds = useAppSelector(
    state => selectLinesByShelf(state, orderId).map(line => line.id),
    shallowEqual,
  );

  useImperativeHandle(ref, () => ({
    scrollToLine: lineId =>
      listRef.current?.scrollToItem({
        item: lineId,
        viewPosition: SCANNED_ROW_POSITION,
        animated: true,
      }),
  }));

  return (
    <List
      ref={listRef}
      data={lineIds}
      keyExtractor={lineId => lineId}
      onRefresh={refresh}
      renderItem={({item: lineId, index}) => (
        <GroupedRow isFirst={index === 0} isLast={index === lineIds.length - 1}>
          <PackingLineRow orderId={orderId} lineId={lineId} onEdit={onEditLine} />
        </GroupedRow>
      )}
      ListHeaderComponent={<ChecklistNotices orderId={orderId} />}
      contentContainerStyle={styles.list}
    />
  );
});

const styles = StyleSheet.create({list: {paddingTop: 0}});
