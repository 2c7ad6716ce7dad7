import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ApiError} from '../../services/apiError';
import type {PendingChange} from '../changes/pendingChange';
import {RecordTable} from '../tables/recordTable';
import {recordsReceived} from './recordsSlice';

/** A photo in storage that the server does not have yet. Its image data stays out of the store. */
export interface PendingPhoto {
  id: string;
  attempts: number;
  /** Set when the upload was refused or ran out of attempts. */
  error?: ApiError;
}

const initialState = {
  changes: new RecordTable<PendingChange>(),
  photos: new RecordTable<PendingPhoto>(),
  nextSequence: 1,
};

/** Mirrors storage: each action is dispatched after its write has succeeded. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    changesSaved(state, {payload}: PayloadAction<PendingChange[]>) {
      state.changes = state.changes.update(payload);
      state.nextSequence = payload.reduce(
        (next, {sequence}) => Math.max(next, sequence + 1),
        state.nextSequence,
      );
    },
    changesRemoved(state, {payload}: PayloadAction<string[]>) {
      state.changes = state.changes.update([], payload);
    },
    photosSaved(state, {payload}: PayloadAction<PendingPhoto[]>) {
      state.photos = state.photos.update(payload);
    },
    photoRemoved(state, {payload}: PayloadAction<string>) {
      state.photos = state.photos.update([], [payload]);
    },
  },
  extraReducers: builder =>
    builder.addCase(recordsReceived, (state, {payload}) => {
      state.changes = state.changes.update([], payload.confirmedChangeIds);
    }),
});

export const {changesSaved, changesRemoved, photosSaved, photoRemoved} = queueSlice.actions;
