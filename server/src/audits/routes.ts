import {sql} from 'kysely';
import {z} from 'zod';
import {defineRoute} from '../http/defineRoute.ts';
import {idParamsSchema, timestampSchema, uuidSchema} from '../http/schemas.ts';
import {buildPage, pageQuerySchema, parsePageCursor} from '../records/paging.ts';
import {readAudit} from '../records/readRecords.ts';
import {auditSchema} from '../records/schemas.ts';

const auditSummarySchema = auditSchema
  .pick({id: true, status: true, started_by: true, started_at: true, closed_at: true})
  .extend({product_count: z.int(), difference_count: z.int()})
  .meta({id: 'AuditSummary'});

const COUNT_AUDIT_PRODUCTS = sql`select count(*) from audit_counts
  where business_id = audits.business_id and audit_id = audits.id`;

export const auditRoutes = [
  defineRoute({
    method: 'get',
    path: '/audits',
    operationId: 'listAudits',
    summary: 'List audits of any age, newest first',
    access: {permission: 'audits.run'},
    query: pageQuerySchema,
    responses: {
      200: z.object({audits: z.array(auditSummarySchema), next_cursor: z.string().nullable()}),
    },
    async handler({context, auth, query}) {
      const lastKey = parsePageCursor(
        z.object({started_at: timestampSchema, id: uuidSchema}),
        query.cursor,
      );
      const rows = await context.database
        .selectFrom('audits')
        .select([
          'id',
          'status',
          'started_by',
          'started_at',
          'closed_at',
          sql<number>`(${COUNT_AUDIT_PRODUCTS})`.as('product_count'),
          sql<number>`(${COUNT_AUDIT_PRODUCTS} and counted <> expected)`.as('difference_count'),
        ])
        .where('business_id', '=', auth.business_id)
        .where(
          lastKey
            ? sql<boolean>`(started_at, id) < (${lastKey.started_at}, ${lastKey.id})`
            : sql.lit(true),
        )
        .orderBy('started_at', 'desc')
        .orderBy('id', 'desc')
        .limit(query.limit + 1)
        .execute();
      const {items, next_cursor} = buildPage(rows, query.limit, ({started_at, id}) => ({
        started_at,
        id,
      }));
      return {audits: items, next_cursor};
    },
  }),
  defineRoute({
    method: 'get',
    path: '/audits/:id',
    operationId: 'getAudit',
    summary: 'Read one audit with its counts',
    access: {permission: 'audits.run'},
    params: idParamsSchema,
    responses: {200: z.object({audit: auditSchema})},
    handler: async ({context, auth, params}) => ({
      audit: await readAudit(context.database, auth.business_id, params.id),
    }),
  }),
];
