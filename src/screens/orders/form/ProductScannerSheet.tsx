import type {ReactElement} from 'react';
import {Button} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {countUnits} from '../../../features/orders/orderStatistics';
import {formatCount, joinDetails} from '../../../formatting';
import {ScannerSheet, useScanResult, type Scan} from '../../../scanning';
import {useAppStore} from '../../../store';
import {selectProductByCode} from '../../../sync';
import type {ProductSheetProps} from './ProductPickerSheet';

export function ProductScannerSheet({lines, onAdd, onClose}: ProductSheetProps): ReactElement {
  const store = useAppStore();
  const {formatMoney} = useFormatter();
  const {result, showResult} = useScanResult();

  const handleScan = ({value, format}: Scan) => {
    const product = selectProductByCode(store.getState(), value, format);
    if (!product) {
      showResult({status: 'error', title: 'Unknown code', detail: value});
    } else if (product.is_archived) {
      showResult({status: 'error', title: 'Archived product', detail: product.name});
    } else {
      onAdd(product);
      showResult({
        status: 'success',
        title: product.name,
        detail: `Added 1 at ${formatMoney(product.price_cents)}`,
      });
    }
  };

  const doneLabel = joinDetails('Done', lines.length > 0 && formatCount(countUnits(lines), 'item'));
  return (
    <ScannerSheet
      isOpen
      title="Scan products"
      result={result}
      onScan={handleScan}
      onClose={onClose}
      footer={<Button label={doneLabel} onPress={onClose} />}
    />
  );
}
