import {sql, type RawBuilder} from 'kysely';
import {jsonBuildObject} from 'kysely/helpers/postgres';
import type {Database} from '../database/database.ts';
import {
  buildCount,
  buildIntervalCondition,
  buildSum,
  type Condition,
} from '../database/expressions.ts';
import {PAYMENT_METHODS, sumBy, type Payment} from '../domain/index.ts';
import {PAYMENT_MEMBER_ID} from '../orders/orderActivity.ts';
import {selectMembers} from '../records/selectRecords.ts';
import type {DayClose, Period, Takings} from './schemas.ts';

type DayPayment = Omit<Payment, 'id' | 'at'>;

interface HandIn {
  expected_cents: number;
  received_cents: number;
}

function computeTakings(payments: DayPayment[]): Takings {
  const refunds = payments.filter(payment => payment.amount_cents < 0);
  const netCents = sumBy(payments, payment => payment.amount_cents);
  const refundedCents = sumBy(refunds, refund => -refund.amount_cents);
  return {
    payment_count: payments.length - refunds.length,
    taken_cents: netCents + refundedCents,
    refund_count: refunds.length,
    refunded_cents: refundedCents,
    net_cents: netCents,
  };
}

function computeCash(payments: DayPayment[], handIns: HandIn[]): DayClose['cash'] {
  const directPayments = payments.filter(
    payment => payment.method === 'cash' && payment.holder_member_id === null,
  );
  const directCents = computeTakings(directPayments).net_cents;
  const handedInCents = sumBy(handIns, handIn => handIn.received_cents);
  return {
    direct_cents: directCents,
    handed_in_cents: handedInCents,
    hand_in_difference_cents: handedInCents - sumBy(handIns, handIn => handIn.expected_cents),
    till_cents: directCents + handedInCents,
  };
}

function hasTakings({takings}: {takings: Takings}): boolean {
  return takings.payment_count + takings.refund_count > 0;
}

function buildUnpaidTotals(condition: Condition): RawBuilder<DayClose['unpaid']['earlier']> {
  return jsonBuildObject({
    order_count: buildCount(condition),
    amount_due_cents: buildSum('amount_due_cents', condition),
  });
}

function readUnpaidOrders(
  database: Database,
  businessId: string,
  period: Period,
): Promise<DayClose['unpaid']> {
  const isSameDay = sql<boolean>`created_at >= ${period.starts_at}`;
  const isEarlier = sql<boolean>`created_at < ${period.starts_at}`;
  return database
    .selectFrom('orders')
    .select([
      buildUnpaidTotals(isSameDay).as('same_day'),
      buildUnpaidTotals(isEarlier).as('earlier'),
    ])
    .where('business_id', '=', businessId)
    .where('amount_due_cents', '>', 0)
    .where('created_at', '<', period.ends_at)
    .executeTakeFirstOrThrow();
}

export async function readDayClose(
  database: Database,
  businessId: string,
  period: Period,
): Promise<DayClose> {
  const isInDay = sql<boolean>`business_id = ${businessId} and ${buildIntervalCondition('at', period)}`;
  const payments = await database
    .selectFrom('payments')
    .select(['amount_cents', 'method', 'holder_member_id', PAYMENT_MEMBER_ID.as('member_id')])
    .where(isInDay)
    .execute();
  const handIns = await database
    .selectFrom('cash_hand_ins')
    .select(['expected_cents', 'received_cents'])
    .where(isInDay)
    .execute();
  const members = await selectMembers(database)
    .where('business_id', '=', businessId)
    .orderBy('name')
    .execute();

  return {
    period,
    takings: computeTakings(payments),
    methods: PAYMENT_METHODS.map(method => ({
      method,
      takings: computeTakings(payments.filter(payment => payment.method === method)),
    })).filter(hasTakings),
    members: [...members, {id: null, name: null}]
      .map(({id, name}) => ({
        member_id: id,
        name,
        takings: computeTakings(payments.filter(payment => payment.member_id === id)),
      }))
      .filter(hasTakings),
    cash: computeCash(payments, handIns),
    drivers: members
      .filter(member => member.cash_in_hand_cents !== 0)
      .map(({id, name, cash_in_hand_cents}) => ({member_id: id, name, cash_in_hand_cents})),
    unpaid: await readUnpaidOrders(database, businessId, period),
  };
}
