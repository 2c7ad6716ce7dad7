import {io, type Socket} from 'socket.io-client';
import {onTestFinished, vi} from 'vitest';

interface TestSocket {
  socket: Socket;
  /** Every event received so far, as `[name, payload]`. */
  events: [string, Record<string, unknown>][];
  waitForEvent(name: string): Promise<Record<string, unknown>>;
}

/** Connects for the duration of the current test. Rejects if the server refuses the token. */
export async function connectSocket(serverUrl: string, token: string): Promise<TestSocket> {
  const socket = io(serverUrl, {
    auth: {token},
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const events: TestSocket['events'] = [];
  socket.onAny((name, payload) => events.push([name, payload]));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return {
    socket,
    events,
    waitForEvent: name =>
      vi.waitUntil(() => events.find(([eventName]) => eventName === name)?.[1], {
        timeout: 20_000,
        interval: 10,
      }),
  };
}
