import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {
  Card,
  CHANNEL_ICONS,
  CheckMark,
  Icon,
  PendingTag,
  Row,
  Stack,
  StatusTag,
  Text,
  TitleRow,
  useTextScale,
} from '../../../components';
import {formatOrderNumber, isClosedStatus, type Order} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {formatUnitCount} from '../../../features/orders/unitCount';
import {CHANNEL_LABELS, joinDetails} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectCurrentRole, selectIsPending} from '../../../sync';
import {DueTag} from './DueTag';
import {PaymentStatusText} from './PaymentStatusText';

interface OrderCardProps {
  order: Order;
  /** Adds the day to the time, for a list without day headings. */
  showsDate?: boolean;
  /** The part of the grand total that counts towards a report's figure. */
  amountCents?: number;
  /** Turns the card into a checkbox. Leave it undefined outside selection mode. */
  isSelected?: boolean;
  onPress: (order: Order) => void;
  onLongPress?: (order: Order) => void;
}

export const OrderCard = memo(
  ({
    order,
    showsDate,
    amountCents = order.grand_total_cents,
    isSelected,
    onPress,
    onLongPress,
  }: OrderCardProps) => {
    const {formatMoney, formatTime, formatDateTime} = useFormatter();
    const isPending = useAppSelector(state => selectIsPending(state, order.id));
    const isDriver = useAppSelector(selectCurrentRole) === 'driver';
    const {scaleLineCount} = useTextScale();
    const isSelectable = isSelected !== undefined;
    const details = joinDetails(
      CHANNEL_LABELS[order.channel],
      formatUnitCount(order.lines),
      (showsDate ? formatDateTime : formatTime)(order.created_at),
    );

    return (
      <Card
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        isSelected={isSelected}
        onPress={() => onPress(order)}
        onLongPress={onLongPress && (() => onLongPress(order))}
        style={styles.card}>
        {isSelectable && <CheckMark isChecked={isSelected} />}
        <Stack gap="xs" fill>
          <Row gap="xs" wrap>
            <Text variant="overline" color="muted" style={styles.number}>
              {formatOrderNumber(order)}
            </Text>
            {isPending && <PendingTag />}
            <StatusTag status={order.status} />
          </Row>
          <TitleRow
            title={
              <Text variant="subheading" numberOfLines={scaleLineCount(2)}>
                {order.customer_name}
              </Text>
            }>
            <Stack gap="none" align="flex-end">
              <Text variant="subheading">{formatMoney(amountCents)}</Text>
              {amountCents !== order.grand_total_cents && (
                <Text variant="small" color="muted">
                  of {formatMoney(order.grand_total_cents)}
                </Text>
              )}
            </Stack>
          </TitleRow>
          <TitleRow
            title={
              <Row gap="xs">
                <Icon
                  name={isDriver ? 'map-marker-outline' : CHANNEL_ICONS[order.channel]}
                  size={16}
                  color="muted"
                />
                <Text variant="caption" color="muted" numberOfLines={scaleLineCount(1)} fill>
                  {isDriver ? order.address : details}
                </Text>
              </Row>
            }>
            <PaymentStatusText order={order} />
          </TitleRow>
          {order.due_date !== null && !isClosedStatus(order.status) && (
            <Row>
              <DueTag order={order} />
            </Row>
          )}
        </Stack>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  number: {flexGrow: 1},
});
