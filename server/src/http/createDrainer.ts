import type http from 'node:http';
import type {Duplex} from 'node:stream';

/** A phone repeats a request that was cut off. */
const DRAIN_TIMEOUT_MS = 10_000;

function trackSocket(sockets: Set<Duplex>, socket: Duplex): void {
  sockets.add(socket);
  socket.once('close', () => sockets.delete(socket));
}

/**
 * Returns a function that makes every connection end, each after its current response. Closing the
 * server ends only idle connections, and would wait for a phone that has lost its signal.
 */
export function createDrainer(httpServer: http.Server): () => void {
  const connections = new Set<Duplex>();
  const webSockets = new Set<Duplex>();
  httpServer.on('connection', socket => trackSocket(connections, socket));
  httpServer.on('upgrade', (_request, socket) => trackSocket(webSockets, socket));

  return () => {
    httpServer.keepAliveTimeout = 1;
    httpServer.prependListener('request', (_request, response) => {
      response.setHeader('Connection', 'close');
    });
    webSockets.forEach(socket => socket.destroy());
    setTimeout(() => connections.forEach(socket => socket.destroy()), DRAIN_TIMEOUT_MS).unref();
  };
}
