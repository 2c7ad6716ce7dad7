import type {CloseSocket} from '../../services/transport';
import type {StoreServices} from '../../store';
import {selectConnection} from '../selectors/statusSelectors';
import {statusUpdated} from '../state/statusSlice';
import {createRetryTimer} from './retryTimer';
import type {SyncContext} from './syncContext';

const MAX_RECONNECT_DELAY_MS = 10_000;

export interface Connection {
  /** Closes the socket, which may be half-open, and opens a new one immediately. */
  reconnect(): void;
  isConnected(): boolean;
  close(): void;
}

interface ConnectionListeners {
  /** `wasOffline` is false when a working socket was only replaced. */
  onConnect(wasOffline: boolean): void;
  onEvent(name: string, payload: unknown): void;
}

export function createConnection(
  {owner, clock, dispatch, getState}: SyncContext,
  {auth, transport}: StoreServices,
  {onConnect, onEvent}: ConnectionListeners,
): Connection {
  const retryTimer = createRetryTimer(clock, MAX_RECONNECT_DELAY_MS, reconnectSocket);
  let closeSocket: CloseSocket | undefined;
  let isConnected = false;
  let isClosed = false;
  let wasRefused = false;

  function handleConnect(): void {
    const wasOffline = selectConnection(getState()) === 'offline';
    isConnected = true;
    wasRefused = false;
    retryTimer.reset();
    dispatch(statusUpdated({connection: 'online'}));
    onConnect(wasOffline);
  }

  async function handleClose(isRefused: boolean): Promise<void> {
    // A first refusal means an expired token, as on most app starts. That is not being offline.
    const isTokenRenewal = isRefused && !wasRefused;
    wasRefused = isRefused;
    isConnected = false;
    closeSocket = undefined;
    if (!isTokenRenewal) {
      dispatch(statusUpdated({connection: 'offline'}));
    }
    if (isRefused) {
      // After a failed refresh the next socket is refused too, which repeats the refresh.
      await auth.refreshTokens().catch(() => undefined);
    }
    if (isClosed || closeSocket) {
      return;
    }
    if (isTokenRenewal) {
      reconnectSocket();
    } else {
      retryTimer.schedule();
    }
  }

  function disconnectSocket(): void {
    retryTimer.cancel();
    closeSocket?.();
    closeSocket = undefined;
    isConnected = false;
  }

  function reconnectSocket(): void {
    disconnectSocket();
    const tokens = auth.getTokens();
    if (tokens && !isClosed) {
      const listeners = {onConnect: handleConnect, onClose: handleClose, onEvent};
      closeSocket = transport.openSocket(owner.server_url, tokens.access_token, listeners);
    }
  }

  return {
    reconnect: reconnectSocket,
    isConnected: () => isConnected,
    close() {
      isClosed = true;
      disconnectSocket();
    },
  };
}
