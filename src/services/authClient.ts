import {createEmitter, type Unsubscribe} from '../platform';
import {isApiError} from './apiError';
import type {Tokens} from './generatedApi';
import type {ApiRequest, SendRequest} from './httpClient';

export type {Tokens};

export type AccessEndReason = 'membership_ended' | 'business_deleted';

export type AuthEvent =
  | {type: 'tokens_refreshed'; tokens: Tokens}
  | {type: 'session_expired'}
  | {type: 'access_ended'; reason: AccessEndReason};

export interface AuthClient {
  getTokens(): Tokens | null;
  setTokens(tokens: Tokens | null): void;
  /** Concurrent calls share one request. Only a 401 ends the session, never a network error. */
  refreshTokens(): Promise<void>;
  /** Adds the access token. After a 401, refreshes it and sends the request once more. */
  sendRequest: SendRequest;
  subscribe(listener: (event: AuthEvent) => void): Unsubscribe;
}

function isUnauthenticated(error: unknown): boolean {
  return isApiError(error) && error.code === 'unauthenticated';
}

interface AuthSession {
  tokens: Tokens;
  pendingRefresh?: Promise<void>;
}

export function createAuthClient(sendHttpRequest: SendRequest): AuthClient {
  const {emit, subscribe} = createEmitter<AuthEvent>();
  // A request keeps the session that it started with, so it is never resent as another user.
  let currentSession: AuthSession | null = null;

  function emitSessionEvent(session: AuthSession, event: AuthEvent): void {
    if (session === currentSession) {
      emit(event);
    }
  }

  async function requestTokens(session: AuthSession): Promise<void> {
    try {
      const body = {refresh_token: session.tokens.refresh_token};
      session.tokens = await sendHttpRequest({url: '/auth/refresh', method: 'POST', body});
      emitSessionEvent(session, {type: 'tokens_refreshed', tokens: session.tokens});
    } catch (error) {
      if (isUnauthenticated(error)) {
        emitSessionEvent(session, {type: 'session_expired'});
      }
      throw error;
    } finally {
      session.pendingRefresh = undefined;
    }
  }

  function refreshSession(session: AuthSession): Promise<void> {
    session.pendingRefresh ??= requestTokens(session);
    return session.pendingRefresh;
  }

  async function sendAuthorizedRequest<Body>(
    session: AuthSession,
    request: ApiRequest,
  ): Promise<Body> {
    const headers = {...request.headers, Authorization: `Bearer ${session.tokens.access_token}`};
    try {
      return await sendHttpRequest<Body>({...request, headers});
    } catch (error) {
      const code = isApiError(error) && error.code;
      if (code === 'membership_ended' || code === 'business_deleted') {
        emitSessionEvent(session, {type: 'access_ended', reason: code});
      }
      throw error;
    }
  }

  async function sendRequest<Body>(request: ApiRequest): Promise<Body> {
    const session = currentSession;
    if (!session) {
      return sendHttpRequest(request);
    }
    const sentTokens = session.tokens;
    try {
      return await sendAuthorizedRequest<Body>(session, request);
    } catch (error) {
      if (!isUnauthenticated(error) || session !== currentSession) {
        throw error;
      }
      if (session.tokens === sentTokens) {
        await refreshSession(session);
      }
      return sendAuthorizedRequest(session, request);
    }
  }

  return {
    getTokens: () => currentSession?.tokens ?? null,
    setTokens(tokens) {
      currentSession = tokens && {tokens};
    },
    refreshTokens: async () => (currentSession ? refreshSession(currentSession) : undefined),
    sendRequest,
    subscribe,
  };
}
