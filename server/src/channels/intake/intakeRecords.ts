import {sql} from 'kysely';
import type {Database} from '../../database/database.ts';
import type {IntakeRecord} from './incomingOrder.ts';

/** Returns the records by external id. */
export async function loadIntakeRecords(
  database: Database,
  businessId: string,
  source: string,
  externalIds: string[],
): Promise<Map<string, IntakeRecord>> {
  const records = await database
    .selectFrom('incoming_orders')
    .select(['latest', 'applied', 'order_id', 'paid_cents', 'unmatched_lines'])
    .where('business_id', '=', businessId)
    .where('source', '=', source)
    .where('external_id', '=', sql<string>`any(${externalIds})`)
    .$castTo<IntakeRecord>()
    .execute();
  return new Map(records.map(record => [record.latest.external_id, record]));
}

export async function saveIntakeRecords(
  database: Database,
  businessId: string,
  source: string,
  records: IntakeRecord[],
): Promise<void> {
  await sql`
    insert into incoming_orders
      (business_id, source, external_id, latest, applied, order_id, paid_cents, unmatched_lines)
    select ${businessId}, ${source}, latest ->> 'external_id', record.*
    from jsonb_to_recordset(${JSON.stringify(records)})
      as record (latest jsonb, applied jsonb, order_id uuid, paid_cents bigint, unmatched_lines jsonb)
    on conflict (business_id, source, external_id) do update set
      latest = excluded.latest,
      applied = excluded.applied,
      order_id = excluded.order_id,
      paid_cents = excluded.paid_cents,
      unmatched_lines = excluded.unmatched_lines
  `.execute(database);
}
