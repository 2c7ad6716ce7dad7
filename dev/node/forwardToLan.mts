// The development services listen on loopback, which a physical iPhone cannot reach.
import {isIPv4} from 'node:net';
import {exitWithError} from '../../server/src/commandLine.ts';
import {DEV_PORTS, LOOPBACK_HOST, METRO_PORT} from './addresses';
import {forwardPort} from './forwardPort';

const [host = ''] = process.argv.slice(2);

try {
  if (!isIPv4(host)) {
    throw new Error(`The argument must be an IPv4 address of this computer, received "${host}"`);
  }
  for (const port of [DEV_PORTS.server, METRO_PORT]) {
    await forwardPort({host, port}, {host: LOOPBACK_HOST, port});
  }
} catch (error) {
  exitWithError(error);
}

console.log(`
  On the phone's Sign in screen, choose Change and enter http://${host}:${DEV_PORTS.server}
  Everyone on this network can reach the development server and Metro until you press Ctrl+C.
`);
