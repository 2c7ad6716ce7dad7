import type {OrderStatus} from '../enums.ts';
import {DomainError} from '../errors.ts';
import type {Order, StatusEvent} from '../records.ts';
import type {ChangeContext} from './context.ts';
import type {OrderEffect} from './effects.ts';

export function assertOrderVersion(order: Order, version: number): void {
  if (order.version !== version) {
    throw new DomainError(
      'version_conflict',
      `version must be ${order.version}, received ${version}`,
      {version: order.version},
    );
  }
}

export function assertStatusAllows(
  isAllowed: boolean,
  order: Order,
  operation: string,
): asserts isAllowed {
  if (!isAllowed) {
    throw new DomainError(
      'invalid_transition',
      `${operation} is not allowed for a ${order.fulfilment_method} order in status ${order.status}`,
      {status: order.status},
    );
  }
}

export function buildStatusEffect(
  context: ChangeContext,
  order: Order,
  toStatus: OrderStatus,
  {
    reason = null,
    driver_member_id = null,
  }: Partial<Pick<StatusEvent, 'reason' | 'driver_member_id'>>,
): OrderEffect {
  return {
    order_id: order.id,
    at: context.at,
    is_versioned: true,
    event: {
      id: context.change_id,
      order_version: order.version + 1,
      from_status: order.status,
      to_status: toStatus,
      member_id: context.actor.member_id,
      driver_member_id,
      reason,
      at: context.at,
    },
  };
}
