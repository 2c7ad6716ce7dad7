import {useDeferredValue, useEffect, useMemo, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  FloatingButton,
  IconButton,
  MenuSheet,
  Row,
  Screen,
  SearchField,
  Stack,
} from '../../../components';
import {
  selectFilteredProducts,
  type CatalogueFilter,
} from '../../../features/catalogue/catalogueSelectors';
import {
  filterProductsByQuery,
  getProductSearchText,
} from '../../../features/catalogue/productSearch';
import {useSearchIndexing} from '../../../features/search/useSearchIndexing';
import type {TabScreenProps} from '../../../navigation/routes';
import {useAppSelector} from '../../../store';
import {selectProducts} from '../../../sync';
import {spacing} from '../../../theme';
import {useProductActions} from '../components/useProductActions';
import {CatalogueEmptyState} from './CatalogueEmptyState';
import {CatalogueFilterChips} from './CatalogueFilterChips';
import {LayoutButton} from './LayoutButton';
import {ProductList} from './ProductList';
import {useCatalogueActions} from './useCatalogueActions';

export function CatalogueScreen({route: {params}}: TabScreenProps<'Catalogue'>): ReactElement {
  const [filter, setFilter] = useState<CatalogueFilter>(params?.filter ?? 'all');
  const [query, setQuery] = useState('');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [mainAction, ...menuItems] = Object.values(useCatalogueActions());
  const {actions, sheets} = useProductActions();

  // The search field shows a keystroke before the list is filtered for it.
  const appliedQuery = useDeferredValue(query);
  const hasProducts = useAppSelector(state => selectProducts(state).length > 0);
  const products = useAppSelector(state => selectFilteredProducts(state, filter));
  const matches = useMemo(
    () => filterProductsByQuery(products, appliedQuery),
    [products, appliedQuery],
  );
  useSearchIndexing(products, getProductSearchText);

  useEffect(() => {
    if (params) {
      setFilter(params.filter);
      setQuery('');
    }
  }, [params]);

  const clearFilter = () => {
    setFilter('all');
    setQuery('');
  };

  return (
    <Screen
      title="Catalogue"
      layout="fixed"
      headerActions={
        menuItems.length > 0 && (
          <IconButton
            icon="dots-vertical"
            label="More actions"
            variant="onSolid"
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
      floatingButton={mainAction && matches.length > 0 && <FloatingButton {...mainAction} />}>
      {hasProducts && (
        <Stack gap="sm" style={styles.filterBar}>
          <Row>
            <SearchField
              placeholder="Name, SKU or barcode"
              value={query}
              onChangeText={setQuery}
              fill
            />
            <LayoutButton />
          </Row>
          <CatalogueFilterChips filter={filter} onChange={setFilter} />
        </Stack>
      )}
      {matches.length > 0 ? (
        <ProductList products={matches} actions={actions} filterKey={`${filter} ${appliedQuery}`} />
      ) : (
        <CatalogueEmptyState
          isFiltered={filter !== 'all' || appliedQuery !== ''}
          hasArchivedProducts={hasProducts}
          onClearFilter={clearFilter}
        />
      )}
      <MenuSheet
        isOpen={isMenuOpen}
        title="Catalogue"
        items={menuItems}
        onClose={() => setIsMenuOpen(false)}
      />
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({filterBar: {padding: spacing.lg, paddingBottom: spacing.xs}});
