// Timestamps are ISO 8601 strings in UTC with milliseconds, so they compare as strings.
// Every *_cents field holds integer minor units of the business currency.
import type {
  AuditStatus,
  FulfilmentMethod,
  MemberStatus,
  OrderChannel,
  OrderStatus,
  PaymentMethod,
  Role,
} from './enums.ts';

export interface UtcOffset {
  starts_at: string;
  offset_minutes: number;
}

export interface Business {
  id: string;
  name: string;
  currency: string;
  time_zone: string;
  /** The offsets of time_zone in ascending order, so that a phone needs no time zone data. */
  utc_offsets: UtcOffset[];
  address: string | null;
  phone: string | null;
  tax_number: string | null;
  receipt_footer: string | null;
  created_at: string;
  deletion_requested_at: string | null;
  sync_version: number;
}

export interface Member {
  id: string;
  business_id: string;
  user_id: string | null;
  email: string;
  name: string;
  role: Role;
  status: MemberStatus;
  cash_in_hand_cents: number;
  sync_version: number;
}

export interface Product {
  id: string;
  business_id: string;
  name: string;
  sku: string;
  barcode: string | null;
  alternate_barcodes: string[];
  price_cents: number;
  stock: number;
  low_stock_threshold: number;
  available: boolean;
  photo_url: string | null;
  category: string | null;
  shelf_location: string | null;
  is_stock_tracked: boolean;
  is_archived: boolean;
  /** When the product was counted in the latest audit that was applied to it. */
  last_counted_at: string | null;
  updated_at: string;
  sync_version: number;
}

export interface OrderLine {
  id: string;
  product_id: string;
  name: string;
  sku: string;
  qty: number;
  unit_price_cents: number;
  packed_qty: number;
  returned_qty: number;
}

export interface StatusEvent {
  id: string;
  /** The order's version after this event. Events are ordered by it, not by `at`. */
  order_version: number;
  from_status: OrderStatus;
  to_status: OrderStatus;
  /** Null when a sales channel made the change. */
  member_id: string | null;
  /** The driver who received the order; set on assignments only. */
  driver_member_id: string | null;
  reason: string | null;
  at: string;
}

export interface Payment {
  id: string;
  /** Negative for a refund. */
  amount_cents: number;
  method: PaymentMethod;
  member_id: string | null;
  /** The driver who took the cash; null when the money went straight to the business. */
  holder_member_id: string | null;
  at: string;
}

export interface DeliveryProof {
  recipient_name: string | null;
  photo_url: string | null;
  /** SVG path data, restricted to M and L commands. */
  signature_path: string | null;
  member_id: string | null;
  at: string;
}

export interface OrderTotals {
  total_cents: number;
  grand_total_cents: number;
  /** The value of what was cancelled or returned. */
  returned_cents: number;
  paid_cents: number;
  /** Negative when a refund is due. */
  amount_due_cents: number;
  /** What the order adds to sales figures. */
  sales_cents: number;
}

export interface Order extends OrderTotals {
  id: string;
  business_id: string;
  /** Null on a phone until the server has received the order. */
  number: number | null;
  external_number: string | null;
  channel: OrderChannel;
  customer_name: string;
  customer_phone: string | null;
  address: string | null;
  note: string | null;
  status: OrderStatus;
  fulfilment_method: FulfilmentMethod;
  /** A day in the business's time zone, as YYYY-MM-DD. */
  due_date: string | null;
  tracking_number: string | null;
  delivery_fee_cents: number;
  discount_cents: number;
  tax_cents: number;
  driver_member_id: string | null;
  /** True from a cancellation with scanned units until they are back on the shelf. */
  needs_unpacking: boolean;
  /** User text for a manager, such as a store's edit that arrived too late to apply. */
  alert: string | null;
  created_by: string | null;
  created_at: string;
  updated_at: string;
  closed_at: string | null;
  version: number;
  sync_version: number;
  lines: OrderLine[];
  events: StatusEvent[];
  payments: Payment[];
  proofs: DeliveryProof[];
}

export interface AuditCount {
  product_id: string;
  counted: number;
  /** The units that should have been on the shelf at first_counted_at. */
  expected: number;
  first_counted_at: string;
  /** True when applying the audit skipped this product. */
  needs_recount: boolean;
}

export interface AuditReset {
  product_id: string;
  member_id: string | null;
  at: string;
}

export interface Audit {
  id: string;
  business_id: string;
  status: AuditStatus;
  started_by: string | null;
  started_at: string;
  closed_at: string | null;
  sync_version: number;
  counts: AuditCount[];
  /** The latest recount of each recounted product. */
  resets: AuditReset[];
}
