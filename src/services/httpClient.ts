import {isApiError, RequestError} from './apiError';
import type {Clock} from './clock';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  /** The path, starting with a slash. */
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
  /** Sent as JSON, unless it is FormData. */
  body?: unknown;
  timeoutMs?: number;
}

export interface HttpRequestInit {
  method: string;
  headers: Record<string, string>;
  body?: string | FormData;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  headers: {get(name: string): string | null};
  text(): Promise<string>;
}

export type Fetch = (url: string, init: HttpRequestInit) => Promise<HttpResponse>;

/** Resolves to the response body, or rejects with a RequestError. */
export type SendRequest = <Body>(request: ApiRequest) => Promise<Body>;

function listDefinedEntries(values: Record<string, unknown> = {}): [string, string][] {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => [name, String(value)]);
}

function buildPath({url, params}: ApiRequest): string {
  const query = listDefinedEntries(params)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return query ? `${url}?${query}` : url;
}

function buildInit(request: ApiRequest, signal: AbortSignal): HttpRequestInit {
  const {method = 'GET', body} = request;
  const headers = Object.fromEntries(listDefinedEntries(request.headers));
  if (body === undefined || body instanceof FormData) {
    return {method, headers, body, signal};
  }
  const jsonHeaders = {...headers, 'Content-Type': 'application/json'};
  return {method, headers: jsonHeaders, body: JSON.stringify(body), signal};
}

function parseResponse({status, headers}: HttpResponse, text: string): unknown {
  const contentType = headers.get('Content-Type') ?? '';
  const body = contentType.includes('json') && text ? JSON.parse(text) : text;
  // HTML comes from a proxy or from another site at a mistyped address, never from the API.
  if (status < 300 && !contentType.includes('html')) {
    return body;
  }
  const error = isApiError(body?.error)
    ? body.error
    : {code: 'unexpected_response', message: `Received status ${status} with "${contentType}"`};
  throw new RequestError({...error, status}, body);
}

export function createHttpClient(
  fetch: Fetch,
  clock: Clock,
  getServerUrl: () => string,
): SendRequest {
  return async <Body>(request: ApiRequest) => {
    const controller = new AbortController();
    const timeoutMs = request.timeoutMs ?? REQUEST_TIMEOUT_MS;
    const cancelTimeout = clock.startTimer(() => controller.abort(), timeoutMs);
    try {
      const url = getServerUrl() + buildPath(request);
      const response = await fetch(url, buildInit(request, controller.signal));
      return parseResponse(response, await response.text()) as Body;
    } catch (error) {
      if (error instanceof RequestError) {
        throw error;
      }
      // React Native's AbortSignal has no `reason`, so fetchBaseQuery cannot detect its timeout.
      throw new RequestError(
        controller.signal.aborted
          ? {code: 'timeout', message: `${request.url} did not respond in ${timeoutMs} ms`}
          : {code: 'network_error', message: `${request.url} failed: ${String(error)}`},
      );
    } finally {
      cancelTimeout();
    }
  };
}
