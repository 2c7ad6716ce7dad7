// Compares the server with a model of one product's physical shelf. Three phones record accurate
// changes and send them late, in any interleaving, while units also disappear unrecorded.
import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import type {Product} from '../../src/domain/index.ts';
import {
  buildChange,
  buildLine,
  buildOrderPayload,
  createProduct,
  createTestBusiness,
  createTestMember,
  getMinutesAgo,
  getProduct,
  pushChanges,
  setUpTestServer,
  type QueuedPayload,
  type TestChange,
} from '../support/index.ts';

const OPENING_STOCK = 200;
const PHONE_COUNT = 3;

const server = await setUpTestServer();

interface ShelfModel {
  shelfQty: number;
  /** Units on the shelf that belong to confirmed orders. */
  soldQty: number;
  /** Units in cancelled parcels, which are stock although they are not on the shelf. */
  unpackQty: number;
}

/** Performs one physical action on the model and returns the change that records it. */
type Step = (model: ShelfModel) => QueuedPayload;

function buildStep(payload: QueuedPayload, deltas: Partial<ShelfModel> = {}): Step {
  return model => {
    for (const [field, delta] of Object.entries(deltas)) {
      model[field] += delta;
    }
    return payload;
  };
}

function buildWorkflows(product: Product, qty: number): Record<string, Step[]> {
  const product_id = product.id;
  const audit_id = randomUUID();
  const line = buildLine(product, qty);
  const order = buildOrderPayload([line], {channel: 'in_store', fulfilment_method: 'collection'});
  const {order_id} = order;
  const create = buildStep(order);
  const confirm = buildStep(
    {type: 'order.transition', order_id, version: 1, to_status: 'confirmed'},
    {soldQty: qty},
  );
  const takeUnits = {shelfQty: -qty, soldQty: -qty};
  const scan = buildStep({type: 'order.pack', order_id, line_id: line.id, delta: qty}, takeUnits);
  const handOver = buildStep(
    {type: 'order.transition', order_id, version: 2, to_status: 'delivered'},
    takeUnits,
  );
  const cancellation = {
    type: 'order.transition',
    order_id,
    version: 2,
    to_status: 'cancelled',
  } as const;
  return {
    receive: [
      buildStep(
        {type: 'stock.adjust', product_id, delta: qty, reason: 'received'},
        {shelfQty: qty},
      ),
    ],
    pack: [create, confirm, scan],
    cancel: [create, confirm, buildStep(cancellation, {soldQty: -qty})],
    unpack: [
      create,
      confirm,
      scan,
      buildStep(cancellation, {unpackQty: qty}),
      buildStep({type: 'order.unpack', order_id}, {unpackQty: -qty, shelfQty: qty}),
    ],
    sellAndReturn: [
      create,
      confirm,
      handOver,
      buildStep(
        {
          type: 'order.return',
          order_id,
          version: 3,
          lines: [{line_id: line.id, restock_qty: 1, write_off_qty: qty - 1}],
        },
        {shelfQty: 1},
      ),
    ],
    audit: [
      buildStep({type: 'audit.start', audit_id}),
      model => ({type: 'audit.count', audit_id, product_id, delta: model.shelfQty}),
      buildStep({type: 'audit.apply', audit_id}),
    ],
  };
}

const actionArbitrary = fc.record({
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  nextWorkflow: fc.constantFrom(
    'audit',
    'audit',
    'receive',
    'pack',
    'cancel',
    'unpack',
    'sellAndReturn',
  ),
  qty: fc.integer({min: 1, max: 3}),
  lostQty: fc.constantFrom(0, 0, 0, 1),
  isOnline: fc.constantFrom(false, false, true),
});

it(
  'leaves stock wrong only by the units lost since the latest applied count',
  {timeout: 300_000},
  async () => {
    const business = await createTestBusiness(server);
    const members = [
      business.admin,
      business.manager,
      await createTestMember(server, business.id, 'manager'),
    ];

    const property = fc.asyncProperty(
      fc.array(actionArbitrary, {minLength: 20, maxLength: 40}),
      async actions => {
        const product = await createProduct(business, {stock: OPENING_STOCK});
        const model: ShelfModel = {shelfQty: OPENING_STOCK, soldQty: 0, unpackQty: 0};
        const phones = members.map(member => ({
          member,
          steps: [] as Step[],
          queue: [] as TestChange[],
        }));
        const losses: {at: string; qty: number}[] = [];
        const results = [];

        for (const [
          index,
          {phoneIndex, nextWorkflow, qty, lostQty, isOnline},
        ] of actions.entries()) {
          const {member, steps, queue} = phones[phoneIndex];
          const minutesAgo = 2 * (actions.length - index);
          model.shelfQty -= lostQty;
          losses.push({at: getMinutesAgo(minutesAgo + 1), qty: lostQty});
          if (steps.length === 0) {
            steps.push(...buildWorkflows(product, qty)[nextWorkflow]);
          }
          queue.push(buildChange(steps.shift()(model), {created_at: getMinutesAgo(minutesAgo)}));
          if (isOnline) {
            results.push(...(await pushChanges(member, queue.splice(0))));
          }
        }
        for (const {member, queue} of phones) {
          results.push(...(await pushChanges(member, queue)));
        }

        const {stock, last_counted_at} = await getProduct(business, product.id);
        const uncountedLossQty = losses
          .filter(loss => loss.at > (last_counted_at ?? ''))
          .reduce((sum, loss) => sum + loss.qty, 0);
        expect(results.filter(result => result.status !== 'applied')).toEqual([]);
        expect(stock).toBe(model.shelfQty - model.soldQty + model.unpackQty + uncountedLossQty);
      },
    );

    await fc.assert(property, {seed: 20270109, numRuns: 60});
  },
);
