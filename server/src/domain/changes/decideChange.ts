import {decideOrderAlert} from './alertRules.ts';
import {
  decideAuditApply,
  decideAuditCount,
  decideAuditDiscard,
  decideAuditReset,
  decideAuditStart,
  decideAuditZeroCounts,
} from './auditRules.ts';
import type {ChangeContext} from './context.ts';
import {decideAssign, decideProof, decideTransfer} from './deliveryRules.ts';
import type {ChangeEffects, Decision} from './effects.ts';
import {decideOrderCreate, decideOrderUpdate} from './orderEditRules.ts';
import {decidePack, decideUnpack} from './packingRules.ts';
import type {ChangePayload, ChangeType} from './payloads.ts';
import {decideCashHandIn, decidePayment} from './paymentRules.ts';
import {
  decideBarcodeLink,
  decideProductCreate,
  decideProductUpdate,
  decideStockAdjust,
} from './productRules.ts';
import {decideReturn} from './returnRules.ts';
import {addStockEffects} from './stockEffects.ts';
import {decideTransition} from './transitionRules.ts';

const DECIDERS: {
  [Type in ChangeType]: (payload: ChangePayload<Type>, context: ChangeContext) => Decision;
} = {
  'product.create': decideProductCreate,
  'product.update': decideProductUpdate,
  'product.link_barcode': decideBarcodeLink,
  'stock.adjust': decideStockAdjust,
  'order.create': decideOrderCreate,
  'order.update': decideOrderUpdate,
  'order.transition': decideTransition,
  'order.assign': decideAssign,
  'order.transfer': decideTransfer,
  'order.return': decideReturn,
  'order.pack': decidePack,
  'order.unpack': decideUnpack,
  'order.proof': decideProof,
  'order.raise_alert': decideOrderAlert,
  'order.dismiss_alert': decideOrderAlert,
  'payment.record': decidePayment,
  'cash.hand_in': decideCashHandIn,
  'audit.start': decideAuditStart,
  'audit.apply': decideAuditApply,
  'audit.discard': decideAuditDiscard,
  'audit.count': decideAuditCount,
  'audit.count_zero': decideAuditZeroCounts,
  'audit.reset_count': decideAuditReset,
};

/**
 * Checks a change against the business rules and returns its effects, or throws DomainError.
 * A phone calls it to predict a change and the server to decide it. The format and range of each
 * payload field are checked beforehand, by the form or the route schema.
 */
export function decideChange<Type extends ChangeType>(
  payload: ChangePayload<Type>,
  context: ChangeContext,
): ChangeEffects {
  const type: Type = payload.type;
  return addStockEffects(type, DECIDERS[type](payload, context), context);
}
