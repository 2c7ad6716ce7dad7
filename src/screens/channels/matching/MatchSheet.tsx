import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Button, RadioRow, Sheet, Text} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {suggestProductIds} from '../../../features/channels/suggestProductIds';
import {ProductPhoto} from '../../../features/photos';
import {useOfflineReason} from '../../../features/requests/useOfflineReason';
import {joinDetails} from '../../../formatting';
import type {UnmatchedProduct} from '../../../services/generatedApi';
import {useAppSelector} from '../../../store';
import {selectProducts} from '../../../sync';
import {spacing} from '../../../theme';
import {ProductSearchList} from '../../components/products/ProductSearchList';
import type {MatchActions} from './useMatchActions';

interface MatchSheetProps {
  unmatched: UnmatchedProduct;
  actions: MatchActions;
  onClose: () => void;
}

/** A match is remembered for every later order, so it takes a selection and a confirmation. */
export function MatchSheet({unmatched, actions, onClose}: MatchSheetProps): ReactElement {
  const {match_key, name, sku, price_cents} = unmatched;
  const {formatMoney} = useFormatter();
  const offlineReason = useOfflineReason();
  const products = useAppSelector(selectProducts);
  const suggestedIds = useMemo(
    () => suggestProductIds(products, `${sku ?? ''} ${name}`),
    [products, sku, name],
  );
  const [productId, setProductId] = useState<string>();

  async function confirmMatch(): Promise<void> {
    if (productId && (await actions.matchProduct(match_key, productId))) {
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
      <Text color="muted" numberOfLines={2} style={styles.description}>
        {joinDetails(name, formatMoney(price_cents))}
      </Text>
      <ProductSearchList
        suggestedIds={suggestedIds}
        renderRow={product => (
          <RadioRow
            title={product.name}
            subtitle={joinDetails(product.sku, formatMoney(product.price_cents))}
            leading={<ProductPhoto productId={product.id} name={product.name} />}
            isChecked={product.id === productId}
            onPress={() => setProductId(product.id)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  description: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
