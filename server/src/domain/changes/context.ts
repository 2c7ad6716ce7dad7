import {DomainError} from '../errors.ts';
import {canReadOrder, type Actor} from '../permissions.ts';
import type {Audit, Member, Order, OrderLine, Product} from '../records.ts';

/** The records of one business: the server's rows, or a phone's cache with its queue overlaid. */
export interface RecordReader {
  getOrder(orderId: string): Order | undefined;
  getProduct(productId: string): Product | undefined;
  getMember(memberId: string): Member | undefined;
  getAudit(auditId: string): Audit | undefined;
  /** `skuKey` is a result of normalizeSku. Archived products are included. */
  findProductBySku(skuKey: string): Product | undefined;
  /** `barcodeKey` is a result of normalizeBarcode. Archived products are included. */
  findProductByBarcode(barcodeKey: string): Product | undefined;
  /** The units expected on the shelf when the change happened: stock plus every getShelfOffset. */
  getShelfQty(productId: string): number;
}

export interface ChangeContext {
  actor: Actor;
  change_id: string;
  /** When the change happened, which for offline work is before the server received it. */
  at: string;
  records: RecordReader;
}

export function requireRecord<Value>(record: Value | undefined, field: string, id: string): Value {
  if (record === undefined) {
    throw new DomainError('not_found', `${field} ${id} does not exist`, {field});
  }
  return record;
}

export function requireProduct({records}: ChangeContext, productId: string): Product {
  return requireRecord(records.getProduct(productId), 'product_id', productId);
}

/** An order that the actor may not read is reported like one that does not exist. */
export function requireOrder({records, actor}: ChangeContext, orderId: string): Order {
  const order = records.getOrder(orderId);
  return requireRecord(
    order && canReadOrder(actor, order) ? order : undefined,
    'order_id',
    orderId,
  );
}

export function requireLine(order: Order, lineId: string): OrderLine {
  return requireRecord(
    order.lines.find(line => line.id === lineId),
    'line_id',
    lineId,
  );
}

export function assertUnusedId(existingRecord: unknown, field: string, id: string): void {
  if (existingRecord !== undefined) {
    throw new DomainError('already_exists', `${field} ${id} is already in use`, {field});
  }
}

export function assertValid(isValid: boolean, field: string, requirement: string): asserts isValid {
  if (!isValid) {
    throw new DomainError('validation_failed', `${field} ${requirement}`, {field});
  }
}

/** Copies the listed fields that are present, so that spreading the result overwrites no others. */
export function pickDefinedFields<Source, Key extends keyof Source>(
  source: Source,
  keys: readonly Key[],
): Partial<Pick<Source, Key>> {
  const fields: Partial<Pick<Source, Key>> = {};
  for (const key of keys) {
    if (source[key] !== undefined) {
      fields[key] = source[key];
    }
  }
  return fields;
}
