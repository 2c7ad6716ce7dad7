// Reports count these rows and GET /orders lists their orders, so a figure and its list agree.
import {sql, type AliasedRawBuilder, type RawBuilder} from 'kysely';
import {buildIntervalCondition, type TimeInterval} from '../database/expressions.ts';
import type {PaymentMethod} from '../domain/index.ts';

/** `payment` is the union of `received_payment` and `refund`. */
export const ACTIVITY_TYPES = [
  'delivery',
  'failure',
  'payment',
  'received_payment',
  'refund',
] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

interface Activity {
  order_id: string;
  member_id: string | null;
  method: PaymentMethod | null;
}

/** Cash that a manager records for a driver counts as taken by that driver. */
export const PAYMENT_MEMBER_ID = sql<string | null>`coalesce(holder_member_id, member_id)`;

/** The order may have been reassigned since, and a manager may have recorded the failure. */
const FAILED_DRIVER_ID = sql`(
  select driver_member_id from status_events assignment
  where assignment.business_id = failure.business_id and assignment.order_id = failure.order_id
    and assignment.order_version < failure.order_version and assignment.to_status = 'assigned'
  order by assignment.order_version desc limit 1)`;

const PAYMENTS = sql`
  select business_id, order_id, at, ${PAYMENT_MEMBER_ID} as member_id, method from payments`;

const SOURCES_BY_TYPE: Record<ActivityType, RawBuilder<unknown>> = {
  delivery: sql`
    select business_id, id as order_id, closed_at as at, driver_member_id as member_id,
      null as method
    from orders where status = 'delivered' and driver_member_id is not null`,
  failure: sql`
    select business_id, order_id, at, ${FAILED_DRIVER_ID} as member_id, null as method
    from status_events failure where to_status = 'failed'`,
  payment: PAYMENTS,
  received_payment: sql`${PAYMENTS} where amount_cents > 0`,
  refund: sql`${PAYMENTS} where amount_cents < 0`,
};

/** Builds the subquery `activity`, with one row for each occurrence of `type` in `interval`. */
export function buildActivity(
  type: ActivityType,
  businessId: string,
  interval: TimeInterval,
): AliasedRawBuilder<Activity, 'activity'> {
  return sql<Activity>`(
    select order_id, member_id, method from (${SOURCES_BY_TYPE[type]}) source
    where business_id = ${businessId} and ${buildIntervalCondition('at', interval)}
  )`.as('activity');
}
