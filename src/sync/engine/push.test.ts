import {REQUEST_TIMEOUT_MS} from '../../services/httpClient';
import {
  buildAudit,
  buildOrder,
  buildOrderLine,
  buildProduct,
  createTestStore,
  flushPromises,
  type TestStore,
} from '../../testing';
import {canDiscard, retryChanges, selectFailedChanges, selectWaitingChanges, syncNow} from '..';
import {
  buildAddressEdit,
  buildOrderCreate,
  buildReceipt,
  buildScan,
  buildTransition,
} from '../testing/changeInputs';
import {listSentChanges, queueAndFlushChanges, setConnected} from '../testing/storeAccess';

const FIVE_MINUTES_MS = 300_000;

const product = buildProduct();
const order = buildOrder({status: 'confirmed', lines: [buildOrderLine(product, {qty: 2})]});

function startApp(): Promise<TestStore> {
  return createTestStore({products: [product], orders: [order]});
}

function failConnection(): never {
  throw new TypeError('Network request failed');
}

function listFailedTypes({store}: TestStore): string[] {
  return selectFailedChanges(store.getState()).map(({payload}) => payload.type);
}

describe('sending', () => {
  it('keeps the queue order across batches and direct calls', async () => {
    const app = await startApp();
    const receivedTypes: string[] = [];
    app.server.answerChanges(({type}) => {
      receivedTypes.push(type);
      return {status: 'applied'};
    });

    await queueAndFlushChanges(
      app,
      buildScan(order),
      buildTransition(order, 'packing'),
      buildReceipt(product),
    );

    expect(receivedTypes).toEqual(['order.pack', 'order.transition', 'stock.adjust']);
    expect(app.server.listRequests('POST /orders/:id/transition')).toHaveLength(1);
  });

  it('names the previous versioned change and its predicted version', async () => {
    const app = await startApp();

    await queueAndFlushChanges(
      app,
      buildAddressEdit(order, 'A'),
      buildScan(order),
      buildAddressEdit(order, 'B'),
    );

    const [firstEdit, scan, secondEdit] = listSentChanges(app);
    expect(scan?.depends_on_change_id).toBeUndefined();
    expect(secondEdit).toMatchObject({depends_on_change_id: firstEdit?.id, payload: {version: 2}});
  });

  it('splits 501 changes into two batches', async () => {
    const app = await startApp();
    app.server.answerChanges(() => ({status: 'applied'}));

    await queueAndFlushChanges(app, ...Array.from({length: 501}, () => buildReceipt(product)));

    expect(app.server.listRequests('POST /changes')).toHaveLength(2);
  });

  it('does not pull while a sent change has no result', async () => {
    const app = await startApp();
    app.server.respond('POST /changes', failConnection);
    const pullCount = app.server.listRequests('GET /sync').length;
    await queueAndFlushChanges(app, buildScan(order));

    await app.store.dispatch(syncNow());

    expect(app.server.listRequests('GET /sync')).toHaveLength(pullCount);
  });
});

describe('attempts', () => {
  it('resends with the same id after the 15-second timeout', async () => {
    const app = await startApp();
    app.server.respond('POST /changes', () => new Promise(() => undefined));
    await queueAndFlushChanges(app, buildScan(order));

    await app.clock.advanceTime(REQUEST_TIMEOUT_MS + 2_000);

    const [first, ...resent] = listSentChanges(app);
    expect(resent).toEqual([first]);
  });

  it('waits longer before each attempt and stops after five', async () => {
    const app = await startApp();
    const attemptTimes: number[] = [];
    app.server.respond('POST /changes', () => {
      attemptTimes.push(app.clock.getTime() - Date.now());
      failConnection();
    });
    await queueAndFlushChanges(app, buildScan(order));

    await app.clock.advanceTime(FIVE_MINUTES_MS);

    expect(attemptTimes.map(timeMs => Math.abs(Math.round(timeMs / 100)) / 10)).toEqual([
      0, 1.5, 4.5, 10.5, 22.5,
    ]);
  });

  it('counts no attempt while offline', async () => {
    const app = await startApp();
    await setConnected(app, false);
    await queueAndFlushChanges(app, buildScan(order));

    await app.clock.advanceTime(FIVE_MINUTES_MS);

    expect(selectWaitingChanges(app.store.getState())).toMatchObject([{attempts: 0}]);
  });

  it('counts one attempt when the network is lost while the socket stays open', async () => {
    const app = await startApp();
    app.server.respond('POST /changes', failConnection);
    app.server.openSocket = () => () => undefined;
    await queueAndFlushChanges(app, buildScan(order));

    await app.clock.advanceTime(FIVE_MINUTES_MS);

    expect(selectWaitingChanges(app.store.getState())).toMatchObject([{attempts: 1}]);
  });

  it.each(['unauthenticated', 'rate_limited', 'service_unavailable'] as const)(
    'counts no attempt for %s',
    async code => {
      const app = await startApp();
      app.server.respondWithError('POST /orders/:id/transition', code);
      await queueAndFlushChanges(app, buildTransition(order, 'packing'));

      await app.clock.advanceTime(FIVE_MINUTES_MS);

      expect(selectWaitingChanges(app.store.getState())).toMatchObject([{attempts: 0}]);
    },
  );
});

