import {randomUUID} from 'node:crypto';
import type {ServerContext} from '../context.ts';
import type {DatabaseTransaction} from '../database/database.ts';
import {DomainError, type Actor} from '../domain/index.ts';
import {ChangedRecords} from '../realtime/ChangedRecords.ts';
import {createBusinessDeletedError} from '../records/readRecords.ts';
import {applyChange} from './applyChange.ts';
import {addChangeRows} from './changeRows.ts';
import {ChangeState} from './ChangeState.ts';
import {loadStateRows} from './loadStateRows.ts';
import type {ResultRecords} from './RecordSet.ts';
import {RowBatch} from './RowBatch.ts';
import type {TimedPayload} from './types.ts';

export interface BusinessTransaction {
  database: DatabaseTransaction;
  businessId: string;
  /** The value to stamp on every synced record that this transaction writes. */
  syncVersion: number;
  /** Published to the phones after commit. */
  changedRecords: ChangedRecords;
}

/**
 * Runs a write that is not one queued change, such as a team change or an import, with the business
 * locked. Every other write to the business waits meanwhile, so keep it short, and never nest it.
 */
export async function runBusinessTransaction<Result>(
  context: ServerContext,
  businessId: string,
  write: (transaction: BusinessTransaction) => Promise<Result>,
): Promise<Result> {
  const changedRecords = new ChangedRecords(businessId);
  const result = await context.writeQueue.runWrite(businessId, () =>
    context.database.transaction().execute(async database => {
      const {sync_version: syncVersion} = await database
        .updateTable('businesses')
        .set('sync_version', builder => builder('sync_version', '+', 1))
        .where('id', '=', businessId)
        .returning('sync_version')
        .executeTakeFirstOrThrow(() => createBusinessDeletedError());
      return write({database, businessId, syncVersion, changedRecords});
    }),
  );
  context.realtime.publishRecords(changedRecords);
  return result;
}

/**
 * Applies valid payloads in order, each seeing the earlier ones, with one read and one write.
 * Returns for each payload its resulting records or its refusal; a refusal stops no other payload.
 */
export async function applyPayloads(
  {database, businessId, syncVersion, changedRecords}: BusinessTransaction,
  actor: Actor,
  timedPayloads: TimedPayload[],
): Promise<(ResultRecords | DomainError)[]> {
  const {counters, records} = new ChangeState(await loadStateRows(database, actor, timedPayloads));
  const batch = new RowBatch();
  const results = timedPayloads.map(({payload, at}) => {
    const change = applyChange(payload, {actor, change_id: randomUUID(), at, records}, syncVersion);
    if (change instanceof DomainError) {
      return change;
    }
    addChangeRows(batch, change);
    changedRecords.addChange(change);
    return change.records;
  });
  await batch.saveRows(database, businessId, {
    ...counters,
    last_order_number: records.lastOrderNumber,
  });
  return results;
}
