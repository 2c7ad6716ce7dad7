export const ROLES = ['admin', 'manager', 'sales', 'warehouse', 'driver'] as const;
export type Role = (typeof ROLES)[number];

export const MEMBER_STATUSES = ['invited', 'active', 'removed'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export const ORDER_CHANNELS = ['in_store', 'phone', 'web', 'marketplace', 'other'] as const;
export type OrderChannel = (typeof ORDER_CHANNELS)[number];

export const ORDER_STATUSES = [
  'new',
  'confirmed',
  'packing',
  'packed',
  'assigned',
  'out_for_delivery',
  'delivered',
  'failed',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const FULFILMENT_METHODS = ['delivery', 'collection', 'carrier'] as const;
export type FulfilmentMethod = (typeof FULFILMENT_METHODS)[number];

export const PACKING_OVERRIDES = ['in_parcel', 'missing'] as const;
export type PackingOverride = (typeof PACKING_OVERRIDES)[number];

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'online'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const ADJUSTMENT_REASONS = ['received', 'damaged', 'correction'] as const;
export type AdjustmentReason = (typeof ADJUSTMENT_REASONS)[number];

export const MOVEMENT_REASONS = ['sale', 'cancel_return', ...ADJUSTMENT_REASONS, 'audit'] as const;
export type MovementReason = (typeof MOVEMENT_REASONS)[number];

export const AUDIT_STATUSES = ['open', 'applied', 'discarded'] as const;
export type AuditStatus = (typeof AUDIT_STATUSES)[number];
