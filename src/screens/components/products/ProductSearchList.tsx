import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState, GroupedRow, List, SearchField} from '../../../components';
import type {Product} from '../../../domain';
import {searchProducts} from '../../../features/catalogue/productSearch';
import {useAppSelector} from '../../../store';
import {selectProducts} from '../../../sync';
import {spacing} from '../../../theme';

interface ProductSearchListProps {
  /** These products are listed before the others. */
  suggestedIds?: readonly string[];
  renderRow: (product: Product) => ReactElement;
}

function sortSuggestionsFirst(
  products: Product[],
  suggestedIds: readonly string[] = [],
): Product[] {
  const ids = new Set(suggestedIds);
  return [...products.filter(({id}) => ids.has(id)), ...products.filter(({id}) => !ids.has(id))];
}

/** A search field above the matching products, for a Sheet with `layout="fixed"`. */
export function ProductSearchList({suggestedIds, renderRow}: ProductSearchListProps): ReactElement {
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query);
  const products = useAppSelector(selectProducts);
  const matches = useMemo(
    () => sortSuggestionsFirst(searchProducts(products, appliedQuery), suggestedIds),
    [products, appliedQuery, suggestedIds],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder="Name, SKU or barcode" value={query} onChangeText={setQuery} />
      </View>
      <List
        data={matches}
        keyExtractor={product => product.id}
        keyboardDismissMode="on-drag"
        renderItem={({item, index}) => (
          <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderRow(item)}
          </GroupedRow>
        )}
        ListEmptyComponent={
          appliedQuery ? (
            <EmptyState
              icon="text-search"
              title="No matching products"
              message="Check the spelling, or try the SKU."
            />
          ) : (
            <EmptyState
              icon="tag-outline"
              title="No products yet"
              message="Products from the Catalogue appear here."
            />
          )
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  list: {paddingTop: 0},
});
