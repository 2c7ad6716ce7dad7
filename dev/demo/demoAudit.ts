import type {MemberSession} from '../api/accounts';
import type {ClientPayload, PlannedChange} from '../api/changes';
import type {DemoProduct} from './demoProducts';

const VARIANCES_BY_SKU: Record<string, number> = {
  'TEA-BRK-80': -3,
  'SAU-PAS-680': 2,
  'SAU-MUS-200': -1,
};

/** An applied audit of every product. `at` must precede the first sale, while `stock` is current. */
export function listDemoAuditChanges(
  member: MemberSession,
  products: DemoProduct[],
  at: Date,
): PlannedChange[] {
  const audit_id = crypto.randomUUID();
  const payloads: ClientPayload[] = [
    {type: 'audit.start', audit_id},
    ...products.map(({product_id, sku, stock}): ClientPayload => {
      const delta = stock + (VARIANCES_BY_SKU[sku] ?? 0);
      return {type: 'audit.count', audit_id, product_id, delta};
    }),
    {type: 'audit.apply', audit_id},
  ];
  return payloads.map(payload => ({member, payload, at}));
}
