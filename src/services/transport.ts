import {io} from 'socket.io-client';

import type {Fetch} from './httpClient';

export interface SocketListeners {
  onConnect(): void;
  /** Called once. `isRefused` means that the server rejected the token or ended the connection. */
  onClose(isRefused: boolean): void;
  onEvent(name: string, payload: unknown): void;
}

export type CloseSocket = () => void;

/** Everything that the app sends to its server. Tests and the preview supply their own. */
export interface Transport {
  fetch: Fetch;
  /** Makes one connection attempt. No listener is called after the returned function. */
  openSocket(serverUrl: string, accessToken: string, listeners: SocketListeners): CloseSocket;
}

export const networkTransport: Transport = {
  fetch: (url, init) => fetch(url, init),

  openSocket(serverUrl, accessToken, {onConnect, onClose, onEvent}) {
    const socket = io(serverUrl, {
      auth: {token: accessToken},
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
      forceNew: true,
      // Socket.IO never reconnects after a refusal, so the sync engine owns every retry.
      reconnection: false,
    });
    const closeSocket = () => {
      socket.off().offAny().disconnect();
    };
    const reportClose = () => {
      const isRefused = !socket.active;
      closeSocket();
      onClose(isRefused);
    };
    socket.on('connect', onConnect);
    socket.on('connect_error', reportClose);
    socket.on('disconnect', reportClose);
    socket.onAny(onEvent);
    return closeSocket;
  },
};
