import type {IncomingMessage} from 'node:http';
import type {ServerConfig} from '../config.ts';

/** Whether the server is behind a proxy that did not receive this request over TLS. */
export function isForwardedCleartext(
  {TRUST_PROXY}: ServerConfig,
  request: IncomingMessage,
): boolean {
  // The first entry is the client's protocol. Some proxies write `wss` for a socket upgrade.
  return (
    TRUST_PROXY !== undefined &&
    !/^(https|wss)\b/.test(String(request.headers['x-forwarded-proto']))
  );
}
