import {z} from 'zod';
import {DomainError} from '../../domain/index.ts';
import {defineRoute} from '../../http/defineRoute.ts';
import {createTextSchema, idParamsSchema, uuidSchema} from '../../http/schemas.ts';
import {saveMatches} from '../intake/productMatches.ts';
import {publishIntakeUpdate} from '../publishIntakeUpdate.ts';
import {ordersToMatchSchema, readOrdersToMatch} from './readOrdersToMatch.ts';
import {retryWaitingOrders} from './waitingOrders.ts';

const access = {permission: 'data.import'} as const;
const MAX_MATCH_KEY_LENGTH = 500;
const matchKeySchema = createTextSchema(MAX_MATCH_KEY_LENGTH).min(1);

export const matchingRoutes = [
  defineRoute({
    method: 'get',
    path: '/orders-to-match',
    operationId: 'getOrdersToMatch',
    summary: 'List the incoming orders that wait for unknown products, and those products',
    access,
    responses: {200: ordersToMatchSchema},
    handler: ({context, auth}) => readOrdersToMatch(context.database, auth.business_id),
  }),
  defineRoute({
    method: 'post',
    path: '/orders-to-match/matches',
    operationId: 'matchProduct',
    summary: 'Remember the product for an unknown line, and create the orders that waited for it',
    access,
    body: z.object({match_key: matchKeySchema, product_id: uuidSchema}),
    responses: {200: ordersToMatchSchema},
    async handler({context, auth: {business_id}, body: {match_key, product_id}}) {
      const product = await context.database
        .selectFrom('products')
        .select('id')
        .where('business_id', '=', business_id)
        .where('id', '=', product_id)
        .where('is_archived', '=', false)
        .executeTakeFirstOrThrow(
          () =>
            new DomainError('not_found', `Product ${product_id} does not exist`, {
              field: 'product_id',
            }),
        );
      await saveMatches(context.database, business_id, new Map([[match_key, product]]));
      await retryWaitingOrders(context, business_id, {matchKey: match_key});
      return readOrdersToMatch(context.database, business_id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/orders-to-match/products',
    operationId: 'createUnmatchedProducts',
    summary: 'Create the product for one unknown line or, without match_key, for all of them',
    access,
    body: z.strictObject({match_key: matchKeySchema.optional()}),
    responses: {200: ordersToMatchSchema},
    async handler({context, auth: {business_id}, body: {match_key}}) {
      await retryWaitingOrders(context, business_id, {
        matchKey: match_key,
        shouldCreateProduct: key => match_key === undefined || key === match_key,
      });
      return readOrdersToMatch(context.database, business_id);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/orders-to-match/:id',
    operationId: 'discardWaitingOrder',
    summary: 'Stop waiting for an order. It returns if its store or file sends it again',
    access,
    params: idParamsSchema,
    responses: {200: ordersToMatchSchema},
    async handler({context, auth: {business_id}, params: {id}}) {
      await context.database
        .updateTable('incoming_orders')
        .set('unmatched_lines', null)
        .where('business_id', '=', business_id)
        .where('id', '=', id)
        .returning('id')
        .executeTakeFirstOrThrow(
          () => new DomainError('not_found', `Waiting order ${id} does not exist`),
        );
      publishIntakeUpdate(context, business_id);
      return readOrdersToMatch(context.database, business_id);
    },
  }),
];
