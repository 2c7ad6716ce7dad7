import {sql} from 'kysely';
import type {ServerContext} from '../context.ts';
import type {Database} from '../database/database.ts';
import {DomainError} from '../domain/index.ts';
import {signAccessToken} from './accessTokens.ts';
import type {ServerKeys} from './keys.ts';
import {revokeSessionByRefreshToken} from './revokeSessions.ts';
import type {Tokens} from './schemas.ts';
import {generateToken, hashToken} from './secretTokens.ts';

/** A session that has not been used since this time has expired. */
export const SESSION_IDLE_CUTOFF = sql<string>`now() - interval '90 days'`;

interface Session {
  id: string;
  user_id: string;
  last_used_token_hash: string | null;
}

/** The access token carries the user's current membership, if there is one. */
async function issueTokens(
  database: Database,
  keys: ServerKeys,
  session: Session,
): Promise<Tokens> {
  const refreshToken = generateToken();
  await database
    .insertInto('refresh_tokens')
    .values({
      token_hash: hashToken(refreshToken),
      session_id: session.id,
      parent_token_hash: session.last_used_token_hash,
    })
    .execute();
  const member = await database
    .selectFrom('members')
    .select(['id', 'business_id', 'role'])
    .where('user_id', '=', session.user_id)
    .where('status', '=', 'active')
    .executeTakeFirst();
  const accessToken = await signAccessToken(keys, {
    sub: session.user_id,
    sid: session.id,
    business_id: member?.business_id ?? null,
    member_id: member?.id ?? null,
    role: member?.role ?? null,
  });
  return {access_token: accessToken, refresh_token: refreshToken};
}

export async function openSession(
  database: Database,
  keys: ServerKeys,
  userId: string,
): Promise<Tokens> {
  const session = await database
    .insertInto('sessions')
    .values({user_id: userId})
    .returningAll()
    .executeTakeFirstOrThrow();
  return issueTokens(database, keys, session);
}

/** Keeps the session from ending until `transaction` does. */
export function lockSession(transaction: Database, sessionId: string): Promise<Session> {
  return transaction
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionId)
    .forShare()
    .executeTakeFirstOrThrow(() => new DomainError('unauthenticated', 'The session has ended'));
}

/** Issues tokens for an existing session after its user's membership has changed. */
export function reissueTokens({database, keys}: ServerContext, sessionId: string): Promise<Tokens> {
  return database
    .transaction()
    .execute(async transaction =>
      issueTokens(transaction, keys, await lockSession(transaction, sessionId)),
    );
}

/**
 * Accepts the session's last used refresh token, whose response may have been lost, and its
 * successors. Any older token may have been stolen, so it revokes the session.
 */
export async function rotateRefreshToken(
  context: ServerContext,
  refreshToken: string,
): Promise<Tokens> {
  const tokenHash = hashToken(refreshToken);
  const tokens = await context.database.transaction().execute(async transaction => {
    const session = await transaction
      .updateTable('sessions')
      .from('refresh_tokens')
      .set({last_used_token_hash: tokenHash, last_used_at: sql`now()`})
      .whereRef('sessions.id', '=', 'session_id')
      .where('token_hash', '=', tokenHash)
      .where('last_used_at', '>', SESSION_IDLE_CUTOFF)
      .where(eb =>
        eb('last_used_token_hash', '=', tokenHash).or(
          'last_used_token_hash',
          'is not distinct from',
          eb.ref('parent_token_hash'),
        ),
      )
      .returning(['sessions.id', 'user_id', 'last_used_token_hash'])
      .executeTakeFirst();
    return session && issueTokens(transaction, context.keys, session);
  });
  if (!tokens) {
    await revokeSessionByRefreshToken(context, refreshToken);
    throw new DomainError('unauthenticated', 'refresh_token is invalid or expired');
  }
  return tokens;
}
