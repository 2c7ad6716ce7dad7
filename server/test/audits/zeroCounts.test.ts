import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';
import {MAX_ZERO_COUNT_BATCH_SIZE} from '../../src/domain/index.ts';
import {
  commitChange,
  createProduct,
  createTestBusiness,
  getMinutesAgo,
  pushChange,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();
let business: TestBusiness;
let audit_id: string;
let product_id: string;

beforeEach(async () => {
  business = await createTestBusiness(server);
  product_id = (await createProduct(business, {stock: 10})).id;
  audit_id = randomUUID();
  await commitChange(business.warehouse, {type: 'audit.start', audit_id});
});

function pushZeroCounts(product_ids: string[], minutesAgo = -1) {
  return pushChange(
    business.manager,
    {type: 'audit.count_zero', audit_id, product_ids},
    {created_at: getMinutesAgo(minutesAgo)},
  );
}

async function getCounts() {
  return (await business.manager.api.get(`/audits/${audit_id}`)).body.audit.counts;
}

describe('audit.count_zero', () => {
  it("records 0 against each product's shelf quantity", async () => {
    const otherProduct = await createProduct(business, {stock: 3});

    await pushZeroCounts([product_id, otherProduct.id]);

    expect(await getCounts()).toMatchObject([
      {product_id, counted: 0, expected: 10},
      {product_id: otherProduct.id, counted: 0, expected: 3},
    ]);
  });

  it('records a repeated product id once', async () => {
    await pushZeroCounts([product_id, product_id]);

    expect(await getCounts()).toHaveLength(1);
  });

  it('leaves a count from another phone unchanged', async () => {
    await commitChange(business.warehouse, {type: 'audit.count', audit_id, product_id, delta: 9});
    const expectedCounts = await getCounts();

    await pushZeroCounts([product_id], 5);

    expect(await getCounts()).toEqual(expectedCounts);
  });

  it('skips a product whose recount another member started later', async () => {
    await commitChange(business.warehouse, {type: 'audit.reset_count', audit_id, product_id});

    const {status} = await pushZeroCounts([product_id], 5);

    expect(status).toBe('applied');
    expect(await getCounts()).toEqual([]);
  });

  it('names the limit when product_ids exceeds it', async () => {
    const {error} = await pushZeroCounts(new Array(MAX_ZERO_COUNT_BATCH_SIZE + 1).fill(product_id));

    expect(error.message).toContain(String(MAX_ZERO_COUNT_BATCH_SIZE));
  });
});
