import type {ReactElement, ReactNode} from 'react';
import {Provider} from 'react-redux';
import {selectThemeMode} from './features/preferences';
import type {NavigationProviderProps} from './navigation/NavigationProvider';
import {PlatformProvider, type DevicePlatform} from './platform';
import {PrintJobRestorer, PrintQueueProvider} from './printing';
import {AccountLinkListener} from './screens/auth/AccountLinkListener';
import {AssignmentAlert} from './screens/driver/AssignmentAlert';
import {ErrorBoundary, SyncGate, SyncNotices} from './screens/sync';
import {useAppSelector, type AppStore} from './store';
import {ThemeProvider} from './theme';
import {UiProviders} from './UiProviders';

interface AppProvidersProps extends NavigationProviderProps {
  platform: DevicePlatform;
  store: AppStore;
}

export function AppProviders({
  platform,
  store,
  children,
  ...navigationProps
}: AppProvidersProps): ReactElement {
  return (
    <PlatformProvider platform={platform}>
      <Provider store={store}>
        <PrintQueueProvider>
          <PreferredThemeProvider>
            <UiProviders {...navigationProps}>
              <ErrorBoundary>
                <SyncGate>{children}</SyncGate>
                <SyncNotices />
                <AssignmentAlert />
                <AccountLinkListener />
              </ErrorBoundary>
              <PrintJobRestorer />
            </UiProviders>
          </PreferredThemeProvider>
        </PrintQueueProvider>
      </Provider>
    </PlatformProvider>
  );
}

function PreferredThemeProvider({children}: {children: ReactNode}): ReactElement {
  return <ThemeProvider preference={useAppSelector(selectThemeMode)}>{children}</ThemeProvider>;
}
