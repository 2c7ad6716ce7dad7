import {z} from 'zod';
import {
  FULFILMENT_METHODS,
  MAX_AMOUNT_CENTS,
  MAX_LINE_QTY,
  MAX_ORDER_LINE_COUNT,
  MIN_LINE_QTY,
  ORDER_CHANNELS,
  PAYMENT_METHODS,
} from '../domain/index.ts';
import {
  codeTextSchema,
  createTextSchema,
  dateSchema,
  longTextSchema,
  nameSchema,
  timestampSchema,
} from '../http/schemas.ts';
import {STORE_STATES, type IncomingOrder} from './intake/incomingOrder.ts';
import {assertCurrency} from './rejections.ts';

const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);

const lineSchema = z
  .strictObject({
    sku: codeTextSchema.nullish(),
    name: nameSchema.nullish(),
    qty: z.int().min(MIN_LINE_QTY).max(MAX_LINE_QTY),
    unit_price_cents: centsSchema.nullish().meta({description: 'Defaults to the catalogue price'}),
  })
  .refine(line => line.sku || line.name, 'must have a sku or a name');

// Strict, because a misspelt optional field would otherwise change what the customer pays.
export const channelOrderSchema = z
  .strictObject({
    external_id: codeTextSchema
      .min(1)
      .meta({description: 'Identifies the order within this connection'}),
    external_number: codeTextSchema.nullish().meta({description: 'Defaults to external_id'}),
    status: z.enum(STORE_STATES).default('open'),
    created_at: timestampSchema.nullish(),
    modified_at: timestampSchema
      .nullish()
      .meta({description: 'An older version than the last is ignored'}),
    currency: createTextSchema(3).optional(),
    channel: z.enum(ORDER_CHANNELS).default('web'),
    customer_name: nameSchema,
    customer_phone: codeTextSchema.nullish(),
    address: longTextSchema.nullish(),
    note: longTextSchema.nullish(),
    fulfilment_method: z.enum(FULFILMENT_METHODS).default('delivery'),
    due_date: dateSchema.nullish(),
    lines: z.array(lineSchema).min(1).max(MAX_ORDER_LINE_COUNT),
    delivery_fee_cents: centsSchema.default(0),
    discount_cents: centsSchema.default(0),
    tax_cents: centsSchema.default(0),
    grand_total_cents: centsSchema
      .nullish()
      .meta({description: 'What the store charges the customer'}),
    payment_status: z.enum(['unpaid', 'paid', 'refunded']).default('unpaid'),
    payment_method: z.enum(PAYMENT_METHODS).default('online'),
  })
  .meta({id: 'ChannelOrder'});

export function convertChannelOrder(
  order: z.output<typeof channelOrderSchema>,
  currency: string,
): IncomingOrder {
  assertCurrency(order.currency?.toUpperCase() ?? currency, currency);
  return {
    external_id: order.external_id,
    state: order.status,
    modified_at: order.modified_at ?? null,
    content: {
      external_number: order.external_number || order.external_id,
      created_at: order.created_at ?? null,
      fields: {
        channel: order.channel,
        customer_name: order.customer_name,
        customer_phone: order.customer_phone || null,
        address: order.address || null,
        note: order.note || null,
        fulfilment_method: order.fulfilment_method,
        due_date: order.due_date ?? null,
        delivery_fee_cents: order.delivery_fee_cents,
        discount_cents: order.discount_cents,
        tax_cents: order.tax_cents,
      },
      lines: order.lines.map(line => ({
        sku: line.sku || null,
        name: line.name ?? null,
        qty: line.qty,
        unit_price_cents: line.unit_price_cents ?? null,
      })),
      grand_total_cents: order.grand_total_cents ?? null,
      payment_status: order.payment_status,
      payment_method: order.payment_method,
    },
  };
}
