import type http from 'node:http';
import {createAdapter} from '@socket.io/postgres-adapter';
import {Server} from 'socket.io';
import type {ServerContext} from '../context.ts';
import {createAdapterPool} from './adapterPool.ts';
import type {ChangedRecords} from './ChangedRecords.ts';
import {handleConnections} from './connections.ts';
import {emitRecords} from './emitRecords.ts';
import {
  getBusinessRoom,
  getDriversRoom,
  getMemberRoom,
  getSessionRoom,
  type SocketServer,
} from './events.ts';

/** NOTIFY refuses 8,000 bytes, which the adapter's default threshold still lets through. */
const NOTIFY_THRESHOLD_BYTES = 7_000;
/** Clients send only their handshake. */
const MAX_CLIENT_MESSAGE_BYTES = 10_000;

/** Reaches the sockets of every server process. Events can be lost; phones also pull. */
export interface Realtime {
  /** Call after commit. */
  publishRecords(records: ChangedRecords): void;
  disconnectMember(memberId: string): void;
  disconnectSession(sessionId: string): void;
  disconnectBusiness(businessId: string): void;
  /** Call after the HTTP server has its request listener. */
  attachTo(httpServer: http.Server): void;
  /** Closes the sockets and the HTTP server, and resolves when its requests have finished. */
  stop(): Promise<void>;
}

export function createRealtime(
  context: Pick<ServerContext, 'config' | 'keys' | 'logger' | 'pool' | 'database'>,
): Realtime {
  const logError = (error: unknown): void =>
    context.logger.warn({err: error}, 'Cannot publish a socket event');
  const adapterPool = createAdapterPool(context.config.DATABASE_URL);
  const io: SocketServer = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    adapter: createAdapter(adapterPool, {
      payloadThreshold: NOTIFY_THRESHOLD_BYTES,
      errorHandler: logError,
    }),
  });
  handleConnections(io, context);

  return {
    publishRecords: records => void emitRecords(io, context.database, records).catch(logError),
    disconnectMember: memberId => io.in(getMemberRoom(memberId)).disconnectSockets(true),
    disconnectSession: sessionId => io.in(getSessionRoom(sessionId)).disconnectSockets(true),
    disconnectBusiness: businessId =>
      io.in([getBusinessRoom(businessId), getDriversRoom(businessId)]).disconnectSockets(true),
    attachTo: httpServer => void io.attach(httpServer),
    async stop() {
      await io.close();
      await adapterPool.end();
    },
  };
}
