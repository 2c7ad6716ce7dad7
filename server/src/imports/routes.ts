import {MAX_IMPORT_BYTES} from '../domain/index.ts';
import {defineRoute, type Route} from '../http/defineRoute.ts';
import {idParamsSchema} from '../http/schemas.ts';
import {readBusiness} from '../records/readRecords.ts';
import {previewImport, readImport, startImport} from './imports.ts';
import type {ImportKind} from './parsing/columnAliases.ts';
import {runParser} from './runParser.ts';
import {
  importJobSchema,
  orderFormSchema,
  previewSchema,
  productFormSchema,
  type ImportForm,
} from './schemas.ts';

function defineImportRoute(
  kind: ImportKind,
  operationId: string,
  formSchema: typeof productFormSchema | typeof orderFormSchema,
): Route {
  return defineRoute({
    method: 'post',
    path: `/imports/${kind}`,
    operationId,
    summary: `Start importing ${kind} from a CSV or XLSX file (202), or preview it with dry_run (200)`,
    access: {permission: 'data.import'},
    upload: {fieldName: 'file'},
    maxBodyBytes: MAX_IMPORT_BYTES,
    body: formSchema,
    responses: {200: previewSchema, 202: importJobSchema},
    async handler({context, auth: {business_id, member_id}, body, content, response}) {
      const {dry_run, update_stock = false, create_products = false, ...options}: ImportForm = body;
      const {currency, time_zone} = await readBusiness(context.database, business_id);
      const file = await runParser({
        bytes: content,
        options: {...options, kind, currency, time_zone},
      });
      const settings = {business_id, member_id, kind, currency, update_stock, create_products};
      if (dry_run) {
        return previewImport(context.database, settings, file);
      }
      response.status(202);
      return startImport(context, settings, file);
    },
  });
}

export const importRoutes = [
  defineImportRoute('products', 'importProducts', productFormSchema),
  defineImportRoute('orders', 'importOrders', orderFormSchema),
  defineRoute({
    method: 'get',
    path: '/imports/:id',
    operationId: 'getImport',
    summary: "Get an import's progress and, once it has ended, its report",
    access: {permission: 'data.import'},
    params: idParamsSchema,
    responses: {200: importJobSchema},
    handler: ({context, auth, params}) => readImport(context.database, auth.business_id, params.id),
  }),
];
