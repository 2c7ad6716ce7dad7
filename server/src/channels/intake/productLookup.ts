import {sql} from 'kysely';
import type {Database} from '../../database/database.ts';
import {listBarcodes, normalizeBarcode, normalizeSku, type Product} from '../../domain/index.ts';
import {selectProducts} from '../../records/selectRecords.ts';

interface LookupKeys {
  skus: string[];
  names: string[];
  ids?: string[];
  barcodes?: string[];
}

export interface ProductLookup {
  findById: (id: string) => Product | undefined;
  findBySku: (sku: string) => Product | undefined;
  findByBarcode: (barcode: string) => Product | undefined;
  /** Returns undefined also when several products have the name. */
  findByName: (name: string) => Product | undefined;
}

/** Loads, in one query, the products that have any of the keys. */
export async function loadProductLookup(
  database: Database,
  businessId: string,
  {skus, names, ids = [], barcodes = []}: LookupKeys,
): Promise<ProductLookup> {
  // Lateral subqueries with a limit use the indexes even while an import outdates the statistics.
  const productIds = sql`
    select unnest(${ids}::uuid[])
    union select found.id from unnest(${skus.map(normalizeSku)}::text[]) key, lateral (
      select id from products where business_id = ${businessId} and sku_key = key limit 1) found
    union select found.id from unnest(${names}::text[]) key, lateral (
      select id from products
      where business_id = ${businessId} and lower(name) = lower(key) and not is_archived
      limit 2) found
    union select product_id from unnest(${barcodes.map(normalizeBarcode)}::text[]) key, lateral (
      select product_id from product_barcodes
      where business_id = ${businessId} and barcode_key = key limit 1) found`;
  const product = selectProducts(database)
    .where('business_id', '=', businessId)
    .where('id', '=', sql<string>`keys.product_id`)
    .limit(1);
  const {rows: products} =
    await sql<Product>`select found.* from (${productIds}) keys (product_id), lateral ${product} found`.execute(
      database,
    );

  const productsById = new Map(products.map(row => [row.id, row]));
  const productsBySku = new Map(products.map(row => [normalizeSku(row.sku), row]));
  const productsByBarcode = new Map(
    products.flatMap(row => listBarcodes(row).map(code => [normalizeBarcode(code), row] as const)),
  );
  const productsByName = new Map<string, Product | undefined>();
  for (const row of products.filter(({is_archived}) => !is_archived)) {
    const key = row.name.toLowerCase();
    productsByName.set(key, productsByName.has(key) ? undefined : row);
  }
  return {
    findById: id => productsById.get(id),
    findBySku: sku => productsBySku.get(normalizeSku(sku)),
    findByBarcode: barcode => productsByBarcode.get(normalizeBarcode(barcode)),
    findByName: name => productsByName.get(name.toLowerCase()),
  };
}
