import {sql, type SelectQueryBuilder} from 'kysely';
import {runBusinessTransaction} from '../../changes/businessTransaction.ts';
import type {ServerContext} from '../../context.ts';
import type {Database} from '../../database/database.ts';
import type {DB} from '../../database/generatedSchema.ts';
import {readBusiness} from '../../records/readRecords.ts';
import {splitIntoChunks} from '../intake/chunks.ts';
import type {IncomingOrder} from '../intake/incomingOrder.ts';
import {receiveOrders, type Intake} from '../intake/receiveOrders.ts';

export function selectWaitingOrders(
  database: Database,
  businessId: string,
): SelectQueryBuilder<DB, 'incoming_orders', object> {
  return database
    .selectFrom('incoming_orders')
    .where('business_id', '=', businessId)
    .where('unmatched_lines', 'is not', null);
}

interface RetryOptions extends Pick<Intake, 'shouldCreateProduct'> {
  /** Limits the retry to the orders that wait for this product. */
  matchKey?: string;
}

/** Receives the waiting orders again, which creates those whose products are all known now. */
export async function retryWaitingOrders(
  context: ServerContext,
  businessId: string,
  {matchKey, shouldCreateProduct}: RetryOptions = {},
): Promise<void> {
  const {currency} = await readBusiness(context.database, businessId);
  const rows = await selectWaitingOrders(context.database, businessId)
    .select([
      'id',
      'source',
      sql<number>`jsonb_array_length(latest #> '{content,lines}')`.as('line_count'),
    ])
    .where(sql<boolean>`unmatched_lines @> ${JSON.stringify([{match_key: matchKey}])}`)
    .orderBy('sequence_number')
    .execute();

  for (const source of new Set(rows.map(row => row.source))) {
    const chunks = splitIntoChunks(
      rows.filter(row => row.source === source),
      row => 1 + row.line_count,
    );
    for (const chunk of chunks) {
      await runBusinessTransaction(context, businessId, async transaction => {
        // Read under the lock, since a newer version can have arrived meanwhile.
        const records = await selectWaitingOrders(transaction.database, businessId)
          .select(sql<IncomingOrder>`latest`.as('latest'))
          .where(
            'id',
            'in',
            chunk.map(row => row.id),
          )
          .orderBy('sequence_number')
          .execute();
        const orders = records.map(record => record.latest);
        await receiveOrders(transaction, {
          source,
          currency,
          orders,
          memberId: null,
          shouldCreateProduct,
        });
      });
    }
  }
}
