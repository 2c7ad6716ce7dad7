import {
  buildOrder,
  buildOrderLine,
  buildProduct,
  createTestStore,
  flushPromises,
} from '../../testing';
import {
  selectIsPending,
  selectOpenOrders,
  selectOrderById,
  selectProductByCode,
  selectProductById,
  selectProducts,
  selectShelfQty,
} from '..';
import {buildOrderCreate, buildScan, buildTransition} from '../testing/changeInputs';
import {queueAndFlushChanges} from '../testing/storeAccess';

const product = buildProduct({stock: 10, barcode: '036000291452', sku: 'COF-1'});
const order = buildOrder({lines: [buildOrderLine(product, {qty: 3})]});
const confirmedRecords = {
  products: [{...product, stock: 7}],
  orders: [{...order, status: 'confirmed' as const, version: 2}],
};

describe('overlay', () => {
  it('shows stock 7 in every state from confirming 3 of 10 until the pull', async () => {
    const app = await createTestStore({products: [product], orders: [order]});
    app.server.answerChanges(() => ({status: 'applied', records: confirmedRecords}));
    const shownStocks = new Set<number | undefined>();
    app.store.subscribe(() =>
      shownStocks.add(selectProductById(app.store.getState(), product.id)?.stock),
    );

    await queueAndFlushChanges(app, buildTransition(order, 'confirmed'));

    expect([...shownStocks]).toEqual([7]);
    expect(selectIsPending(app.store.getState(), product.id)).toBe(false);
  });

  it('does not merge the event of a change whose result has not arrived', async () => {
    const app = await createTestStore({products: [product], orders: [order]});
    app.server.respond('POST /orders/:id/transition', () => new Promise(() => undefined));
    await queueAndFlushChanges(app, buildTransition(order, 'confirmed'));

    app.server.publishRecords(confirmedRecords);
    await flushPromises();

    expect(selectProductById(app.store.getState(), product.id)?.stock).toBe(7);
  });

  it('drops the effects of a rejected change', async () => {
    const app = await createTestStore({products: [product], orders: [order]});
    app.server.answerChanges(() => ({status: 'rejected', code: 'insufficient_stock'}));

    await queueAndFlushChanges(app, buildTransition(order, 'confirmed'));

    expect(selectProductById(app.store.getState(), product.id)?.stock).toBe(10);
  });

  it('chains creating, confirming and packing one order offline', async () => {
    const app = await createTestStore({products: [product], isOnline: false});
    const creation = buildOrderCreate(product);
    const {order_id: id} = creation;

    await queueAndFlushChanges(
      app,
      creation,
      buildTransition({id}, 'confirmed'),
      buildTransition({id}, 'packing'),
      {type: 'order.pack', order_id: id, line_id: creation.lines[0]!.id, delta: 1},
      buildTransition({id}, 'packed'),
    );

    expect(selectOrderById(app.store.getState(), id)).toMatchObject({status: 'packed', version: 4});
  });

  it('marks every affected record as pending', async () => {
    const otherProduct = buildProduct();
    const app = await createTestStore({products: [product, otherProduct], orders: [order]});

    await queueAndFlushChanges(app, buildTransition(order, 'confirmed'));

    const pendingStates = [order, product, otherProduct].map(({id}) =>
      selectIsPending(app.store.getState(), id),
    );
    expect(pendingStates).toEqual([true, true, false]);
  });
});

describe('identity', () => {
  const packingOrder = buildOrder({
    status: 'packing',
    lines: [buildOrderLine(product), buildOrderLine(product)],
  });

  it('keeps the other lines and the product list after a scan', async () => {
    const app = await createTestStore({products: [product], orders: [packingOrder]});
    const selectOtherLine = () => selectOrderById(app.store.getState(), packingOrder.id)?.lines[1];
    const otherLine = selectOtherLine();
    const products = selectProducts(app.store.getState());

    await queueAndFlushChanges(app, buildScan(packingOrder));

    expect(selectOtherLine()).toBe(otherLine);
    expect(selectProducts(app.store.getState())).toBe(products);
  });

  it('keeps the lines when an event changes only the note', async () => {
    const {store, server} = await createTestStore({orders: [packingOrder]});
    const lines = selectOrderById(store.getState(), packingOrder.id)?.lines;

    server.publishRecords({orders: [{...packingOrder, note: 'Side door'}]});

    expect(selectOrderById(store.getState(), packingOrder.id)?.note).toBe('Side door');
    expect(selectOrderById(store.getState(), packingOrder.id)?.lines).toBe(lines);
  });

  it('keeps a filtered list when a record outside it changes', async () => {
    const closedOrder = buildOrder({status: 'delivered'});
    const {store, server} = await createTestStore({orders: [order, closedOrder]});
    const openOrders = selectOpenOrders(store.getState());

    server.publishRecords({orders: [{...closedOrder, note: 'Left at reception'}]});

    expect(selectOpenOrders(store.getState())).toBe(openOrders);
  });
});

describe('product lookup', () => {
  it.each(['036000291452', '0036000291452', ' cof-1 '])('finds the product by "%s"', async code => {
    const {store} = await createTestStore({products: [product]});

    expect(selectProductByCode(store.getState(), code)?.id).toBe(product.id);
  });

  it('follows a barcode that was replaced offline', async () => {
    const app = await createTestStore({products: [product], isOnline: false});

    await queueAndFlushChanges(app, {
      type: 'product.update',
      product_id: product.id,
      barcode: 'NEW',
    });

    expect(selectProductByCode(app.store.getState(), 'NEW')?.id).toBe(product.id);
    expect(selectProductByCode(app.store.getState(), '036000291452')).toBeUndefined();
  });

  it('counts confirmed but unscanned units as on the shelf', async () => {
    const app = await createTestStore({products: [product], orders: [order]});

    await queueAndFlushChanges(app, buildTransition(order, 'confirmed'), buildScan(order));

    expect(selectShelfQty(app.store.getState(), product.id)).toBe(9);
  });
});
