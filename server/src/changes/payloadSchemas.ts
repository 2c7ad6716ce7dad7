import {z} from 'zod';
import {
  ADJUSTMENT_REASONS,
  MAX_ALTERNATE_BARCODE_COUNT,
  MAX_AMOUNT_CENTS,
  MAX_CODE_LENGTH,
  MAX_LINE_QTY,
  MAX_NAME_LENGTH,
  MAX_ORDER_LINE_COUNT,
  MAX_SIGNATURE_LENGTH,
  MAX_STOCK_QTY,
  MAX_TEXT_LENGTH,
  MAX_ZERO_COUNT_BATCH_SIZE,
  MIN_LINE_QTY,
  PACKING_OVERRIDES,
  type ChangePayload,
  type QueuedChangeType,
} from '../domain/index.ts';
import {
  codeTextSchema,
  createTextSchema,
  dateSchema,
  nameSchema,
  uuidSchema,
} from '../http/schemas.ts';
import {
  fulfilmentMethodSchema,
  orderChannelSchema,
  orderStatusSchema,
  paymentMethodSchema,
} from '../records/schemas.ts';

/** An absent field stays unchanged; null or empty text clears it. */
function createClearableTextSchema(maxLength: number): z.ZodOptional<z.ZodNullable<z.ZodString>> {
  return createTextSchema(maxLength)
    .nullable()
    .overwrite(text => text || null)
    .optional();
}

function createDeltaSchema(maxMagnitude: number): z.ZodInt {
  return z
    .int()
    .min(-maxMagnitude)
    .max(maxMagnitude)
    .refine(delta => delta !== 0, 'must not be 0');
}

const amountSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
const lineQtySchema = z.int().min(MIN_LINE_QTY).max(MAX_LINE_QTY);
const stockQtySchema = z.int().min(-MAX_STOCK_QTY).max(MAX_STOCK_QTY);
const returnQtySchema = z.int().min(0).max(MAX_LINE_QTY);
const codeSchema = codeTextSchema.min(1);
const noteSchema = createClearableTextSchema(MAX_TEXT_LENGTH);
const photoUrlSchema = z
  .string()
  .regex(/^\/photos\/[0-9a-f-]{36}$/)
  .nullish();

const productFieldsSchema = z.object({
  name: nameSchema,
  sku: codeSchema,
  price_cents: amountSchema,
  barcode: createClearableTextSchema(MAX_CODE_LENGTH),
  alternate_barcodes: z.array(codeSchema).max(MAX_ALTERNATE_BARCODE_COUNT).optional(),
  low_stock_threshold: z.int().min(0).max(MAX_STOCK_QTY).optional(),
  available: z.boolean().optional(),
  photo_url: photoUrlSchema,
  category: createClearableTextSchema(MAX_NAME_LENGTH),
  shelf_location: createClearableTextSchema(MAX_CODE_LENGTH),
  is_stock_tracked: z.boolean().optional(),
  is_archived: z.boolean().optional(),
});

const orderFieldsSchema = z.object({
  channel: orderChannelSchema,
  customer_name: nameSchema,
  customer_phone: createClearableTextSchema(MAX_CODE_LENGTH),
  address: createClearableTextSchema(MAX_TEXT_LENGTH),
  note: noteSchema,
  fulfilment_method: fulfilmentMethodSchema.optional(),
  due_date: dateSchema.nullish(),
  delivery_fee_cents: amountSchema.optional(),
  discount_cents: amountSchema.optional(),
  tax_cents: amountSchema.optional(),
});

const lineInputsSchema = z
  .array(
    z
      .object({
        id: uuidSchema,
        product_id: uuidSchema,
        qty: lineQtySchema,
        unit_price_cents: amountSchema,
      })
      .meta({id: 'LineInput'}),
  )
  .max(MAX_ORDER_LINE_COUNT);

export const versionSchema = z.int().min(0);

export const transitionFieldsSchema = z.object({
  version: versionSchema,
  to_status: orderStatusSchema,
  reason: noteSchema,
  allow_insufficient_stock: z.boolean().optional(),
  packing_override: z.enum(PACKING_OVERRIDES).optional(),
  tracking_number: createClearableTextSchema(MAX_CODE_LENGTH),
});

