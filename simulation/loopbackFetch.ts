import http from 'node:http';
import {text} from 'node:stream/consumers';

import type {HttpRequestInit, HttpResponse} from '../src/services/httpClient';

export function buildJsonResponse(status: number, body: string): HttpResponse {
  return {status, headers: {get: () => 'application/json'}, text: async () => body};
}

/** Ignores `signal`: a request that the phone has aborted still reaches the server. */
export function sendToServer(
  url: string,
  {method, headers, body}: Omit<HttpRequestInit, 'signal'>,
): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    http
      .request(url, {method, headers}, response =>
        resolve(text(response).then(json => buildJsonResponse(response.statusCode ?? 0, json))),
      )
      .on('error', reject)
      .end(body);
  });
}
