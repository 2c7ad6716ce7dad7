// Effects are plain JSON. Quantities are deltas, so an effect also applies to a newer record.
import type {MovementReason} from '../enums.ts';
import type {
  Audit,
  AuditCount,
  AuditReset,
  DeliveryProof,
  Order,
  OrderLine,
  Payment,
  Product,
  StatusEvent,
} from '../records.ts';
import type {OrderFields, ProductFields} from './payloads.ts';

export type LineValues = Omit<OrderLine, 'packed_qty' | 'returned_qty'>;
export type DeltaByLineId = Record<string, number>;

export interface OrderEffect {
  order_id: string;
  at: string;
  created?: Order;
  fields?: Partial<
    OrderFields & Pick<Order, 'tracking_number' | 'driver_member_id' | 'needs_unpacking' | 'alert'>
  >;
  /** True when the effect increments order.version. */
  is_versioned?: boolean;
  /** Also sets the order's status. */
  event?: StatusEvent;
  saved_lines?: LineValues[];
  removed_line_ids?: string[];
  packed_deltas?: DeltaByLineId;
  returned_deltas?: DeltaByLineId;
  payment?: Payment;
  proof?: DeliveryProof;
}

export interface ProductEffect {
  product_id: string;
  at: string;
  created?: Product;
  fields?: Partial<ProductFields & Pick<Product, 'last_counted_at'>>;
  stock_delta?: number;
}

export interface AuditEffect {
  audit_id: string;
  created?: Audit;
  fields?: Partial<Pick<Audit, 'status' | 'closed_at' | 'counts'>>;
  /** `counted` is added to the product's count; the earliest count supplies the other fields. */
  added_count?: AuditCount;
  /** Appended, except where the product has a count already. */
  zero_counts?: AuditCount[];
  reset?: AuditReset;
}

export interface MemberEffect {
  member_id: string;
  cash_delta_cents: number;
}

export interface StockMovementEntry {
  product_id: string;
  delta: number;
  reason: MovementReason;
  note?: string | null;
}

/** Units that physically reached or left the shelf. Audits derive `expected` from these. */
export interface ShelfMovementEntry {
  product_id: string;
  delta: number;
  /** True when the units may have moved at another time than the change was recorded. */
  is_manual: boolean;
}

export interface CashHandInEntry {
  driver_member_id: string;
  expected_cents: number;
  received_cents: number;
  note: string | null;
}

export interface ChangeEffects {
  order?: OrderEffect;
  /** At most one effect for each product. */
  products: ProductEffect[];
  audit?: AuditEffect;
  member?: MemberEffect;
  /** History rows that only the server stores. */
  ledger: {
    stock_movements: StockMovementEntry[];
    shelf_movements: ShelfMovementEntry[];
    cash_hand_in?: CashHandInEntry;
  };
}

/** What the rules of one change type decide. decideChange derives the remaining effects. */
export interface Decision extends Partial<Omit<ChangeEffects, 'ledger'>> {
  stock_movements?: StockMovementEntry[];
  cash_hand_in?: CashHandInEntry;
}
