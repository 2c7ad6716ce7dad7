import type {ReactElement} from 'react';
import type {Product} from '../../../domain';
import {
  addReceivedUnit,
  clearStockReceipt,
  selectReceivedQty,
  setReceivedQty,
} from '../../../features/catalogue/stockReceiptSlice';
import {formatNumber, joinDetails} from '../../../formatting';
import {ScannerPanel, type ScanResult} from '../../../scanning';
import {useActionListener, useAppStore} from '../../../store';
import {useProductScanner} from '../../components/products/useProductScanner';

export function ReceiveScanner({onEdit}: {onEdit: (productId: string) => void}): ReactElement {
  const {dispatch, getState} = useAppStore();
  const {result, clearResult, handleScan, linkSheet} = useProductScanner({onProduct: receiveUnit});

  // Any other change of quantities makes the banner's figure and its Undo stale.
  useActionListener(setReceivedQty, clearResult);
  useActionListener(addReceivedUnit, clearResult);
  useActionListener(clearStockReceipt, clearResult);

  function receiveUnit({id: productId, name, is_archived}: Product): ScanResult {
    dispatch(addReceivedUnit(productId));
    const qty = selectReceivedQty(getState(), productId);
    return {
      status: 'success',
      title: name,
      detail: joinDetails(`${formatNumber(qty)} received`, is_archived && 'Archived product'),
      action: {label: 'Undo', onPress: () => dispatch(setReceivedQty({productId, qty: qty - 1}))},
      secondaryAction: {label: 'Enter quantity', icon: 'numeric', onPress: () => onEdit(productId)},
    };
  }

  return (
    <>
      <ScannerPanel onScan={handleScan} result={result} hint="Each scan adds one" />
      {linkSheet}
    </>
  );
}
