import type {Database} from '../database/database.ts';
import {readAudit} from '../records/readRecords.ts';
import type {ChangedRecords} from './ChangedRecords.ts';
import {getBusinessRoom, getDriversRoom, getMemberRoom, type SocketServer} from './events.ts';

/** Above this count, one pull costs a phone less than an event for each record. */
const MAX_RECORD_EVENT_COUNT = 50;

function emitAssignments(io: SocketServer, {orders, previousDriverIds}: ChangedRecords): void {
  for (const [id, previousDriverId] of previousDriverIds) {
    const order = orders.get(id);
    if (order?.driver_member_id) {
      io.to(getMemberRoom(order.driver_member_id)).emit('order:assigned', order);
    }
    if (previousDriverId && previousDriverId !== order?.driver_member_id) {
      io.to(getMemberRoom(previousDriverId)).emit('order:unassigned', {id});
    }
  }
}

export async function emitRecords(
  io: SocketServer,
  database: Database,
  records: ChangedRecords,
): Promise<void> {
  const {businessId, orders, products, members, business, auditIds} = records;
  const staff = io.to(getBusinessRoom(businessId));
  const everyone = staff.to(getDriversRoom(businessId));

  emitAssignments(io, records);
  if (orders.size > MAX_RECORD_EVENT_COUNT) {
    everyone.emit('sync:available', {});
  } else {
    for (const order of orders.values()) {
      const readers = order.driver_member_id
        ? staff.to(getMemberRoom(order.driver_member_id))
        : staff;
      readers.emit('order:updated', order);
    }
  }
  if (products.size > MAX_RECORD_EVENT_COUNT) {
    staff.emit('sync:available', {});
  } else {
    products.forEach(product => staff.emit('product:updated', product));
  }
  members.forEach(member => staff.to(getMemberRoom(member.id)).emit('member:updated', member));
  if (business) {
    everyone.emit('business:updated', business);
  }
  for (const auditId of auditIds) {
    staff.emit('audit:updated', await readAudit(database, businessId, auditId));
  }
}
