import type {Role} from './enums.ts';
import {DomainError} from './errors.ts';
import type {Member, Order} from './records.ts';

const ROLES_BY_PERMISSION = {
  'orders.read_all': ['admin', 'manager', 'sales', 'warehouse'],
  /** Create, edit, confirm, and cancel before packing. */
  'orders.edit': ['admin', 'manager', 'sales'],
  'orders.cancel_after_packing': ['admin', 'manager'],
  /** Confirm with short stock, override packing, handle alerts. */
  'orders.override': ['admin', 'manager'],
  'orders.return': ['admin', 'manager'],
  'orders.pack': ['admin', 'manager', 'warehouse'],
  'orders.hand_over': ['admin', 'manager', 'sales', 'warehouse'],
  'orders.assign': ['admin', 'manager'],
  'orders.deliver': ['admin', 'manager', 'driver'],
  'payments.record': ['admin', 'manager', 'sales'],
  'payments.refund': ['admin', 'manager'],
  /** A driver reads only their own cash. */
  'cash.read': ['admin', 'manager', 'driver'],
  'cash.receive': ['admin', 'manager'],
  'products.read': ['admin', 'manager', 'sales', 'warehouse'],
  'products.manage': ['admin', 'manager'],
  'products.link_barcode': ['admin', 'manager', 'warehouse'],
  /** For a product or a proof of delivery. */
  'photos.upload': ['admin', 'manager', 'driver'],
  'stock.adjust': ['admin', 'manager', 'warehouse'],
  'audits.run': ['admin', 'manager', 'warehouse'],
  'data.import': ['admin', 'manager'],
  'data.export': ['admin', 'manager'],
  'customers.read': ['admin', 'manager', 'sales'],
  'reports.read': ['admin', 'manager'],
  'team.manage': ['admin'],
  /** The business profile and deletion. */
  'business.manage': ['admin'],
  'channels.manage': ['admin'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export interface Actor {
  business_id: string;
  /** Null when a sales channel acts. */
  member_id: string | null;
  role: Role;
}

export function hasPermission(role: Role, permission: Permission): boolean {
  const permittedRoles: Role[] = ROLES_BY_PERMISSION[permission];
  return permittedRoles.includes(role);
}

export function assertPermission(role: Role, permission: Permission): void {
  if (!hasPermission(role, permission)) {
    throw new DomainError('forbidden', `role ${role} lacks permission ${permission}`);
  }
}

export function canReadOrder(actor: Actor, order: Pick<Order, 'driver_member_id'>): boolean {
  return hasPermission(actor.role, 'orders.read_all') || order.driver_member_id === actor.member_id;
}

export function wasAssignedTo(order: Pick<Order, 'events'>, memberId: string | null): boolean {
  return memberId !== null && order.events.some(event => event.driver_member_id === memberId);
}

/** A business always keeps one active Admin. */
export function isLastAdmin(member: Member, members: readonly Member[]): boolean {
  const admins = members.filter(({role, status}) => role === 'admin' && status === 'active');
  return admins.length === 1 && admins[0]?.id === member.id;
}
