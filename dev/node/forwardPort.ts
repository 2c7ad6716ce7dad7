import {once} from 'node:events';
import {connect, createServer, type Server} from 'node:net';
import {pipeline} from 'node:stream';

interface Endpoint {
  host: string;
  port: number;
}

/** Listens on `source` and relays each TCP connection to `target`. */
export async function forwardPort(source: Endpoint, target: Endpoint): Promise<Server> {
  const server = createServer(socket => {
    // On an error, pipeline closes both sockets, which the client reports itself.
    pipeline(socket, connect(target), socket, () => undefined);
  });
  await once(server.listen(source), 'listening');
  return server;
}
