import type http from 'node:http';
import {createAdapter} from '@socket.io/postgres-adapter';
import {Server} from 'socket.io';
import type {ServerContext} from '../context.ts';
import {isForwardedCleartext} from '../http/isForwardedCleartext.ts';
import {readAudit} from '../records/readRecords.ts';
import {createAdapterPool} from './adapterPool.ts';
import {createBatcher} from './batcher.ts';
import {buildBroadcasts} from './buildBroadcasts.ts';
import type {ChangedRecords} from './ChangedRecords.ts';
import {handleConnections} from './connections.ts';
import {
  getBusinessRoom,
  getDriversRoom,
  getMemberRoom,
  getSessionRoom,
  type Broadcast,
  type SocketServer,
} from './events.ts';

/** NOTIFY refuses 8,000 bytes, which the adapter's default threshold still lets through. */
const NOTIFY_THRESHOLD_BYTES = 7_000;
const RELAY_INTERVAL_MS = 20;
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
    allowRequest: (request, callback) =>
      callback(null, !isForwardedCleartext(context.config, request)),
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    adapter: createAdapter(adapterPool, {
      payloadThreshold: NOTIFY_THRESHOLD_BYTES,
      errorHandler: logError,
    }),
  });
  handleConnections(io, context);
  io.on('broadcasts', json => emitLocally(JSON.parse(json) as Broadcast[]));

  function emitLocally(broadcasts: Broadcast[]): void {
    for (const [rooms, name, payload] of broadcasts) {
      io.local.to(rooms).emit(name, payload);
    }
  }

  // Each message to the other processes costs a NOTIFY, which every process has to handle.
  const relay = createBatcher<Broadcast>(RELAY_INTERVAL_MS, broadcasts =>
    io.serverSideEmit('broadcasts', JSON.stringify(broadcasts)),
  );

  function emitEverywhere(broadcasts: Broadcast[]): void {
    emitLocally(broadcasts);
    relay.addItems(broadcasts);
  }

  function disconnectRooms(...rooms: string[]): void {
    relay.flushBatch();
    io.in(rooms).disconnectSockets(true);
  }

  async function publishAudit(businessId: string, auditId: string): Promise<void> {
    const audit = await readAudit(context.database, businessId, auditId);
    emitEverywhere([[[getBusinessRoom(businessId)], 'audit:updated', audit]]);
  }

  return {
    publishRecords(records) {
      emitEverywhere(buildBroadcasts(records));
      for (const auditId of records.auditIds) {
        publishAudit(records.businessId, auditId).catch(logError);
      }
    },
    disconnectMember: memberId => disconnectRooms(getMemberRoom(memberId)),
    disconnectSession: sessionId => disconnectRooms(getSessionRoom(sessionId)),
    disconnectBusiness: businessId =>
      disconnectRooms(getBusinessRoom(businessId), getDriversRoom(businessId)),
    attachTo: httpServer => void io.attach(httpServer),
    async stop() {
      await io.close();
      relay.flushBatch();
      // The pool serves queries in order, so this one ends after every queued NOTIFY.
      await adapterPool.query('select').catch(logError);
      await adapterPool.end();
    },
  };
}
