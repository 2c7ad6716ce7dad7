import {listBarcodes, normalizeBarcode, normalizeSku} from '../barcodes.ts';
import {DomainError} from '../errors.ts';
import {MAX_ALTERNATE_BARCODE_COUNT} from '../limits.ts';
import {assertPermission} from '../permissions.ts';
import type {Product} from '../records.ts';
import {
  assertUnusedId,
  assertValid,
  pickDefinedFields,
  requireProduct,
  type ChangeContext,
} from './context.ts';
import type {Decision} from './effects.ts';
import {PRODUCT_FIELD_NAMES, type ChangePayload, type ProductFields} from './payloads.ts';

function assertCodeOwner(
  field: 'sku' | 'barcode',
  code: string,
  owner: Product | undefined,
  productId: string,
): void {
  if (owner && owner.id !== productId) {
    throw new DomainError(`duplicate_${field}`, `${field} ${code} belongs to product ${owner.id}`, {
      product_id: owner.id,
      product_name: owner.name,
    });
  }
}

function assertUniqueCodes(
  {records}: ChangeContext,
  productId: string,
  {sku, barcode = null, alternate_barcodes = []}: Partial<ProductFields>,
): void {
  if (sku !== undefined) {
    assertCodeOwner('sku', sku, records.findProductBySku(normalizeSku(sku)), productId);
  }
  for (const code of listBarcodes({barcode, alternate_barcodes})) {
    assertCodeOwner(
      'barcode',
      code,
      records.findProductByBarcode(normalizeBarcode(code)),
      productId,
    );
  }
}

function assertBarcodeCount(alternate_barcodes: string[]): void {
  assertValid(
    alternate_barcodes.length <= MAX_ALTERNATE_BARCODE_COUNT,
    'alternate_barcodes',
    `must have at most ${MAX_ALTERNATE_BARCODE_COUNT} items`,
  );
}

/** Adds to `fields` the barcodes that another phone linked after the user saw previousBarcodes. */
function keepLinkedBarcodes(
  product: Product,
  fields: Partial<ProductFields>,
  previousBarcodes: string[],
): Partial<ProductFields> {
  const updatedProduct = {...product, ...fields};
  const knownKeys = [...previousBarcodes, ...listBarcodes(updatedProduct)].map(normalizeBarcode);
  const linkedBarcodes = listBarcodes(product).filter(
    code => !knownKeys.includes(normalizeBarcode(code)),
  );
  const alternate_barcodes = [...updatedProduct.alternate_barcodes, ...linkedBarcodes];
  assertBarcodeCount(alternate_barcodes);
  return {...fields, alternate_barcodes};
}

export function decideProductCreate(
  payload: ChangePayload<'product.create'>,
  context: ChangeContext,
): Decision {
  const {product_id, stock = 0} = payload;
  assertPermission(context.actor.role, 'products.manage');
  assertUnusedId(context.records.getProduct(product_id), 'product_id', product_id);
  assertUniqueCodes(context, product_id, payload);
  const created: Product = {
    id: product_id,
    business_id: context.actor.business_id,
    name: payload.name,
    sku: payload.sku,
    price_cents: payload.price_cents,
    barcode: null,
    alternate_barcodes: [],
    stock: 0,
    low_stock_threshold: 0,
    available: true,
    photo_url: null,
    category: null,
    shelf_location: null,
    is_stock_tracked: true,
    is_archived: false,
    last_counted_at: null,
    updated_at: context.at,
    sync_version: 0,
    ...pickDefinedFields(payload, PRODUCT_FIELD_NAMES),
  };
  return {
    products: [{product_id, at: context.at, created}],
    stock_movements: [{product_id, delta: stock, reason: 'received'}],
  };
}

export function decideProductUpdate(
  payload: ChangePayload<'product.update'>,
  context: ChangeContext,
): Decision {
  assertPermission(context.actor.role, 'products.manage');
  const product = requireProduct(context, payload.product_id);
  assertUniqueCodes(context, product.id, payload);
  const sentFields = pickDefinedFields(payload, PRODUCT_FIELD_NAMES);
  const fields = payload.previous_barcodes
    ? keepLinkedBarcodes(product, sentFields, payload.previous_barcodes)
    : sentFields;
  return {products: [{product_id: product.id, at: context.at, fields}]};
}

export function decideBarcodeLink(
  {product_id, barcode}: ChangePayload<'product.link_barcode'>,
  context: ChangeContext,
): Decision {
  assertPermission(context.actor.role, 'products.link_barcode');
  const product = requireProduct(context, product_id);
  assertUniqueCodes(context, product_id, {barcode});
  if (listBarcodes(product).map(normalizeBarcode).includes(normalizeBarcode(barcode))) {
    return {};
  }
  if (product.barcode === null) {
    return {products: [{product_id, at: context.at, fields: {barcode}}]};
  }
  const alternate_barcodes = [...product.alternate_barcodes, barcode];
  assertBarcodeCount(alternate_barcodes);
  return {products: [{product_id, at: context.at, fields: {alternate_barcodes}}]};
}

export function decideStockAdjust(
  {product_id, delta, reason, note}: ChangePayload<'stock.adjust'>,
  context: ChangeContext,
): Decision {
  assertPermission(context.actor.role, 'stock.adjust');
  requireProduct(context, product_id);
  return {stock_movements: [{product_id, delta, reason, note}]};
}
