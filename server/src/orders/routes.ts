import {z} from 'zod';
import {DomainError} from '../domain/index.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {idParamsSchema} from '../http/schemas.ts';
import {findOrder} from '../records/readRecords.ts';
import {orderSchema} from '../records/schemas.ts';
import {listOrders} from './listOrders.ts';
import {orderListQuerySchema} from './orderListQuery.ts';

export const orderRoutes = [
  defineRoute({
    method: 'get',
    path: '/orders',
    operationId: 'listOrders',
    summary: 'List and search orders of any age, newest first',
    access: 'member',
    query: orderListQuerySchema,
    responses: {200: z.object({orders: z.array(orderSchema), next_cursor: z.string().nullable()})},
    handler: ({context, auth, query}) => listOrders(context.database, auth, query),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/:id',
    operationId: 'getOrder',
    summary: 'Read one order',
    access: 'member',
    params: idParamsSchema,
    responses: {200: z.object({order: orderSchema})},
    async handler({context, auth, params}) {
      const order = await findOrder(context.database, auth, params.id);
      if (!order) {
        throw new DomainError('not_found', `order ${params.id} does not exist`);
      }
      return {order};
    },
  }),
];
