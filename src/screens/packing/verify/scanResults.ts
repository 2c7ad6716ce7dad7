import {isLinePacked, type OrderLine, type Product} from '../../../domain';
import type {PackOutcome} from '../../../features/packing/packingActions';
import {countRemainingUnits} from '../../../features/packing/packingProgress';
import {formatNumber} from '../../../formatting';
import type {ScanResult} from '../../../scanning';

interface ProgressActions {
  onUndo: () => unknown;
  onEnterQuantity: () => void;
}

export function describeRejection(
  outcome: Exclude<PackOutcome, {kind: 'packed'}>,
  {name}: Product,
): ScanResult {
  if (outcome.kind === 'not_on_order') {
    return {status: 'error', title: 'Not on this order', detail: `Put back ${name}`};
  }
  const detail = `The order has only ${formatNumber(outcome.orderedQty)} × ${name}`;
  return {status: 'error', title: 'One too many', detail};
}

/** `lines` are the order's lines after the scan. */
export function describeLineProgress(
  lines: OrderLine[],
  product: Product,
  {onUndo, onEnterQuantity}: ProgressActions,
): ScanResult {
  const result: ScanResult = {
    status: 'success',
    title: product.name,
    action: {label: 'Undo', onPress: onUndo},
  };
  const remainingQty = countRemainingUnits(lines.filter(line => line.product_id === product.id));
  if (remainingQty === 0) {
    return {
      ...result,
      detail: lines.every(isLinePacked) ? 'That was the last item' : 'All scanned',
    };
  }
  return {
    ...result,
    detail: `${formatNumber(remainingQty)} more to scan`,
    secondaryAction: {label: 'Enter quantity', icon: 'numeric', onPress: onEnterQuantity},
  };
}
