import {listBarcodes, parseAmount, type ProductFields} from '../../domain';
import type {ChangeInput} from '../../sync';
import type {ProductFormValues} from './productFormValues';
import {buildAdjustment} from './stockAdjustment';

type FormFields = Omit<ProductFields, 'is_archived'>;

interface ProductSubmission {
  productId: string;
  currency: string;
  /** What the form showed when it opened. */
  initialValues: ProductFormValues;
  values: ProductFormValues;
}

function parseFields(values: ProductFormValues, currency: string): FormFields {
  const [barcode, ...alternateBarcodes] = values.barcodes.map(code => code.trim());
  return {
    name: values.name.trim(),
    sku: values.sku.trim(),
    barcode: barcode || null,
    alternate_barcodes: alternateBarcodes.filter(Boolean),
    price_cents: parseAmount(values.price, currency) ?? 0,
    low_stock_threshold: Number(values.low_stock_threshold),
    category: values.category.trim() || null,
    shelf_location: values.shelf_location.trim() || null,
    available: values.available,
    is_stock_tracked: values.is_stock_tracked,
    photo_url: values.photo_url,
  };
}

export function buildProductCreation({
  productId,
  currency,
  values,
}: ProductSubmission): ChangeInput[] {
  const fields = parseFields(values, currency);
  return [{type: 'product.create', product_id: productId, ...fields, stock: Number(values.stock)}];
}

/** Sends only what the user changed, so that saving never undoes another phone's edit or sale. */
export function buildProductEdits({
  productId,
  currency,
  initialValues,
  values,
}: ProductSubmission): ChangeInput[] {
  const initialFields = parseFields(initialValues, currency);
  const changedEntries = Object.entries(parseFields(values, currency)).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialFields[name as keyof FormFields]),
  );
  const areBarcodesChanged = changedEntries.some(
    ([name]) => name === 'barcode' || name === 'alternate_barcodes',
  );
  const stockDelta = Number(values.stock) - Number(initialValues.stock);

  const changes: ChangeInput[] = [];
  if (changedEntries.length > 0) {
    changes.push({
      type: 'product.update',
      product_id: productId,
      ...Object.fromEntries(changedEntries),
      ...(areBarcodesChanged && {previous_barcodes: listBarcodes(initialFields)}),
    });
  }
  if (stockDelta !== 0) {
    changes.push(buildAdjustment(productId, stockDelta, 'correction'));
  }
  return changes;
}
