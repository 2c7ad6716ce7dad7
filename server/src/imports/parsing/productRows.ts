import {
  MAX_NAME_LENGTH,
  MAX_STOCK_QTY,
  normalizeSku,
  type ProductFields,
} from '../../domain/index.ts';
import {deriveSku} from '../../channels/intake/deriveSku.ts';
import {normalizeText} from '../../channels/intake/text.ts';
import {isTotalLabel} from './cells.ts';
import type {ProductField} from './columnAliases.ts';
import {ImportRowError, quoteValue} from './errors.ts';
import {readItem, type ImportItem} from './importItems.ts';
import {readBarcodes} from './productBarcodes.ts';
import {readPrice, readStock, type ProductRow} from './productValues.ts';

/** A field is undefined where its cell is blank, and then leaves an existing product's value. */
export interface ImportedProduct {
  sku: string;
  /** True when the row has no SKU and no other row has its name. */
  can_match_by_name: boolean;
  stock?: number;
  fields: Partial<Omit<ProductFields, 'sku' | 'photo_url'>>;
}

const OPTION_FIELDS = ['option_1', 'option_2', 'option_3'] as const;
const WOOCOMMERCE_CONTAINER_PATTERN = /\b(variable|grouped|external)\b/i;

function listOptions(row: ProductRow): string[] {
  // Shopify, which has handles, writes "Default Title" for no option; Square writes "Regular".
  const defaultOption = row.getRawText('handle') ? 'default title' : 'regular';
  return OPTION_FIELDS.map(field => row.getRawText(field)).filter(
    option => option && option.toLowerCase() !== defaultOption,
  );
}

/** Names a variant as Shopify's order lines do, so that a line without a SKU finds it. */
function buildName(row: ProductRow, parentRow: ProductRow): string {
  const title = row.getRawText('name') || parentRow.getRawText('name');
  const options = listOptions(row).join(' / ');
  return normalizeText(title && options ? `${title} - ${options}` : title);
}

function isImageRow(row: ProductRow): boolean {
  const valueFields = ['name', 'sku', 'price', ...OPTION_FIELDS] as const;
  return row.getRawText('handle') !== '' && valueFields.every(field => !row.getRawText(field));
}

function assertProductRow(row: ProductRow, name: string): void {
  row.assertAligned();
  const containerType = WOOCOMMERCE_CONTAINER_PATTERN.exec(row.getRawText('row_type'))?.[0];
  if (containerType) {
    throw new ImportRowError(`Rows of the type “${containerType}” are not products that you pack.`);
  }
  row.assertNoFormulaError('name');
  if (name.length > MAX_NAME_LENGTH) {
    throw new ImportRowError(`The name is longer than ${MAX_NAME_LENGTH} characters.`);
  }
  if (isTotalLabel(name + row.getRawText('sku') + row.getRawText('handle'))) {
    throw new ImportRowError('It is a row of totals.');
  }
  if (!name && !row.getRawText('sku')) {
    throw new ImportRowError('It has no name or SKU.');
  }
}

function readProduct(
  row: ProductRow,
  parentRow: ProductRow,
  name: string,
  warnings: string[],
): Omit<ImportedProduct, 'can_match_by_name'> {
  assertProductRow(row, name);
  const sku = row.readCode('sku');
  const handle = row.getRawText('handle');
  const stock = readStock(row, warnings);
  const category = row.readText('category') ?? parentRow.readText('category');
  return {
    sku: sku ?? deriveSku(handle ? [handle, ...listOptions(row)].join(' ') : name),
    stock,
    fields: {
      name: name || undefined,
      price_cents: readPrice(row, warnings),
      // WooCommerce lists category paths: "Clothing > Hoodies, Sale".
      category: row.getRawText('row_type')
        ? category?.split(', ')[0]?.split(' > ').at(-1)
        : category,
      low_stock_threshold: row.readInteger('low_stock_threshold', 0, MAX_STOCK_QTY),
      shelf_location: row.readCode('shelf_location'),
      is_stock_tracked: row.readBoolean('is_stock_tracked'),
      available: row.readBoolean('available'),
      is_archived: row.readBoolean('is_archived'),
    },
  };
}

/** Maps each value of `field` to the first row that has it. */
function indexFirstRows(rows: ProductRow[], field: ProductField): Map<string, ProductRow> {
  const rowsByValue = new Map<string, ProductRow>();
  for (const row of rows) {
    const value = row.getRawText(field);
    if (value && !rowsByValue.has(value)) {
      rowsByValue.set(value, row);
    }
  }
  return rowsByValue;
}

export function readProductItems(rows: ProductRow[]): ImportItem<ImportedProduct>[] {
  const rowsByHandle = indexFirstRows(rows, 'handle');
  const rowsBySku = indexFirstRows(rows, 'sku');
  const rowCountsByName = new Map<string, number>();
  const namedRows = rows
    .filter(row => !isImageRow(row))
    .map(row => {
      const parentRow =
        rowsByHandle.get(row.getRawText('handle')) ??
        rowsBySku.get(row.getRawText('parent_sku')) ??
        row;
      const name = buildName(row, parentRow);
      rowCountsByName.set(name.toLowerCase(), (rowCountsByName.get(name.toLowerCase()) ?? 0) + 1);
      return {row, parentRow, name};
    });

  const rowNumbersBySku = new Map<string, number>();
  const rowNumbersByBarcode = new Map<string, number>();
  return namedRows.map(({row, parentRow, name}) => {
    const skuText = row.getRawText('sku');
    return readItem(row.rowNumber, name || skuText, warnings => {
      const product = readProduct(row, parentRow, name, warnings);
      const firstRowNumber = rowNumbersBySku.get(normalizeSku(product.sku));
      if (firstRowNumber !== undefined) {
        const identifier = skuText ? `SKU ${product.sku}` : quoteValue(name);
        throw new ImportRowError(`${identifier} is repeated from row ${firstRowNumber}.`);
      }
      const fields = {...product.fields, ...readBarcodes(row, rowNumbersByBarcode, warnings)};
      rowNumbersBySku.set(normalizeSku(product.sku), row.rowNumber);
      return {
        ...product,
        fields,
        can_match_by_name: !skuText && rowCountsByName.get(name.toLowerCase()) === 1,
      };
    });
  });
}
