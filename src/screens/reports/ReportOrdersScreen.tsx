import type {ReactElement} from 'react';
import {Screen, Stack, Text} from '../../components';
import {sumBy} from '../../domain';
import {useFormatter} from '../../features/business/useFormatter';
import {useOrderQuery} from '../../features/orders/useOrderQuery';
import {createContributionGetter} from '../../features/reports/orderContribution';
import {formatCount, joinDetails} from '../../formatting';
import type {ScreenProps} from '../../navigation/routes';
import {OrderResultList} from '../components/orders/OrderResultList';

/** Lists the orders of one figure, each with the amount that it adds. */
export function ReportOrdersScreen({route}: ScreenProps<'ReportOrders'>): ReactElement {
  const {heading, caption, query} = route.params;
  const {formatMoney} = useFormatter();
  const results = useOrderQuery(query);
  const {orders, historyStatus} = results;
  const getContribution = createContributionGetter(query);
  const summary = joinDetails(
    formatCount(orders.length, 'order'),
    getContribution && formatMoney(sumBy(orders, getContribution)),
  );

  return (
    <Screen title="Orders" layout="fixed">
      <OrderResultList
        results={results}
        emptyMessage="Nothing counts towards this figure."
        getContribution={getContribution}
        onRefresh={results.refetch}
        header={
          <Stack gap="xxs">
            <Text variant="caption" color="muted">
              {caption}
            </Text>
            <Text role="heading" variant="heading">
              {heading}
            </Text>
            {historyStatus === 'complete' && orders.length > 0 && (
              <Text variant="bodyStrong" color="muted">
                {summary}
              </Text>
            )}
          </Stack>
        }
      />
    </Screen>
  );
}
