import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Storage} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import {handleAuthEvent, restoreSession} from '../features/session/sessionActions';
import type {DevicePlatform, KeyValueStorage} from '../platform';
import {createSerialQueue} from '../platform/serialQueue';
import {createAuthClient} from '../services/authClient';
import {baseApi} from '../services/baseApi';
import {systemClock, type Clock} from '../services/clock';
import {createHttpClient} from '../services/httpClient';
import {networkTransport, type Transport} from '../services/transport';
import {storageWriteFailed} from '../sync/state/statusSlice';
import {PERSISTED_KEYS, rootReducer} from './rootReducer';
import type {AppStore, RootState, StoreServices} from './types';

interface AppStoreOptions {
  transport?: Transport;
  clock?: Clock;
}

function createPersistStorage(storage: KeyValueStorage, onWriteFailure: () => void): Storage {
  return {
    getItem: async key => (await storage.getMany([key]))[key],
    setItem: (key, value) => storage.setMany({[key]: value}).catch(onWriteFailure),
    removeItem: key => storage.removeMany([key]),
  };
}

/** Creates the store and restores the session. Its status is `starting` until both have loaded. */
export function createAppStore(
  platform: DevicePlatform,
  {transport = networkTransport, clock = systemClock}: AppStoreOptions = {},
): AppStore {
  const getServerUrl = (): string => store.getState().lastSession.serverUrl;
  const auth = createAuthClient(createHttpClient(transport.fetch, clock, getServerUrl));
  const {sendRequest} = auth;
  const services: StoreServices = {
    platform,
    clock,
    transport,
    auth,
    sendRequest,
    sync: null,
    lockSyncStorage: createSerialQueue(),
  };

  const persistConfig = {
    key: 'root',
    version: 1,
    storage: createPersistStorage(platform.storage, (): void => {
      store.dispatch(storageWriteFailed());
    }),
    whitelist: PERSISTED_KEYS,
    stateReconciler: autoMergeLevel2,
    // After its default timeout, redux-persist overwrites the value that it is still reading.
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both development checks walk the whole record cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware({extra: services}).middleware)
        .concat(baseApi.middleware),
  });

  auth.subscribe(event => store.dispatch(handleAuthEvent(event)));
  const persistor = persistStore(store, null, () => store.dispatch(restoreSession()));
  // Android suspends timers in the background, including the one that writes drafts.
  platform.appState.subscribe(() => persistor.flush());
  return store;
}
