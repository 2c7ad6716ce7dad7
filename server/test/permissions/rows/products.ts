import {randomUUID} from 'node:crypto';
import type {Role} from '../../../src/domain/index.ts';
import {createProduct, type QueuedPayload} from '../../support/index.ts';
import {MANAGERS, PACKERS, STAFF, type PermissionRow} from '../permissionRow.ts';

function buildProductRow(
  subject: string,
  allowed: Role[],
  buildPayload: (productId: string) => QueuedPayload,
): PermissionRow {
  return {
    subject,
    allowed,
    namesRecord: true,
    arrange: async ({business}) => ({payload: buildPayload((await createProduct(business)).id)}),
  };
}

export const rows: PermissionRow[] = [
  {
    subject: 'product.create',
    allowed: MANAGERS,
    arrange: () => ({
      payload: {
        type: 'product.create',
        product_id: randomUUID(),
        name: 'Olive oil',
        sku: 'OIL',
        price_cents: 850,
      },
    }),
  },
  buildProductRow('product.update', MANAGERS, product_id => ({
    type: 'product.update',
    product_id,
    available: false,
  })),
  buildProductRow('product.link_barcode', PACKERS, product_id => ({
    type: 'product.link_barcode',
    product_id,
    barcode: '036000291452',
  })),
  buildProductRow('stock.adjust', PACKERS, product_id => ({
    type: 'stock.adjust',
    product_id,
    delta: 5,
    reason: 'received',
  })),
  {
    subject: 'listStockMovements',
    allowed: STAFF,
    namesRecord: true,
    arrange: async ({business}) => ({params: {id: (await createProduct(business)).id}}),
  },
];
