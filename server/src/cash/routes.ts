import {z} from 'zod';
import {hasPermission} from '../domain/index.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {timestampSchema, uuidSchema} from '../http/schemas.ts';
import {buildPage, pageQuerySchema, parsePageCursor} from '../records/paging.ts';

const cashHandInSchema = z
  .object({
    id: z.string(),
    driver_member_id: uuidSchema,
    expected_cents: z.int(),
    received_cents: z.int(),
    note: z.string().nullable(),
    member_id: uuidSchema.nullable().meta({description: 'The member who received the cash'}),
    at: timestampSchema,
  })
  .meta({id: 'CashHandIn'});

export const cashRoutes = [
  defineRoute({
    method: 'get',
    path: '/cash-hand-ins',
    operationId: 'listCashHandIns',
    summary: 'List cash hand-ins, newest first. A driver receives only their own',
    access: {permission: 'cash.read'},
    query: pageQuerySchema,
    responses: {
      200: z.object({hand_ins: z.array(cashHandInSchema), next_cursor: z.string().nullable()}),
    },
    async handler({context, auth, query}) {
      const lastKey = parsePageCursor(z.object({position: z.int()}), query.cursor);
      let selection = context.database
        .selectFrom('cash_hand_ins')
        .select([
          'position',
          'driver_member_id',
          'expected_cents',
          'received_cents',
          'note',
          'member_id',
          'at',
        ])
        .where('business_id', '=', auth.business_id)
        .orderBy('position', 'desc')
        .limit(query.limit + 1);
      if (!hasPermission(auth.role, 'cash.receive')) {
        selection = selection.where('driver_member_id', '=', auth.member_id);
      }
      if (lastKey) {
        selection = selection.where('position', '<', lastKey.position);
      }
      const page = buildPage(await selection.execute(), query.limit, ({position}) => ({position}));
      return {
        hand_ins: page.items.map(({position, ...handIn}) => ({id: String(position), ...handIn})),
        next_cursor: page.next_cursor,
      };
    },
  }),
];
