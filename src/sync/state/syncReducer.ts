import {combineReducers, type Reducer} from '@reduxjs/toolkit';

import {queueSlice} from './queueSlice';
import {recordsSlice} from './recordsSlice';
import {statusSlice} from './statusSlice';
import {syncStopped} from './syncActions';

const combinedReducer = combineReducers({
  records: recordsSlice.reducer,
  queue: queueSlice.reducer,
  status: statusSlice.reducer,
});

type SyncState = ReturnType<typeof combinedReducer>;

/** The part of the root state that sync selectors read. */
export interface StateWithSync {
  sync: SyncState;
}

export const syncReducer: Reducer<SyncState> = (state, action) =>
  combinedReducer(syncStopped.match(action) ? undefined : state, action);
