import {useState, type ReactElement} from 'react';
import {Button, GroupedRow, List, RowGroup, Sheet} from '../../../components';
import {sumByProduct, type Order, type OrderLine} from '../../../domain';
import {formatCount} from '../../../formatting';
import {OrderLineRow} from './OrderLineRow';
import {OrderTotals} from './OrderTotals';

/** Further lines open in a virtualised sheet, which keeps the totals and timeline within reach. */
const VISIBLE_LINE_COUNT = 8;

export function OrderLinesCard({order}: {order: Order}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {lines, status} = order;
  const requiredQtys = sumByProduct(status === 'new' ? lines : [], line => line.qty);
  const lineCount = formatCount(lines.length, 'line');

  const getRowProps = (line: OrderLine) => ({
    line,
    requiredQty: requiredQtys.get(line.product_id) ?? 0,
    showsPackedQty: status === 'packing',
  });

  return (
    <>
      <RowGroup>
        {lines.slice(0, VISIBLE_LINE_COUNT).map(line => (
          <OrderLineRow key={line.id} {...getRowProps(line)} />
        ))}
        {lines.length > VISIBLE_LINE_COUNT && (
          <Button
            label={`Show all ${lineCount}`}
            variant="link"
            size="small"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <OrderTotals order={order} />
      </RowGroup>
      <Sheet
        isOpen={isSheetOpen}
        title={lineCount}
        layout="fixed"
        onClose={() => setIsSheetOpen(false)}>
        <List
          data={lines}
          keyExtractor={line => line.id}
          renderItem={({item, index}) => (
            <GroupedRow isFirst={index === 0} isLast={index === lines.length - 1}>
              <OrderLineRow {...getRowProps(item)} />
            </GroupedRow>
          )}
        />
      </Sheet>
    </>
  );
}
