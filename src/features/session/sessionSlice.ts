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

/** The root reducer resets every draft slice on this action. */
export const draftsErased = createAction('session/draftsErased');

export const {sessionChanged} = sessionSlice.actions;
export const {selectSessionStatus, selectAccessEndReason} = sessionSlice.selectors;
