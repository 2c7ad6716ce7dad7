import {useNavigation} from '@react-navigation/native';
import {useFormatter} from '../../features/business/useFormatter';
import type {HistoryQuery} from '../../features/orders/orderHistory';
import {formatPeriod} from '../../features/reports/formatFigures';
import type {ReportPeriod} from '../../services/generatedApi';

/**
 * Opens the orders behind a figure. `period` bounds the query's `activity` if it has one, and is
 * otherwise the default range of creation.
 */
export function useOpenPeriodOrders(
  period: ReportPeriod,
): (heading: string, query?: HistoryQuery) => void {
  const navigation = useNavigation();
  const {today} = useFormatter();

  return (heading, query) => {
    const bounds: HistoryQuery = query?.activity
      ? {activityFrom: period.starts_at, activityTo: period.ends_at}
      : {createdFrom: period.starts_at, createdTo: period.ends_at};
    navigation.navigate('ReportOrders', {
      heading,
      caption: formatPeriod(period, today),
      query: {...bounds, ...query},
    });
  };
}
