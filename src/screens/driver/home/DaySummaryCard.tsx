import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Card, ProgressBar, Row, Text, useIsCompactWidth} from '../../../components';
import {sumBy} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import type {DeliveryColumns} from '../../../features/dispatch/useDeliveryColumns';
import {formatNumber} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectCurrentMember} from '../../../sync';

export function DaySummaryCard({columns}: {columns: DeliveryColumns}): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompactWidth();
  const {formatMoney} = useFormatter();
  const cashCents = useAppSelector(state => selectCurrentMember(state)?.cash_in_hand_cents ?? 0);
  const deliveredCount = columns.delivered.length;
  const orderCount = sumBy(Object.values(columns), orders => orders.length);
  const progressText = `${formatNumber(deliveredCount)} of ${formatNumber(orderCount)} delivered`;

  return (
    <Card gap="sm" onPress={() => navigation.navigate('Cash')}>
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="subheading">{orderCount > 0 ? progressText : 'Today'}</Text>
        <Row>
          <Text variant="caption" color="muted">
            {isCompact ? 'Cash' : 'Cash in hand'}
          </Text>
          <Text variant="bodyStrong">{formatMoney(cashCents)}</Text>
        </Row>
      </Row>
      {orderCount > 0 && (
        <ProgressBar value={deliveredCount} max={orderCount} label={progressText} />
      )}
    </Card>
  );
}
