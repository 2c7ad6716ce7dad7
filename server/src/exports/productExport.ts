import {sql} from 'kysely';
import {formatPlainAmount, type Product} from '../domain/index.ts';
import {escapeCode, escapeText, formatFlag} from './csv.ts';
import type {ExportDefinition} from './exportDefinition.ts';

export const productExport: ExportDefinition<Product> = {
  selectKeys: ({business}) => sql`
    select id from products where business_id = ${business.id} order by lower(name), id`,
  selectRows: ({business}, keysJson) => sql`
    select products.* from json_to_recordset(${keysJson}) as keys (id uuid),
      lateral (select * from products
        where business_id = ${business.id} and id = keys.id limit 1) products
    order by lower(name), products.id`,
  columns: {
    Name: product => escapeText(product.name),
    SKU: product => escapeCode(product.sku),
    Price: (product, currency) => formatPlainAmount(product.price_cents, currency),
    Stock: product => product.stock,
    Barcode: product => escapeCode(product.barcode),
    'Other barcodes': product => escapeCode(product.alternate_barcodes.join('|')),
    Category: product => escapeText(product.category),
    'Shelf location': product => escapeCode(product.shelf_location),
    'Low stock threshold': product => product.low_stock_threshold,
    'Track stock': product => formatFlag(product.is_stock_tracked),
    Available: product => formatFlag(product.available),
    Archived: product => formatFlag(product.is_archived),
  },
};
