import {buildProduct, createTestStore, flushPromises, type TestStore} from '../../testing';
import {retryChanges, selectFailedChanges, selectUnsentCount} from '..';
import {buildReceipt} from '../testing/changeInputs';
import {getStock, queueAndFlushChanges, setConnected} from '../testing/storeAccess';

/** Past the fifth attempt, and before the next backoff or poll would end. */
const ALL_ATTEMPTS_MS = 23_000;

const product = buildProduct({stock: 10});
const otherProduct = buildProduct();

/** Queues receipts of one unit while every POST loses its request or its response. */
async function exhaustAttempts(
  lostPart: 'request' | 'response',
  receiptCount = 1,
): Promise<TestStore> {
  const app = await createTestStore({products: [product, otherProduct]});
  let {stock} = product;
  app.server.answerChanges(() => {
    stock += 1;
    return {status: 'applied', records: {products: [{...product, stock}]}};
  });
  const {fetch} = app.server;
  jest.spyOn(app.server, 'fetch').mockImplementation(async (url, init) => {
    if (init.method !== 'POST') {
      return fetch(url, init);
    }
    if (lostPart === 'response') {
      await fetch(url, init);
    }
    throw new TypeError('Network request failed');
  });
  await queueAndFlushChanges(
    app,
    ...Array.from({length: receiptCount}, () => buildReceipt(product)),
  );
  await app.clock.advanceTime(ALL_ATTEMPTS_MS);
  return app;
}

async function retryOffline(app: TestStore): Promise<void> {
  await setConnected(app, false);
  const ids = selectFailedChanges(app.store.getState()).map(({id}) => id);
  await app.store.dispatch(retryChanges(ids));
}

describe('a change whose responses were all lost', () => {
  it('leaves the queue without a Retry', async () => {
    const app = await exhaustAttempts('response');

    expect(selectUnsentCount(app.store.getState())).toBe(0);
    expect(getStock(app, product)).toBe(11);
  });

  it('releases the change that waited for its batch', async () => {
    const app = await exhaustAttempts('response', 501);

    expect(selectFailedChanges(app.store.getState())).toEqual([]);
    expect(getStock(app, product)).toBe(511);
  });
});

describe('a change whose requests were all lost', () => {
  it('refuses a new change to its record', async () => {
    const app = await exhaustAttempts('request');

    const queueing = queueAndFlushChanges(app, buildReceipt(product));

    await expect(queueing).rejects.toMatchObject({code: 'dependency_failed'});
  });

  it('allows a new change to another record', async () => {
    const app = await exhaustAttempts('request');

    await queueAndFlushChanges(app, buildReceipt(otherProduct));

    expect(app.listQueuedPayloads()).toMatchObject([{product_id: otherProduct.id}]);
  });

  it('allows a new change to its record after an offline Retry', async () => {
    const app = await exhaustAttempts('request');
    await retryOffline(app);

    await queueAndFlushChanges(app, buildReceipt(product));

    expect(getStock(app, product)).toBe(12);
  });

  it('is shown once after Retry when an event already contained it', async () => {
    const app = await exhaustAttempts('request');
    app.server.respondWithError('GET /sync', 'service_unavailable');
    app.server.publishRecords({products: [{...product, stock: 11}]});
    await flushPromises();

    await retryOffline(app);

    expect(getStock(app, product)).toBe(11);
  });
});
