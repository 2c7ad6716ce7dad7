import {networkTransport, type Transport} from '../src/services/transport';
import type {Link} from './link';

/** Opens real Socket.IO connections, and drops, duplicates, delays and reorders their events. */
export function createFaultySocketOpener(link: Link): Transport['openSocket'] {
  const {scheduler, random} = link;

  return (serverUrl, accessToken, listeners) => {
    let isOpen = true;
    let finishHandshake = () => {};
    scheduler.pauseUntil(new Promise<void>(resolve => (finishHandshake = resolve)));

    const closeSocket = networkTransport.openSocket(serverUrl, link.presentToken(accessToken), {
      onConnect() {
        finishHandshake();
        listeners.onConnect();
      },
      onClose(isRefused) {
        isOpen = false;
        finishHandshake();
        listeners.onClose(isRefused);
      },
      onEvent(name, payload) {
        const isFaulty = link.mode !== 'reliable';
        const copyCount = isFaulty ? random.pickItem([0, 1, 1, 1, 2]) : 1;
        for (let index = 0; index < copyCount; index += 1) {
          link.transmit(
            () => isOpen && listeners.onEvent(name, payload),
            isFaulty && random.getBoolean(0.2),
          );
        }
      },
    });

    return () => {
      isOpen = false;
      finishHandshake();
      closeSocket();
    };
  };
}
