import {sql} from 'kysely';
import type {BusinessTransaction} from '../changes/businessTransaction.ts';
import {applyPlannedChanges} from '../channels/intake/applyPlannedChanges.ts';
import {createPlan, type Plan} from '../channels/intake/plan.ts';
import {loadProductLookup} from '../channels/intake/productLookup.ts';
import {planOrders, receiveOrders} from '../channels/intake/receiveOrders.ts';
import type {Database} from '../database/database.ts';
import {uuidSchema} from '../http/schemas.ts';
import type {ImportKind} from './parsing/columnAliases.ts';
import type {ImportItem} from './parsing/importItems.ts';
import type {ImportedOrder} from './parsing/orderRows.ts';
import type {ImportedProduct} from './parsing/productRows.ts';
import {planProduct} from './planProduct.ts';
import type {ImportRow} from './schemas.ts';

export interface ImportSettings {
  business_id: string;
  member_id: string;
  kind: ImportKind;
  currency: string;
  update_stock: boolean;
  create_products: boolean;
}

/** A preview has no transaction, and writes nothing. */
interface ChunkContext {
  settings: ImportSettings;
  database: Database;
  transaction?: BusinessTransaction;
}

async function processProducts(
  {settings, database, transaction}: ChunkContext,
  products: ImportedProduct[],
): Promise<Plan[]> {
  const lookup = await loadProductLookup(database, settings.business_id, {
    skus: products.map(product => product.sku),
    names: products.flatMap(product =>
      product.can_match_by_name ? (product.fields.name ?? []) : [],
    ),
    barcodes: products.flatMap(({fields}) =>
      [fields.barcode ?? [], fields.alternate_barcodes ?? []].flat(),
    ),
  });
  const plans = products.map(product =>
    planProduct(product, {
      currency: settings.currency,
      shouldUpdateStock: settings.update_stock,
      existingProduct:
        lookup.findBySku(product.sku) ??
        (product.can_match_by_name ? lookup.findByName(product.fields.name ?? '') : undefined),
      findProductByBarcode: lookup.findByBarcode,
    }),
  );
  if (transaction) {
    await applyPlannedChanges(
      transaction,
      settings.member_id,
      plans.flatMap(plan => plan.changes),
    );
  }
  return plans;
}

/** Returns the ids of the orders that this business exported itself. */
async function findOwnOrderIds(
  {settings, database}: ChunkContext,
  orders: ImportedOrder[],
): Promise<Set<string | null>> {
  const ids = orders
    .flatMap(order => order.packrun_order_id ?? [])
    .filter(id => uuidSchema.safeParse(id).success);
  const rows = await database
    .selectFrom('orders')
    .select('id')
    .where('business_id', '=', settings.business_id)
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
  return new Set(rows.map(row => row.id));
}

async function processOrders(context: ChunkContext, orders: ImportedOrder[]): Promise<Plan[]> {
  const {settings, database, transaction} = context;
  const ownOrderIds = await findOwnOrderIds(context, orders);
  const intake = {
    source: 'file',
    currency: settings.currency,
    orders: orders.filter(order => !ownOrderIds.has(order.packrun_order_id)),
    memberId: settings.member_id,
    shouldCreateProduct: () => settings.create_products,
  };
  const plans = transaction
    ? await receiveOrders(transaction, intake)
    : (await planOrders(database, settings.business_id, intake)).plans;
  return orders.map(
    order =>
      plans[intake.orders.indexOf(order)] ??
      createPlan('unchanged', 'Exported from this business.'),
  );
}

async function processItems<Value>(
  context: ChunkContext,
  chunk: string,
  processValues: (context: ChunkContext, values: Value[]) => Promise<Plan[]>,
): Promise<ImportRow[]> {
  const items = JSON.parse(chunk) as ImportItem<Value>[];
  const validItems = items.filter(item => 'warnings' in item);
  const plans = await processValues(
    context,
    validItems.map(item => item.value),
  );
  return items.map(item => {
    const {row_number, label} = item;
    if ('skip_reason' in item) {
      return {row_number, label, outcome: 'skipped', detail: item.skip_reason, warnings: []};
    }
    const plan = plans[validItems.indexOf(item)];
    if (!plan) {
      throw new Error(`Row ${row_number} has no plan`);
    }
    const isImported = plan.outcome !== 'skipped';
    return {
      row_number,
      label,
      outcome: plan.outcome,
      detail: plan.detail,
      warnings: isImported ? [...item.warnings, ...plan.warnings] : [],
    };
  });
}

/** Plans one chunk of a parsed file, applies it unless it is a preview, and reports each row. */
export function processChunk(context: ChunkContext, chunk: string): Promise<ImportRow[]> {
  return context.settings.kind === 'products'
    ? processItems(context, chunk, processProducts)
    : processItems(context, chunk, processOrders);
}
