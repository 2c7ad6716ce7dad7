import type {ReactElement} from 'react';
import {Screen, Stack, Text} from '../../components';
import {useOrderQuery} from '../../features/orders/useOrderQuery';
import type {ScreenProps} from '../../navigation/routes';
import {OrderResultList} from './components/OrderResultList';

/** The orders behind one figure. */
export function ReportOrdersScreen({route}: ScreenProps<'ReportOrders'>): ReactElement {
  const {heading, caption, query} = route.params;
  const results = useOrderQuery(query);
  return (
    <Screen title="Orders" layout="fixed">
      <OrderResultList
        results={results}
        onRefresh={results.refetch}
        header={
          <Stack gap="xxs">
            <Text variant="caption" color="muted">
              {caption}
            </Text>
            <Text role="heading" variant="heading">
              {heading}
            </Text>
          </Stack>
        }
      />
    </Screen>
  );
}
