import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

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

export const {lastSessionUpdated} = lastSessionSlice.actions;
export const {selectServerUrl} = lastSessionSlice.selectors;
