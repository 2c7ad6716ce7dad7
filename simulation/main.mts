import {parseArgs} from 'node:util';

import type {MemberSession} from '../dev/api/accounts';
import {createApiClient} from '../dev/api/apiClient';
import {buildLocalUrl, E2E_PORTS} from '../dev/node/addresses';
import {buildServerEnvironment} from '../dev/node/services';
import {getLocalDatabaseUrl, resetDatabase} from '../server/scripts/localDatabase.ts';
import {exitWithError} from '../server/src/commandLine.ts';
import {loadConfig} from '../server/src/config.ts';
import {ROLES, type Role} from '../server/src/domain/index.ts';
import {startServer} from '../server/src/startServer.ts';
import {
  createTestBusiness,
  createTestSession,
  type TestUser,
} from '../server/test/support/testBusiness.ts';
import type {TestServer} from '../server/test/support/testServer.ts';
import {runSeed} from './runSeed';
import type {TestShop} from './testShop';

const {values} = parseArgs({
  options: {first: {type: 'string', default: '1'}, count: {type: 'string', default: '100'}},
});
const firstSeed = Number(values.first);
const seedCount = Number(values.count);
if (![firstSeed, seedCount].every(value => Number.isSafeInteger(value) && value >= 1)) {
  exitWithError(
    new Error(
      `--first and --count must be positive integers, received ${values.first} and ${values.count}`,
    ),
  );
}

const databaseUrl = getLocalDatabaseUrl('_simulation');
await resetDatabase(databaseUrl).catch(exitWithError);
const server = await startServer(
  loadConfig(buildServerEnvironment({...E2E_PORTS, server: 0}, databaseUrl)),
);
const serverUrl = buildLocalUrl(server.port);

const testServer = {...server, url: serverUrl} as TestServer;

function getTokens({accessToken, refreshToken}: TestUser): MemberSession['tokens'] {
  return {access_token: accessToken, refresh_token: refreshToken};
}

async function createShop(): Promise<TestShop> {
  const business = await createTestBusiness(testServer);
  const buildSession = (role: Role): MemberSession => {
    const {memberId, email, accessToken} = business[role];
    const tokens = getTokens(business[role]);
    const api = createApiClient(serverUrl, accessToken);
    return {name: role, email, password: '', tokens, api, memberId, businessId: business.id};
  };
  return {
    serverUrl,
    members: Object.fromEntries(
      ROLES.map(role => [role, buildSession(role)]),
    ) as TestShop['members'],
    createSession: async role => getTokens(await createTestSession(testServer, business[role])),
    replaceEpoch: () => server.context.pool.query('update database_epoch set id = default'),
    queryRows: async sql => (await server.context.pool.query(sql, [business.id])).rows,
  };
}

const startMs = performance.now();
const outcomeCounts = new Map<string, number>();
let failureCount = 0;
for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
  try {
    for (const label of await runSeed(seed, await createShop())) {
      outcomeCounts.set(label, (outcomeCounts.get(label) ?? 0) + 1);
    }
    console.log(`Seed ${seed} passed`);
  } catch (error) {
    failureCount += 1;
    console.error(`Seed ${seed} failed: ${error instanceof Error ? error.stack : error}`);
  }
}

const seconds = Math.round((performance.now() - startMs) / 1000);
console.table(Object.fromEntries([...outcomeCounts].sort()));
console.log(`${seedCount - failureCount} of ${seedCount} seeds passed in ${seconds} s`);
await server.stop();
process.exitCode = failureCount > 0 ? 1 : 0;
