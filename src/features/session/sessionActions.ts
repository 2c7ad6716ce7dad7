import type {AccessEndReason, AuthEvent, Tokens} from '../../services/authClient';
import {baseApi} from '../../services/baseApi';
import type {AppThunk} from '../../store';
import {eraseSyncData, startSync, stopSync} from '../../sync/lifecycle';
import {getOwnerKey} from '../../sync/owner';
import {storageWriteFailed} from '../../sync/state/statusSlice';
import {parseServerAddress} from '../account/serverAddress';
import {lastSessionUpdated, selectServerUrl} from './lastSessionSlice';
import {draftsErased, selectSessionStatus, sessionChanged} from './sessionSlice';
import {getTokenOwner, readStoredTokens, type StoredTokens} from './storedTokens';

function storeTokens(tokens: Tokens | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, {platform: {tokenStorage}}) => {
    const value: StoredTokens | null = tokens && {
      access_token: tokens.access_token,
      refresh_token: tokens.refresh_token,
      server_url: selectServerUrl(getState()),
    };
    try {
      await (value ? tokenStorage.write(JSON.stringify(value)) : tokenStorage.clear());
    } catch {
      dispatch(storageWriteFailed());
    }
  };
}

function closeSession(status: 'signed_out' | 'expired'): AppThunk<Promise<void>> {
  return (dispatch, _getState, {auth}) => {
    auth.setTokens(null);
    dispatch(sessionChanged({status}));
    dispatch(stopSync());
    dispatch(baseApi.util.resetApiState());
    return dispatch(storeTokens(null));
  };
}

function eraseUserData(shouldEraseUnsentWork = false): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {ownerKey} = getState().lastSession;
    dispatch(stopSync());
    dispatch(draftsErased());
    if (ownerKey) {
      dispatch(baseApi.util.resetApiState());
      dispatch(lastSessionUpdated({ownerKey: null}));
      await dispatch(eraseSyncData(ownerKey, shouldEraseUnsentWork));
    }
  };
}

function openSession(tokens: Tokens): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const owner = getTokenOwner(tokens, selectServerUrl(getState()));
    const ownerKey = owner && getOwnerKey(owner);
    if (ownerKey !== getState().lastSession.ownerKey) {
      void dispatch(eraseUserData());
      dispatch(lastSessionUpdated({ownerKey}));
    }
    const started = owner && dispatch(startSync(owner));
    dispatch(sessionChanged({status: owner ? 'active' : 'no_business'}));
    await started;
  };
}

/** A removed member's unsent work is kept, because they may be invited again. */
function endAccess(accessEndReason?: AccessEndReason): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(sessionChanged({status: 'access_ended', accessEndReason}));
    return dispatch(eraseUserData(accessEndReason === 'business_deleted'));
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {platform, auth}) => {
    const tokens = await readStoredTokens(platform.tokenStorage);
    const {session, lastSession} = getState();
    if (session.status !== 'starting') {
      return;
    }
    const {defaultServerUrl, allowsCleartext} = platform.appInfo;
    // app.json, or a debug build that this one replaced, can supply an http:// address.
    const address = parseServerAddress(
      tokens?.server_url || lastSession.serverUrl || defaultServerUrl,
      allowsCleartext,
    );
    const serverUrl = 'url' in address ? address.url : '';
    dispatch(lastSessionUpdated({serverUrl}));
    if (tokens && serverUrl) {
      auth.setTokens(tokens);
      await dispatch(openSession(tokens));
    } else {
      dispatch(sessionChanged({status: lastSession.ownerKey ? 'expired' : 'signed_out'}));
    }
  };
}

/** Starts or replaces the session. Resolves when the cache has loaded. */
export function signIn(tokens: Tokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {auth}) => {
    dispatch(stopSync());
    auth.setTokens(tokens);
    await Promise.all([dispatch(storeTokens(tokens)), dispatch(openSession(tokens))]);
  };
}

/** Erases the cache and drafts. By default, unsent work waits for this user's next sign-in. */
export function signOut({shouldEraseUnsentWork = false} = {}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {auth, sendRequest}) => {
    const tokens = auth.getTokens();
    const closing = dispatch(closeSession('signed_out'));
    if (tokens) {
      const body = {refresh_token: tokens.refresh_token};
      // Signing out must work offline. A session that is not revoked expires on the server.
      sendRequest({url: '/auth/logout', method: 'POST', body}).catch(() => undefined);
    }
    await Promise.all([closing, dispatch(eraseUserData(shouldEraseUnsentWork))]);
  };
}

/** Has no effect while signed in, because the tokens belong to the current server. */
export function setServerUrl(serverUrl: string): AppThunk {
  return (dispatch, _getState, {auth}) => {
    if (!auth.getTokens()) {
      dispatch(lastSessionUpdated({serverUrl: serverUrl.trim().replace(/\/+$/, '')}));
    }
  };
}

export function acknowledgeAccessEnd(): AppThunk {
  return dispatch => dispatch(sessionChanged({status: 'no_business'}));
}

function applyRefreshedTokens(tokens: Tokens): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const status = selectSessionStatus(getState());
    const owner = getTokenOwner(tokens, selectServerUrl(getState()));
    void dispatch(storeTokens(tokens));
    if (!owner && status === 'active') {
      await dispatch(endAccess());
    } else if (owner && owner.member_id !== getState().sync.status.owner?.member_id) {
      await dispatch(openSession(tokens));
    }
  };
}

export function handleAuthEvent(event: AuthEvent): AppThunk<Promise<void>> {
  return async (dispatch, getState, {auth}) => {
    if (event.type === 'tokens_refreshed') {
      await dispatch(applyRefreshedTokens(event.tokens));
    } else if (event.type === 'session_expired') {
      await dispatch(closeSession('expired'));
    } else if (selectSessionStatus(getState()) === 'active') {
      await dispatch(endAccess(event.reason));
      // Replaces the tokens that carry the membership. After a failure, the next start repeats this.
      await auth.refreshTokens().catch(() => undefined);
    }
  };
}
