import {AppState} from 'react-native';
import type {AppStateMonitor} from '../appState';
import {createObservable} from '../subscription';

export function createAppStateMonitor(): AppStateMonitor {
  // iOS reports `inactive` under a system prompt, while the app is still visible and running.
  const {getValue, setValue, subscribe} = createObservable(AppState.currentState !== 'background');
  AppState.addEventListener('change', state => setValue(state !== 'background'));
  return {isForeground: getValue, subscribe};
}
