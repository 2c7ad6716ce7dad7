import type {Order} from '../../src/domain';
import type {TestBusiness, TestProduct} from '../support';

export type ShelfProducts = Record<'coffee' | 'honey' | 'tea' | 'bread', TestProduct>;

export async function createShelfProducts(business: TestBusiness): Promise<ShelfProducts> {
  const createProduct = (name: string, sku: string, shelf_location: string, stock: number) =>
    business.createProduct({name, sku, shelf_location, stock});
  return {
    coffee: await createProduct('Espresso beans 1 kg', 'COF-ESP-1K', 'A1', 15),
    honey: await createProduct('Wildflower honey', 'HON-WF-340', 'A2', 58),
    tea: await createProduct('Earl Grey 250 g', 'TEA-EG-250', 'A2', 1204),
    bread: await business.createProduct({
      name: 'Seeded sourdough loaf, baked to order and sliced, 800 g',
      sku: 'BRD-SD-800',
      barcode: null,
    }),
  };
}

/** Creates an order in `packing` whose first line is already packed. */
export async function createStartedOrder(
  business: TestBusiness,
  {coffee, honey, bread}: ShelfProducts,
): Promise<Order> {
  const order = await business.createOrder({
    status: 'packing',
    note: 'A gift: please wrap the jars.',
    lines: [
      {product: coffee, qty: 2},
      {product: honey, qty: 3},
      {product: bread, qty: 1},
    ],
  });
  await business.sendChanges(
    order.lines
      .slice(0, 1)
      .map(line => ({type: 'order.pack', order_id: order.id, line_id: line.id, delta: line.qty})),
  );
  return order;
}
