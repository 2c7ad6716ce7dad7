import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Server} from 'node:net';
import {LOOPBACK_HOST} from './addresses';
import {forwardPort} from './forwardPort';

const FREE_ENDPOINT = {host: LOOPBACK_HOST, port: 0};

let echoServer: Server;
let forwarder: Server;

function getEndpoint(server: Server) {
  return {host: LOOPBACK_HOST, port: (server.address() as AddressInfo).port};
}

beforeEach(async () => {
  echoServer = createServer(socket => socket.pipe(socket)).listen(FREE_ENDPOINT);
  await once(echoServer, 'listening');
  forwarder = await forwardPort(FREE_ENDPOINT, getEndpoint(echoServer));
});

afterEach(() => {
  forwarder.close();
  echoServer.close();
});

it('relays data in both directions', async () => {
  const client = connect(getEndpoint(forwarder));

  client.write('ping');
  const [reply] = await once(client, 'data');
  client.end();

  expect(String(reply)).toBe('ping');
});

it('closes the connection when the target is not listening', async () => {
  await once(echoServer.close(), 'close');

  const client = connect(getEndpoint(forwarder)).resume();
  await once(client, 'close');

  expect(client.bytesRead).toBe(0);
});
