import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Row, StatCard} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {computeDailyTotals} from '../../../features/orders/orderStatistics';
import {formatNumber} from '../../../formatting';
import {navigateToTab} from '../../../navigation/navigateToTab';
import {useAppSelector} from '../../../store';
import {selectOrderTable} from '../../../sync';

export function SalesSection(): ReactElement {
  const navigation = useNavigation();
  const {today, utcOffsets, formatMoney} = useFormatter();
  const days = useAppSelector(state =>
    computeDailyTotals(selectOrderTable(state), {today, utcOffsets}),
  );
  const {salesCents = 0, orderCount = 0} = days[days.length - 1] ?? {};

  const openTodaysOrders = () =>
    navigateToTab(navigation, 'Orders', {filter: {fromDay: today, toDay: today}});

  return (
    <Row gap="md" align="stretch">
      <StatCard
        label="Sales"
        icon="trending-up"
        tone="success"
        value={formatMoney(salesCents)}
        trend={days.map(day => day.salesCents)}
        onPress={() => navigation.navigate('Reports', {dayCount: 1})}
      />
      <StatCard
        label="Orders"
        icon="receipt-text-outline"
        value={formatNumber(orderCount)}
        trend={days.map(day => day.orderCount)}
        onPress={openTodaysOrders}
      />
    </Row>
  );
}
