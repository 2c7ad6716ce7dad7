import type {Order, OrderStatus, StatusEvent} from '../../domain';
import {STATUS_LABELS} from '../../formatting';

interface TimelineEntry {
  id: string;
  status: OrderStatus;
  title: string;
  memberName: string | undefined;
  reason: string | null;
  at: string;
}

type GetMemberName = (memberId: string | null) => string | undefined;

function getEventTitle(order: Order, event: StatusEvent, getMemberName: GetMemberName): string {
  const driverName = getMemberName(event.driver_member_id);
  if (event.to_status === 'assigned' && driverName) {
    return `Assigned to ${driverName}`;
  }
  if (event.to_status === 'delivered' && order.fulfilment_method !== 'delivery') {
    return order.fulfilment_method === 'carrier' ? 'Handed to carrier' : 'Handed over';
  }
  return event.to_status === 'packing' ? 'Packing started' : STATUS_LABELS[event.to_status];
}

/** Lists the order's status events, newest first, followed by its creation. */
export function buildTimeline(order: Order, getMemberName: GetMemberName): TimelineEntry[] {
  const getActorName = (memberId: string | null) =>
    memberId === null ? 'Online store' : getMemberName(memberId);
  const creation: TimelineEntry = {
    id: order.id,
    status: 'new',
    title: 'Order created',
    memberName: getActorName(order.created_by),
    reason: null,
    at: order.created_at,
  };
  const events = order.events.map(event => ({
    id: event.id,
    status: event.to_status,
    title: getEventTitle(order, event, getMemberName),
    memberName: getActorName(event.member_id),
    reason: event.reason,
    at: event.at,
  }));
  return [creation, ...events].reverse();
}
