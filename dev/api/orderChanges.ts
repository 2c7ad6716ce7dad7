import {isCounterSale, type ChangePayload, type OrderStatus} from '../../src/domain';
import type {MemberSession} from './accounts';
import type {PlannedChange} from './changes';

const PACKING_STATUSES: OrderStatus[] = ['confirmed', 'packing', 'packed'];
const DEFAULT_REASONS: Partial<Record<OrderStatus, string>> = {
  failed: 'Nobody home',
  cancelled: 'Customer changed their mind',
};

interface OrderPlan {
  order: ChangePayload<'order.create'>;
  status: OrderStatus;
  seller: MemberSession;
  packer: MemberSession;
  dispatcher: MemberSession;
  /** Called only if the order reaches a driver. */
  getDriver(): Promise<MemberSession>;
}

/** Lists the statuses that the order passes through after `new`, up to `status`. */
function listStatuses({order, status}: OrderPlan): OrderStatus[] {
  if (status === 'new' || status === 'cancelled') {
    return status === 'new' ? [] : ['confirmed', 'cancelled'];
  }
  const {channel, fulfilment_method = 'delivery'} = order;
  if (status === 'delivered' && isCounterSale({channel, fulfilment_method})) {
    return ['confirmed', 'delivered'];
  }
  const statuses: OrderStatus[] =
    fulfilment_method === 'delivery'
      ? [...PACKING_STATUSES, 'assigned', 'out_for_delivery', status]
      : [...PACKING_STATUSES, status];
  return statuses.slice(0, statuses.indexOf(status) + 1);
}

/** Lists the changes that create the order and bring it to `plan.status`. */
export async function listOrderChanges(plan: OrderPlan): Promise<PlannedChange[]> {
  const {order, seller, packer, dispatcher} = plan;
  const {order_id} = order;
  const changes: PlannedChange[] = [{member: seller, payload: order}];
  let driver: MemberSession | undefined;

  for (const [index, to_status] of listStatuses(plan).entries()) {
    const version = index + 1;
    if (to_status === 'packed') {
      for (const {id, qty} of order.lines) {
        changes.push({
          member: packer,
          payload: {type: 'order.pack', order_id, line_id: id, delta: qty},
        });
      }
    }
    if (to_status === 'assigned') {
      driver = await plan.getDriver();
      changes.push({
        member: dispatcher,
        payload: {type: 'order.assign', order_id, version, driver_member_id: driver.memberId},
      });
    } else {
      const reason = DEFAULT_REASONS[to_status];
      changes.push({
        member: driver ?? (to_status === 'packing' || to_status === 'packed' ? packer : seller),
        payload: {type: 'order.transition', order_id, version, to_status, reason},
      });
    }
  }
  return changes;
}
