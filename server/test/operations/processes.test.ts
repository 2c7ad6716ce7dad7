import {once} from 'node:events';
import http from 'node:http';
import {expect, it, onTestFinished, vi} from 'vitest';
import {runBusinessTransaction} from '../../src/changes/businessTransaction.ts';
import {migrateDatabase} from '../../src/database/migrator.ts';
import {
  connectSocket,
  createOrder,
  createProduct,
  createTestBusiness,
  requestTransition,
  startTestServer,
} from '../support/index.ts';
import {createEmptyDatabase} from './emptyDatabase.ts';

const WAIT_OPTIONS = {timeout: 20_000};

it('applies the migrations once when two processes migrate together', async () => {
  const databaseUrl = await createEmptyDatabase();

  const results = await Promise.all([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)]);

  expect(results.map(migrationNames => migrationNames.length > 0).sort()).toEqual([false, true]);
});

it('finishes a request in progress when the server stops', async () => {
  const server = await startTestServer();
  const business = await createTestBusiness(server);
  const order = await createOrder(business);

  // The transaction holds the request in the write queue until stopping has begun.
  const {pendingResponse, stopped} = await runBusinessTransaction(
    server.context,
    business.id,
    async () => {
      const runWrite = vi.spyOn(server.context.writeQueue, 'runWrite');
      const pendingResponse = Promise.resolve(
        requestTransition(business.sales, order, 'confirmed').set('Connection', 'keep-alive'),
      );
      await vi.waitUntil(() => runWrite.mock.calls.length > 0, WAIT_OPTIONS);
      return {pendingResponse, stopped: server.stop()};
    },
  );

  await stopped;
  expect((await pendingResponse).body.order.status).toBe('confirmed');
});

it('closes a WebSocket that no longer answers when the server stops', async () => {
  const server = await startTestServer();
  const request = http.get(`${server.url}/socket.io/?EIO=4&transport=websocket`, {
    headers: {
      Connection: 'Upgrade',
      Upgrade: 'websocket',
      'Sec-WebSocket-Version': 13,
      'Sec-WebSocket-Key': Buffer.alloc(16).toString('base64'),
    },
  });
  const [, socket] = await once(request, 'upgrade');
  const closed = once(socket.resume(), 'close');
  // No timeout can end the connection while timers are faked.
  vi.useFakeTimers({toFake: ['setTimeout']});
  onTestFinished(() => void vi.useRealTimers());

  const stopped = server.stop();

  await closed;
  vi.runOnlyPendingTimers().useRealTimers();
  await expect(stopped).resolves.toBeUndefined();
});

it('delivers events between processes again after losing the LISTEN connection twice', async () => {
  const DATABASE_URL = await createEmptyDatabase();
  await migrateDatabase(DATABASE_URL);
  const [writer, reader] = await Promise.all([
    startTestServer({DATABASE_URL}),
    startTestServer({DATABASE_URL}),
  ]);
  onTestFinished(async () => void (await Promise.all([writer.stop(), reader.stop()])));
  const business = await createTestBusiness(writer);
  const {waitForEvent} = await connectSocket(reader.url, business.sales.accessToken);
  const listeners = "pg_stat_activity where datname = current_database() and query like 'LISTEN%'";
  for (let lossCount = 0; lossCount < 2; lossCount += 1) {
    await writer.context.pool.query(`select pg_terminate_backend(pid, 10000) from ${listeners}`);
    await vi.waitUntil(
      async () =>
        (await writer.context.pool.query(`select from ${listeners} and state = 'idle'`))
          .rowCount === 2,
      WAIT_OPTIONS,
    );
  }

  const product = await createProduct(business);

  expect(await waitForEvent('product:updated')).toEqual(product);
});
