import {randomUUID} from 'node:crypto';
import type {Insertable} from 'kysely';
import {openSession} from '../../src/auth/sessions.ts';
import type {Businesses} from '../../src/database/generatedSchema.ts';
import type {Role} from '../../src/domain/index.ts';
import {createApiClient, type ApiClient} from './apiClient.ts';
import type {TestServer} from './testServer.ts';

export interface TestUser {
  userId: string;
  email: string;
  accessToken: string;
  refreshToken: string;
  api: ApiClient;
}

export interface TestMember extends TestUser {
  memberId: string;
}

export type TestBusiness = {id: string} & Record<Role, TestMember>;

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

function insertUser(server: TestServer, name: string): Promise<{id: string; email: string}> {
  return server.context.database
    .insertInto('users')
    .values({email: createUniqueEmail(), name, email_confirmed_at: new Date().toISOString()})
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();
}

/** Opens a new session, as signing in on another phone does. */
export async function createTestSession(
  server: TestServer,
  {userId, email}: Pick<TestUser, 'userId' | 'email'>,
): Promise<TestUser> {
  const {access_token: accessToken, refresh_token: refreshToken} = await openSession(
    server.context.database,
    server.context.keys,
    userId,
  );
  return {userId, email, accessToken, refreshToken, api: createApiClient(server.url, accessToken)};
}

/** A signed-in user with a confirmed address, no password and no business. */
export async function createTestUser(server: TestServer): Promise<TestUser> {
  const {id, email} = await insertUser(server, 'Test user');
  return createTestSession(server, {userId: id, email});
}

export async function createTestMember(
  server: TestServer,
  businessId: string,
  role: Role,
): Promise<TestMember> {
  const name = `Test ${role}`;
  const {id: userId, email} = await insertUser(server, name);
  const member = await server.context.database
    .insertInto('members')
    .values({business_id: businessId, user_id: userId, email, name, role, status: 'active'})
    .returning('id')
    .executeTakeFirstOrThrow();
  return {...(await createTestSession(server, {userId, email})), memberId: member.id};
}

/** A business with one signed-in member for each role, inserted without password hashing or mail. */
export async function createTestBusiness(
  server: TestServer,
  overrides: Partial<Insertable<Businesses>> = {},
): Promise<TestBusiness> {
  const {id} = await server.context.database
    .insertInto('businesses')
    .values({name: 'Riverside Bakery', currency: 'GBP', time_zone: 'UTC', ...overrides})
    .returning('id')
    .executeTakeFirstOrThrow();
  const [admin, manager, sales, warehouse, driver] = await Promise.all([
    createTestMember(server, id, 'admin'),
    createTestMember(server, id, 'manager'),
    createTestMember(server, id, 'sales'),
    createTestMember(server, id, 'warehouse'),
    createTestMember(server, id, 'driver'),
  ]);
  return {id, admin, manager, sales, warehouse, driver};
}
