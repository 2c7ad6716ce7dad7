import {z} from 'zod';
import {changePayloadSchema} from '../../src/changes/payloadSchemas.ts';
import {routes} from '../../src/routes.ts';
import type {OperationRequest} from './sendRowRequest.ts';

const PAYLOAD_PATH = 'body.changes.0.payload';

function listValuePaths(prefix: string, value: unknown): string[] {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [
    `${prefix}.${key}`,
    ...listValuePaths(`${prefix}.${key}`, child),
  ]);
}

function listSchemaPaths(prefix: string, schema: unknown): string[] {
  if (schema instanceof z.ZodUnion) {
    return schema.options.flatMap(option => listSchemaPaths(prefix, option));
  }
  if (schema instanceof z.ZodIntersection) {
    return [schema.def.left, schema.def.right].flatMap(side => listSchemaPaths(prefix, side));
  }
  return schema instanceof z.ZodObject
    ? Object.keys(schema.shape).map(key => `${prefix}.${key}`)
    : [];
}

/** Lists dotted paths to the values of a request, and to the optional fields that it omits. */
export function listFieldPaths(subject: string, request: OperationRequest): string[] {
  const route = routes.find(({operationId}) => operationId === subject);
  const payloadSchema = changePayloadSchema.options.find(({shape}) => shape.type.value === subject);
  const paths = (['params', 'query', 'body'] as const).flatMap(part => [
    ...listValuePaths(part, request[part]),
    ...listSchemaPaths(part, route?.[part]),
  ]);
  const allPaths = route
    ? [...paths, ...(request.body && !request.file ? ['body'] : [])]
    : [
        ...paths.filter(path => path.startsWith(PAYLOAD_PATH)),
        ...listSchemaPaths(PAYLOAD_PATH, payloadSchema),
      ];
  return [...new Set(allPaths)];
}

export function replaceField(
  request: OperationRequest,
  path: string,
  value: unknown,
): OperationRequest {
  const copy = structuredClone(request);
  const keys = path.split('.');
  const lastKey = keys.pop()!;
  let parent = copy as unknown as Record<string, unknown>;
  for (const key of keys) {
    parent = (parent[key] ??= {}) as Record<string, unknown>;
  }
  parent[lastKey] = value;
  return copy;
}
