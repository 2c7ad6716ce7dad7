import type {NetworkMonitor} from '../platform';
import {networkTransport, type Transport} from '../services/transport';

/** Cuts every request and socket of `transport` while `network` is disconnected. */
export function createSwitchableTransport(
  network: NetworkMonitor,
  transport = networkTransport,
): Transport {
  function assertConnected(): void {
    if (!network.isConnected()) {
      throw new TypeError('Network request failed');
    }
  }

  return {
    async fetch(url, init) {
      assertConnected();
      const response = await transport.fetch(url, init);
      assertConnected();
      return response;
    },

    openSocket(serverUrl, accessToken, listeners) {
      let isClosed = false;
      const closeInnerSocket = network.isConnected()
        ? transport.openSocket(serverUrl, accessToken, listeners)
        : undefined;
      const closeSocket = () => {
        isClosed = true;
        unsubscribe();
        closeInnerSocket?.();
      };
      const dropSocket = () => {
        if (!isClosed) {
          closeSocket();
          listeners.onClose(false);
        }
      };
      const unsubscribe = network.subscribe(dropSocket);
      if (!closeInnerSocket) {
        void Promise.resolve().then(dropSocket);
      }
      return closeSocket;
    },
  };
}
