import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {
  Banner,
  Button,
  Card,
  PendingTag,
  Row,
  Stack,
  StatusTag,
  Text,
  Touchable,
  useIsCompactWidth,
  useTextScale,
} from '../../../components';
import {formatOrderNumber, type Order} from '../../../domain';
import {useCustomerLinks} from '../../../features/customers/useCustomerLinks';
import {formatUnitCount} from '../../../features/orders/unitCount';
import {joinDetails} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectIsPending} from '../../../sync';
import {OrderAlertBanner} from '../../components/orders/OrderAlertBanner';
import {AmountToCollect} from '../../components/payments/AmountToCollect';

const ENTRANCE = FadeInDown.duration(220);

interface NextStopCardProps {
  order: Order;
  children: ReactNode;
}

export function NextStopCard({order, children}: NextStopCardProps): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompactWidth();
  const {scaleLineCount} = useTextScale();
  const {callCustomer, openDirections} = useCustomerLinks();
  const isPending = useAppSelector(state => selectIsPending(state, order.id));
  const {address, customer_phone, note} = order;

  return (
    <Animated.View entering={ENTRANCE}>
      <Card testID="next-stop">
        <Touchable onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}>
          <Stack gap="xs">
            <Row justify="space-between" wrap>
              <Text variant="overline" color="muted">
                {joinDetails(formatOrderNumber(order), formatUnitCount(order.lines))}
              </Text>
              {isPending ? <PendingTag /> : <StatusTag status={order.status} />}
            </Row>
            <Text variant={isCompact ? 'heading' : 'title'} numberOfLines={scaleLineCount(4)}>
              {address}
            </Text>
            <Text color="muted" numberOfLines={scaleLineCount(2)}>
              {order.customer_name}
            </Text>
          </Stack>
        </Touchable>
        <OrderAlertBanner order={order} />
        {note ? <Banner icon="note-text-outline" message={note} /> : null}
        <AmountToCollect order={order} />
        <Row>
          {address ? (
            <Button
              label="Directions"
              icon="navigation-variant-outline"
              variant="secondary"
              size="small"
              fill
              onPress={() => openDirections(address)}
            />
          ) : null}
          {customer_phone ? (
            <Button
              label="Call"
              icon="phone-outline"
              variant="secondary"
              size="small"
              fill
              onPress={() => callCustomer(customer_phone)}
            />
          ) : null}
        </Row>
        {children}
      </Card>
    </Animated.View>
  );
}
