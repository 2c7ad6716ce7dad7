import type {ReactElement} from 'react';
import {Button} from '../../../components';
import type {Product} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {formatUnitCount} from '../../../features/orders/unitCount';
import {joinDetails} from '../../../formatting';
import {ScannerSheet, type ScanResult} from '../../../scanning';
import {useProductScanner} from '../../components/products/useProductScanner';
import type {ProductSheetProps} from './ProductPickerSheet';

export function ProductScannerSheet({lines, onAdd, onClose}: ProductSheetProps): ReactElement {
  const {formatMoney} = useFormatter();

  const addProduct = (product: Product): ScanResult => {
    if (product.is_archived) {
      return {status: 'error', title: 'Archived product', detail: product.name};
    }
    onAdd(product);
    const detail = `Added 1 at ${formatMoney(product.price_cents)}`;
    return {status: 'success', title: product.name, detail};
  };
  const {result, handleScan, linkSheet} = useProductScanner({onProduct: addProduct});

  const doneLabel = joinDetails('Done', lines.length > 0 && formatUnitCount(lines));
  return (
    <>
      <ScannerSheet
        isOpen
        title="Scan products"
        result={result}
        onScan={handleScan}
        onClose={onClose}
        footer={<Button label={doneLabel} onPress={onClose} />}
      />
      {linkSheet}
    </>
  );
}
