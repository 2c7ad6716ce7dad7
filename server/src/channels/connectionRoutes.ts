import type {Updateable} from 'kysely';
import {z} from 'zod';
import type {ServerContext} from '../context.ts';
import type {Database} from '../database/database.ts';
import type {ChannelConnections} from '../database/generatedSchema.ts';
import {DomainError} from '../domain/index.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {idParamsSchema, nameSchema} from '../http/schemas.ts';
import {describeConnection, generateSecret, type ConnectionRow} from './connections.ts';
import {publishIntakeUpdate} from './publishIntakeUpdate.ts';
import {connectionKindSchema, connectionSchema, credentialsSchema} from './schemas.ts';

const access = {permission: 'channels.manage'} as const;

function listConnections(database: Database, businessId: string): Promise<ConnectionRow[]> {
  return database
    .selectFrom('channel_connections')
    .selectAll()
    .where('business_id', '=', businessId)
    .orderBy('created_at')
    .execute();
}

async function requireConnection(
  database: Database,
  businessId: string,
  id: string,
): Promise<ConnectionRow> {
  const connection = (await listConnections(database, businessId)).find(row => row.id === id);
  if (!connection) {
    throw new DomainError('not_found', `Connection ${id} does not exist`);
  }
  return connection;
}

async function updateConnection(
  context: ServerContext,
  id: string,
  values: Updateable<ChannelConnections>,
): Promise<ConnectionRow> {
  const row = await context.database
    .updateTable('channel_connections')
    .set({...values, signature_failed_at: null})
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  publishIntakeUpdate(context, row.business_id);
  return row;
}

export const connectionRoutes = [
  defineRoute({
    method: 'get',
    path: '/channel-connections',
    operationId: 'listChannelConnections',
    summary: 'List the sales channel connections with their latest deliveries',
    access,
    responses: {200: z.object({connections: z.array(connectionSchema)})},
    async handler({context, auth}) {
      const connections = [];
      for (const row of await listConnections(context.database, auth.business_id)) {
        connections.push(await describeConnection(context, row));
      }
      return {connections};
    },
  }),
  defineRoute({
    method: 'post',
    path: '/channel-connections',
    operationId: 'createChannelConnection',
    summary: 'Create a connection and return its API key or webhook secret',
    access,
    body: z.object({kind: connectionKindSchema, name: nameSchema}),
    responses: {201: credentialsSchema},
    async handler({context, auth, body}) {
      const {secret, columns} = await generateSecret(context, body.kind);
      const row = await context.database
        .insertInto('channel_connections')
        .values({business_id: auth.business_id, ...body, ...columns})
        .returningAll()
        .executeTakeFirstOrThrow();
      return {connection: await describeConnection(context, row), secret};
    },
  }),
  defineRoute({
    method: 'post',
    path: '/channel-connections/:id/secret',
    operationId: 'replaceChannelSecret',
    summary: 'Replace the API key or webhook secret, which also restores a revoked connection',
    access,
    params: idParamsSchema,
    responses: {200: credentialsSchema},
    async handler({context, auth, params}) {
      const {id, kind} = await requireConnection(context.database, auth.business_id, params.id);
      const {secret, columns} = await generateSecret(context, kind);
      const row = await updateConnection(context, id, {...columns, revoked_at: null});
      return {connection: await describeConnection(context, row), secret};
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/channel-connections/:id',
    operationId: 'revokeChannelConnection',
    summary: 'Revoke a connection. Its orders stay',
    access,
    params: idParamsSchema,
    responses: {204: null},
    async handler({context, auth, params}) {
      const {id, revoked_at} = await requireConnection(
        context.database,
        auth.business_id,
        params.id,
      );
      await updateConnection(context, id, {
        revoked_at: revoked_at ?? new Date().toISOString(),
        api_key_hash: null,
        encrypted_webhook_secret: null,
      });
    },
  }),
];
