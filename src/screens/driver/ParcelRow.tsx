import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListRow, Row, Text, useTextScale, type ListRowProps} from '../../components';
import type {Order} from '../../domain';
import {useFormatter} from '../../features/business/useFormatter';
import {formatOrderName} from '../../formatting';
import {AlertTag} from '../components/orders/AlertTag';
import {DueTag} from '../components/orders/DueTag';

interface ParcelRowProps extends Pick<ListRowProps, 'leading' | 'control' | 'hasChevron'> {
  order: Order;
}

/** One of a driver's orders. Pressing it opens the order. */
export function ParcelRow({order, ...rowProps}: ParcelRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      title={formatOrderName(order)}
      subtitle={
        order.status === 'failed' ? order.events.at(-1)?.reason : <StopDetails order={order} />
      }
      onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}
    />
  );
}

function StopDetails({order}: {order: Order}): ReactElement {
  const {scaleLineCount} = useTextScale();
  const {formatMoney} = useFormatter();
  return (
    <>
      <Text variant="caption" color="muted" numberOfLines={scaleLineCount(2)}>
        {order.address}
      </Text>
      {order.status === 'out_for_delivery' && order.amount_due_cents > 0 && (
        <Text variant="captionStrong" color="warning">
          Collect {formatMoney(order.amount_due_cents)}
        </Text>
      )}
      {(order.alert !== null || order.due_date !== null) && (
        <Row gap="xs" wrap>
          <AlertTag order={order} />
          <DueTag order={order} />
        </Row>
      )}
    </>
  );
}
