import {z} from 'zod';
import {DomainError, MOVEMENT_REASONS} from '../domain/index.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {idParamsSchema} from '../http/schemas.ts';
import {buildPage, pageQuerySchema, parsePageCursor} from '../records/paging.ts';

const stockMovementSchema = z
  .object({
    id: z.guid(),
    product_id: z.guid(),
    position: z
      .int()
      .meta({description: 'Rises in the order in which the server recorded movements'}),
    delta: z.int(),
    balance: z.int().meta({description: "The product's stock after this movement"}),
    reason: z.enum(MOVEMENT_REASONS),
    note: z.string().nullable(),
    order_id: z.guid().nullable(),
    order_number: z.int().nullable(),
    member_id: z.guid().nullable(),
    at: z.iso.datetime(),
  })
  .meta({id: 'StockMovement'});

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
    async handler({context: {database}, auth, params, query}) {
      const lastKey = parsePageCursor(z.object({position: z.int()}), query.cursor);
      await database
        .selectFrom('products')
        .select('id')
        .where('business_id', '=', auth.business_id)
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(
          () => new DomainError('not_found', `product ${params.id} does not exist`),
        );
      const rows = await database
        .selectFrom('stock_movements as movements')
        .leftJoin('orders', join =>
          join
            .onRef('orders.business_id', '=', 'movements.business_id')
            .onRef('orders.id', '=', 'order_id'),
        )
        .select([
          'movements.id',
          'product_id',
          'position',
          'delta',
          'balance',
          'reason',
          'movements.note',
          'order_id',
          'orders.number as order_number',
          'member_id',
          'at',
        ])
        .where('movements.business_id', '=', auth.business_id)
        .where('product_id', '=', params.id)
        .where('position', '<', lastKey?.position ?? Number.MAX_SAFE_INTEGER)
        .orderBy('position', 'desc')
        .limit(query.limit + 1)
        .execute();
      const {items, next_cursor} = buildPage(rows, query.limit, ({position}) => ({position}));
      return {movements: items, next_cursor};
    },
  }),
];
