import {pipeline} from 'node:stream/promises';
import {DateTime} from 'luxon';
import {z} from 'zod';
import type {Database} from '../database/database.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {dateSchema} from '../http/schemas.ts';
import {readBusiness} from '../records/readRecords.ts';
import {createExporter} from './createExporter.ts';
import type {ExportScope} from './exportDefinition.ts';
import {movementExport} from './movementExport.ts';
import {orderExport} from './orderExport.ts';
import {productExport} from './productExport.ts';

const MAX_PART_NUMBER = 10_000;

const kindSchema = z.enum(['products', 'orders', 'stock-movements']).meta({id: 'ExportKind'});
const periodSchema = z.object({
  from: dateSchema
    .optional()
    .meta({description: 'The first business day of the orders and movements'}),
});

const EXPORTERS = {
  products: createExporter(productExport),
  orders: createExporter(orderExport),
  'stock-movements': createExporter(movementExport),
};

async function readScope(
  database: Database,
  businessId: string,
  from: string | undefined,
): Promise<ExportScope> {
  const business = await readBusiness(database, businessId);
  const since = from
    ? DateTime.fromISO(from, {zone: business.time_zone}).toJSDate().toISOString()
    : '-infinity';
  return {business, since};
}

export const exportRoutes = [
  defineRoute({
    method: 'get',
    path: '/exports',
    operationId: 'listExports',
    summary: 'Count the records and parts of each export',
    access: {permission: 'data.export'},
    query: periodSchema,
    responses: {
      200: z.object({
        exports: z.array(
          z
            .object({kind: kindSchema, record_count: z.int(), part_count: z.int()})
            .meta({id: 'ExportSummary'}),
        ),
      }),
    },
    async handler({context: {database}, auth, query}) {
      const scope = await readScope(database, auth.business_id, query.from);
      const summaries = kindSchema.options.map(async kind => ({
        kind,
        ...(await EXPORTERS[kind].countRecords(database, scope)),
      }));
      return {exports: await Promise.all(summaries)};
    },
  }),
  defineRoute({
    method: 'get',
    path: '/exports/:kind',
    operationId: 'downloadExport',
    summary: 'Stream products, orders or stock movements as CSV',
    access: {permission: 'data.export'},
    params: z.object({kind: kindSchema}),
    query: periodSchema.extend({
      part: z.coerce.number().int().min(1).max(MAX_PART_NUMBER).optional(),
    }),
    responses: {200: {contentType: 'text/csv'}},
    async handler({context: {database}, auth, params: {kind}, query, response}) {
      const scope = await readScope(database, auth.business_id, query.from);
      await pipeline(
        EXPORTERS[kind].generateCsv(database, scope, query.part),
        response.attachment(`packrun-${kind}.csv`),
      );
    },
  }),
];
