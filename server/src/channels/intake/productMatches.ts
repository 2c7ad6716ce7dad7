import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import type {Database} from '../../database/database.ts';
import {MAX_NAME_LENGTH, normalizeSku} from '../../domain/index.ts';
import {deriveSku} from './deriveSku.ts';
import type {IncomingLine, UnmatchedLine} from './incomingOrder.ts';
import type {PlannedChange} from './plan.ts';
import {loadProductLookup, type ProductLookup} from './productLookup.ts';
import {getMatchKey, type MatchedProduct, type ProductFinder} from './resolveContent.ts';
import {truncateText} from './text.ts';

export interface NewProductsPlan {
  changes: PlannedChange[];
  productsByMatchKey: Map<string, MatchedProduct>;
}

function getNewProductSku({sku, name}: Pick<IncomingLine, 'sku' | 'name'>): string {
  return sku ?? deriveSku(name ?? '');
}

/** A line's product is the one that a manager matched, else the one with its SKU or, without a SKU, its name. */
export async function loadProductFinder(
  database: Database,
  businessId: string,
  lines: IncomingLine[],
): Promise<{findProduct: ProductFinder; lookup: ProductLookup}> {
  const matches = await database
    .selectFrom('product_matches')
    .select(['match_key', 'product_id'])
    .where('business_id', '=', businessId)
    .where('match_key', '=', sql<string>`any(${lines.map(getMatchKey)})`)
    .execute();
  const lookup = await loadProductLookup(database, businessId, {
    ids: matches.map(match => match.product_id),
    skus: lines.map(getNewProductSku),
    names: lines.flatMap(line => (line.sku ? [] : (line.name ?? []))),
  });
  const productsByMatchKey = new Map(
    matches.map(match => [match.match_key, lookup.findById(match.product_id)]),
  );

  function findProduct(line: IncomingLine): MatchedProduct | undefined {
    const matchedProduct = productsByMatchKey.get(getMatchKey(line));
    if (matchedProduct && !matchedProduct.is_archived) {
      return matchedProduct;
    }
    return line.sku ? lookup.findBySku(line.sku) : lookup.findByName(line.name ?? '');
  }
  return {findProduct, lookup};
}

/** An order says nothing about stock, so the new products do not track it. */
export function planNewProducts(lines: UnmatchedLine[], lookup: ProductLookup): NewProductsPlan {
  const plan: NewProductsPlan = {changes: [], productsByMatchKey: new Map()};
  const newProductsBySku = new Map<string, MatchedProduct>();
  // The highest price comes first, since a lower one is usually a discount.
  for (const line of lines.toSorted(
    (a, b) => (b.unit_price_cents ?? 0) - (a.unit_price_cents ?? 0),
  )) {
    const sku = getNewProductSku(line);
    let product = lookup.findBySku(sku) ?? newProductsBySku.get(normalizeSku(sku));
    if (!product) {
      product = {id: randomUUID(), price_cents: line.unit_price_cents ?? 0};
      newProductsBySku.set(normalizeSku(sku), product);
      plan.changes.push({
        payload: {
          type: 'product.create',
          product_id: product.id,
          name: truncateText(line.name ?? sku, MAX_NAME_LENGTH),
          sku,
          price_cents: product.price_cents,
          is_stock_tracked: false,
        },
      });
    }
    plan.productsByMatchKey.set(line.match_key, product);
  }
  return plan;
}

export async function saveMatches(
  database: Database,
  businessId: string,
  productsByMatchKey: Map<string, {id: string}>,
): Promise<void> {
  if (productsByMatchKey.size === 0) {
    return;
  }
  await database
    .insertInto('product_matches')
    .values(
      [...productsByMatchKey].map(([match_key, {id}]) => ({
        business_id: businessId,
        match_key,
        product_id: id,
      })),
    )
    .onConflict(conflict =>
      conflict
        .columns(['business_id', 'match_key'])
        .doUpdateSet({product_id: sql`excluded.product_id`}),
    )
    .execute();
}
