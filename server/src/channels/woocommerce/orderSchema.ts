import {decodeHTMLStrict} from 'entities';
import {z} from 'zod';
import {
  MAX_CODE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_ORDER_LINE_COUNT,
  MAX_TEXT_LENGTH,
} from '../../domain/index.ts';
import {timestampSchema} from '../../http/schemas.ts';
import {normalizeMultilineText, truncateText} from '../intake/text.ts';

/** WooCommerce never sends an order again, so text that is too long is truncated, not refused. */
function createHtmlTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .nullish()
    .transform(text =>
      truncateText(normalizeMultilineText(decodeHTMLStrict(text ?? '')), maxLength),
    );
}

const name = createHtmlTextSchema(MAX_NAME_LENGTH);
const code = createHtmlTextSchema(MAX_CODE_LENGTH);
const amount = z.string().regex(/^-?\d{1,12}(\.\d+)?$/);
const gmtTimestamp = z
  .string()
  .transform(text => `${text}Z`)
  .pipe(timestampSchema);

const contactSchema = z.object({
  first_name: name,
  last_name: name,
  company: name,
  address_1: name,
  address_2: name,
  city: name,
  state: name,
  postcode: code,
  country: name,
  phone: code,
});

export const wooCommerceIdSchema = z.object({id: z.int().positive()});

export const wooCommerceOrderSchema = wooCommerceIdSchema.extend({
  number: code,
  status: code,
  currency: code,
  date_created_gmt: gmtTimestamp.nullish(),
  date_modified_gmt: gmtTimestamp.nullish(),
  date_paid_gmt: z.string().nullish(),
  total: amount,
  total_tax: amount,
  shipping_total: amount,
  discount_total: amount,
  payment_method: code,
  customer_note: createHtmlTextSchema(MAX_TEXT_LENGTH),
  billing: contactSchema,
  shipping: contactSchema,
  shipping_lines: z.array(z.object({method_id: code})).default([]),
  refunds: z.array(z.object({total: amount})).default([]),
  line_items: z
    .array(
      z.object({
        name,
        sku: code,
        variation_id: z.int().nullish(),
        quantity: z.number().min(0),
        subtotal: amount,
      }),
    )
    .max(MAX_ORDER_LINE_COUNT),
});

export type WooCommerceOrder = z.output<typeof wooCommerceOrderSchema>;
