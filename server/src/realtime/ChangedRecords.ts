import type {AppliedChange} from '../changes/types.ts';
import type {Business, Member, Order, Product} from '../domain/index.ts';

/** The latest version of each record that a request or transaction changed. */
export class ChangedRecords {
  readonly orders = new Map<string, Order>();
  readonly products = new Map<string, Product>();
  readonly members = new Map<string, Member>();
  /** A change loads only part of an audit, so the whole record is read when it is published. */
  readonly auditIds = new Set<string>();
  /** For each order that was assigned, the driver who had it before. */
  readonly previousDriverIds = new Map<string, string | null>();
  business: Business | undefined;
  /** Deliveries, waiting orders and rejected orders are not synced; phones fetch them again. */
  hasIntakeChanged = false;

  constructor(readonly businessId: string) {}

  addMember(member: Member): void {
    this.members.set(member.id, member);
  }

  addChange({
    effects,
    records: {order, products, member, audit},
    previousOrder,
  }: AppliedChange): void {
    if (order) {
      this.orders.set(order.id, order);
      if (effects.order?.event?.to_status === 'assigned') {
        this.previousDriverIds.set(order.id, previousOrder?.driver_member_id ?? null);
      }
    }
    for (const product of products) {
      this.products.set(product.id, product);
    }
    if (member) {
      this.addMember(member);
    }
    if (audit) {
      this.auditIds.add(audit.id);
    }
  }
}
