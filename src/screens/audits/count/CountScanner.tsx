import {useEffect, type ReactElement} from 'react';
import type {Product} from '../../../domain';
import {buildCount, undoCount} from '../../../features/audits/auditActions';
import {selectAuditCount} from '../../../features/audits/auditSelectors';
import {formatNumber} from '../../../formatting';
import {ScannerPanel, type ScanResult} from '../../../scanning';
import {useAppDispatch, useAppStore} from '../../../store';
import {queueChange} from '../../../sync';
import {useErrorToast} from '../../../sync/hooks';
import {useProductScanner} from '../../components/products/useProductScanner';

interface CountScannerProps {
  auditId: string;
  isEditing: boolean;
  onEdit: (productId: string) => void;
}

export function CountScanner({auditId, isEditing, onEdit}: CountScannerProps): ReactElement {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const {result, showResult, clearResult, handleScan, linkSheet} = useProductScanner({
    onProduct: countProduct,
  });

  // A typed count makes the banner's figure and its Undo stale.
  useEffect(() => {
    if (isEditing) {
      clearResult();
    }
  }, [isEditing, clearResult]);

  async function countProduct({id, name}: Product): Promise<ScanResult> {
    const previousCount = selectAuditCount(store.getState(), auditId, id);
    await dispatch(queueChange(buildCount(auditId, id, 1)));
    const undoScan = () =>
      dispatch(undoCount(auditId, id, {isFirstCount: !previousCount})).then(
        () => showResult({status: 'success', title: 'Scan undone', detail: name}),
        showError,
      );
    return {
      status: 'success',
      title: name,
      detail: `${formatNumber((previousCount?.counted ?? 0) + 1)} counted`,
      action: {label: 'Undo', onPress: undoScan},
      secondaryAction: {label: 'Enter quantity', icon: 'numeric', onPress: () => onEdit(id)},
    };
  }

  return (
    <>
      <ScannerPanel onScan={handleScan} result={result} hint="Each scan counts one" />
      {linkSheet}
    </>
  );
}
