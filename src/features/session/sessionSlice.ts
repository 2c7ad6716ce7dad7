import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {AccessEndReason} from '../../services/authClient';

export type SessionStatus =
  'starting' | 'signed_out' | 'expired' | 'no_business' | 'access_ended' | 'active';

interface SessionState {
  status: SessionStatus;
  /** For `access_ended`. Absent when refreshed tokens lacked the membership without a reason. */
  accessEndReason?: AccessEndReason;
}

const initialState: SessionState = {status: 'starting'};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (_state, {payload}: PayloadAction<SessionState>) => payload,
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectAccessEndReason: state => state.accessEndReason,
  },
});

interface LastSessionState {
  serverUrl: string;
  /** Whose drafts and cache are on the phone. Outlives an expired session, but not a sign-out. */
  ownerKey: string | null;
}

const initialLastSession: LastSessionState = {serverUrl: '', ownerKey: null};

export const lastSessionSlice = createSlice({
  name: 'lastSession',
  initialState: initialLastSession,
  reducers: {
    lastSessionUpdated: (state, {payload}: PayloadAction<Partial<LastSessionState>>) => {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectServerUrl: state => state.serverUrl,
  },
});

/** The root reducer resets every draft slice on this action. */
export const draftsErased = createAction('session/draftsErased');

export const {sessionChanged} = sessionSlice.actions;
export const {selectSessionStatus, selectAccessEndReason} = sessionSlice.selectors;
export const {lastSessionUpdated} = lastSessionSlice.actions;
export const {selectServerUrl} = lastSessionSlice.selectors;
