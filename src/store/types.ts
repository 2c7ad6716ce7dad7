import type {Store, ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';

import type {DevicePlatform} from '../platform';
import type {SerialQueue} from '../platform/serialQueue';
import type {AuthClient} from '../services/authClient';
import type {Clock} from '../services/clock';
import type {SendRequest} from '../services/httpClient';
import type {Transport} from '../services/transport';
import type {SyncSession} from '../sync/lifecycle';
import type {RootState} from './rootReducer';

export type {RootState};

/** The third argument of every thunk. */
export interface StoreServices {
  platform: DevicePlatform;
  clock: Clock;
  transport: Transport;
  auth: AuthClient;
  sendRequest: SendRequest;
  /** Null unless the session is active. */
  sync: SyncSession | null;
  /** Keeps a sign-in from loading a cache that a sign-out is still erasing. */
  lockSyncStorage: SerialQueue;
}

export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};
