import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AccountLink} from './accountLink';

/** A link stays pending while the user signs in, signs up or signs out in order to use it. */
export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState: null as AccountLink | null,
  reducers: {
    linkOpened: (_state, {payload}: PayloadAction<AccountLink>) => payload,
    linkClosed: () => null,
  },
  selectors: {selectPendingLink: link => link},
});

export const {linkOpened, linkClosed} = pendingLinkSlice.actions;
export const {selectPendingLink} = pendingLinkSlice.selectors;
