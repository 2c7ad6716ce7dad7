import {createObservable, type AppStateMonitor} from '../../src/platform';

export interface FakeAppState extends AppStateMonitor {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const {getValue, setValue, subscribe} = createObservable(true);
  return {isForeground: getValue, setForeground: setValue, subscribe};
}
