import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {
  Button,
  EmptyState,
  GroupedRow,
  List,
  ProductTile,
  RadioRow,
  SearchField,
  Sheet,
  Stack,
  Text,
} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {suggestProducts} from '../../../features/channels/suggestProducts';
import {useOfflineReason} from '../../../features/account/useOfflineReason';
import {searchProducts} from '../../../features/orders/form/productSuggestions';
import {joinDetails} from '../../../formatting';
import type {UnmatchedProduct} from '../../../services/generatedApi';
import {useAppSelector} from '../../../store';
import {selectProducts} from '../../../sync';
import {spacing} from '../../../theme';
import type {MatchActions} from './useMatchActions';

interface MatchSheetProps {
  unmatched: UnmatchedProduct;
  actions: MatchActions;
  onClose: () => void;
}

/** A match is remembered for every later order, so it takes a selection and a confirmation. */
export function MatchSheet({unmatched, actions, onClose}: MatchSheetProps): ReactElement {
  const offlineReason = useOfflineReason();
  const [productId, setProductId] = useState<string>();

  async function confirmMatch(): Promise<void> {
    if (productId && (await actions.matchProduct(unmatched.match_key, productId))) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      title="Which product is it?"
      layout="fixed"
      onClose={onClose}
      footer={
        <Button
          label="Match"
          disabledReason={productId ? offlineReason : 'Pick a product first'}
          onPress={confirmMatch}
        />
      }>
      <ProductChoices unmatched={unmatched} productId={productId} onSelect={setProductId} />
    </Sheet>
  );
}

interface ProductChoicesProps {
  unmatched: UnmatchedProduct;
  productId: string | undefined;
  onSelect: (productId: string) => void;
}

function ProductChoices({
  unmatched: {name, sku, price_cents},
  productId,
  onSelect,
}: ProductChoicesProps): ReactElement {
  const {formatMoney} = useFormatter();
  const products = useAppSelector(selectProducts);
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query);
  const choices = useMemo(
    () =>
      appliedQuery
        ? searchProducts(products, appliedQuery)
        : suggestProducts(products, `${sku ?? ''} ${name}`),
    [products, appliedQuery, name, sku],
  );
  return (
    <>
      <Stack gap="sm" style={styles.search}>
        <Text color="muted" numberOfLines={2}>
          {joinDetails(name, formatMoney(price_cents))}
        </Text>
        <SearchField placeholder="Search your catalogue" value={query} onChangeText={setQuery} />
      </Stack>
      <List
        data={choices}
        keyExtractor={product => product.id}
        contentContainerStyle={styles.list}
        renderItem={({item, index}) => (
          <GroupedRow isFirst={index === 0} isLast={index === choices.length - 1}>
            <RadioRow
              title={item.name}
              subtitle={joinDetails(item.sku, formatMoney(item.price_cents))}
              leading={<ProductTile name={item.name} />}
              isChecked={item.id === productId}
              onPress={() => onSelect(item.id)}
            />
          </GroupedRow>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="text-search"
            title="No matching products"
            message="Close this and choose Create new instead."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  list: {paddingTop: 0},
});
