import type {Order} from './records.ts';

/** How long a tracking link works after its order has closed. */
export const TRACKING_LINK_LIFETIME_DAYS = 30;

const LIFETIME_MS = TRACKING_LINK_LIFETIME_DAYS * 24 * 60 * 60 * 1000;

export function isTrackingExpired({closed_at}: Pick<Order, 'closed_at'>, nowMs: number): boolean {
  return closed_at !== null && nowMs >= Date.parse(closed_at) + LIFETIME_MS;
}
