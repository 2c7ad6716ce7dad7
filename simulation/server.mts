import type {MemberSession} from '../dev/api/accounts';
import {createApiClient} from '../dev/api/apiClient';
import {buildLocalUrl, E2E_PORTS} from '../dev/node/addresses';
import {buildServerEnvironment} from '../dev/node/services';
import {loadConfig} from '../server/src/config.ts';
import {ROLES, type Role} from '../server/src/domain/index.ts';
import {startServer} from '../server/src/startServer.ts';
import {
  createTestBusiness,
  createTestSession,
  type TestUser,
} from '../server/test/support/testBusiness.ts';
import type {TestServer} from '../server/test/support/testServer.ts';
import type {TestShop} from './testShop';

interface SimulationServer {
  createShop(): Promise<TestShop>;
  stop(): Promise<void>;
}

function getTokens({accessToken, refreshToken}: TestUser): MemberSession['tokens'] {
  return {access_token: accessToken, refresh_token: refreshToken};
}

async function startTestServer(databaseUrl: string, port: number): Promise<TestServer> {
  const environment = buildServerEnvironment({...E2E_PORTS, server: port}, databaseUrl);
  const server = await startServer(loadConfig(environment));
  return {...server, url: buildLocalUrl(server.port)} as TestServer;
}

/** Runs the real server in this process, on a free port that it keeps across restarts. */
export async function startSimulationServer(databaseUrl: string): Promise<SimulationServer> {
  let server = await startTestServer(databaseUrl, 0);

  async function restartServer(): Promise<void> {
    await server.stop();
    server = await startTestServer(databaseUrl, server.port);
  }

  async function createShop(): Promise<TestShop> {
    const business = await createTestBusiness(server);
    const buildSession = (role: Role): MemberSession => {
      const {memberId, email, accessToken} = business[role];
      const tokens = getTokens(business[role]);
      const api = createApiClient(server.url, accessToken);
      return {name: role, email, password: '', tokens, api, memberId, businessId: business.id};
    };
    return {
      serverUrl: server.url,
      members: Object.fromEntries(
        ROLES.map(role => [role, buildSession(role)]),
      ) as TestShop['members'],
      createSession: async role => getTokens(await createTestSession(server, business[role])),
      restartServer,
      replaceEpoch: () => server.context.pool.query('update database_epoch set id = default'),
      queryRows: async sql => (await server.context.pool.query(sql, [business.id])).rows,
    };
  }

  return {createShop, stop: () => server.stop()};
}
