import {isDeepStrictEqual} from 'node:util';
import {
  isPackableStatus,
  MAX_TEXT_LENGTH,
  ORDER_FIELD_NAMES,
  type Order,
  type OrderFields,
} from '../../domain/index.ts';
import type {IncomingContent, StoreState} from './incomingOrder.ts';
import {createPlan, joinLabels, type Plan} from './plan.ts';
import {getMatchKey, type ResolvedContent} from './resolveContent.ts';
import {truncateText} from './text.ts';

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

/** One part of the response to a delivery. */
interface PartialPlan extends Plan {
  alert?: string;
}

function planAlert(summary: string, details: string[] = []): PartialPlan {
  return {...createPlan('updated', summary), alert: [summary, ...details].join('\n')};
}

/** Raises the parts' alerts as one, above any alert that no manager has dismissed yet. */
export function mergePlans(order: Order, plans: PartialPlan[]): Plan {
  const details = plans.map(plan => plan.detail);
  const changes = plans.flatMap(plan => plan.changes);
  const alerts = plans.flatMap(plan => plan.alert ?? []);
  if (alerts.length > 0) {
    const alert = truncateText(
      [...alerts, order.alert].filter(Boolean).join('\n'),
      MAX_TEXT_LENGTH,
    );
    details.push('Flagged for a manager.');
    changes.push({payload: {type: 'order.raise_alert', order_id: order.id, alert}});
  }
  const outcome = plans.some(plan => plan.outcome === 'waiting') ? 'waiting' : 'updated';
  return createPlan(
    outcome,
    details.join(' '),
    changes,
    plans.flatMap(plan => plan.warnings),
  );
}

/** Plans the response to a store order that entered `state`, if it needs any. */
export function planStateChange(order: Order, state: StoreState): PartialPlan | undefined {
  const {id: order_id, version, status} = order;
  if (status === 'cancelled') {
    return state === 'open' ? planAlert('The store reopened this cancelled order.') : undefined;
  }
  if (state === 'cancelled' && status === 'new') {
    return createPlan('updated', 'Cancelled in the store.', [
      {
        payload: {
          type: 'order.transition',
          order_id,
          version,
          to_status: 'cancelled',
          reason: 'Cancelled in the store',
        },
      },
    ]);
  }
  if (state === 'cancelled') {
    return planAlert('The store cancelled this order.');
  }
  if (state === 'awaiting_payment') {
    return planAlert('The store put this order on hold for payment.');
  }
  if (state === 'fulfilled' && (status === 'new' || isPackableStatus(status))) {
    return planAlert('The store marked this order as fulfilled before it was packed.');
  }
  return state === 'open' && order.alert
    ? planAlert('The store marked this order as ready again.')
    : undefined;
}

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
