import {DomainError, ERROR_STATUSES, type ErrorCode, type ErrorDetails} from '../domain';
import type {Fetch, HttpRequestInit, HttpResponse} from '../services/httpClient';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  /** The parsed JSON, or the FormData. */
  body: unknown;
  accessToken: string | undefined;
}

/** Returns the body; a string is sent as text. A thrown TypeError is a lost connection. */
export type RouteHandler = (request: FakeRequest) => unknown;

/** A route is a method and a path with optional parameters: "GET /orders/:id". */
export interface FakeRouter {
  fetch: Fetch;
  /** Sets a route's response: a body, or a handler that may be async or throw a DomainError. */
  respond(route: string, response: RouteHandler | object | string): void;
  /** `extraBody` is sent beside `error`. */
  respondWithError(
    route: string,
    code: ErrorCode,
    details?: ErrorDetails,
    extraBody?: object,
  ): void;
  listRequests(route: string): FakeRequest[];
}

export function buildHttpError(
  code: ErrorCode,
  details?: ErrorDetails,
  extraBody?: object,
): DomainError {
  return Object.assign(new DomainError(code, `Simulated ${code}`, details), {extraBody});
}

function matchesRoute({method, path}: FakeRequest, route: string): boolean {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(`${method} ${path}`);
}

function parseRequest(url: string, {method, body, headers}: HttpRequestInit): FakeRequest {
  const [path = '', search = ''] = url.replace(/^\w+:\/\/[^/]+/, '').split('?');
  return {
    method,
    path,
    query: Object.fromEntries(new URLSearchParams(search)),
    body: typeof body === 'string' ? JSON.parse(body) : body,
    accessToken: headers.Authorization?.replace('Bearer ', ''),
  };
}

function buildResponse(status: number, body: unknown): HttpResponse {
  const isText = typeof body === 'string';
  const text = isText ? body : JSON.stringify(body ?? {});
  return {
    status,
    headers: {get: () => (isText ? 'text/plain' : 'application/json')},
    text: async () => text,
  };
}

export function createFakeRouter(): FakeRouter {
  const routes: {route: string; handler: RouteHandler}[] = [];
  const requests: FakeRequest[] = [];

  async function handleRequest(request: FakeRequest): Promise<HttpResponse> {
    requests.push(request);
    try {
      const match = routes.find(({route}) => matchesRoute(request, route));
      if (!match) {
        throw buildHttpError('not_found');
      }
      return buildResponse(200, await match.handler(request));
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      const {code, message, details, extraBody} = error as DomainError & {extraBody?: object};
      return buildResponse(ERROR_STATUSES[code], {error: {code, message, details}, ...extraBody});
    }
  }

  function setResponse(route: string, response: RouteHandler | object | string): void {
    routes.unshift({
      route,
      handler: request => (typeof response === 'function' ? response(request) : response),
    });
  }

  return {
    fetch: (url, init) =>
      new Promise((resolve, reject) => {
        init.signal.addEventListener('abort', () => reject(new Error('Aborted')));
        handleRequest(parseRequest(url, init)).then(resolve, reject);
      }),
    respond: setResponse,
    respondWithError(route, ...errorArguments) {
      setResponse(route, () => Promise.reject(buildHttpError(...errorArguments)));
    },
    listRequests: route => requests.filter(request => matchesRoute(request, route)),
  };
}
