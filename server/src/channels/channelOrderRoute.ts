import type {Request} from 'express';
import {z} from 'zod';
import {hashToken} from '../auth/secretTokens.ts';
import {runBusinessTransaction} from '../changes/businessTransaction.ts';
import type {Database} from '../database/database.ts';
import {DomainError} from '../domain/index.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {parseInput} from '../http/parseInput.ts';
import {channelOrderSchema, convertChannelOrder} from './channelOrderSchema.ts';
import {findActiveConnection, type ActiveConnection} from './connections.ts';
import {insertDelivery, MAX_DELIVERY_BYTES, parseJsonObject} from './deliveries.ts';
import {acceptDelivery, rejectDelivery} from './deliveryResults.ts';
import {OUTCOMES} from './intake/plan.ts';
import {receiveChannelOrder} from './intake/receiveOrders.ts';
import {publishIntakeUpdate} from './publishIntakeUpdate.ts';
import {isInvalidDelivery} from './rejections.ts';

const resultSchema = z.object({
  outcome: z.enum(OUTCOMES),
  detail: z.string(),
  warnings: z.array(z.string()),
  order_id: z.string().nullable(),
});

async function authenticateConnection(
  database: Database,
  request: Request,
): Promise<ActiveConnection> {
  const apiKey = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const connection = await findActiveConnection(database, 'api_key_hash', hashToken(apiKey));
  if (!connection) {
    throw new DomainError(
      'unauthenticated',
      'Authorization must be "Bearer <key>" with the API key of an active connection',
    );
  }
  return connection;
}

export const channelOrderRoute = defineRoute({
  method: 'post',
  path: '/channel-orders',
  operationId: 'sendChannelOrder',
  summary: "Create or update a store's order. The bearer token is a connection's API key",
  access: 'public',
  // The handler validates the body itself, so that a refusal appears among the deliveries.
  rawBody: {contentTypes: ['application/json'], schema: channelOrderSchema},
  maxBodyBytes: MAX_DELIVERY_BYTES,
  responses: {200: resultSchema},
  async handler({context, request, content}) {
    const connection = await authenticateConnection(context.database, request);
    const {id, business_id, currency} = connection;
    let body: Record<string, unknown> = {};
    try {
      body = parseJsonObject(content);
      const incoming = convertChannelOrder(parseInput(channelOrderSchema, body), currency);
      return await runBusinessTransaction(context, business_id, async transaction => {
        const plan = await receiveChannelOrder(transaction, `api:${id}`, currency, incoming);
        const result = await acceptDelivery(transaction.database, connection, incoming, plan);
        await insertDelivery(transaction.database, connection, result);
        const {outcome, detail, warnings, record} = plan;
        return {outcome, detail, warnings, order_id: record.order_id};
      });
    } catch (error) {
      if (isInvalidDelivery(error)) {
        const identifiers = {id: body.external_id, number: body.external_number};
        const result = await rejectDelivery(context.database, connection, error, identifiers);
        await insertDelivery(context.database, connection, result);
        publishIntakeUpdate(context, business_id);
      }
      throw error;
    }
  },
});
