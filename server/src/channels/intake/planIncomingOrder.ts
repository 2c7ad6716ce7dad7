import {randomUUID} from 'node:crypto';
import {
  formatGroupedAmount,
  formatOrderNumber,
  MAX_AMOUNT_CENTS,
  type Order,
} from '../../domain/index.ts';
import {
  isActiveState,
  STORE_STATES,
  type IncomingContent,
  type IncomingOrder,
  type IntakeRecord,
  type UnmatchedLine,
} from './incomingOrder.ts';
import {mergePlans} from './partialPlan.ts';
import {createPlan, type Plan} from './plan.ts';
import {planEdit} from './planEdit.ts';
import {computeNewPayment, planPayment} from './planPayment.ts';
import {planHoldRelease, planInitialAlert, planStateChange} from './planStateChange.ts';
import {resolveContent, type ProductFinder, type ResolvedContent} from './resolveContent.ts';

interface IntakeContext {
  currency: string;
  now: string;
  findProduct: ProductFinder;
  record: IntakeRecord | undefined;
  order: Order | undefined;
}

export interface OrderPlan extends Plan {
  /** The record to store with the changes. */
  record: IntakeRecord;
}

const SKIP_REASONS = {
  draft: 'The customer has not finished paying. It is added once they do.',
  fulfilled: 'Already fulfilled.',
  cancelled: 'Cancelled.',
};

/** A store's timestamps have one-second resolution, so the later state wins a tie. */
function isOutdated(incoming: IncomingOrder, latest: IncomingOrder): boolean {
  if (!incoming.modified_at || !latest.modified_at) {
    return false;
  }
  return incoming.modified_at === latest.modified_at
    ? STORE_STATES.indexOf(incoming.state) < STORE_STATES.indexOf(latest.state)
    : incoming.modified_at < latest.modified_at;
}

function createRecord(latest: IncomingOrder): IntakeRecord {
  return {latest, applied: null, order_id: null, paid_cents: 0, unmatched_lines: null};
}

function describeUnmatchedLines([line, ...otherLines]: UnmatchedLine[]): string {
  const subject = otherLines.length > 0 ? `and ${otherLines.length} more are` : 'is';
  return `“${line?.name ?? line?.sku}” ${subject} not in your catalogue.`;
}

function planCreation(
  incoming: IncomingOrder,
  content: IncomingContent,
  resolved: ResolvedContent,
  {currency, now}: IntakeContext,
): OrderPlan {
  const {lines, unmatchedLines, charges, grandTotalCents, warnings} = resolved;
  const record = createRecord(incoming);
  if (unmatchedLines.length > 0) {
    return {
      ...createPlan('waiting', describeUnmatchedLines(unmatchedLines)),
      record: {...record, unmatched_lines: unmatchedLines},
    };
  }
  const {external_number, created_at, fields} = content;
  const order_id = randomUUID();
  const at = created_at && created_at < now ? created_at : now;
  const paid_cents = content.payment_status === 'paid' ? grandTotalCents : 0;
  const changes = [
    {
      payload: {
        type: 'order.create' as const,
        order_id,
        external_number,
        ...fields,
        ...charges,
        lines,
      },
      at,
    },
    ...planPayment(order_id, content, paid_cents, at),
    ...planInitialAlert(order_id, incoming.state),
  ];
  const detail = `${fields.customer_name} · ${formatGroupedAmount(grandTotalCents, currency)} ${currency} · ${content.payment_status}`;
  return {
    ...createPlan('created', detail, changes, warnings),
    record: {...record, applied: incoming, order_id, paid_cents},
  };
}

function planUpdate(
  latest: IncomingOrder,
  content: IncomingContent,
  resolved: ResolvedContent,
  record: IntakeRecord,
  order: Order,
): OrderPlan {
  const applied = record.applied ?? latest;
  const editPlan =
    latest.state === 'cancelled'
      ? undefined
      : planEdit(order, applied.content ?? content, content, resolved);
  const statePlan =
    latest.state === applied.state ? undefined : planStateChange(order, latest.state);
  const cents = computeNewPayment(content, resolved.grandTotalCents, record.paid_cents, order);
  const paymentPlan =
    cents === 0
      ? undefined
      : createPlan(
          'updated',
          cents > 0 ? 'Payment recorded.' : 'Refund recorded.',
          planPayment(order.id, content, cents),
        );
  const releasePlan = planHoldRelease(order, latest.state);
  const plans = [editPlan, statePlan, paymentPlan, releasePlan].filter(plan => plan !== undefined);

  const isWaiting = editPlan?.outcome === 'waiting';
  const isEditPending = isWaiting || latest.state === 'cancelled';
  return {
    ...(plans.length > 0
      ? mergePlans(order, plans)
      : createPlan('unchanged', `Already here as order ${formatOrderNumber(order)}.`)),
    record: {
      latest,
      applied: isEditPending ? {...latest, content: applied.content} : latest,
      order_id: order.id,
      paid_cents: record.paid_cents + cents,
      unmatched_lines: isWaiting ? resolved.unmatchedLines : null,
    },
  };
}

/** Decides what one version of a store's order changes in Packrun. Repeating it changes nothing. */
export function planIncomingOrder(incoming: IncomingOrder, context: IntakeContext): OrderPlan {
  const {record, order, findProduct, currency} = context;
  if (record && isOutdated(incoming, record.latest)) {
    return {...createPlan('unchanged', 'A newer version has already arrived.'), record};
  }
  const content = incoming.content ?? record?.latest.content;
  // The record of a skipped order stores no customer details.
  const emptyRecord = createRecord({...incoming, content: null});
  if (!order && !isActiveState(incoming.state)) {
    return {...createPlan('skipped', SKIP_REASONS[incoming.state]), record: emptyRecord};
  }
  if (!content) {
    throw new Error(`content of active order ${incoming.external_id} must not be null`);
  }
  const resolved = resolveContent(content, findProduct, currency);
  if (resolved.grandTotalCents + resolved.charges.discount_cents > MAX_AMOUNT_CENTS) {
    return {...createPlan('skipped', 'Its total is too large.'), record: record ?? emptyRecord};
  }
  return record && order
    ? planUpdate({...incoming, content}, content, resolved, record, order)
    : planCreation(incoming, content, resolved, context);
}
