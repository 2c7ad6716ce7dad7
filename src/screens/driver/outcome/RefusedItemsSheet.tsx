import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  GroupedRow,
  List,
  ListRow,
  Sheet,
  Stepper,
  Text,
  type SheetControlProps,
} from '../../../components';
import type {Order, OrderLine} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {countRefusedUnits} from '../../../features/delivery/completeDelivery';
import {countUnits} from '../../../features/orders/unitCount';
import type {QtyByLineId} from '../../../features/returns/returnDraft';
import {formatNumber} from '../../../formatting';
import {spacing} from '../../../theme';
import {AmountToCollect} from '../../components/payments/AmountToCollect';

interface RefusedItemsSheetProps extends SheetControlProps {
  order: Order;
  value: QtyByLineId;
  onChange: (value: QtyByLineId) => void;
}

export function RefusedItemsSheet({
  order,
  value,
  onChange,
  ...sheetProps
}: RefusedItemsSheetProps): ReactElement {
  const {formatMoney} = useFormatter();
  // At least one unit stays delivered: a parcel that is refused whole is a failed delivery.
  const refusableCount = countUnits(order.lines) - countRefusedUnits(value) - 1;

  const renderStepper = ({id, name, qty}: OrderLine) => {
    const refusedQty = value[id] ?? 0;
    return (
      <Stepper
        label={`Refused ${name}`}
        value={refusedQty}
        max={Math.min(qty, refusedQty + refusableCount)}
        onChange={nextQty => onChange({...value, [id]: nextQty})}
      />
    );
  };

  return (
    <Sheet
      {...sheetProps}
      title="Refused items"
      layout="fixed"
      footer={
        <>
          <AmountToCollect order={order} />
          <Button label="Done" onPress={sheetProps.onClose} />
        </>
      }>
      <List
        data={order.lines}
        keyExtractor={line => line.id}
        renderItem={({item: line, index}) => (
          <GroupedRow isFirst={index === 0} isLast={index === order.lines.length - 1}>
            <ListRow
              title={line.name}
              subtitle={`${formatNumber(line.qty)} × ${formatMoney(line.unit_price_cents)}`}
              control={renderStepper(line)}
            />
          </GroupedRow>
        )}
        ListHeaderComponent={
          <Text color="muted" style={styles.hint}>
            Count what you are taking back. If it is the whole parcel, choose Failed instead.
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({hint: {paddingBottom: spacing.md}});
