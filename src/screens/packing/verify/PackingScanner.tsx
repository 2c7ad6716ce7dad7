import {useRef, useState, type ReactElement} from 'react';
import {shallowEqual} from 'react-redux';
import type {Product} from '../../../domain';
import {buildPack, packUnit} from '../../../features/packing/packingActions';
import {selectOrderLine, selectOrderLines} from '../../../features/packing/packingSelectors';
import {ScannerPanel, type ScanResult} from '../../../scanning';
import {useAppDispatch, useAppSelector, useAppStore} from '../../../store';
import {useQueueChange} from '../../../sync/hooks';
import {useProductScanner} from '../../components/products/useProductScanner';
import {OrderEditedNotice} from './OrderEditedNotice';
import {PackedQuantitySheet} from './PackedQuantitySheet';
import {PackingChecklist, type ChecklistHandle} from './PackingChecklist';
import {PackingProgress} from './PackingProgress';
import {describeLineProgress, describeRejection} from './scanResults';

export function PackingScanner({orderId}: {orderId: string}): ReactElement {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const queueChange = useQueueChange();
  const checklistRef = useRef<ChecklistHandle>(null);
  const [editedLineId, setEditedLineId] = useState<string | null>(null);
  const editedLine = useAppSelector(state => selectOrderLine(state, orderId, editedLineId));
  const productIds = useAppSelector(
    state => selectOrderLines(state, orderId).map(line => line.product_id),
    shallowEqual,
  );
  const {result, showResult, clearResult, handleScan, linkSheet} = useProductScanner({
    onProduct: packProduct,
    suggestedIds: productIds,
  });

  async function undoScan(lineId: string, productName: string): Promise<void> {
    if (await queueChange(buildPack(orderId, lineId, -1))) {
      showResult({status: 'success', title: 'Scan undone', detail: `Take out 1 ${productName}`});
    }
  }

  async function packProduct(product: Product): Promise<ScanResult> {
    const outcome = await dispatch(packUnit(orderId, product.id));
    if (outcome.kind !== 'packed') {
      return describeRejection(outcome, product);
    }
    const {lineId} = outcome;
    checklistRef.current?.scrollToLine(lineId);
    return describeLineProgress(selectOrderLines(store.getState(), orderId), product, {
      onUndo: () => undoScan(lineId, product.name),
      onEnterQuantity: () => setEditedLineId(lineId),
    });
  }

  return (
    <>
      <ScannerPanel onScan={handleScan} result={result} hint="Scan each item as you pack it" />
      <PackingProgress orderId={orderId} />
      <OrderEditedNotice orderId={orderId} onEdited={clearResult} />
      <PackingChecklist ref={checklistRef} orderId={orderId} onEditLine={setEditedLineId} />
      {editedLine && (
        <PackedQuantitySheet
          orderId={orderId}
          line={editedLine}
          onSaved={clearResult}
          onClose={() => setEditedLineId(null)}
        />
      )}
      {linkSheet}
    </>
  );
}
