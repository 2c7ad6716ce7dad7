import supertest from 'supertest';

/** A supertest agent: `await api.post('/invites').send({...})`. */
export type ApiClient = supertest.Agent;

export function createApiClient(serverUrl: string, accessToken?: string): ApiClient {
  const agent = supertest.agent(serverUrl);
  return accessToken ? agent.auth(accessToken, {type: 'bearer'}) : agent;
}
