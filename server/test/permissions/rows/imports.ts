import {importFile} from '../../imports/importRequests.ts';
import {createOrder} from '../../support/index.ts';
import {MANAGERS, type PermissionRow} from '../permissionRow.ts';

const PRODUCTS_CSV = 'name,sku,price\nTea,TEA-1,2.50\n';
const ORDERS_CSV = 'order number,customer name,sku,quantity,price\n1,Corner Café,TEA-1,2,2.50\n';

export const rows: PermissionRow[] = [
  {
    subject: 'importProducts',
    allowed: MANAGERS,
    arrange: () => ({body: {dry_run: true}, file: {name: 'products.csv', content: PRODUCTS_CSV}}),
  },
  {
    subject: 'importOrders',
    allowed: MANAGERS,
    arrange: () => ({body: {dry_run: true}, file: {name: 'orders.csv', content: ORDERS_CSV}}),
  },
  {
    subject: 'getImport',
    allowed: MANAGERS,
    namesRecord: true,
    async arrange({server, business}) {
      await importFile(business, 'products', PRODUCTS_CSV);
      return {
        params: await server.context.database
          .selectFrom('imports')
          .select('id')
          .where('business_id', '=', business.id)
          .executeTakeFirstOrThrow(),
      };
    },
  },
  {subject: 'listExports', allowed: MANAGERS, arrange: () => ({})},
  {
    subject: 'downloadExport',
    allowed: MANAGERS,
    async arrange({business}) {
      await createOrder(business);
      return {params: {kind: 'orders'}};
    },
  },
];
