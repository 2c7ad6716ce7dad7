import type {Unsubscribe} from './subscription';

/** The state of the network interface. It does not imply that the server is reachable. */
export interface NetworkMonitor {
  isConnected(): boolean;
  /** Calls `listener` on each change, not with the initial state. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
