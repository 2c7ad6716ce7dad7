import {MAX_STOCK_QTY} from '../../domain/index.ts';
import type {ProductField} from './columnAliases.ts';
import type {RowReader} from './rowReader.ts';

export type ProductRow = RowReader<ProductField>;

function isOnSale(row: ProductRow): boolean {
  if (!row.readAmount('sale_price')) {
    return false;
  }
  const {today} = row.format;
  const firstDay = row.readDay('sale_starts_at') ?? today;
  const lastDay = row.readDay('sale_ends_at') ?? today;
  return firstDay <= today && today <= lastDay;
}

export function readPrice(row: ProductRow, warnings: string[]): number | undefined {
  const field = isOnSale(row) ? 'sale_price' : 'price';
  if (row.getRawText(field).toLowerCase() === 'variable') {
    warnings.push('Its price is variable, so it is set to 0.');
    return 0;
  }
  const cents = row.readAmount(field);
  if (row.hasForeignSign(field)) {
    warnings.push(`${row.describeCell(field)} is taken as ${row.format.currency}, not converted.`);
  }
  return cents;
}

export function readStock(row: ProductRow, warnings: string[]): number | undefined {
  if (row.hasPlaceholder('stock')) {
    warnings.push(`${row.describeCell('stock')} is taken as blank, not as 0.`);
  }
  const stock = row.readInteger('stock', -MAX_STOCK_QTY, MAX_STOCK_QTY);
  // Shopify exports 0 or less for a variant without a tracker, which would block its orders here.
  const isUntracked = row.getHeader('inventory_tracker') && !row.getRawText('inventory_tracker');
  return isUntracked && (stock ?? 0) <= 0 ? undefined : stock;
}
