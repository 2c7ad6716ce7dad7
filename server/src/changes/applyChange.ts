import {
  decideChange,
  DomainError,
  type ChangeContext,
  type ChangeEffects,
  type ChangePayload,
} from '../domain/index.ts';
import type {RecordSet} from './RecordSet.ts';
import type {AppliedChange} from './types.ts';

/** Decides a change and applies it to `context.records`. A refusal is returned, not thrown. */
export function applyChange(
  payload: ChangePayload,
  context: ChangeContext & {records: RecordSet},
  syncVersion: number,
): AppliedChange | DomainError {
  const {actor, at, records} = context;
  let effects: ChangeEffects;
  try {
    effects = decideChange(payload, context);
  } catch (error) {
    if (error instanceof DomainError) {
      return error;
    }
    throw error;
  }
  const previousOrder = effects.order && records.getOrder(effects.order.order_id);
  const previousProducts = new Map(
    effects.products.map(({product_id}) => [product_id, records.getProduct(product_id)]),
  );
  return {
    member_id: actor.member_id,
    at,
    effects,
    previousProducts,
    previousOrder,
    records: records.applyEffects(effects, syncVersion),
  };
}
