import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../network';
import {createObservable} from '../subscription';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability probe polls a Google address. `configure` discards existing
  // listeners, so it must run first.
  NetInfo.configure({reachabilityShouldRun: () => false});

  const {getValue, setValue, subscribe} = createObservable(true);
  NetInfo.addEventListener(state => setValue(state.isConnected ?? true));
  return {isConnected: getValue, subscribe};
}