describe('after five attempts', () => {
  it('holds the later changes to that record and sends the rest', async () => {
    const app = await startApp();
    app.server.answerChanges(({type}) => ({
      status: type === 'order.update' ? 'deferred' : 'applied',
    }));
    await queueAndFlushChanges(
      app,
      buildAddressEdit(order, 'A'),
      buildScan(order),
      buildReceipt(product),
    );

    await app.clock.advanceTime(FIVE_MINUTES_MS);

    expect(listFailedTypes(app)).toEqual(['order.update', 'order.pack']);
    expect(app.listQueuedPayloads()).toEqual([]);
  });

  it('holds an order for a product whose creation failed', async () => {
    const app = await createTestStore();
    app.server.answerChanges(({type}) => ({
      status: type === 'product.create' ? 'deferred' : 'applied',
    }));
    await queueAndFlushChanges(
      app,
      {type: 'product.create', product_id: product.id, name: 'Honey', sku: 'HON', price_cents: 1},
      buildOrderCreate(product),
    );

    await app.clock.advanceTime(FIVE_MINUTES_MS);

    expect(listFailedTypes(app)).toEqual(['product.create', 'order.create']);
  });

  it('does not allow discarding a change that may have been applied', async () => {
    const app = await startApp();
    app.server.respond('POST /changes', failConnection);
    await queueAndFlushChanges(app, buildScan(order));

    await app.clock.advanceTime(FIVE_MINUTES_MS);

    expect(selectFailedChanges(app.store.getState()).map(canDiscard)).toEqual([false]);
  });

  it('retries with the same ids in the original order', async () => {
    const app = await startApp();
    app.server.answerChanges(() => ({status: 'deferred'}));
    await queueAndFlushChanges(app, buildAddressEdit(order, 'A'), buildScan(order));
    await app.clock.advanceTime(FIVE_MINUTES_MS);
    const failedIds = selectFailedChanges(app.store.getState()).map(({id}) => id);
    const sentCount = listSentChanges(app).length;

    await app.store.dispatch(retryChanges(failedIds.reverse()));
    await flushPromises();

    expect(listSentChanges(app).slice(sentCount)).toEqual(listSentChanges(app).slice(0, 2));
  });
});

describe('an audit with a rejected count', () => {
  const audit = buildAudit();
  const count = {
    type: 'audit.count',
    audit_id: audit.id,
    product_id: product.id,
    delta: 1,
  } as const;

  async function startAuditApp(): Promise<TestStore> {
    const app = await createTestStore({products: [product], audits: [audit]});
    app.server.answerChanges(() => ({status: 'rejected', code: 'not_found'}));
    return app;
  }

  it('does not send the apply that was queued behind it', async () => {
    const app = await startAuditApp();

    await queueAndFlushChanges(app, count, {type: 'audit.apply', audit_id: audit.id});

    expect(listFailedTypes(app)).toEqual(['audit.count', 'audit.apply']);
    expect(app.server.listRequests('POST /audits/:id/apply')).toEqual([]);
  });

  it('refuses to queue an apply', async () => {
    const app = await startAuditApp();
    await queueAndFlushChanges(app, count);

    const queueing = queueAndFlushChanges(app, {type: 'audit.apply', audit_id: audit.id});

    await expect(queueing).rejects.toMatchObject({code: 'dependency_failed'});
  });
});
