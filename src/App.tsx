import {useState, type ReactElement} from 'react';
import {AppProviders} from './AppProviders';
import {RootNavigator} from './navigation/RootNavigator';
import type {DevicePlatform} from './platform';
import type {Transport} from './services/transport';
import {createAppStore} from './store/createAppStore';

interface AppProps {
  platform: DevicePlatform;
  /** Defaults to the device's network. */
  transport?: Transport;
}

export function App({platform, transport}: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(platform, {transport}));
  return (
    <AppProviders platform={platform} store={store}>
      <RootNavigator />
    </AppProviders>
  );
}
