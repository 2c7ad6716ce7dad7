import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {
  Banner,
  ChipRow,
  EmptyState,
  ErrorState,
  Screen,
  SkeletonList,
  Stack,
} from '../../components';
import {useGetOrdersToMatchQuery} from '../../features/channels/intakeApi';
import {navigateToTab} from '../../navigation/navigateToTab';
import type {ScreenProps} from '../../navigation/routes';
import {getErrorText} from '../../services/errorText';
import {spacing} from '../../theme';
import {CreateAllButton} from './matching/CreateAllButton';
import {UnmatchedProductList} from './matching/UnmatchedProductList';
import {useMatchActions} from './matching/useMatchActions';
import {WaitingOrderList} from './matching/WaitingOrderList';

const TITLE = 'Orders to match';

export function OrdersToMatchScreen({navigation}: ScreenProps<'OrdersToMatch'>): ReactElement {
  const {data, error, refetch} = useGetOrdersToMatchQuery();
  const actions = useMatchActions(data?.order_count ?? 0);
  const [view, setView] = useState('products');

  if (!data) {
    return (
      <Screen title={TITLE}>
        {error ? (
          <ErrorState message={getErrorText(error)} onRetry={refetch} />
        ) : (
          <SkeletonList rowCount={4} />
        )}
      </Screen>
    );
  }
  if (data.order_count === 0) {
    return (
      <Screen title={TITLE} onRefresh={refetch}>
        <EmptyState
          icon="check-all"
          tone="success"
          title="Everything is matched"
          message="An incoming order waits here when it has a product that isn't in your catalogue."
          action={{label: 'Open Orders', onPress: () => navigateToTab(navigation, 'Orders')}}
        />
      </Screen>
    );
  }

  const viewOptions = [
    {value: 'products', label: 'Products', count: data.product_count},
    {value: 'orders', label: 'Waiting orders', count: data.order_count},
  ];
  const header = (
    <Stack style={styles.header}>
      <Banner message="Match each product once, and its waiting orders are added." />
      <ChipRow label="List to show" options={viewOptions} value={view} onChange={setView} />
    </Stack>
  );
  const listProps = {header, actions, onRefresh: refetch};
  return (
    <Screen
      title={TITLE}
      layout="fixed"
      footer={
        data.product_count > 1 && (
          <CreateAllButton productCount={data.product_count} actions={actions} />
        )
      }>
      {view === 'products' ? (
        <UnmatchedProductList {...listProps} products={data.products} />
      ) : (
        <WaitingOrderList {...listProps} orders={data.orders} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({header: {paddingBottom: spacing.md}});
