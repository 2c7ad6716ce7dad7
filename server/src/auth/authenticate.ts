import type {ServerContext} from '../context.ts';
import {DomainError, type MemberStatus, type Role} from '../domain/index.ts';
import {verifyAccessToken} from './accessTokens.ts';

export interface UserAuth {
  user_id: string;
  session_id: string;
  /** Expiry of the access token, in milliseconds since the epoch. */
  expires_at_ms: number;
}

export interface MemberAuth extends UserAuth {
  member_id: string;
  business_id: string;
  role: Role;
}

type AuthContext = Pick<ServerContext, 'keys' | 'pool'>;

type MembershipRow =
  {status: null} | {status: MemberStatus; member_id: string; business_id: string; role: Role};

// Every authenticated request runs this, so it is a named statement over two primary keys.
const MEMBERSHIP_STATEMENT = {
  name: 'read-session-membership',
  text: `select members.id as member_id, business_id, role, status
    from sessions left join members on members.id = $2
    where sessions.id = $1`,
};

async function readSession({keys, pool}: AuthContext, accessToken: unknown) {
  const claims = await verifyAccessToken(keys, accessToken);
  const {rows} = await pool.query<MembershipRow>({
    ...MEMBERSHIP_STATEMENT,
    values: [claims.sid, claims.member_id],
  });
  if (!rows[0]) {
    throw new DomainError('unauthenticated', 'The session has ended');
  }
  const user: UserAuth = {
    user_id: claims.sub,
    session_id: claims.sid,
    expires_at_ms: claims.exp * 1000,
  };
  return {user, membership: rows[0], hasMemberClaim: claims.member_id !== null};
}

export async function authenticateUser(
  context: AuthContext,
  accessToken: unknown,
): Promise<UserAuth> {
  return (await readSession(context, accessToken)).user;
}

/** The token only identifies the member. Role and status come from the database. */
export async function authenticateMember(
  context: AuthContext,
  accessToken: unknown,
): Promise<MemberAuth> {
  const {user, membership, hasMemberClaim} = await readSession(context, accessToken);
  if (!hasMemberClaim) {
    throw new DomainError('membership_required', 'The access token carries no membership');
  }
  // Member rows are deleted only together with their business.
  if (membership.status === null) {
    throw new DomainError('business_deleted', 'The business has been deleted');
  }
  const {status, ...member} = membership;
  if (status !== 'active') {
    throw new DomainError('membership_ended', 'The member has been removed from the business');
  }
  return {...user, ...member};
}
