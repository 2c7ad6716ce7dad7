import http from 'node:http';
import https from 'node:https';
import supertest from 'supertest';

/** A supertest agent: `await api.post('/invites').send({...})`. */
export type ApiClient = supertest.Agent;

export function createApiClient(serverUrl: string, accessToken?: string): ApiClient {
  // By default, supertest opens a connection for each request. Node's global agents reuse them.
  const {globalAgent} = serverUrl.startsWith('https:') ? https : http;
  const agent = supertest
    .agent(serverUrl)
    .use((request: supertest.Request) => void request.agent(globalAgent));
  return accessToken ? agent.auth(accessToken, {type: 'bearer'}) : agent;
}
