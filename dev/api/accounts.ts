import {jwtDecode} from 'jwt-decode';
import type {Business, Role} from '../../src/domain';
import type {SessionTokens} from '../previewPlatform';
import {createApiClient, type ApiClient} from './apiClient';
import type {MailInbox} from './mailInbox';

export interface Services {
  serverUrl: string;
  inbox: MailInbox;
}

export interface Account {
  name: string;
  email: string;
  password: string;
}

export interface UserSession extends Account {
  tokens: SessionTokens;
  api: ApiClient;
}

export interface MemberSession extends UserSession {
  memberId: string;
  businessId: string;
}

export type BusinessProfile = Pick<Business, 'name' | 'currency' | 'time_zone'>;

function buildUserSession(serverUrl: string, account: Account, tokens: SessionTokens): UserSession {
  return {...account, tokens, api: createApiClient(serverUrl, tokens.access_token)};
}

function buildMemberSession(
  serverUrl: string,
  account: Account,
  tokens: SessionTokens,
): MemberSession {
  const claims = jwtDecode<{member_id: string; business_id: string}>(tokens.access_token);
  const session = buildUserSession(serverUrl, account, tokens);
  return {...session, memberId: claims.member_id, businessId: claims.business_id};
}

export async function signUp(serverUrl: string, account: Account): Promise<UserSession> {
  const {name, email, password} = account;
  const tokens = await createApiClient(serverUrl).post<SessionTokens>('/auth/signup', {
    name,
    email,
    password,
  });
  return buildUserSession(serverUrl, account, tokens);
}

export async function logIn(serverUrl: string, account: Account): Promise<MemberSession> {
  const {email, password} = account;
  const tokens = await createApiClient(serverUrl).post<SessionTokens>('/auth/login', {
    email,
    password,
  });
  return buildMemberSession(serverUrl, account, tokens);
}

/** Signs `account` up and makes it the Admin of a new business. */
export async function createBusiness(
  serverUrl: string,
  account: Account,
  profile: BusinessProfile,
): Promise<MemberSession> {
  const {api} = await signUp(serverUrl, account);
  return buildMemberSession(serverUrl, account, await api.post('/business', profile));
}

/** Invites `account`, signs it up and accepts the mailed invite. */
export async function addMember(
  {serverUrl, inbox}: Services,
  admin: MemberSession,
  account: Account,
  role: Role,
): Promise<MemberSession> {
  await admin.api.post('/invites', {email: account.email, role});
  const {api} = await signUp(serverUrl, account);
  const {token} = await inbox.takeMail(account.email, /links\/invite/);
  return buildMemberSession(serverUrl, account, await api.post('/invites/accept', {token}));
}
