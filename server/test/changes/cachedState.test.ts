import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';
import {
  buildChange,
  commitChange,
  connectToServer,
  createOrder,
  createProduct,
  createTestBusiness,
  getProduct,
  pushChanges,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();
const secondServer = await setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  // A frozen clock keeps cached states from expiring during a test.
  vi.spyOn(performance, 'now').mockReturnValue(performance.now());
  business = await createTestBusiness(server);
});
afterEach(() => vi.restoreAllMocks());

function buildReceipt(product_id: string, delta: number) {
  return {type: 'stock.adjust', product_id, delta, reason: 'received'} as const;
}

describe('the cached state of a business', () => {
  it('lets a further change to an order run as one statement', async () => {
    const {id: order_id, lines} = await createOrder(business, {status: 'packing'});
    const scan = {type: 'order.pack', order_id, line_id: lines[0].id} as const;
    await commitChange(business.warehouse, {...scan, delta: 1});
    const executeQuery = vi.spyOn(server.context.database, 'executeQuery');

    await commitChange(business.warehouse, {...scan, delta: -1});

    expect(executeQuery).toHaveBeenCalledTimes(1);
  });

  it('does not overwrite a change from another process', async () => {
    const {id} = await createProduct(business, {stock: 100});
    await commitChange(business.warehouse, buildReceipt(id, 1));
    await commitChange(connectToServer(secondServer, business.warehouse), buildReceipt(id, 20));

    await commitChange(business.warehouse, buildReceipt(id, 3));

    expect((await getProduct(business, id)).stock).toBe(124);
  });

  it('is not combined with records that were read after a change from another process', async () => {
    const {id} = await createProduct(business, {stock: 100});
    await commitChange(connectToServer(secondServer, business.warehouse), buildReceipt(id, 20));
    const otherProduct = await createProduct(business);
    await commitChange(business.warehouse, buildReceipt(otherProduct.id, 1));

    await commitChange(business.warehouse, buildReceipt(id, 3));

    expect((await getProduct(business, id)).stock).toBe(123);
  });

  it('does not repeat a change whose result it lacks', async () => {
    const {id} = await createProduct(business, {stock: 100});
    const change = buildChange(buildReceipt(id, 20));
    await pushChanges(connectToServer(secondServer, business.warehouse), [change]);
    await commitChange(business.warehouse, buildReceipt(id, 1));

    await pushChanges(business.warehouse, [change, buildChange(buildReceipt(id, 3))]);

    expect((await getProduct(business, id)).stock).toBe(124);
  });

  it('does not keep the effects of a failed write', async () => {
    const {id} = await createProduct(business, {stock: 100});
    await commitChange(business.warehouse, buildReceipt(id, 1));
    vi.spyOn(server.context.logger, 'error').mockReturnValueOnce();
    vi.spyOn(server.context.database, 'executeQuery').mockRejectedValueOnce(new Error('Disk full'));
    await pushChanges(business.warehouse, [buildChange(buildReceipt(id, 20))]);

    await commitChange(business.warehouse, buildReceipt(id, 3));

    expect((await getProduct(business, id)).stock).toBe(104);
  });
});
