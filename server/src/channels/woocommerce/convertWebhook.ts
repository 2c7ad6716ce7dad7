import {MAX_LINE_QTY} from '../../domain/index.ts';
import {parseInput} from '../../http/parseInput.ts';
import {
  isActiveState,
  type IncomingContent,
  type IncomingOrder,
  type StoreState,
} from '../intake/incomingOrder.ts';
import {assertCurrency, isInvalidDelivery, RejectionError} from '../rejections.ts';
import {convertContent} from './convertContent.ts';
import {wooCommerceIdSchema, wooCommerceOrderSchema, type WooCommerceOrder} from './orderSchema.ts';

// "processing" is open, and so is any status that a plugin adds: such an order is never dropped.
const STATES_BY_STATUS = new Map<string, StoreState>([
  ['auto-draft', 'draft'],
  ['checkout-draft', 'draft'],
  ['pending', 'draft'],
  ['failed', 'draft'],
  ['on-hold', 'awaiting_payment'],
  ['completed', 'fulfilled'],
  ['shipped', 'fulfilled'],
  ['delivered', 'fulfilled'],
  ['cancelled', 'cancelled'],
  ['refunded', 'cancelled'],
  ['trash', 'cancelled'],
]);

function assertQuantity({name, quantity}: WooCommerceOrder['line_items'][number]): void {
  if (!Number.isInteger(quantity) || quantity > MAX_LINE_QTY) {
    throw new RejectionError(
      `quantity must be an integer of at most ${MAX_LINE_QTY}, received ${quantity}`,
      `It has ${quantity} × “${name}”, and Packrun takes whole quantities up to ${MAX_LINE_QTY.toLocaleString('en')}.`,
    );
  }
}

/** Returns null for invalid content that nobody has to pack, so that its state still applies. */
function readContent(
  order: WooCommerceOrder,
  state: StoreState,
  currency: string,
): IncomingContent | null {
  try {
    assertCurrency(order.currency, currency);
    order.line_items.forEach(assertQuantity);
    if (order.line_items.every(item => item.quantity === 0)) {
      throw new RejectionError('line_items must have at least 1 item', 'It has no products.');
    }
    return convertContent(order, state);
  } catch (error) {
    if (isInvalidDelivery(error) && !isActiveState(state)) {
      return null;
    }
    throw error;
  }
}

export function assertOrderTopic(topic: string): void {
  if (!topic.startsWith('order.')) {
    throw new RejectionError(
      `Webhook topic must be an order topic, received "${topic}"`,
      'This is not an order. Change the webhook’s topic in WooCommerce.',
    );
  }
}

/** Throws `validation_failed` for an order that Packrun cannot take. */
export function convertWebhook(
  topic: string,
  body: unknown,
  currency: string,
  receivedAt: string,
): IncomingOrder {
  if (topic === 'order.deleted') {
    const {id} = parseInput(wooCommerceIdSchema, body);
    return {external_id: String(id), state: 'cancelled', modified_at: receivedAt, content: null};
  }
  const order = parseInput(wooCommerceOrderSchema, body);
  const state = STATES_BY_STATUS.get(order.status) ?? 'open';
  return {
    external_id: String(order.id),
    state,
    modified_at: order.date_modified_gmt ?? order.date_created_gmt ?? null,
    content: readContent(order, state, currency),
  };
}
