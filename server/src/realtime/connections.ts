import {authenticateMember, type MemberAuth} from '../auth/authenticate.ts';
import type {ServerContext} from '../context.ts';
import {hasPermission} from '../domain/index.ts';
import {convertToDomainError} from '../http/errorHandler.ts';
import {
  getBusinessRoom,
  getDriversRoom,
  getMemberRoom,
  getSessionRoom,
  type SocketServer,
} from './events.ts';

function listRooms({business_id, member_id, session_id, role}: MemberAuth): string[] {
  const sharedRoom = hasPermission(role, 'orders.read_all')
    ? getBusinessRoom(business_id)
    : getDriversRoom(business_id);
  return [sharedRoom, getMemberRoom(member_id), getSessionRoom(session_id)];
}

/** Authenticates each socket, chooses its rooms and disconnects it when its token expires. */
export function handleConnections(
  io: SocketServer,
  context: Pick<ServerContext, 'keys' | 'pool'>,
): void {
  io.use((socket, next) => {
    authenticateMember(context, socket.handshake.auth.token).then(
      auth => {
        socket.data = auth;
        next();
      },
      (error: unknown) => {
        const {code} = convertToDomainError(error);
        next(Object.assign(new Error(code), {data: {code}}));
      },
    );
  });

  io.on('connection', async socket => {
    const expiryTimer = setTimeout(
      () => socket.disconnect(true),
      socket.data.expires_at_ms - Date.now(),
    );
    socket.on('disconnect', () => clearTimeout(expiryTimer));
    await socket.join(listRooms(socket.data));

    // A removal or role change between authentication and joining found no socket to disconnect.
    const currentAuth = await authenticateMember(context, socket.handshake.auth.token).catch(
      () => undefined,
    );
    if (currentAuth?.role !== socket.data.role) {
      socket.disconnect(true);
    }
  });
}
