import {FormikProvider} from 'formik';
import {useCallback, useRef, useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Banner, FormScrollView, GroupedRow, List, SectionHeader, Stack} from '../../../components';
import {canEditFulfilmentMethod, canEditLines, type Order} from '../../../domain';
import {
  computeRequiredQtys,
  replaceLine,
  type DraftLine,
} from '../../../features/orders/form/draftLines';
import {spacing} from '../../../theme';
import {AddProductControls} from './AddProductControls';
import {ChannelChips} from './ChannelChips';
import {CustomerSection} from './CustomerSection';
import {DraftLineRow} from './DraftLineRow';
import {ExtrasSection} from './ExtrasSection';
import {LinePriceSheet} from './LinePriceSheet';
import type {OrderEditorState} from './useOrderEditor';

/** The height of the Items heading and the search row, which stay visible above the first line. */
const ITEM_CONTROLS_HEIGHT = 108;

interface OrderEditorProps {
  editor: OrderEditorState;
  /** The order being edited; undefined for a new one. */
  savedOrder?: Order;
  banner?: ReactNode;
}

export function OrderEditor({editor, savedOrder, banner}: OrderEditorProps): ReactElement {
  const {form, lines, setLines, listRef} = editor;
  const [openLine, setOpenLine] = useState<DraftLine | null>(null);
  const status = savedOrder?.status ?? 'new';
  const areLinesEditable = canEditLines(status);
  const requiredQtys = useMemo(() => computeRequiredQtys(lines, savedOrder), [lines, savedOrder]);

  // A new line would otherwise appear below the customer's fields, out of view.
  const previousLineCount = useRef(lines.length);
  const revealAddedLines = () => {
    const list = listRef.current;
    if (list && lines.length > previousLineCount.current) {
      const offset = list.getFirstItemOffset() - ITEM_CONTROLS_HEIGHT;
      list.scrollToOffset({offset, animated: true});
    }
    previousLineCount.current = lines.length;
  };

  const changeLine = useCallback(
    (line: DraftLine) => setLines(current => replaceLine(current, line)),
    [setLines],
  );
  const removeLine = useCallback(
    (line: DraftLine) => setLines(current => current.filter(({id}) => id !== line.id)),
    [setLines],
  );

  return (
    <FormikProvider value={form}>
      <List
        ref={listRef}
        data={areLinesEditable ? lines : []}
        keyExtractor={line => line.id}
        renderScrollComponent={FormScrollView}
        onContentSizeChange={revealAddedLines}
        ListHeaderComponent={
          <Stack style={lines.length > 0 && areLinesEditable && styles.header}>
            {banner}
            <ChannelChips appliesDefaults={!savedOrder} />
            <CustomerSection canChangeMethod={canEditFulfilmentMethod(status)} />
            <SectionHeader title="Items" />
            {areLinesEditable ? (
              <AddProductControls lines={lines} setLines={setLines} />
            ) : (
              <Banner
                tone="neutral"
                icon="lock-outline"
                message="Items can't change once an order is packed."
              />
            )}
          </Stack>
        }
        renderItem={({item: line, index}) => (
          <GroupedRow isFirst={index === 0} isLast={index === lines.length - 1}>
            <DraftLineRow
              line={line}
              requiredQty={requiredQtys.get(line.product_id) ?? 0}
              onPress={setOpenLine}
              onChange={changeLine}
              onRemove={removeLine}
            />
          </GroupedRow>
        )}
        ListFooterComponent={<ExtrasSection />}
        ListFooterComponentStyle={styles.footer}
      />
      {openLine && (
        <LinePriceSheet
          line={openLine}
          onChange={changeLine}
          onRemove={removeLine}
          onClose={() => setOpenLine(null)}
        />
      )}
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.md},
  footer: {paddingTop: spacing.md},
});
