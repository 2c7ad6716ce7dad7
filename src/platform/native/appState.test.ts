import {AppState} from 'react-native';
import {createAppStateMonitor} from './appState';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('maps the state %s to isForeground %p', (state, expected) => {
  const appState = createAppStateMonitor();
  const onChange = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  onChange?.(state);

  expect(appState.isForeground()).toBe(expected);
});