const product_id = uuidSchema;
const order_id = uuidSchema;
const audit_id = uuidSchema;

export const changePayloadSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('product.create'),
      product_id,
      stock: stockQtySchema.optional(),
      ...productFieldsSchema.shape,
    }),
    z.object({
      type: z.literal('product.update'),
      previous_barcodes: z
        .array(codeSchema)
        .max(MAX_ALTERNATE_BARCODE_COUNT + 1)
        .optional(),
      product_id,
      ...productFieldsSchema.partial().shape,
    }),
    z.object({type: z.literal('product.link_barcode'), product_id, barcode: codeSchema}),
    z.object({
      type: z.literal('stock.adjust'),
      product_id,
      delta: createDeltaSchema(MAX_STOCK_QTY),
      reason: z.enum(ADJUSTMENT_REASONS),
      note: noteSchema,
    }),
    z.object({
      type: z.literal('order.create'),
      order_id,
      external_number: createClearableTextSchema(MAX_CODE_LENGTH),
      lines: lineInputsSchema.min(1),
      ...orderFieldsSchema.shape,
    }),
    z.object({
      type: z.literal('order.update'),
      order_id,
      version: versionSchema,
      changed_lines: lineInputsSchema.optional(),
      removed_line_ids: z.array(uuidSchema).max(MAX_ORDER_LINE_COUNT).optional(),
      allow_insufficient_stock: z.boolean().optional(),
      ...orderFieldsSchema.partial().shape,
    }),
    z.object({type: z.literal('order.transition'), order_id, ...transitionFieldsSchema.shape}),
    z.object({
      type: z.literal('order.return'),
      order_id,
      version: versionSchema,
      lines: z
        .array(
          z.object({
            line_id: uuidSchema,
            restock_qty: returnQtySchema,
            write_off_qty: returnQtySchema,
          }),
        )
        .min(1)
        .max(MAX_ORDER_LINE_COUNT),
      reason: noteSchema,
    }),
    z.object({
      type: z.literal('order.pack'),
      order_id,
      line_id: uuidSchema,
      delta: createDeltaSchema(MAX_LINE_QTY),
    }),
    z.object({type: z.literal('order.unpack'), order_id}),
    z.object({
      type: z.literal('order.proof'),
      order_id,
      recipient_name: createClearableTextSchema(MAX_NAME_LENGTH),
      photo_url: photoUrlSchema,
      signature_path: z
        .string()
        .max(MAX_SIGNATURE_LENGTH)
        .regex(/^M[ML\d ,.-]+$/)
        .nullish(),
      refused_lines: z
        .array(z.object({line_id: uuidSchema, qty: lineQtySchema}))
        .max(MAX_ORDER_LINE_COUNT)
        .optional(),
    }),
    z.object({type: z.literal('order.dismiss_alert'), order_id}),
    z.object({
      type: z.literal('payment.record'),
      order_id,
      payment_id: uuidSchema,
      amount_cents: createDeltaSchema(MAX_AMOUNT_CENTS),
      method: paymentMethodSchema,
      holder_member_id: uuidSchema.optional(),
    }),
    z.object({
      type: z.literal('cash.hand_in'),
      driver_member_id: uuidSchema,
      expected_cents: amountSchema,
      received_cents: amountSchema,
      note: noteSchema,
    }),
    z.object({type: z.literal('audit.start'), audit_id}),
    z.object({type: z.literal('audit.apply'), audit_id}),
    z.object({type: z.literal('audit.discard'), audit_id}),
    z.object({type: z.literal('audit.count'), audit_id, product_id, delta: stockQtySchema}),
    z.object({
      type: z.literal('audit.count_zero'),
      audit_id,
      product_ids: z.array(product_id).min(1).max(MAX_ZERO_COUNT_BATCH_SIZE),
    }),
    z.object({type: z.literal('audit.reset_count'), audit_id, product_id}),
  ])
  .meta({id: 'ChangePayload'}) satisfies z.ZodType<ChangePayload<QueuedChangeType>>;
