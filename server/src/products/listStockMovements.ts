import {z} from 'zod';
import type {Database} from '../database/database.ts';
import {DomainError, MOVEMENT_REASONS} from '../domain/index.ts';
import {buildPage, pageQuerySchema, parsePageCursor} from '../records/paging.ts';

export const stockMovementSchema = z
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

type StockMovement = z.output<typeof stockMovementSchema>;

export async function listStockMovements(
  database: Database,
  businessId: string,
  productId: string,
  query: z.output<typeof pageQuerySchema>,
): Promise<{movements: StockMovement[]; next_cursor: string | null}> {
  const lastKey = parsePageCursor(z.object({position: z.int()}), query.cursor);
  await database
    .selectFrom('products')
    .select('id')
    .where('business_id', '=', businessId)
    .where('id', '=', productId)
    .executeTakeFirstOrThrow(
      () => new DomainError('not_found', `product ${productId} does not exist`),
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
    .where('movements.business_id', '=', businessId)
    .where('product_id', '=', productId)
    .where('position', '<', lastKey?.position ?? Number.MAX_SAFE_INTEGER)
    .orderBy('position', 'desc')
    .limit(query.limit + 1)
    .execute();
  const {items, next_cursor} = buildPage(rows, query.limit, ({position}) => ({position}));
  return {movements: items, next_cursor};
}
