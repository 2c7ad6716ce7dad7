import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {createPlan, joinLabels, type Plan, type PlannedChange} from '../channels/intake/plan.ts';
import {normalizeText} from '../channels/intake/text.ts';
import {formatGroupedAmount, MAX_ALTERNATE_BARCODE_COUNT, type Product} from '../domain/index.ts';
import type {ImportedProduct} from './parsing/productRows.ts';

type Fields = ImportedProduct['fields'];

interface ProductPlanContext {
  currency: string;
  shouldUpdateStock: boolean;
  existingProduct: Product | undefined;
  findProductByBarcode: (barcode: string) => Product | undefined;
}

const FIELD_LABELS: Record<keyof Fields, string> = {
  name: 'name',
  price_cents: 'price',
  barcode: 'barcode',
  alternate_barcodes: 'other barcodes',
  category: 'category',
  low_stock_threshold: 'low-stock level',
  shelf_location: 'shelf',
  available: 'availability',
  is_stock_tracked: 'stock tracking',
  is_archived: 'archiving',
};
const FIELD_NAMES = Object.keys(FIELD_LABELS) as (keyof Fields)[];

/** Keeps only the barcodes that no product has yet, and adds to a product's other barcodes. */
function selectNewBarcodes(
  fields: Fields,
  {existingProduct, findProductByBarcode}: ProductPlanContext,
  warnings: string[],
): Fields {
  function checkBarcodeUnused(code: string): boolean {
    const owner = findProductByBarcode(code);
    if (owner && owner.id !== existingProduct?.id) {
      warnings.push(`Barcode ${code} belongs to “${owner.name}”, so it is left out.`);
    }
    return !owner;
  }
  const newAlternates = fields.alternate_barcodes?.filter(checkBarcodeUnused);
  return {
    ...fields,
    barcode: fields.barcode && checkBarcodeUnused(fields.barcode) ? fields.barcode : undefined,
    alternate_barcodes:
      newAlternates &&
      [...(existingProduct?.alternate_barcodes ?? []), ...newAlternates].slice(
        0,
        MAX_ALTERNATE_BARCODE_COUNT,
      ),
  };
}

function planCreation({sku, stock, fields}: ImportedProduct, currency: string): Plan {
  const {name, price_cents, is_stock_tracked = stock !== undefined} = fields;
  if (name === undefined || price_cents === undefined) {
    return createPlan('skipped', `A new product needs a ${name === undefined ? 'name' : 'price'}.`);
  }
  const stockText = is_stock_tracked ? `${stock ?? 0} in stock` : 'stock not tracked';
  return createPlan(
    'created',
    `${sku} · ${formatGroupedAmount(price_cents, currency)} ${currency} · ${stockText}`,
    [
      {
        payload: {
          type: 'product.create',
          product_id: randomUUID(),
          ...fields,
          name,
          sku,
          price_cents,
          is_stock_tracked,
          stock,
        },
      },
    ],
  );
}

function isChanged(value: unknown, currentValue: unknown): boolean {
  const comparable = typeof currentValue === 'string' ? normalizeText(currentValue) : currentValue;
  return value !== undefined && !isDeepStrictEqual(value, comparable);
}

function planUpdate(
  {stock, fields}: ImportedProduct,
  product: Product,
  shouldUpdateStock: boolean,
): Plan {
  const product_id = product.id;
  const setsStock = shouldUpdateStock && stock !== undefined;
  const values = {...fields, is_stock_tracked: fields.is_stock_tracked ?? (setsStock || undefined)};
  const changedNames = FIELD_NAMES.filter(name => isChanged(values[name], product[name]));
  const labels = changedNames.map(name => FIELD_LABELS[name]);
  const changes: PlannedChange[] = [];
  if (changedNames.length > 0) {
    const changedFields = Object.fromEntries(changedNames.map(name => [name, values[name]]));
    changes.push({payload: {type: 'product.update', product_id, ...changedFields}});
  }
  if (setsStock && stock !== product.stock) {
    labels.push(`stock (${product.stock} to ${stock})`);
    changes.push({
      payload: {
        type: 'stock.adjust',
        product_id,
        delta: stock - product.stock,
        reason: 'correction',
        note: 'Imported from a file',
      },
    });
  }
  return changes.length > 0
    ? createPlan('updated', `${product.sku} · new ${joinLabels(labels)}`, changes)
    : createPlan('unchanged', `${product.sku} · already in your catalogue`);
}

export function planProduct(imported: ImportedProduct, context: ProductPlanContext): Plan {
  const warnings: string[] = [];
  const product = {...imported, fields: selectNewBarcodes(imported.fields, context, warnings)};
  const plan = context.existingProduct
    ? planUpdate(product, context.existingProduct, context.shouldUpdateStock)
    : planCreation(product, context.currency);
  return {...plan, warnings};
}
