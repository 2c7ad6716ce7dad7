import {randomBytes} from 'node:crypto';
import type {Selectable} from 'kysely';
import {encryptText} from '../auth/encryption.ts';
import {hashToken} from '../auth/secretTokens.ts';
import type {ServerContext} from '../context.ts';
import type {Database} from '../database/database.ts';
import type {ChannelConnections, ConnectionKind} from '../database/generatedSchema.ts';
import {listLatestDeliveries} from './deliveries.ts';
import type {ChannelConnection} from './schemas.ts';

export type ConnectionRow = Selectable<ChannelConnections>;
export type ActiveConnection = ConnectionRow & {currency: string};

type SecretColumns = Partial<Pick<ConnectionRow, 'api_key_hash' | 'encrypted_webhook_secret'>>;

/** An API key is stored hashed. A webhook secret is needed to check signatures, so it is encrypted. */
export async function generateSecret(
  {keys}: ServerContext,
  kind: ConnectionKind,
): Promise<{secret: string; columns: SecretColumns}> {
  // Hexadecimal, because WooCommerce decodes HTML entities in a secret.
  const secret = randomBytes(24).toString('hex');
  const columns =
    kind === 'api'
      ? {api_key_hash: hashToken(secret)}
      : {encrypted_webhook_secret: await encryptText(keys, secret)};
  return {secret, columns};
}

export function findActiveConnection(
  database: Database,
  column: 'id' | 'api_key_hash',
  value: string,
): Promise<ActiveConnection | undefined> {
  return database
    .selectFrom('channel_connections')
    .innerJoin('businesses', 'businesses.id', 'business_id')
    .selectAll('channel_connections')
    .select('currency')
    .where(`channel_connections.${column}`, '=', value)
    .where('revoked_at', 'is', null)
    .executeTakeFirst();
}

export async function describeConnection(
  {config, database}: ServerContext,
  row: ConnectionRow,
): Promise<ChannelConnection> {
  const {id, kind, name, signature_failed_at, revoked_at, created_at} = row;
  const path = kind === 'api' ? '/channel-orders' : `/webhooks/woocommerce/${id}`;
  const deliveries = await listLatestDeliveries(database, id);
  return {
    id,
    kind,
    name,
    url: config.PUBLIC_URL + path,
    signature_failed_at,
    revoked_at,
    created_at,
    deliveries,
  };
}
