import {z} from 'zod';
import {OUTCOMES} from '../channels/intake/plan.ts';
import {ORDER_CHANNELS} from '../domain/index.ts';
import {longTextSchema} from '../http/schemas.ts';
import {
  IMPORT_KINDS,
  IMPORT_SOURCES,
  listFields,
  type ImportKind,
} from './parsing/columnAliases.ts';
import type {ColumnMapping} from './parsing/columnMapping.ts';
import {DATE_ORDERS} from './parsing/dates.ts';
import {IMPORT_PROBLEM_CODES} from './parsing/errors.ts';
import {DECIMAL_SEPARATORS} from './parsing/numbers.ts';

const flagSchema = z
  .enum(['true', 'false'])
  .optional()
  .transform(value => value === 'true');

function createMappingSchema(kind: ImportKind): z.ZodType<ColumnMapping | undefined> {
  const fields = listFields(kind);
  return z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue('must be a JSON object');
        return z.NEVER;
      }
    })
    .pipe(z.partialRecord(z.enum(fields), longTextSchema.nullable()))
    .optional()
    .meta({
      description: `JSON object of field to column header, or to null to leave the field out. Fields: ${fields.join(', ')}`,
    });
}

const commonFormSchema = z.object({
  dry_run: flagSchema,
  decimal_separator: z.enum(DECIMAL_SEPARATORS).optional(),
});

export const productFormSchema = commonFormSchema.extend({
  column_mapping: createMappingSchema('products'),
  update_stock: flagSchema,
});

export const orderFormSchema = commonFormSchema.extend({
  column_mapping: createMappingSchema('orders'),
  date_order: z.enum(DATE_ORDERS).optional(),
  channel: z.enum(ORDER_CHANNELS).optional(),
  create_products: flagSchema,
});

export type ImportForm = Partial<
  z.output<typeof productFormSchema> & z.output<typeof orderFormSchema>
>;

const rowSchema = z
  .object({
    row_number: z.int(),
    label: z.string(),
    outcome: z.enum(OUTCOMES).meta({id: 'ImportOutcome'}),
    detail: z.string(),
    warnings: z.array(z.string()),
  })
  .meta({id: 'ImportRow'});

const reportSchema = z
  .object({
    counts: z.object({
      created: z.int(),
      updated: z.int(),
      unchanged: z.int(),
      waiting: z.int(),
      skipped: z.int(),
    }),
    warning_count: z.int(),
    rows: z.array(rowSchema),
  })
  .meta({id: 'ImportReport'});

export const previewSchema = z
  .object({
    source: z.enum(IMPORT_SOURCES),
    channel: z.enum(ORDER_CHANNELS),
    columns: z.array(z.object({header: z.string(), sample: z.string()})),
    fields: z.array(
      z.object({
        field: z.enum([...new Set(IMPORT_KINDS.flatMap(listFields))]).meta({id: 'ImportField'}),
        header: z.string().nullable(),
      }),
    ),
    notices: z.array(z.string()),
    problem: z.object({code: z.enum(IMPORT_PROBLEM_CODES), message: z.string()}).nullable(),
    report: reportSchema,
  })
  .meta({id: 'ImportPreview'});

export const importJobSchema = z
  .object({
    id: z.string(),
    status: z.enum(['running', 'completed', 'failed']),
    total_count: z.int(),
    processed_count: z.int(),
    report: z.union([reportSchema, z.null()]).meta({description: 'Null while running'}),
  })
  .meta({id: 'ImportJob'});

export type ImportRow = z.output<typeof rowSchema>;
export type ImportReport = z.output<typeof reportSchema>;
export type ImportPreview = z.output<typeof previewSchema>;
export type ImportJob = z.output<typeof importJobSchema>;
