import {createObservable, type NetworkMonitor} from '../../src/platform';

export interface FakeNetwork extends NetworkMonitor {
  /** Changes the reported state only. Requests and sockets are not intercepted. */
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const {getValue, setValue, subscribe} = createObservable(true);
  return {isConnected: getValue, setConnected: setValue, subscribe};
}
