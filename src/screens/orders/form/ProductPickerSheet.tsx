import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, EmptyState, GroupedRow, List, SearchField, Sheet} from '../../../components';
import {sumByProduct, type Product} from '../../../domain';
import type {DraftLine} from '../../../features/orders/form/draftLines';
import {searchProducts} from '../../../features/orders/form/productSuggestions';
import {useAppSelector} from '../../../store';
import {selectProducts} from '../../../sync';
import {spacing} from '../../../theme';
import {ProductOptionRow} from './ProductOptionRow';

export interface ProductSheetProps {
  lines: DraftLine[];
  onAdd: (product: Product) => void;
  onClose: () => void;
}

export function ProductPickerSheet(props: ProductSheetProps): ReactElement {
  const {lines, onClose} = props;
  return (
    <Sheet
      isOpen
      title="Add a product"
      layout="fixed"
      onClose={onClose}
      footer={lines.length > 0 && <Button label="Done" onPress={onClose} />}>
      <ProductSearch {...props} />
    </Sheet>
  );
}

function ProductSearch({lines, onAdd, onClose}: ProductSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query);
  const products = useAppSelector(selectProducts);
  const matches = useMemo(() => searchProducts(products, appliedQuery), [products, appliedQuery]);
  const orderedQtys = sumByProduct(lines, line => line.qty);

  const selectProduct = (product: Product) => {
    onAdd(product);
    onClose();
  };

  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder="Name, SKU or barcode" value={query} onChangeText={setQuery} />
      </View>
      <List
        data={matches}
        keyExtractor={product => product.id}
        keyboardDismissMode="on-drag"
        renderItem={({item: product, index}) => (
          <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
            <ProductOptionRow
              product={product}
              orderedQty={orderedQtys.get(product.id) ?? 0}
              onSelect={selectProduct}
              onAdd={onAdd}
            />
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
