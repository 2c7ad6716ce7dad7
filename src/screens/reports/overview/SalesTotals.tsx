import type {ReactElement} from 'react';
import {Banner, Row, StatCard, Text} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {formatPeriod} from '../../../features/reports/formatFigures';
import {formatCount, formatNumber} from '../../../formatting';
import type {SalesReport} from '../../../services/generatedApi';
import {useOpenPeriodOrders} from '../useOpenPeriodOrders';
import {Comparison} from './Comparison';

export function SalesTotals({report: {current, previous}}: {report: SalesReport}): ReactElement {
  const {today, formatMoney} = useFormatter();
  const openOrders = useOpenPeriodOrders(current.period);
  const {sales_cents, order_count, new_order_count} = current.totals;
  return (
    <>
      <Text variant="caption" color="muted" align="center">
        <Text variant="captionStrong">{formatPeriod(current.period, today)}</Text> vs{' '}
        {formatPeriod(previous.period, today)}
      </Text>
      <Row gap="md" align="stretch">
        <StatCard
          label="Sales"
          icon="trending-up"
          tone="success"
          value={formatMoney(sales_cents)}
          onPress={() => openOrders('Sales', {sold: true})}>
          <Comparison
            current={sales_cents}
            previous={previous.totals.sales_cents}
            formatValue={formatMoney}
          />
        </StatCard>
        <StatCard
          label="Orders"
          icon="receipt-text-outline"
          value={formatNumber(order_count)}
          onPress={() => openOrders('All orders')}>
          <Comparison
            current={order_count}
            previous={previous.totals.order_count}
            formatValue={formatNumber}
          />
        </StatCard>
      </Row>
      {new_order_count > 0 && (
        <Banner
          message={`${formatCount(new_order_count, 'new order')} will add to sales once confirmed.`}
          action={{label: 'View', onPress: () => openOrders('New orders', {status: 'new'})}}
        />
      )}
    </>
  );
}
