import type {Order} from '../../../domain';
import {buildOrder, buildOrderLine, buildProduct} from '../../../testing';
import {renderScreen, type RenderedApp, type RenderOptions} from '../../../testing/renderScreen';

export const HONEY_BARCODE = '036000291452';
export const UNLINKED_BARCODE = '2000000000015';

export const honey = buildProduct({name: 'Honey', barcode: HONEY_BARCODE, shelf_location: 'A2'});
export const tea = buildProduct({name: 'Earl Grey', barcode: 'TEA-CODE', shelf_location: 'A10'});
export const bread = buildProduct({name: 'Bread', barcode: null});

export function buildPackingOrder(overrides: Partial<Order> = {}): Order {
  return buildOrder({status: 'packing', lines: [buildOrderLine(honey, {qty: 2})], ...overrides});
}

/** Opens Pack & verify for `order`. `options.orders` are the business's other orders. */
export function renderPackScreen(
  order = buildPackingOrder(),
  {orders = [], ...options}: RenderOptions = {},
): Promise<RenderedApp> {
  return renderScreen('Pack', {
    params: {orderId: order.id},
    role: 'warehouse',
    products: [honey, tea, bread],
    orders: [order, ...orders],
    ...options,
  });
}
