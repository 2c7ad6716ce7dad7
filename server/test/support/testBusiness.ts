import {randomUUID} from 'node:crypto';
import type {Insertable} from 'kysely';
import {signAccessToken} from '../../src/auth/accessTokens.ts';
import {generateToken, hashToken} from '../../src/auth/secretTokens.ts';
import {openSession} from '../../src/auth/sessions.ts';
import type {Businesses} from '../../src/database/generatedSchema.ts';
import {ROLES, type Role} from '../../src/domain/index.ts';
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

function buildUser(name: string) {
  return {
    id: randomUUID(),
    email: createUniqueEmail(),
    name,
    email_confirmed_at: new Date().toISOString(),
  };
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

/** Returns `user` with an API client that sends the same access token to `server`. */
export function connectToServer(server: TestServer, user: TestUser): TestUser {
  return {...user, api: createApiClient(server.url, user.accessToken)};
}

/** A signed-in user with a confirmed address, no password and no business. */
export async function createTestUser(server: TestServer): Promise<TestUser> {
  const {id, email} = await server.context.database
    .insertInto('users')
    .values(buildUser('Test user'))
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();
  return createTestSession(server, {userId: id, email});
}

/** Nearly every test calls this, so it writes the users, members and sessions in one statement. */
async function createTestMembers(
  {context: {database, keys}, url}: TestServer,
  business_id: string,
  roles: readonly Role[],
): Promise<TestMember[]> {
  const accounts = roles.map(role => {
    const user = buildUser(`Test ${role}`);
    const {id: user_id, email, name} = user;
    const member = {
      id: randomUUID(),
      business_id,
      user_id,
      email,
      name,
      role,
      status: 'active',
    } as const;
    return {user, member, session: {id: randomUUID(), user_id}, refreshToken: generateToken()};
  });
  await database
    .with('new_users', query => query.insertInto('users').values(accounts.map(({user}) => user)))
    .with('new_members', query =>
      query.insertInto('members').values(accounts.map(({member}) => member)),
    )
    .with('new_sessions', query =>
      query.insertInto('sessions').values(accounts.map(({session}) => session)),
    )
    .insertInto('refresh_tokens')
    .values(
      accounts.map(({session, refreshToken}) => ({
        session_id: session.id,
        token_hash: hashToken(refreshToken),
      })),
    )
    .execute();
  return Promise.all(
    accounts.map(
      async ({member: {id: memberId, user_id: userId, email, role}, session, refreshToken}) => {
        const claims = {sub: userId, sid: session.id, business_id, member_id: memberId, role};
        const accessToken = await signAccessToken(keys, claims);
        const api = createApiClient(url, accessToken);
        return {userId, memberId, email, accessToken, refreshToken, api};
      },
    ),
  );
}

export async function createTestMember(
  server: TestServer,
  businessId: string,
  role: Role,
): Promise<TestMember> {
  return (await createTestMembers(server, businessId, [role]))[0]!;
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
  const members = await createTestMembers(server, id, ROLES);
  const membersByRole = Object.fromEntries(ROLES.map((role, index) => [role, members[index]]));
  return {id, ...(membersByRole as Record<Role, TestMember>)};
}
