import {createFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {generatedApi} from '../../services/generatedApi';
import {selectOrders, selectUnsentCount, syncNow} from '../../sync';
import {buildReceipt} from '../../sync/testing/changeInputs';
import {queueAndFlushChanges} from '../../sync/testing/storeAccess';
import {
  buildMember,
  buildOrder,
  buildProduct,
  buildTokens,
  createTestStore,
  flushPromises,
  type TestStore,
} from '../../testing';
import {startPickList} from '../packing/pickListSlice';
import {selectThemeMode, setThemeMode} from '../preferences';
import {
  selectAccessEndReason,
  selectServerUrl,
  selectSessionStatus,
  setServerUrl,
  signIn,
  signOut,
} from '.';

const product = buildProduct();

function listKeys({platform}: TestStore, prefix: string): string[] {
  return [...platform.storage.values.keys()].filter(key => key.startsWith(prefix));
}

describe('tokens', () => {
  it('shares one refresh between concurrent requests', async () => {
    const {store, server} = await createTestStore();
    server.expireAccessTokens();

    const results = await Promise.all(
      ['a', 'b'].map(since => store.dispatch(generatedApi.endpoints.pullChanges.initiate({since}))),
    );

    expect(results.map(({isSuccess}) => isSuccess)).toEqual([true, true]);
    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('stays signed in when a refresh gets no response', async () => {
    const {store, server} = await createTestStore();
    server.expireAccessTokens();
    server.respond('POST /auth/refresh', () =>
      Promise.reject(new TypeError('Network request failed')),
    );

    await store.dispatch(syncNow());

    expect(selectSessionStatus(store.getState())).toBe('active');
  });

  it('asks for a sign-in, and keeps the queue, when the keychain is unreadable', async () => {
    const app = await createTestStore({products: [product]});
    await queueAndFlushChanges(app, buildReceipt(product));
    app.platform.tokenStorage.setFailure('read');

    const {store} = await app.restart();

    expect(selectSessionStatus(store.getState())).toBe('expired');
    expect(listKeys(app, 'change:')).toHaveLength(1);
  });

  it('has no business while the tokens carry no membership', async () => {
    const {store} = await createTestStore({session: 'no_business'});

    expect(selectSessionStatus(store.getState())).toBe('no_business');
  });
});

describe('server address', () => {
  it('is remembered without its trailing slash', async () => {
    const app = await createTestStore({session: 'signed_out'});

    app.store.dispatch(setServerUrl(' https://orders.example.com/ '));

    expect(selectServerUrl((await app.restart()).store.getState())).toBe(
      'https://orders.example.com',
    );
  });

  it.each([
    ['http://192.168.1.20:4000', ''],
    ['https://Orders.example.com/', 'https://orders.example.com'],
  ])('in a release build with the default %s is "%s"', async (defaultServerUrl, expectedUrl) => {
    const appInfo = {version: '1.0.0', defaultServerUrl, allowsCleartext: false};

    const {store} = await createTestStore({
      session: 'signed_out',
      platform: createFakePlatform({appInfo}),
    });

    expect(selectServerUrl(store.getState())).toBe(expectedUrl);
  });

  it('ends a stored http:// session in a release build', async () => {
    const app = await createTestStore();
    app.platform.appInfo = {...app.platform.appInfo, allowsCleartext: false};

    const {store} = await app.restart();

    expect(selectSessionStatus(store.getState())).toBe('expired');
  });

  it('cannot change while signed in', async () => {
    const {store, platform} = await createTestStore();

    store.dispatch(setServerUrl('https://other.example.com'));

    expect(selectServerUrl(store.getState())).toBe(platform.appInfo.defaultServerUrl);
  });
});

describe('signing out', () => {
  it('erases the tokens and the cache, also offline', async () => {
    const app = await createTestStore({orders: [buildOrder()], isOnline: false});

    await app.store.dispatch(signOut());

    expect(await app.platform.tokenStorage.read()).toBeNull();
    expect(listKeys(app, 'cache:')).toEqual([]);
    expect(selectOrders(app.store.getState())).toEqual([]);
  });

  it('stores nothing from a pull that was still in flight', async () => {
    const app = await createTestStore({orders: [buildOrder()]});
    app.server.respond('GET /sync', async () => {
      await app.store.dispatch(signOut());
      return app.server.readPage(app.member, undefined);
    });

    await app.store.dispatch(syncNow());

    expect(listKeys(app, 'cache:')).toEqual([]);
  });

  it("keeps unsent work for the same user's next sign-in", async () => {
    const app = await createTestStore({products: [product], isOnline: false});
    await queueAndFlushChanges(app, buildReceipt(product));
    await app.store.dispatch(signOut());

    await app.store.dispatch(signIn(buildTokens(app.member)));

    expect(selectUnsentCount(app.store.getState())).toBe(1);
  });

  it('keeps the preferences', async () => {
    const app = await createTestStore();
    app.store.dispatch(setThemeMode('dark'));

    await app.store.dispatch(signOut());

    expect(selectThemeMode((await app.restart()).store.getState())).toBe('dark');
  });
});

describe('drafts', () => {
  const otherMember = buildMember({role: 'warehouse'});

  async function startAppWithDraft(): Promise<TestStore> {
    const app = await createTestStore({members: [otherMember]});
    app.store.dispatch(startPickList(['order-1']));
    return app;
  }

  async function restartWithoutTokens(app: TestStore): Promise<TestStore> {
    await app.platform.tokenStorage.clear();
    return app.restart();
  }

  it('are erased at sign-out', async () => {
    const {store} = await startAppWithDraft();

    await store.dispatch(signOut());

    expect(store.getState().pickList.orderIds).toEqual([]);
  });

  it('outlive an expired session of the same user', async () => {
    const {store, member} = await restartWithoutTokens(await startAppWithDraft());

    await store.dispatch(signIn(buildTokens(member)));

    expect(store.getState().pickList.orderIds).toEqual(['order-1']);
  });

  it('are erased when another user signs in after an expired session', async () => {
    const {store} = await restartWithoutTokens(await startAppWithDraft());

    await store.dispatch(signIn(buildTokens(otherMember)));

    expect(store.getState().pickList.orderIds).toEqual([]);
  });
});

describe('losing access', () => {
  it('erases the cache when refreshed tokens lack the membership', async () => {
    const app = await createTestStore({orders: [buildOrder()]});
    app.server.saveRecords({members: [{...app.member, status: 'removed'}]});

    app.server.closeSockets(true);
    await flushPromises();

    expect(selectSessionStatus(app.store.getState())).toBe('access_ended');
    expect(listKeys(app, 'cache:')).toEqual([]);
  });

  it('erases unsent work too when the business was deleted', async () => {
    const app = await createTestStore({products: [product]});
    app.server.respondWithError('POST /changes', 'business_deleted');
    app.server.respond('POST /auth/refresh', buildTokens());

    await queueAndFlushChanges(app, buildReceipt(product));

    expect(selectAccessEndReason(app.store.getState())).toBe('business_deleted');
    expect([...listKeys(app, 'cache:'), ...listKeys(app, 'change:')]).toEqual([]);
  });
});
