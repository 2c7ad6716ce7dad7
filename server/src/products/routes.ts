import {z} from 'zod';
import {defineRoute} from '../http/defineRoute.ts';
import {idParamsSchema} from '../http/schemas.ts';
import {pageQuerySchema} from '../records/paging.ts';
import {listStockMovements, stockMovementSchema} from './listStockMovements.ts';

export const productRoutes = [
  defineRoute({
    method: 'get',
    path: '/products/:id/movements',
    operationId: 'listStockMovements',
    summary: "List a product's stock movements, latest first",
    access: {permission: 'products.read'},
    params: idParamsSchema,
    query: pageQuerySchema,
    responses: {
      200: z.object({movements: z.array(stockMovementSchema), next_cursor: z.string().nullable()}),
    },
    handler: ({context, auth, params, query}) =>
      listStockMovements(context.database, auth.business_id, params.id, query),
  }),
];
