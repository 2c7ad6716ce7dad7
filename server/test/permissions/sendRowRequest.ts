import type {Response} from 'supertest';
import type {Route} from '../../src/http/defineRoute.ts';
import {routes} from '../../src/routes.ts';
import {buildChange, type ApiClient} from '../support/index.ts';
import type {Outcome, RouteRequest, RowRequest} from './permissionRow.ts';

export interface OperationRequest extends RouteRequest {
  operationId: string;
}

export function getRoute(operationId: string): Route {
  return routes.find(route => route.operationId === operationId)!;
}

/** A change is sent as a batch of one. */
export function buildOperationRequest(subject: string, request: RowRequest): OperationRequest {
  if ('payload' in request) {
    return {
      operationId: 'pushChanges',
      body: {sent_at: new Date().toISOString(), changes: [buildChange(request.payload)]},
    };
  }
  return {operationId: subject, ...request};
}

/** Unlike encodeURIComponent, writes a lone surrogate as its invalid UTF-8 bytes. */
function encodeUrlPart(value: unknown): string {
  return encodeURIComponent(String(value).toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');
}

export async function sendOperationRequest(
  api: ApiClient,
  {operationId, params = {}, query = {}, headers = {}, body, file}: OperationRequest,
): Promise<Response> {
  const route = getRoute(operationId);
  const path = route.path.replace(/:(\w+)/g, (_match, name) => encodeUrlPart(params[name]));
  const search = Object.entries(query).map(([name, value]) => `${name}=${encodeUrlPart(value)}`);
  const request = api[route.method](`${path}?${search.join('&')}`);
  if (file && route.upload) {
    Object.entries(body ?? {}).forEach(([name, value]) => void request.field(name, String(value)));
    return request.attach(route.upload.fieldName, Buffer.from(file.content), file.name);
  }
  return body === undefined ? request.set(headers) : request.type('json').set(headers).send(body);
}

export function getOutcome({ok, body}: Response): Outcome {
  const error = ok ? body.results?.[0]?.error : body.error;
  return ok && !error ? 'allowed' : error.code;
}
