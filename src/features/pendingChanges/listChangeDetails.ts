import type {ChangePayload, Order} from '../../domain';
import {formatNumber, STATUS_LABELS} from '../../formatting';
import type {RootState} from '../../store';
import {selectOrderById, selectProductById, type PendingChange} from '../../sync';
import {
  formatAmount,
  formatField,
  getProductName,
  listChangedFields,
  type EditableFields,
} from './changeFields';

/** What the user entered, beside what the record holds now if it exists. */
export interface ChangeDetail {
  label: string;
  enteredText: string;
  currentText?: string;
}

function listFieldDetails(
  state: RootState,
  entered: EditableFields,
  current?: EditableFields,
): ChangeDetail[] {
  return listChangedFields(entered).map(({name, label}) => ({
    label,
    enteredText: formatField(state, entered, name),
    currentText: current && formatField(state, current, name),
  }));
}

function formatLine(state: RootState, line?: {qty: number; unit_price_cents: number}): string {
  return line
    ? `${formatNumber(line.qty)} × ${formatAmount(state, line.unit_price_cents)}`
    : 'None';
}

function listLineDetails(
  state: RootState,
  {changed_lines = [], removed_line_ids = []}: Partial<ChangePayload<'order.update'>>,
  order?: Order,
): ChangeDetail[] {
  const linesById = new Map(order?.lines.map(line => [line.id, line]));
  const changedLinesById = new Map(changed_lines.map(line => [line.id, line]));
  return [...changedLinesById.keys(), ...removed_line_ids].map(id => {
    const changedLine = changedLinesById.get(id);
    return {
      label: linesById.get(id)?.name ?? getProductName(state, changedLine?.product_id ?? ''),
      enteredText: formatLine(state, changedLine),
      currentText: order && formatLine(state, linesById.get(id)),
    };
  });
}

/** Lists what a failed change holds beyond its title, so that the user can judge or re-enter it. */
export function listChangeDetails(state: RootState, {payload}: PendingChange): ChangeDetail[] {
  const order = 'order_id' in payload ? selectOrderById(state, payload.order_id) : undefined;
  switch (payload.type) {
    case 'order.create': {
      const {customer_phone, address, note, lines} = payload;
      const contact = {
        customer_phone: customer_phone ?? undefined,
        address: address ?? undefined,
        note: note ?? undefined,
      };
      return [
        ...listLineDetails(state, {changed_lines: lines}),
        ...listFieldDetails(state, contact),
      ];
    }
    case 'order.update':
      return [
        ...listFieldDetails(state, payload, order),
        ...listLineDetails(state, payload, order),
      ];
    case 'order.transition': {
      const enteredText = STATUS_LABELS[payload.to_status];
      return order
        ? [{label: 'Status', enteredText, currentText: STATUS_LABELS[order.status]}]
        : [];
    }
    case 'product.create': {
      const {sku, barcode, price_cents} = payload;
      return listFieldDetails(state, {sku, barcode, price_cents});
    }
    case 'product.update':
      return listFieldDetails(state, payload, selectProductById(state, payload.product_id));
    default:
      return [];
  }
}
