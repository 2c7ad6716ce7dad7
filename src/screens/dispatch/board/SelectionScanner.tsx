import type {ReactElement, ReactNode} from 'react';
import {formatOrderNumber, isAssignable, type Order} from '../../../domain';
import {NOT_A_LABEL_RESULT, parseScannedLabel} from '../../../features/dispatch/parcelLabels';
import {selectOrderByLabel} from '../../../features/orders/orderLabels';
import {formatOrderName, FULFILMENT_LABELS, STATUS_LABELS} from '../../../formatting';
import {ScannerSheet, useScanResult, type Scan, type ScanResult} from '../../../scanning';
import {useAppStore} from '../../../store';
import {selectMemberById} from '../../../sync';
import type {DispatchSelection} from './useDispatchSelection';

interface SelectionScannerProps {
  footer: ReactNode;
  onSelect: DispatchSelection['setSelected'];
  onClose: () => void;
}

function buildRefusal(order: Order): ScanResult {
  const {status, fulfilment_method} = order;
  const label =
    fulfilment_method === 'delivery' ? STATUS_LABELS[status] : FULFILMENT_LABELS[fulfilment_method];
  return {
    status: 'error',
    title: `${formatOrderNumber(order)} can't be assigned`,
    detail: `It is marked ${label}`,
  };
}

export function SelectionScanner({footer, onSelect, onClose}: SelectionScannerProps): ReactElement {
  const store = useAppStore();
  const {result, showResult} = useScanResult();

  const selectScannedOrder = (scan: Scan): ScanResult => {
    const label = parseScannedLabel(scan);
    const order = label && selectOrderByLabel(store.getState(), label);
    if (!order) {
      return label ? {status: 'error', title: 'No open order has this label'} : NOT_A_LABEL_RESULT;
    }
    if (!isAssignable(order)) {
      return buildRefusal(order);
    }
    onSelect(order.id, true);
    const driver = selectMemberById(store.getState(), order.driver_member_id);
    const detail = driver ? `Selected. Last assigned to ${driver.name}` : 'Selected';
    return {status: 'success', title: formatOrderName(order), detail};
  };

  return (
    <ScannerSheet
      isOpen
      title="Scan labels"
      hint="Scan each parcel for this driver"
      entryLabel="Order number"
      result={result}
      footer={footer}
      onScan={scan => showResult(selectScannedOrder(scan))}
      onClose={onClose}
    />
  );
}
