import type {ChangedRecords} from './ChangedRecords.ts';
import {getBusinessRoom, getDriversRoom, getMemberRoom, type Broadcast} from './events.ts';

/** Above this count, one pull costs a phone less than an event for each record. */
const MAX_RECORD_EVENT_COUNT = 50;

function buildAssignmentBroadcasts({orders, previousDriverIds}: ChangedRecords): Broadcast[] {
  const broadcasts: Broadcast[] = [];
  for (const [id, previousDriverId] of previousDriverIds) {
    const order = orders.get(id);
    if (order?.driver_member_id) {
      broadcasts.push([[getMemberRoom(order.driver_member_id)], 'order:assigned', order]);
    }
    if (previousDriverId && previousDriverId !== order?.driver_member_id) {
      broadcasts.push([[getMemberRoom(previousDriverId)], 'order:unassigned', {id}]);
    }
  }
  return broadcasts;
}

function buildOrderBroadcasts({businessId, orders}: ChangedRecords): Broadcast[] {
  const staffRoom = getBusinessRoom(businessId);
  if (orders.size > MAX_RECORD_EVENT_COUNT) {
    return [[[staffRoom, getDriversRoom(businessId)], 'sync:available', {}]];
  }
  return [...orders.values()].map(order => {
    const driverRooms = order.driver_member_id ? [getMemberRoom(order.driver_member_id)] : [];
    return [[staffRoom, ...driverRooms], 'order:updated', order];
  });
}

function buildProductBroadcasts({businessId, products}: ChangedRecords): Broadcast[] {
  const rooms = [getBusinessRoom(businessId)];
  if (products.size > MAX_RECORD_EVENT_COUNT) {
    return [[rooms, 'sync:available', {}]];
  }
  return [...products.values()].map(product => [rooms, 'product:updated', product]);
}

/** Returns the events for all changed records except audits, which have to be read first. */
export function buildBroadcasts(records: ChangedRecords): Broadcast[] {
  const {businessId, members, business} = records;
  const staffRoom = getBusinessRoom(businessId);
  const broadcasts = [
    ...buildAssignmentBroadcasts(records),
    ...buildOrderBroadcasts(records),
    ...buildProductBroadcasts(records),
  ];
  for (const member of members.values()) {
    broadcasts.push([[staffRoom, getMemberRoom(member.id)], 'member:updated', member]);
  }
  if (business) {
    broadcasts.push([[staffRoom, getDriversRoom(businessId)], 'business:updated', business]);
  }
  if (records.hasIntakeChanged) {
    broadcasts.push([[staffRoom], 'intake:updated', {}]);
  }
  return broadcasts;
}
