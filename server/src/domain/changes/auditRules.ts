import {DomainError} from '../errors.ts';
import {MAX_AUDIT_PRODUCT_COUNT, MAX_STOCK_QTY} from '../limits.ts';
import {assertPermission} from '../permissions.ts';
import type {Audit, AuditCount, AuditReset} from '../records.ts';
import {
  assertUnusedId,
  assertValid,
  requireProduct,
  requireRecord,
  type ChangeContext,
} from './context.ts';
import type {Decision} from './effects.ts';
import type {ChangePayload} from './payloads.ts';

function requireOpenAudit(context: ChangeContext, auditId: string): Audit {
  assertPermission(context.actor.role, 'audits.run');
  const audit = requireRecord(context.records.getAudit(auditId), 'audit_id', auditId);
  if (audit.status !== 'open') {
    throw new DomainError('audit_closed', `audit ${auditId} has status ${audit.status}`, {
      status: audit.status,
    });
  }
  return audit;
}

/** A recount also replaces what another member counted before it and sends only now. */
function isSupersededBy(reset: AuditReset, {actor, at}: ChangeContext): boolean {
  return reset.member_id !== actor.member_id && at < reset.at;
}

function assertProductCount(productCount: number): void {
  assertValid(
    productCount <= MAX_AUDIT_PRODUCT_COUNT,
    'counts',
    `must have at most ${MAX_AUDIT_PRODUCT_COUNT} items`,
  );
}

function buildCount({at, records}: ChangeContext, product_id: string, counted: number): AuditCount {
  const expected = records.getShelfQty(product_id);
  return {product_id, counted, expected, first_counted_at: at, needs_recount: false};
}

export function decideAuditStart(
  {audit_id}: ChangePayload<'audit.start'>,
  {actor, at, records}: ChangeContext,
): Decision {
  assertPermission(actor.role, 'audits.run');
  assertUnusedId(records.getAudit(audit_id), 'audit_id', audit_id);
  const created: Audit = {
    id: audit_id,
    business_id: actor.business_id,
    status: 'open',
    started_by: actor.member_id,
    started_at: at,
    closed_at: null,
    sync_version: 0,
    counts: [],
    resets: [],
  };
  return {audit: {audit_id, created}};
}

export function decideAuditCount(
  {audit_id, product_id, delta}: ChangePayload<'audit.count'>,
  context: ChangeContext,
): Decision {
  const audit = requireOpenAudit(context, audit_id);
  requireProduct(context, product_id);

  const reset = audit.resets.find(item => item.product_id === product_id);
  if (reset && isSupersededBy(reset, context)) {
    return {audit: {audit_id}};
  }

  const count = audit.counts.find(item => item.product_id === product_id);
  const counted = (count?.counted ?? 0) + delta;
  assertValid(
    counted >= 0 && counted <= MAX_STOCK_QTY,
    'counted',
    `must be between 0 and ${MAX_STOCK_QTY}, received ${counted}`,
  );
  assertProductCount(audit.counts.length + (count ? 0 : 1));
  return {audit: {audit_id, added_count: buildCount(context, product_id, delta)}};
}

/** Skips the products that another phone has counted, or is recounting. */
export function decideAuditZeroCounts(
  {audit_id, product_ids}: ChangePayload<'audit.count_zero'>,
  context: ChangeContext,
): Decision {
  const {counts, resets} = requireOpenAudit(context, audit_id);
  product_ids.forEach(productId => requireProduct(context, productId));
  const laterResets = resets.filter(reset => isSupersededBy(reset, context));
  const skippedIds = new Set([...counts, ...laterResets].map(item => item.product_id));
  const zero_counts = [...new Set(product_ids)]
    .filter(productId => !skippedIds.has(productId))
    .map(productId => buildCount(context, productId, 0));
  assertProductCount(counts.length + zero_counts.length);
  return {audit: {audit_id, zero_counts}};
}

export function decideAuditReset(
  {audit_id, product_id}: ChangePayload<'audit.reset_count'>,
  context: ChangeContext,
): Decision {
  requireOpenAudit(context, audit_id);
  requireProduct(context, product_id);
  return {
    audit: {audit_id, reset: {product_id, member_id: context.actor.member_id, at: context.at}},
  };
}

/** The server's reader refreshes `expected` and `needs_recount` from shelf movements first. */
export function decideAuditApply(
  {audit_id}: ChangePayload<'audit.apply'>,
  context: ChangeContext,
): Decision {
  const {at} = context;
  const counts = requireOpenAudit(context, audit_id).counts.map(count => {
    const {last_counted_at} = requireProduct(context, count.product_id);
    const isSuperseded = last_counted_at !== null && last_counted_at > count.first_counted_at;
    return isSuperseded ? {...count, needs_recount: true} : count;
  });
  const appliedCounts = counts.filter(count => !count.needs_recount);
  return {
    audit: {audit_id, fields: {status: 'applied', closed_at: at, counts}},
    products: appliedCounts.map(({product_id, first_counted_at}) => ({
      product_id,
      at,
      fields: {last_counted_at: first_counted_at},
    })),
    stock_movements: appliedCounts.map(({product_id, counted, expected}) => ({
      product_id,
      delta: counted - expected,
      reason: 'audit',
    })),
  };
}

export function decideAuditDiscard(
  {audit_id}: ChangePayload<'audit.discard'>,
  context: ChangeContext,
): Decision {
  requireOpenAudit(context, audit_id);
  return {audit: {audit_id, fields: {status: 'discarded', closed_at: context.at}}};
}
