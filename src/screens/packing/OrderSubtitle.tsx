import type {ReactElement} from 'react';
import {Row, Text} from '../../components';
import {formatOrderNumber, type Order} from '../../domain';
import {formatUnitCount} from '../../features/orders/unitCount';
import {joinDetails} from '../../formatting';
import {DueTag} from '../components/orders/DueTag';

/** The second line of a row for an order that is waiting to be packed. */
export function OrderSubtitle({order}: {order: Order}): ReactElement {
  return (
    <Row wrap>
      <Text variant="caption" color="muted">
        {joinDetails(
          formatOrderNumber(order),
          formatUnitCount(order.lines),
          order.status === 'packing' && 'Started',
        )}
      </Text>
      <DueTag order={order} />
    </Row>
  );
}
