import {FormikProvider} from 'formik';
import type {ReactElement} from 'react';
import {Button, Card, Divider, Sheet, type SheetControlProps} from '../../components';
import type {Product} from '../../domain';
import {QuantityField} from './QuantityField';
import {StockPreview} from './StockPreview';
import {useAdjustmentForm} from './useAdjustmentForm';

export function RestockSheet({
  product,
  ...sheetProps
}: SheetControlProps & {product: Product}): ReactElement {
  const form = useAdjustmentForm(product, sheetProps.onClose);
  return (
    <FormikProvider value={form}>
      <Sheet
        {...sheetProps}
        title={`Restock ${product.name}`}
        footer={<Button label="Add to stock" onPress={form.submitForm} />}>
        <Card>
          <StockPreview product={product} />
          <Divider />
          <QuantityField />
        </Card>
      </Sheet>
    </FormikProvider>
  );
}
