import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Card, CheckMark, IconButton, Row, Touchable} from '../../../components';
import {formatOrderNumber, isAssignable, type Order} from '../../../domain';
import {spacing} from '../../../theme';
import {OutcomeButtons} from '../../driver/outcome/OutcomeButtons';
import type {OpenOutcomeSheet} from '../../driver/outcome/useOutcomeSheet';
import {AddAddressButton} from '../assign/AddAddressButton';
import {DeliverySummary} from './DeliverySummary';

interface DispatchCardProps {
  order: Order;
  isSelected: boolean;
  onSelect: (orderId: string, isSelected: boolean) => void;
  onOutcome: OpenOutcomeSheet;
}

export const DispatchCard = memo(({order, isSelected, onSelect, onOutcome}: DispatchCardProps) => {
  const navigation = useNavigation();
  const isSelectable = isAssignable(order);
  const openOrder = () => navigation.navigate('OrderDetail', {orderId: order.id});

  return (
    <Card isSelected={isSelectable && isSelected}>
      <Row gap="none" style={styles.row}>
        <Touchable
          role={isSelectable ? 'checkbox' : 'button'}
          aria-checked={isSelectable ? isSelected : undefined}
          onPress={isSelectable ? () => onSelect(order.id, !isSelected) : openOrder}
          style={styles.target}>
          {isSelectable && <CheckMark isChecked={isSelected} />}
          <DeliverySummary order={order} />
        </Touchable>
        <IconButton
          icon="chevron-right"
          label={`Open order ${formatOrderNumber(order)}`}
          onPress={openOrder}
        />
      </Row>
      {isSelectable && !order.address && (
        <AddAddressButton order={order} label="Add an address to assign" />
      )}
      {order.status === 'out_for_delivery' && (
        <OutcomeButtons order={order} size="small" onOutcome={onOutcome} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  // The chevron's touch target overlaps the card's padding.
  row: {marginRight: -spacing.md},
  target: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
