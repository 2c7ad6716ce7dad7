import {isDeepStrictEqual} from 'node:util';
import {ORDER_FIELD_NAMES, type Order, type OrderFields} from '../../domain/index.ts';
import type {IncomingContent} from './incomingOrder.ts';
import {planAlert, type PartialPlan} from './partialPlan.ts';
import {createPlan, joinLabels} from './plan.ts';
import {getMatchKey, type ResolvedContent} from './resolveContent.ts';

const FIELD_LABELS: Record<keyof OrderFields, string> = {
  channel: 'channel',
  customer_name: 'customer',
  customer_phone: 'phone number',
  address: 'address',
  note: 'note',
  fulfilment_method: 'delivery method',
  due_date: 'due date',
  delivery_fee_cents: 'total',
  discount_cents: 'total',
  tax_cents: 'total',
};

function listLineValues({lines}: IncomingContent): unknown[] {
  return lines.map(line => [getMatchKey(line), line.qty, line.unit_price_cents]);
}

function describeNewValues(
  content: IncomingContent,
  fieldNames: (keyof OrderFields)[],
  hasChangedLines: boolean,
): string[] {
  const values = fieldNames
    .filter(name => typeof content.fields[name] === 'string')
    .map(name => `New ${FIELD_LABELS[name]}: ${content.fields[name]}`);
  const items = content.lines.map(line => `${line.qty} × ${line.name ?? line.sku}`);
  return hasChangedLines ? [...values, `New items: ${items.join(', ')}`] : values;
}

/**
 * Plans the response to a store's edit. It compares the store's two versions, not the store's with
 * Packrun's, so that what the team corrected here stays corrected.
 */
export function planEdit(
  order: Order,
  previous: IncomingContent,
  content: IncomingContent,
  resolved: ResolvedContent,
): PartialPlan | undefined {
  const fieldNames = ORDER_FIELD_NAMES.filter(
    name => previous.fields[name] !== content.fields[name],
  );
  const hasChangedLines = !isDeepStrictEqual(listLineValues(previous), listLineValues(content));
  const labels = [
    ...(hasChangedLines ? ['items'] : []),
    ...fieldNames.map(name => FIELD_LABELS[name]),
    ...(previous.grand_total_cents === content.grand_total_cents ? [] : ['total']),
  ];
  if (labels.length === 0 || order.status === 'cancelled') {
    return undefined;
  }
  const summary = `The store changed the ${joinLabels(labels)}.`;
  if (order.status !== 'new') {
    return planAlert(summary, describeNewValues(content, fieldNames, hasChangedLines));
  }
  if (hasChangedLines && resolved.unmatchedLines.length > 0) {
    return createPlan('waiting', `${summary} A product needs matching first.`);
  }
  const payload = {
    type: 'order.update' as const,
    order_id: order.id,
    version: order.version,
    ...Object.fromEntries(fieldNames.map(name => [name, content.fields[name]])),
    ...((hasChangedLines || labels.includes('total')) && resolved.charges),
    ...(hasChangedLines && {
      changed_lines: resolved.lines,
      removed_line_ids: order.lines.map(line => line.id),
    }),
  };
  return createPlan('updated', summary, [{payload}], resolved.warnings);
}
