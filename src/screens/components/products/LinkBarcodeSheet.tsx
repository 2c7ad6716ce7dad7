import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, RadioRow, Sheet, Text} from '../../../components';
import type {Product} from '../../../domain';
import {ProductPhoto} from '../../../features/photos';
import {joinDetails} from '../../../formatting';
import {useQueueChange} from '../../../sync/hooks';
import {spacing} from '../../../theme';
import {ProductSearchList} from './ProductSearchList';

interface LinkBarcodeSheetProps {
  barcode: string;
  suggestedIds?: readonly string[];
  onLinked?: (product: Product) => void;
  onClose: () => void;
}

export function LinkBarcodeSheet({
  barcode,
  suggestedIds,
  onLinked,
  onClose,
}: LinkBarcodeSheetProps): ReactElement {
  const queueChange = useQueueChange();
  const [selectedProduct, setSelectedProduct] = useState<Product>();

  const linkBarcode = async (product: Product) => {
    if (await queueChange({type: 'product.link_barcode', product_id: product.id, barcode})) {
      onClose();
      onLinked?.(product);
    }
  };

  return (
    <Sheet
      isOpen
      title="Link to product"
      layout="fixed"
      onClose={onClose}
      footer={
        <Button
          label="Link code"
          icon="link-variant"
          disabledReason={selectedProduct ? null : 'Choose a product'}
          onPress={() => selectedProduct && linkBarcode(selectedProduct)}
        />
      }>
      <Text color="muted" numberOfLines={3} style={styles.question}>
        Which product has the code <Text variant="bodyStrong">{barcode}</Text>?
      </Text>
      <ProductSearchList
        suggestedIds={suggestedIds}
        renderRow={product => (
          <RadioRow
            title={product.name}
            subtitle={joinDetails(product.sku, !product.barcode && 'No barcode yet')}
            leading={<ProductPhoto productId={product.id} name={product.name} />}
            isChecked={product.id === selectedProduct?.id}
            onPress={() => setSelectedProduct(product)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  question: {paddingHorizontal: spacing.lg, marginBottom: spacing.md},
});
