import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ApiError} from '../../services/apiError';
import type {SyncOwner} from '../owner';
import {changesSaved} from './queueSlice';

export type ConnectionState = 'connecting' | 'online' | 'offline';

export interface SyncStatus {
  owner: SyncOwner | null;
  /** Whether the queue and the cache have been read from storage. */
  loadState: 'loading' | 'loaded' | 'failed';
  connection: ConnectionState;
  lastSyncedAt: string | null;
  /** Why the latest push or pull failed. */
  syncError: ApiError | null;
  /** What a full sync has downloaded so far. */
  progress: {productCount: number; orderCount: number} | null;
  /** True from a failed write until writes succeed again. */
  hasStorageFailure: boolean;
  /** Stored changes that this version of the app cannot parse. They are left in storage. */
  unreadableChangeCount: number;
}

const initialState: SyncStatus = {
  owner: null,
  loadState: 'loading',
  connection: 'connecting',
  lastSyncedAt: null,
  syncError: null,
  progress: null,
  hasStorageFailure: false,
  unreadableChangeCount: 0,
};

export const statusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    statusUpdated(state, {payload}: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, payload);
    },
    storageWriteFailed(state) {
      state.hasStorageFailure = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(changesSaved, state => {
      // A small write can succeed while the cache still does not fit.
      state.hasStorageFailure &&= state.syncError?.code === 'storage_failed';
    }),
});

export const {statusUpdated, storageWriteFailed} = statusSlice.actions;
