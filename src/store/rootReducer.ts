import {combineReducers, type Reducer} from '@reduxjs/toolkit';

import {installationSlice} from '../features/account/installationSlice';
import {pendingLinkSlice} from '../features/account/pendingLinkSlice';
import {catalogueSettingsSlice} from '../features/catalogue/catalogueSettingsSlice';
import {stockReceiptSlice} from '../features/catalogue/stockReceiptSlice';
import {stopSequenceSlice} from '../features/delivery/stopSequenceSlice';
import {orderDraftsSlice} from '../features/orders/form/orderDraftsSlice';
import {pickListSlice} from '../features/packing/pickListSlice';
import {preferencesSlice} from '../features/preferences/preferencesSlice';
import {lastSessionSlice} from '../features/session/lastSessionSlice';
import {draftsErased, sessionSlice} from '../features/session/sessionSlice';
import {printerSettingsSlice} from '../printing/printerSettingsSlice';
import {baseApi} from '../services/baseApi';
import {syncReducer} from '../sync/state/syncReducer';

/** Persisted, and kept when the user signs out. */
const settingsReducers = {
  preferences: preferencesSlice.reducer,
  catalogueSettings: catalogueSettingsSlice.reducer,
  printerSettings: printerSettingsSlice.reducer,
  installation: installationSlice.reducer,
  lastSession: lastSessionSlice.reducer,
};

/** Persisted, and erased when the user signs out or another one signs in. */
const draftReducers = {
  orderDrafts: orderDraftsSlice.reducer,
  pickList: pickListSlice.reducer,
  stockReceipt: stockReceiptSlice.reducer,
  stopSequence: stopSequenceSlice.reducer,
};

/** Never stored. */
const memoryReducers = {
  session: sessionSlice.reducer,
  pendingLink: pendingLinkSlice.reducer,
  sync: syncReducer,
  [baseApi.reducerPath]: baseApi.reducer,
};

export const PERSISTED_KEYS = Object.keys({...settingsReducers, ...draftReducers});

const combinedReducer = combineReducers({...settingsReducers, ...draftReducers, ...memoryReducers});

export type RootState = ReturnType<typeof combinedReducer>;

const ERASED_DRAFTS = Object.fromEntries(Object.keys(draftReducers).map(key => [key, undefined]));

export const rootReducer: Reducer<RootState> = (state, action) =>
  combinedReducer(draftsErased.match(action) ? {...state, ...ERASED_DRAFTS} : state, action);
