import type {ReactElement} from 'react';
import {Button, Sheet} from '../../../components';
import {sumByProduct, type Product} from '../../../domain';
import type {DraftLine} from '../../../features/orders/form/draftLines';
import {ProductSearchList} from '../../components/products/ProductSearchList';
import {ProductOptionRow} from './ProductOptionRow';

export interface ProductSheetProps {
  lines: DraftLine[];
  onAdd: (product: Product) => void;
  onClose: () => void;
}

export function ProductPickerSheet({lines, onAdd, onClose}: ProductSheetProps): ReactElement {
  const orderedQtys = sumByProduct(lines, line => line.qty);

  const selectProduct = (product: Product) => {
    onAdd(product);
    onClose();
  };

  return (
    <Sheet
      isOpen
      title="Add a product"
      layout="fixed"
      onClose={onClose}
      footer={lines.length > 0 && <Button label="Done" onPress={onClose} />}>
      <ProductSearchList
        renderRow={product => (
          <ProductOptionRow
            product={product}
            orderedQty={orderedQtys.get(product.id) ?? 0}
            onSelect={selectProduct}
            onAdd={onAdd}
          />
        )}
      />
    </Sheet>
  );
}
