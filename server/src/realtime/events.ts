import type {DefaultEventsMap, Server} from 'socket.io';
import {z} from 'zod';
import type {MemberAuth} from '../auth/authenticate.ts';
import {
  auditSchema,
  businessSchema,
  memberSchema,
  orderSchema,
  productSchema,
} from '../records/schemas.ts';

export const socketEventsSchema = z
  .object({
    'order:updated': orderSchema,
    'order:assigned': orderSchema,
    'order:unassigned': z.object({id: z.guid()}),
    'product:updated': productSchema,
    'member:updated': memberSchema,
    'audit:updated': auditSchema,
    'business:updated': businessSchema,
    'intake:updated': z
      .object({})
      .meta({description: 'A delivery, a waiting order or a rejected order changed'}),
    'sync:available': z
      .object({})
      .meta({description: 'Too many records changed to send; call /sync'}),
  })
  .meta({id: 'SocketEvents', description: 'The payload of each Socket.IO event, by event name'});

type SocketEvents = z.output<typeof socketEventsSchema>;

export type Broadcast = {
  [Name in keyof SocketEvents]: [rooms: string[], name: Name, payload: SocketEvents[Name]];
}[keyof SocketEvents];

interface InterServerEvents {
  /** Broadcast[] as JSON, which the adapter copies without visiting each value. */
  broadcasts(json: string): void;
}

export type SocketServer = Server<
  DefaultEventsMap,
  DefaultEventsMap,
  InterServerEvents,
  MemberAuth
>;

export function getBusinessRoom(businessId: string): string {
  return `business:${businessId}`;
}

/** Drivers stay out of the business room, which carries every customer's details. */
export function getDriversRoom(businessId: string): string {
  return `drivers:${businessId}`;
}

export function getMemberRoom(memberId: string): string {
  return `member:${memberId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}
