import type {ReactElement} from 'react';
import {Icon, PendingTag, Row, Stack, Tag, Text, useTextScale} from '../../../components';
import {formatOrderNumber, type Order} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {joinDetails, STATUS_LABELS} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectIsPending, selectMemberById} from '../../../sync';
import {AlertTag} from '../../components/orders/AlertTag';
import {DueTag} from '../../components/orders/DueTag';

export function DeliverySummary({order}: {order: Order}): ReactElement {
  const {formatMoney, formatRelativeTime} = useFormatter();
  const {scaleLineCount} = useTextScale();
  const isPending = useAppSelector(state => selectIsPending(state, order.id));
  const driver = useAppSelector(state => selectMemberById(state, order.driver_member_id));
  const latestEvent = order.events.at(-1);
  const eventLabel =
    order.status === 'out_for_delivery' ? 'Picked up' : STATUS_LABELS[order.status];

  return (
    <Stack gap="sm" fill>
      <Stack gap="xxs">
        <Text variant="overline" color="muted" numberOfLines={scaleLineCount(1)}>
          {joinDetails(
            formatOrderNumber(order),
            latestEvent && `${eventLabel} ${formatRelativeTime(latestEvent.at)}`,
          )}
        </Text>
        <Text variant="subheading" numberOfLines={scaleLineCount(2)}>
          {order.customer_name}
        </Text>
        {order.address ? (
          <Row gap="xs" align="flex-start">
            <Icon name="map-marker-outline" size={17} color="muted" />
            <Text variant="caption" color="muted" numberOfLines={scaleLineCount(2)} fill>
              {order.address}
            </Text>
          </Row>
        ) : null}
        {order.status === 'failed' && (
          <Row gap="xs" align="flex-start">
            <Icon name="alert-circle-outline" size={17} color="danger" />
            <Text variant="captionStrong" color="danger" numberOfLines={scaleLineCount(2)} fill>
              {latestEvent?.reason}
            </Text>
          </Row>
        )}
      </Stack>
      <Row gap="xs" wrap>
        <AlertTag order={order} />
        <DueTag order={order} />
        {driver && <Tag label={driver.name} tone="purple" icon="truck-outline" />}
        {order.amount_due_cents > 0 ? (
          <Tag
            label={`${formatMoney(order.amount_due_cents)} due`}
            tone={order.status === 'delivered' ? 'warning' : 'neutral'}
          />
        ) : (
          <Tag label={order.paid_cents > 0 ? 'Paid' : 'Nothing due'} tone="success" />
        )}
        {isPending && <PendingTag />}
      </Row>
    </Stack>
  );
}
