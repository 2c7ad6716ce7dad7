import type {Order} from '../../domain';

/** Covers what a transition relies on. Equal fingerprints make it safe to repeat after a conflict. */
export function getOrderFingerprint(order: Order): string {
  const lines = order.lines.map(line => `${line.id}:${line.qty}:${line.unit_price_cents}`).sort();
  return JSON.stringify([order.status, order.driver_member_id, order.address, lines]);
}
