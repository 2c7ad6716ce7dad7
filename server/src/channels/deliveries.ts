import type {Insertable} from 'kysely';
import type {ChannelDeliveries} from '../database/generatedSchema.ts';
import type {Database} from '../database/database.ts';
import {DomainError} from '../domain/index.ts';
import type {ChannelDelivery} from './schemas.ts';

export const MAX_DELIVERY_BYTES = 2 * 1024 * 1024;
const LISTED_DELIVERY_COUNT = 20;

export interface ConnectionKey {
  id: string;
  business_id: string;
}

export function parseJsonObject(content: Buffer): Record<string, unknown> {
  try {
    return Object(JSON.parse(content.toString())) as Record<string, unknown>;
  } catch {
    throw new DomainError('validation_failed', 'Request body must be JSON');
  }
}

export async function insertDelivery(
  database: Database,
  connection: ConnectionKey,
  values: Partial<Insertable<ChannelDeliveries>>,
): Promise<string> {
  const {id} = await database
    .insertInto('channel_deliveries')
    .values({...values, business_id: connection.business_id, connection_id: connection.id})
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function listLatestDeliveries(
  database: Database,
  connectionId: string,
): Promise<ChannelDelivery[]> {
  return database
    .selectFrom('channel_deliveries')
    .select(['id', 'outcome', 'detail', 'external_number', 'order_id', 'received_at'])
    .where('connection_id', '=', connectionId)
    .orderBy('received_at', 'desc')
    .limit(LISTED_DELIVERY_COUNT)
    .execute();
}
