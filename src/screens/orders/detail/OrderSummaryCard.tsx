import type {ReactElement} from 'react';
import {
  Banner,
  Card,
  CHANNEL_ICONS,
  FULFILMENT_ICONS,
  Icon,
  IconButton,
  PendingTag,
  Row,
  Stack,
  StatusTag,
  Tag,
  Text,
} from '../../../components';
import type {Order} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {useCustomerLinks} from '../../../features/customers/useCustomerLinks';
import {CHANNEL_LABELS, FULFILMENT_LABELS, joinDetails} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectIsPending, selectMemberById} from '../../../sync';
import {DueTag} from '../../components/orders/DueTag';
import {OrderProgress} from './OrderProgress';

export function OrderSummaryCard({order}: {order: Order}): ReactElement {
  const {callCustomer} = useCustomerLinks();
  const {formatDateTime} = useFormatter();
  const isPending = useAppSelector(state => selectIsPending(state, order.id));
  const driver = useAppSelector(state => selectMemberById(state, order.driver_member_id));
  const {customer_phone, fulfilment_method, external_number, tracking_number} = order;
  const details = [
    order.address,
    customer_phone,
    external_number && `Store order ${external_number}`,
    tracking_number && `Tracking number ${tracking_number}`,
  ].filter(Boolean);

  return (
    <Card testID="order-summary">
      <Row justify="space-between" wrap>
        <Row gap="xs">
          <StatusTag status={order.status} />
          {isPending && <PendingTag />}
        </Row>
        <Row gap="xs">
          <Icon name={CHANNEL_ICONS[order.channel]} size={16} color="muted" />
          <Text variant="caption" color="muted">
            {joinDetails(CHANNEL_LABELS[order.channel], formatDateTime(order.created_at))}
          </Text>
        </Row>
      </Row>
      <OrderProgress order={order} />
      <Row gap="md" align="flex-start">
        <Stack gap="xxs" fill>
          <Text variant="heading" selectable>
            {order.customer_name}
          </Text>
          {details.map((detail, index) => (
            <Text key={index} variant="caption" color="muted" selectable>
              {detail}
            </Text>
          ))}
        </Stack>
        {customer_phone ? (
          <IconButton
            icon="phone-outline"
            label="Call customer"
            variant="secondary"
            onPress={() => callCustomer(customer_phone)}
          />
        ) : null}
      </Row>
      <Row gap="xs" wrap>
        <Tag
          label={joinDetails(FULFILMENT_LABELS[fulfilment_method], driver?.name)}
          icon={FULFILMENT_ICONS[fulfilment_method]}
        />
        <DueTag order={order} />
      </Row>
      {order.note ? <Banner tone="warning" icon="note-text-outline" message={order.note} /> : null}
    </Card>
  );
}
