import {createFakePlatform, type FakePlatform} from '../../dev/fakes/createFakePlatform';
import type {Business, Member, Role} from '../domain';
import {baseApi} from '../services/baseApi';
import type {AppStore} from '../store';
import {createAppStore} from '../store/createAppStore';
import {selectWaitingChanges, type QueuedPayload} from '../sync';
import {stopSync} from '../sync/lifecycle';
import type {RecordLists} from '../sync/state/recordsSlice';
import {buildBusiness, buildMember, TEST_MEMBER_ID} from './factories';
import {createFakeServer, type FakeServer} from './fakeServer';
import {buildTokens} from './fakeTokens';
import {flushPromises} from './flushPromises';
import {createSwitchableTransport} from './switchableTransport';
import {createVirtualClock, type VirtualClock} from './virtualClock';

export interface TestStoreOptions extends Omit<RecordLists, 'business'> {
  role?: Role;
  /** Fields of the signed-in member. `members` lists the others. */
  member?: Partial<Member>;
  business?: Partial<Business>;
  session?: 'active' | 'no_business' | 'signed_out';
  /** False disconnects the network after the first sync. */
  isOnline?: boolean;
  platform?: FakePlatform;
  /** Runs before the first request. */
  setUpServer?(server: FakeServer): void;
}

export interface TestStore {
  store: AppStore;
  server: FakeServer;
  platform: FakePlatform;
  /** Backoff, polling and timeouts run only in `clock.advanceTime`. */
  clock: VirtualClock;
  member: Member;
  listQueuedPayloads(): QueuedPayload[];
  /** Starts the app again over the same storage and server. */
  restart(): Promise<TestStore>;
}

const runningStores = new Set<AppStore>();

afterAll(async () => {
  // Cancels RTK Query's cache timers, which would keep Jest running.
  runningStores.forEach(store => store.dispatch(baseApi.util.resetApiState()));
  await flushPromises();
});

async function startApp(
  platform: FakePlatform,
  server: FakeServer,
  member: Member,
): Promise<TestStore> {
  const clock = createVirtualClock(() => Date.now(), flushPromises);
  const transport = createSwitchableTransport(platform.network, server);
  const store = createAppStore(platform, {transport, clock});
  runningStores.add(store);
  await flushPromises();
  return {
    store,
    server,
    platform,
    clock,
    member,
    listQueuedPayloads: () => selectWaitingChanges(store.getState()).map(({payload}) => payload),
    async restart() {
      // Leaving the foreground writes the drafts.
      platform.appState.setForeground(false);
      store.dispatch(stopSync());
      await flushPromises();
      platform.appState.setForeground(true);
      return startApp(platform, server, member);
    },
  };
}

/** Starts the real store against the fake server, signed in and after its first sync. */
export async function createTestStore(options: TestStoreOptions = {}): Promise<TestStore> {
  const {
    role = 'admin',
    session = 'active',
    platform = createFakePlatform(),
    members = [],
  } = options;
  const member = buildMember({
    id: TEST_MEMBER_ID,
    name: `Shop ${role}`,
    email: `${role}@example.com`,
    role,
    ...options.member,
  });
  const server = createFakeServer(buildBusiness(options.business));
  server.saveRecords({...options, business: undefined, members: [member, ...members]});
  options.setUpServer?.(server);
  if (session !== 'signed_out') {
    const tokens = buildTokens(session === 'active' ? member : undefined);
    await platform.tokenStorage.write(JSON.stringify(tokens));
  }
  const testStore = await startApp(platform, server, member);
  if (options.isOnline === false) {
    platform.network.setConnected(false);
    await flushPromises();
  }
  return testStore;
}
