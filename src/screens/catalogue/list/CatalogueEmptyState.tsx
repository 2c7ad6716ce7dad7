import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {EmptyState} from '../../../components';
import {useCatalogueActions} from './useCatalogueActions';

interface CatalogueEmptyStateProps {
  isFiltered: boolean;
  hasArchivedProducts: boolean;
  onClearFilter: () => void;
}

export function CatalogueEmptyState(props: CatalogueEmptyStateProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyContent {...props} />
    </ScrollView>
  );
}

function EmptyContent({
  isFiltered,
  hasArchivedProducts,
  onClearFilter,
}: CatalogueEmptyStateProps): ReactElement {
  const {addProduct, importProducts} = useCatalogueActions();
  if (isFiltered) {
    return (
      <EmptyState
        icon="text-search"
        title="No matching products"
        message="Try another name, SKU or filter."
        secondaryAction={{label: 'Show all products', onPress: onClearFilter}}
      />
    );
  }
  if (!addProduct) {
    return (
      <EmptyState
        icon="tag-outline"
        title="No products yet"
        message="Products appear here as soon as a manager adds them."
      />
    );
  }
  return (
    <EmptyState
      icon="tag-plus-outline"
      title={hasArchivedProducts ? 'Every product is archived' : 'Add your first product'}
      message="Add what you sell, and the whole team sees its price and stock."
      action={addProduct}
      secondaryAction={importProducts}
    />
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
