import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner, Row, Skeleton, StatCard} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import type {HistoryQuery} from '../../../features/orders/orderHistory';
import type {ReportQuery} from '../../../features/reports/useReports';
import {convertToApiError} from '../../../services/apiError';
import type {Customer} from '../../../services/generatedApi';
import {useAppSelector} from '../../../store';
import {selectIsOnline} from '../../../sync';

export function CustomerTotals({
  query: {currentData: customer, error, refetch},
}: {
  query: ReportQuery<Customer>;
}): ReactElement | null {
  const navigation = useNavigation();
  const {formatMoney} = useFormatter();
  const isOnline = useAppSelector(selectIsOnline);

  if (!isOnline) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        message="Totals will load when you're back online."
      />
    );
  }
  if (error) {
    // The server has no order of this customer: the only one is still pending, or was edited.
    return convertToApiError(error).code === 'not_found' ? null : (
      <Banner
        tone="warning"
        message="Totals didn't load."
        action={{label: 'Try again', onPress: refetch}}
      />
    );
  }
  if (!customer) {
    return <Skeleton height={100} />;
  }

  const openOrders = (heading: string, query: HistoryQuery) =>
    navigation.navigate('ReportOrders', {
      heading,
      caption: customer.name,
      query: {...query, customerKey: customer.customer_key},
    });
  const isOwing = customer.owed_cents > 0;

  return (
    <Row gap="md" align="stretch">
      <StatCard
        label="Spent"
        icon="wallet-outline"
        tone="success"
        value={formatMoney(customer.spent_cents)}
        onPress={() => openOrders('Sales', {sold: true})}
      />
      <StatCard
        label="Owes"
        icon={isOwing ? 'clock-alert-outline' : 'check'}
        tone={isOwing ? 'warning' : 'neutral'}
        value={formatMoney(customer.owed_cents)}
        onPress={
          isOwing ? () => openOrders('Unpaid orders', {unpaid: true, sold: true}) : undefined
        }
      />
    </Row>
  );
}
