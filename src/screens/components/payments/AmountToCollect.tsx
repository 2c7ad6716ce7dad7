import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, Row, Text} from '../../../components';
import type {Order} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {radius, spacing, useTheme} from '../../../theme';

export function AmountToCollect({order}: {order: Order}): ReactElement {
  const {tones} = useTheme();
  const {formatMoney} = useFormatter();
  const isDue = order.amount_due_cents > 0;
  const tone = isDue ? 'warning' : 'success';
  return (
    <Row accessible style={[styles.row, {backgroundColor: tones[tone].tint}]}>
      <Icon name={isDue ? 'cash' : 'check-circle-outline'} size={20} color={tone} />
      <Text variant="bodyStrong" color={tone} fill>
        {isDue ? 'To collect' : 'Nothing to collect'}
      </Text>
      {isDue && (
        <Text variant="subheading" color={tone}>
          {formatMoney(order.amount_due_cents)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 10, paddingHorizontal: spacing.md, borderRadius: radius.control},
});
