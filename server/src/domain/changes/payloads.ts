import type {AdjustmentReason, OrderStatus, PackingOverride, PaymentMethod} from '../enums.ts';
import type {DeliveryProof, Order, OrderLine, Product} from '../records.ts';

export const PRODUCT_FIELD_NAMES = [
  'name',
  'sku',
  'barcode',
  'alternate_barcodes',
  'price_cents',
  'low_stock_threshold',
  'available',
  'photo_url',
  'category',
  'shelf_location',
  'is_stock_tracked',
  'is_archived',
] as const;
export type ProductFields = Pick<Product, (typeof PRODUCT_FIELD_NAMES)[number]>;

export const ORDER_FIELD_NAMES = [
  'channel',
  'customer_name',
  'customer_phone',
  'address',
  'note',
  'fulfilment_method',
  'due_date',
  'delivery_fee_cents',
  'discount_cents',
  'tax_cents',
] as const;
export type OrderFields = Pick<Order, (typeof ORDER_FIELD_NAMES)[number]>;

export type LineInput = Pick<OrderLine, 'id' | 'product_id' | 'qty' | 'unit_price_cents'>;

export interface ReturnLineInput {
  line_id: string;
  restock_qty: number;
  write_off_qty: number;
}

interface OrderVersion {
  order_id: string;
  version: number;
}

interface PayloadFieldsByType {
  'product.create': Partial<ProductFields> &
    Pick<Product, 'name' | 'sku' | 'price_cents'> & {product_id: string; stock?: number};
  'product.update': Partial<ProductFields> & {
    product_id: string;
    /** The barcodes that the user saw. Any that were linked since are kept. */
    previous_barcodes?: string[];
  };
  'product.link_barcode': {product_id: string; barcode: string};
  'stock.adjust': {
    product_id: string;
    delta: number;
    reason: AdjustmentReason;
    note?: string | null;
  };
  'order.create': Partial<OrderFields> &
    Pick<Order, 'channel' | 'customer_name'> & {
      order_id: string;
      external_number?: string | null;
      lines: LineInput[];
    };
  'order.update': OrderVersion &
    Partial<OrderFields> & {
      changed_lines?: LineInput[];
      removed_line_ids?: string[];
      allow_insufficient_stock?: boolean;
    };
  'order.transition': OrderVersion & {
    to_status: OrderStatus;
    reason?: string | null;
    allow_insufficient_stock?: boolean;
    packing_override?: PackingOverride;
    tracking_number?: string | null;
  };
  'order.assign': OrderVersion & {driver_member_id: string};
  'order.transfer': {order_id: string; driver_member_id: string | null; reason: string};
  'order.return': OrderVersion & {lines: ReturnLineInput[]; reason?: string | null};
  'order.pack': {order_id: string; line_id: string; delta: number};
  'order.unpack': {order_id: string};
  'order.proof': {order_id: string; refused_lines?: {line_id: string; qty: number}[]} & Partial<
    Pick<DeliveryProof, 'recipient_name' | 'photo_url' | 'signature_path'>
  >;
  'order.raise_alert': {order_id: string; alert: string};
  'order.dismiss_alert': {order_id: string};
  'payment.record': {
    order_id: string;
    payment_id: string;
    amount_cents: number;
    method: PaymentMethod;
    holder_member_id?: string;
  };
  'cash.hand_in': {
    driver_member_id: string;
    expected_cents: number;
    received_cents: number;
    note?: string | null;
  };
  'audit.start': {audit_id: string};
  'audit.apply': {audit_id: string};
  'audit.discard': {audit_id: string};
  'audit.count': {audit_id: string; product_id: string; delta: number};
  'audit.count_zero': {audit_id: string; product_ids: string[]};
  'audit.reset_count': {audit_id: string; product_id: string};
}

export type ChangeType = keyof PayloadFieldsByType;

/** The payload of one change type, or without an argument the union of all of them. */
export type ChangePayload<Type extends ChangeType = ChangeType> = {
  [Key in Type]: {type: Key} & PayloadFieldsByType[Key];
}[Type];

/** The types that a phone can queue. Assigning needs a connection; the server makes the others. */
export type QueuedChangeType = Exclude<
  ChangeType,
  'order.assign' | 'order.transfer' | 'order.raise_alert'
>;

export const TABLES_BY_CHANGE_TYPE = {
  'product.create': 'products',
  'product.update': 'products',
  'product.link_barcode': 'products',
  'stock.adjust': 'stock_movements',
  'order.create': 'orders',
  'order.update': 'orders',
  'order.transition': 'orders',
  'order.return': 'orders',
  'order.pack': 'order_lines',
  'order.unpack': 'orders',
  'order.proof': 'delivery_proofs',
  'order.dismiss_alert': 'orders',
  'payment.record': 'payments',
  'cash.hand_in': 'cash_hand_ins',
  'audit.start': 'audits',
  'audit.apply': 'audits',
  'audit.discard': 'audits',
  'audit.count': 'audit_counts',
  'audit.count_zero': 'audit_counts',
  'audit.reset_count': 'audit_counts',
} as const satisfies Record<QueuedChangeType, string>;
