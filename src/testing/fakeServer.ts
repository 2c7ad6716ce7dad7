import {jwtDecode} from 'jwt-decode';

import type {Business, Member} from '../domain';
import type {Tokens} from '../services/authClient';
import type {SocketListeners, Transport} from '../services/transport';
import {TABLE_NAMES, type RecordLists} from '../sync/state/recordsSlice';
import {routeChanges, type AnswerChange} from './fakeChanges';
import {createFakeRecords, type FakeRecords} from './fakeRecords';
import {buildHttpError, createFakeRouter, type FakeRequest, type FakeRouter} from './fakeRouter';
import {buildTokens} from './fakeTokens';

/** Issues tokens, serves /sync and emits events. It knows no business rule. */
export interface FakeServer extends Transport, FakeRouter, FakeRecords {
  /** Until this is called every change gets 503, so it stays pending and costs no attempt. */
  answerChanges(answerChange: AnswerChange): void;
  emitEvent(name: string, payload?: unknown): void;
  /** Saves the records and emits their events, as after a change from another phone. */
  publishRecords(records: RecordLists): void;
  /** `isRefused` is how the server ends a socket at token expiry or a role change. */
  closeSockets(isRefused: boolean): void;
  /** Answers 401 to the access tokens used so far. */
  expireAccessTokens(): void;
}

export function createFakeServer(business: Business): FakeServer {
  const router = createFakeRouter();
  const records = createFakeRecords(business);
  const sockets = new Set<SocketListeners>();
  const usedTokens = new Set<string>();
  let expiredTokens = new Set<string>();
  let answerChange: AnswerChange = () => {
    throw buildHttpError('service_unavailable');
  };

  function findActiveMember(token: string): Member | undefined {
    const member = records.getMember(jwtDecode<{member_id: string}>(token).member_id);
    return member?.status === 'active' ? member : undefined;
  }

  function emitEvent(name: string, payload?: unknown): void {
    sockets.forEach(socket => socket.onEvent(name, payload && JSON.parse(JSON.stringify(payload))));
  }

  routeChanges(router, records, payload => answerChange(payload));
  router.respond('POST /auth/logout', {});
  router.respond('POST /auth/refresh', ({body}: FakeRequest) =>
    buildTokens(findActiveMember((body as Tokens).refresh_token)),
  );
  router.respond('GET /sync', ({accessToken, query}: FakeRequest) => {
    if (!accessToken || expiredTokens.has(accessToken)) {
      throw buildHttpError('unauthenticated');
    }
    usedTokens.add(accessToken);
    const member = findActiveMember(accessToken);
    if (!member) {
      throw buildHttpError('membership_ended');
    }
    return records.readPage(member, query.since);
  });
  router.respondWithError('PUT /photos/:id', 'service_unavailable');

  return {
    ...router,
    ...records,
    openSocket(_serverUrl, accessToken, listeners) {
      sockets.add(listeners);
      void Promise.resolve().then(() => {
        if (expiredTokens.has(accessToken) && sockets.delete(listeners)) {
          listeners.onClose(true);
        } else if (sockets.has(listeners)) {
          listeners.onConnect();
        }
      });
      return () => sockets.delete(listeners);
    },
    answerChanges(answer) {
      answerChange = answer;
    },
    emitEvent,
    publishRecords(newRecords) {
      const saved = records.saveRecords(newRecords);
      if (saved.business) {
        emitEvent('business:updated', saved.business);
      }
      TABLE_NAMES.forEach(name =>
        saved[name]?.forEach(record => emitEvent(`${name.slice(0, -1)}:updated`, record)),
      );
    },
    closeSockets(isRefused) {
      const closedSockets = [...sockets];
      sockets.clear();
      closedSockets.forEach(socket => socket.onClose(isRefused));
    },
    expireAccessTokens() {
      expiredTokens = new Set(usedTokens);
    },
  };
}
