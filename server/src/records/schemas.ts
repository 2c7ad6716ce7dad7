// `satisfies` keeps each schema, and so the app's generated types, equal to the domain's record.
import {z} from 'zod';
import {
  AUDIT_STATUSES,
  FULFILMENT_METHODS,
  MEMBER_STATUSES,
  ORDER_CHANNELS,
  ORDER_STATUSES,
  PAYMENT_METHODS,
  ROLES,
  type Audit,
  type Business,
  type Member,
  type Order,
  type Product,
} from '../domain/index.ts';

const id = z.guid();
const timestamp = z.iso.datetime();
const optionalText = z.string().nullable();

export const roleSchema = z.enum(ROLES).meta({id: 'Role'});
export const orderStatusSchema = z.enum(ORDER_STATUSES).meta({id: 'OrderStatus'});
export const orderChannelSchema = z.enum(ORDER_CHANNELS).meta({id: 'OrderChannel'});
export const fulfilmentMethodSchema = z.enum(FULFILMENT_METHODS).meta({id: 'FulfilmentMethod'});
export const paymentMethodSchema = z.enum(PAYMENT_METHODS).meta({id: 'PaymentMethod'});

export const businessSchema = z
  .object({
    id,
    name: z.string(),
    currency: z.string(),
    time_zone: z.string(),
    utc_offsets: z.array(z.object({starts_at: timestamp, offset_minutes: z.int()})),
    address: optionalText,
    phone: optionalText,
    tax_number: optionalText,
    receipt_footer: optionalText,
    created_at: timestamp,
    deletion_requested_at: timestamp.nullable(),
    sync_version: z.int(),
  })
  .meta({id: 'Business'}) satisfies z.ZodType<Business>;

export const memberSchema = z
  .object({
    id,
    business_id: id,
    user_id: id.nullable(),
    email: z.string(),
    name: z.string(),
    role: roleSchema,
    status: z.enum(MEMBER_STATUSES),
    cash_in_hand_cents: z.int(),
    sync_version: z.int(),
  })
  .meta({id: 'Member'}) satisfies z.ZodType<Member>;

export const productSchema = z
  .object({
    id,
    business_id: id,
    name: z.string(),
    sku: z.string(),
    barcode: optionalText,
    alternate_barcodes: z.array(z.string()),
    price_cents: z.int(),
    stock: z.int(),
    low_stock_threshold: z.int(),
    available: z.boolean(),
    photo_url: optionalText,
    category: optionalText,
    shelf_location: optionalText,
    is_stock_tracked: z.boolean(),
    is_archived: z.boolean(),
    last_counted_at: timestamp.nullable(),
    updated_at: timestamp,
    sync_version: z.int(),
  })
  .meta({id: 'Product'}) satisfies z.ZodType<Product>;

const orderLineSchema = z
  .object({
    id,
    product_id: id,
    name: z.string(),
    sku: z.string(),
    qty: z.int(),
    unit_price_cents: z.int(),
    packed_qty: z.int(),
    returned_qty: z.int(),
  })
  .meta({id: 'OrderLine'});

const statusEventSchema = z
  .object({
    id,
    order_version: z.int(),
    from_status: orderStatusSchema,
    to_status: orderStatusSchema,
    member_id: id.nullable(),
    driver_member_id: id.nullable(),
    reason: optionalText,
    at: timestamp,
  })
  .meta({id: 'StatusEvent'});

const paymentSchema = z
  .object({
    id,
    amount_cents: z.int(),
    method: paymentMethodSchema,
    member_id: id.nullable(),
    holder_member_id: id.nullable(),
    at: timestamp,
  })
  .meta({id: 'Payment'});

const deliveryProofSchema = z
  .object({
    recipient_name: optionalText,
    photo_url: optionalText,
    signature_path: optionalText,
    member_id: id.nullable(),
    at: timestamp,
  })
  .meta({id: 'DeliveryProof'});

export const orderSchema = z
  .object({
    id,
    business_id: id,
    number: z.int().nullable().meta({description: 'Null only on a phone, before the order syncs'}),
    external_number: optionalText,
    channel: orderChannelSchema,
    customer_name: z.string(),
    customer_phone: optionalText,
    address: optionalText,
    note: optionalText,
    status: orderStatusSchema,
    fulfilment_method: fulfilmentMethodSchema,
    due_date: z.iso.date().nullable(),
    tracking_number: optionalText,
    total_cents: z.int(),
    delivery_fee_cents: z.int(),
    discount_cents: z.int(),
    tax_cents: z.int(),
    grand_total_cents: z.int(),
    returned_cents: z.int(),
    paid_cents: z.int(),
    amount_due_cents: z.int(),
    sales_cents: z.int(),
    driver_member_id: id.nullable(),
    needs_unpacking: z.boolean(),
    alert: optionalText,
    created_by: id.nullable(),
    created_at: timestamp,
    updated_at: timestamp,
    closed_at: timestamp.nullable(),
    version: z.int(),
    sync_version: z.int(),
    lines: z.array(orderLineSchema),
    events: z.array(statusEventSchema),
    payments: z.array(paymentSchema),
    proofs: z.array(deliveryProofSchema),
  })
  .meta({id: 'Order'}) satisfies z.ZodType<Order>;

const auditCountSchema = z
  .object({
    product_id: id,
    counted: z.int(),
    expected: z.int(),
    first_counted_at: timestamp,
    needs_recount: z.boolean(),
  })
  .meta({id: 'AuditCount'});

export const auditSchema = z
  .object({
    id,
    business_id: id,
    status: z.enum(AUDIT_STATUSES),
    started_by: id.nullable(),
    started_at: timestamp,
    closed_at: timestamp.nullable(),
    sync_version: z.int(),
    counts: z.array(auditCountSchema),
    resets: z.array(z.object({product_id: id, member_id: id.nullable(), at: timestamp})),
  })
  .meta({id: 'Audit'}) satisfies z.ZodType<Audit>;
