import type {Unsubscribe} from './subscription';

export interface AppStateMonitor {
  isForeground(): boolean;
  /** Calls `listener` on each change, not with the initial state. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
