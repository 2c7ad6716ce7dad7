import {
  createNavigationContainerRef,
  type InitialState,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import {act, render} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {configureReanimatedLogger, ReanimatedLogLevel} from 'react-native-reanimated';
import {AppProviders} from '../AppProviders';
import {RootNavigator} from '../navigation/RootNavigator';
import type {RootStackParamList, TabParamList} from '../navigation/routes';
import {MEMBER_SCREENS} from '../navigation/screenRegistry';
import {TABS} from '../navigation/tabRegistry';
import {waitForNavigators} from './interactions';
import {createTestStore, type TestStore, type TestStoreOptions} from './testStore';

// The bottom sheet and the drawer pass dependency lists to Reanimated's hooks. Reanimated captures a
// stack trace on every such call in order to warn about it, which is slow under Jest.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

type ParamList = RootStackParamList & TabParamList;

export interface RenderOptions extends TestStoreOptions {
  /** An existing store, such as the result of `restart()`. It replaces the other options. */
  testStore?: TestStore;
}

export interface RenderedApp extends TestStore {
  navigation: NavigationContainerRefWithCurrent<RootStackParamList>;
}

function buildInitialState(name: string, params: object | undefined): InitialState {
  const route = {name, params};
  if (TABS.some(tab => tab.name === name)) {
    return {routes: [{name: 'Main', state: {routes: [{name: 'Tabs', state: {routes: [route]}}]}}]};
  }
  const isMemberScreen = MEMBER_SCREENS.some(entry => entry.name === name);
  return {routes: isMemberScreen ? [{name: 'Main'}, route] : [route]};
}

/** Renders `element` inside the app's providers, on a store that has finished its first sync. */
export async function renderWithProviders(
  element: ReactElement,
  options: RenderOptions = {},
  initialState?: InitialState,
): Promise<RenderedApp> {
  const testStore =
    options.testStore ??
    (await createTestStore({
      ...options,
      setUpServer(server) {
        server.respond('GET /orders', {orders: [], next_cursor: null});
        options.setUpServer?.(server);
      },
    }));
  const navigation = createNavigationContainerRef<RootStackParamList>();
  render(
    <AppProviders
      platform={testStore.platform}
      store={testStore.store}
      navigationRef={navigation}
      initialState={initialState}>
      {element}
    </AppProviders>,
  );
  await act(waitForNavigators);
  return {...testStore, navigation};
}

/** Renders the whole app, opened at the named screen or tab. */
export function renderScreen<Name extends keyof ParamList>(
  name: Name,
  {params, ...options}: RenderOptions & {params?: ParamList[Name]} = {},
): Promise<RenderedApp> {
  return renderWithProviders(<RootNavigator />, options, buildInitialState(name, params));
}
