import type {FulfilmentMethod, OrderChannel, OrderStatus, PaymentMethod, Role} from '../domain';

export const STATUS_LABELS: Record<OrderStatus, string> = {
  new: 'New',
  confirmed: 'Confirmed',
  packing: 'Packing',
  packed: 'Packed',
  assigned: 'Assigned',
  out_for_delivery: 'Out for delivery',
  delivered: 'Delivered',
  failed: 'Failed',
  cancelled: 'Cancelled',
};

export const CHANNEL_LABELS: Record<OrderChannel, string> = {
  in_store: 'In store',
  phone: 'Phone',
  web: 'Web',
  marketplace: 'Marketplace',
  other: 'Other',
};

export const FULFILMENT_LABELS: Record<FulfilmentMethod, string> = {
  delivery: 'Delivery',
  collection: 'Collection',
  carrier: 'Carrier',
};

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
  online: 'Online',
};

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Admin',
  manager: 'Manager',
  sales: 'Sales',
  warehouse: 'Warehouse',
  driver: 'Driver',
};

/** Joins the parts that are present: "Web · 6 items · 9:12". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
