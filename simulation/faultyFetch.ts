import {ERROR_STATUSES, type ErrorCode} from '../src/domain';
import type {Fetch, HttpRequestInit, HttpResponse} from '../src/services/httpClient';
import {buildJsonResponse, sendToServer} from './loopbackFetch';
import type {Link} from './link';

const FAULTS = [
  'drop_request',
  'drop_response',
  'reset_after_delivery',
  'duplicate',
  'delay_request',
  'delay_response',
  'overload',
  'defer',
] as const;
/** Each of these costs an attempt, so that a run of them exhausts a change. */
const WRITE_FAULTS = [
  'reset_after_delivery',
  'reset_after_delivery',
  'defer',
  'drop_request',
] as const;

type Fault = (typeof FAULTS)[number];

function pickFault(
  {random, mode}: Link,
  url: string,
  {method}: HttpRequestInit,
): Fault | undefined {
  if (mode === 'writes_failing' && method === 'POST' && !url.includes('/auth/')) {
    return random.pickItem(WRITE_FAULTS);
  }
  return mode === 'flaky' && random.getBoolean(0.3) ? random.pickItem(FAULTS) : undefined;
}

function buildErrorResponse(code: ErrorCode): HttpResponse {
  return buildJsonResponse(
    ERROR_STATUSES[code],
    JSON.stringify({error: {code, message: 'Simulated'}}),
  );
}

/** Delivers the first changes of a batch and reports the rest as deferred. */
async function sendPartOfBatch(
  {random}: Link,
  url: string,
  init: HttpRequestInit,
): Promise<HttpResponse> {
  if (!url.endsWith('/changes')) {
    return buildErrorResponse('internal_error');
  }
  const batch: {changes: {id: string}[]} = JSON.parse(String(init.body));
  const deferred = batch.changes.splice(random.getInteger(0, batch.changes.length - 1));
  const response = await sendToServer(url, {...init, body: JSON.stringify(batch)});
  if (response.status !== 200) {
    return response;
  }
  const {results} = JSON.parse(await response.text());
  results.push(...deferred.map(({id}) => ({id, status: 'deferred'})));
  return buildJsonResponse(200, JSON.stringify({results}));
}

export function createFaultyFetch(link: Link): Fetch {
  const {scheduler, random} = link;

  async function deliverRequest(
    url: string,
    init: HttpRequestInit,
    fault?: Fault,
  ): Promise<HttpResponse> {
    const token = init.headers.Authorization?.replace('Bearer ', '');
    const headers = token
      ? {...init.headers, Authorization: `Bearer ${link.presentToken(token)}`}
      : init.headers;
    if (fault === 'overload') {
      return buildErrorResponse(random.pickItem(['rate_limited', 'service_unavailable']));
    }
    if (fault === 'defer') {
      return sendPartOfBatch(link, url, {...init, headers});
    }
    const response = await sendToServer(url, {...init, headers});
    if (url.endsWith('/auth/refresh') && response.status === 200) {
      link.renewToken(JSON.parse(await response.text()).access_token);
    }
    return response;
  }

  return (url, init) =>
    new Promise((resolve, reject) => {
      const fault = pickFault(link, url, init);
      const failRequest = () => reject(new TypeError('Network request failed'));
      const returnResponse = (response: HttpResponse) => {
        if (fault !== 'drop_response') {
          const finish = fault === 'reset_after_delivery' ? failRequest : () => resolve(response);
          link.transmit(finish, fault === 'delay_response');
        }
      };
      init.signal.addEventListener('abort', failRequest);
      if (fault !== 'drop_request') {
        link.transmit(
          () => scheduler.pauseUntil(deliverRequest(url, init, fault).then(returnResponse)),
          fault === 'delay_request',
        );
      }
      if (fault === 'duplicate') {
        link.transmit(
          () => scheduler.pauseUntil(deliverRequest(url, init)),
          random.getBoolean(0.5),
        );
      }
    });
}
