import {runBusinessTransaction, type BusinessTransaction} from '../changes/businessTransaction.ts';
import {retryWaitingOrders} from '../channels/matching/waitingOrders.ts';
import type {ServerContext} from '../context.ts';
import type {ImportStatus} from '../database/generatedSchema.ts';
import {defineJob} from '../jobs/defineJob.ts';
import {processChunk, type ImportSettings} from './processChunk.ts';

interface ImportJobData {
  import_id: string;
  chunk_count: number;
  settings: ImportSettings;
}

/** A chunk's report replaces its items in the transaction that applies them, so it applies once. */
async function applyChunk(
  transaction: BusinessTransaction,
  {import_id, settings}: ImportJobData,
  chunkIndex: number,
): Promise<void> {
  const {database} = transaction;
  const key = {import_id, chunk_index: chunkIndex};
  const {items} = await database
    .selectFrom('import_chunks')
    .select('items')
    .where(builder => builder.and(key))
    .executeTakeFirstOrThrow();
  if (items === null) {
    return;
  }
  const rows = await processChunk({settings, database, transaction}, items);
  await database
    .updateTable('import_chunks')
    .set({items: null, report_rows: JSON.stringify(rows), processed_count: rows.length})
    .where(builder => builder.and(key))
    .execute();
}

async function setStatus(
  {database}: ServerContext,
  {import_id, settings}: ImportJobData,
  status: ImportStatus,
): Promise<void> {
  await database
    .updateTable('imports')
    .set({status})
    .where('business_id', '=', settings.business_id)
    .where('id', '=', import_id)
    .execute();
}

/** A job that a crash interrupted expires, and its retry continues at the first unapplied chunk. */
export const importJob = defineJob<ImportJobData>({
  name: 'apply-import',
  options: {retryLimit: 3, retryDelay: 10, expireInMinutes: 5},
  async run(context, data) {
    const {business_id, kind, create_products} = data.settings;
    try {
      for (let chunkIndex = 0; chunkIndex < data.chunk_count; chunkIndex += 1) {
        await runBusinessTransaction(context, business_id, transaction =>
          applyChunk(transaction, data, chunkIndex),
        );
      }
      if (kind === 'products' || create_products) {
        await retryWaitingOrders(context, business_id);
      }
      await setStatus(context, data, 'completed');
    } catch (error) {
      // The user decides whether to import the rest, so the job does not fail and retry.
      context.logger.error({err: error, importId: data.import_id}, 'Import failed');
      await setStatus(context, data, 'failed');
    }
  },
});
