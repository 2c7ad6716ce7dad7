import type {FlashListRef} from '@shopify/flash-list';
import {memo, useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {CardSeparator, List, useTextScale} from '../../../components';
import type {Product} from '../../../domain';
import {selectIsGridLayout} from '../../../features/catalogue/catalogueSettingsSlice';
import {useAppSelector} from '../../../store';
import {useRefresh} from '../../../sync/hooks';
import {spacing} from '../../../theme';
import type {ProductActions} from '../components/useProductActions';
import {CARD_MARGIN, ProductCard} from './ProductCard';
import {ProductRow} from './ProductRow';

interface ProductListProps {
  products: Product[];
  actions: ProductActions;
  /** The list scrolls to its top when this changes. */
  filterKey: string;
}

export const ProductList = memo(({products, actions, filterKey}: ProductListProps) => {
  const listRef = useRef<FlashListRef<Product>>(null);
  const isGrid = useAppSelector(selectIsGridLayout);
  const refresh = useRefresh();
  const {hasLargeText} = useTextScale();
  const Item = isGrid ? ProductCard : ProductRow;
  const columnCount = isGrid && !hasLargeText ? 2 : 1;

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filterKey]);

  return (
    <List
      key={isGrid ? `grid-${columnCount}` : 'list'}
      ref={listRef}
      data={products}
      numColumns={columnCount}
      keyExtractor={product => product.id}
      renderItem={({item}) => <Item product={item} actions={actions} />}
      ItemSeparatorComponent={isGrid ? undefined : CardSeparator}
      keyboardDismissMode="on-drag"
      onRefresh={refresh}
      contentContainerStyle={isGrid ? styles.grid : styles.list}
    />
  );
});

const styles = StyleSheet.create({
  grid: {paddingTop: 0, paddingHorizontal: spacing.lg - CARD_MARGIN},
  list: {paddingTop: CARD_MARGIN},
});
