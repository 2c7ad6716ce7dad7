import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';
import {
  Button,
  Card,
  IconTile,
  Row,
  Screen,
  Stack,
  Text,
  useAnnouncement,
  useIsCompactWidth,
  ValueRow,
} from '../../../components';
import {formatOrderNumber, type Order} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {COUNTER_SALE_PREFILL} from '../../../features/orders/form/orderPrefill';
import {formatUnitCount} from '../../../features/orders/unitCount';
import {joinDetails, PAYMENT_METHOD_LABELS} from '../../../formatting';
import type {ScreenProps} from '../../../navigation/routes';
import {OrderLoader} from '../../components/orders/OrderLoader';
import {PrintButton} from '../../components/orders/PrintButton';

export function SaleCompleteScreen({navigation, route}: ScreenProps<'SaleComplete'>): ReactElement {
  const {orderId, changeCents} = route.params;
  useAnnouncement('Sale complete');
  return (
    <OrderLoader title="Counter sale" orderId={orderId}>
      {order => (
        <Screen
          title="Counter sale"
          leading="close"
          footer={
            <Row>
              <PrintButton label="Print receipt" orders={[order]} initialType="receipt" />
              <Button
                label="New sale"
                fill
                onPress={() => navigation.replace('OrderForm', {prefill: COUNTER_SALE_PREFILL})}
              />
            </Row>
          }>
          <Stack gap="lg" justify="center" style={styles.content}>
            <SaleSummary order={order} changeCents={changeCents} />
            <Button
              label="View order"
              variant="link"
              size="small"
              onPress={() => navigation.replace('OrderDetail', {orderId})}
            />
          </Stack>
        </Screen>
      )}
    </OrderLoader>
  );
}

function SaleSummary({order, changeCents}: {order: Order; changeCents: number}): ReactElement {
  const {formatMoney} = useFormatter();
  const isCompact = useIsCompactWidth();
  const [payment] = order.payments;
  return (
    <>
      <Stack gap="sm" align="center">
        <Animated.View entering={ZoomIn.duration(260)}>
          <IconTile icon="check-bold" tone="success" size={isCompact ? 72 : 104} isRound />
        </Animated.View>
        <Text role="heading" variant="title">
          Sale complete
        </Text>
        <Text color="muted">
          {joinDetails(formatOrderNumber(order), formatUnitCount(order.lines))}
        </Text>
      </Stack>
      <Card gap="sm">
        <ValueRow label="Total" value={formatMoney(order.grand_total_cents)} isStrong />
        {payment && (
          <ValueRow
            label={PAYMENT_METHOD_LABELS[payment.method]}
            value={formatMoney(payment.amount_cents + changeCents)}
          />
        )}
        {changeCents > 0 && (
          <ValueRow
            label="Change to give"
            value={formatMoney(changeCents)}
            color="success"
            isStrong
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
