import type {OrderFields, PaymentMethod} from '../../domain/index.ts';

/** In the order in which a store's order passes through them. A draft is an unfinished checkout. */
export const STORE_STATES = [
  'draft',
  'awaiting_payment',
  'open',
  'fulfilled',
  'cancelled',
] as const;
export type StoreState = (typeof STORE_STATES)[number];

/** Whether the customer has placed the order and still waits for it. */
export function isActiveState(state: StoreState): state is 'awaiting_payment' | 'open' {
  return state === 'awaiting_payment' || state === 'open';
}

/** Has a SKU, a name or both. */
export interface IncomingLine {
  sku: string | null;
  name: string | null;
  /** The store's id of a variant, whose SKU and name can be those of its siblings. */
  variant_id?: string;
  qty: number;
  /** Null takes the catalogue price. */
  unit_price_cents: number | null;
}

export interface IncomingContent {
  external_number: string | null;
  created_at: string | null;
  fields: OrderFields;
  lines: IncomingLine[];
  /** What the store charges the customer. Null adds up the lines and fees. */
  grand_total_cents: number | null;
  payment_status: 'unpaid' | 'paid' | 'refunded';
  payment_method: PaymentMethod;
}

/** An order as a file, the channel API or WooCommerce describes it. */
export interface IncomingOrder {
  /** Identifies the order within its source. */
  external_id: string;
  state: StoreState;
  modified_at: string | null;
  /** Null for an order that is not active, when the store sent only its id or invalid details. */
  content: IncomingContent | null;
}

export interface UnmatchedLine extends Pick<IncomingLine, 'sku' | 'name' | 'unit_price_cents'> {
  match_key: string;
}

/** The stored state of an incoming order between deliveries. */
export interface IntakeRecord {
  latest: IncomingOrder;
  /** The version that was last applied to the order, or flagged on it. */
  applied: IncomingOrder | null;
  order_id: string | null;
  /** The sum of the payments that were recorded from this source. */
  paid_cents: number;
  unmatched_lines: UnmatchedLine[] | null;
}

interface AddressParts {
  streetLines: (string | undefined)[];
  city?: string;
  region?: string;
  postcode?: string;
  country?: string;
}

/** Returns null without a street, since a country or city alone is no place to deliver to. */
export function formatAddress({
  streetLines,
  city,
  region,
  postcode,
  country,
}: AddressParts): string | null {
  if (!streetLines.some(Boolean)) {
    return null;
  }
  const locality = [city, region, postcode].filter(Boolean).join(' ');
  return [...streetLines, locality, country].filter(Boolean).join(', ');
}
