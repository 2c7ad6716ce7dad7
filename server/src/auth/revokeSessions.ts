import type {ServerContext} from '../context.ts';
import type {Database} from '../database/database.ts';
import {hashToken} from './secretTokens.ts';

/** Returns the deleted ids, which the caller passes to `disconnectSessions` after commit. */
export async function deleteUserSessions(
  database: Database,
  userId: string,
  keptSessionId: string | null = null,
): Promise<string[]> {
  const sessions = await database
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .returning('id')
    .execute();
  return sessions.map(session => session.id);
}

export function disconnectSessions({realtime}: ServerContext, sessionIds: string[]): void {
  for (const sessionId of sessionIds) {
    realtime.disconnectSession(sessionId);
  }
}

export async function revokeSessionByRefreshToken(
  context: ServerContext,
  refreshToken: string,
): Promise<void> {
  const sessions = await context.database
    .deleteFrom('sessions')
    .using('refresh_tokens')
    .whereRef('sessions.id', '=', 'session_id')
    .where('token_hash', '=', hashToken(refreshToken))
    .returning('sessions.id')
    .execute();
  disconnectSessions(
    context,
    sessions.map(session => session.id),
  );
}
