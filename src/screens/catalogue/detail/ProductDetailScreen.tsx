import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Banner,
  GroupedRow,
  IconButton,
  List,
  Screen,
  SectionHeader,
  Stack,
} from '../../../components';
import type {Product} from '../../../domain';
import {useStockMovements} from '../../../features/catalogue/useStockMovements';
import type {ScreenProps} from '../../../navigation/routes';
import {useRefresh} from '../../../sync/hooks';
import {spacing} from '../../../theme';
import {HistoryFooter} from '../../components/HistoryFooter';
import {ProductLoader} from '../../components/products/ProductLoader';
import {useProductActions} from '../components/useProductActions';
import {MovementRow} from './MovementRow';
import {ProductActionBar} from './ProductActionBar';
import {ProductFacts} from './ProductFacts';
import {ProductSummaryCard} from './ProductSummaryCard';

export function ProductDetailScreen({route}: ScreenProps<'ProductDetail'>): ReactElement {
  return (
    <ProductLoader productId={route.params.productId} title="Product">
      {product => <ProductDetail key={product.id} product={product} />}
    </ProductLoader>
  );
}

function ProductDetail({product}: {product: Product}): ReactElement {
  const {actions, sheets} = useProductActions();
  const {movements, historyStatus, loadMore} = useStockMovements(product);
  const refresh = useRefresh();

  const header = (
    <Stack style={styles.header}>
      {product.is_archived && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          message="Hidden from the catalogue and from new orders."
          action={actions.getMenuItems(product).toggleArchived}
        />
      )}
      <ProductSummaryCard product={product} />
      <ProductFacts product={product} />
      <SectionHeader title="Stock history" />
      {movements.length === 0 && historyStatus === 'complete' && (
        <Banner
          tone="neutral"
          icon="history"
          message="Sales, deliveries and counts will appear here."
        />
      )}
    </Stack>
  );

  return (
    <Screen
      title="Product"
      layout="fixed"
      headerActions={
        <IconButton
          icon="dots-vertical"
          label="More actions"
          variant="onSolid"
          onPress={() => actions.openMenu(product)}
        />
      }
      footer={<ProductActionBar product={product} actions={actions} />}>
      <List
        data={movements}
        keyExtractor={movement => movement.id}
        renderItem={({item, index}) => (
          <GroupedRow isFirst={index === 0} isLast={index === movements.length - 1}>
            <MovementRow movement={item} index={index} />
          </GroupedRow>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          <HistoryFooter subject="movements" status={historyStatus} onLoadMore={loadMore} />
        }
        ListFooterComponentStyle={movements.length > 0 && styles.footer}
        onEndReached={historyStatus === 'more' ? loadMore : undefined}
        onRefresh={refresh}
      />
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.md},
  footer: {paddingTop: spacing.md},
});
