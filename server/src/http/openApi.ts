import {STATUS_CODES} from 'node:http';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';
import type {ResponseDefinition, Route, RouteAccess} from './defineRoute.ts';
import {errorResponseSchema} from './schemas.ts';

const binarySchema = z.string().meta({format: 'binary'});

function describeAccess(access: RouteAccess): string {
  if (typeof access === 'object') {
    return `Requires a member whose role has the ${access.permission} permission.`;
  }
  return {
    public: 'Requires no access token.',
    user: 'Requires a signed-in user.',
    member: 'Requires an active member.',
  }[access];
}

function describeRequestBody({body, rawBody, upload}: Route): ZodRequestBody | undefined {
  if (upload) {
    const fields = body instanceof z.ZodObject ? body.shape : {};
    const schema = z.object({...fields, [upload.fieldName]: binarySchema});
    return {required: true, content: {'multipart/form-data': {schema}}};
  }
  if (rawBody) {
    return {
      required: true,
      content: Object.fromEntries(
        rawBody.contentTypes.map(type => [type, {schema: rawBody.schema ?? binarySchema}]),
      ),
    };
  }
  return body && {required: true, content: {'application/json': {schema: body}}};
}

function describeResponse(status: string, definition: ResponseDefinition): ResponseConfig {
  const description = STATUS_CODES[status] ?? 'Error';
  if (!definition) {
    return {description};
  }
  return 'contentType' in definition
    ? {description, content: {[definition.contentType]: {schema: z.string()}}}
    : {description, content: {'application/json': {schema: definition}}};
}

function describeRoute(route: Route): RouteConfig {
  const responses = Object.entries<ResponseDefinition>({
    ...route.responses,
    default: errorResponseSchema,
  });
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    summary: route.summary,
    description: describeAccess(route.access),
    security: route.access === 'public' ? [] : [{bearerAuth: []}],
    request: {params: route.params, query: route.query, body: describeRequestBody(route)},
    responses: Object.fromEntries(
      responses.map(([status, definition]) => [status, describeResponse(status, definition)]),
    ),
  };
}

/** A schema with `.meta({id})` becomes a named component. `componentSchemas` adds those that no route uses. */
export function createOpenApiDocument(
  routes: Route[],
  componentSchemas: z.ZodType[],
): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  for (const route of routes) {
    registry.registerPath(describeRoute(route));
  }
  const generator = new OpenApiGeneratorV31([...componentSchemas, ...registry.definitions], {
    sortComponents: 'alphabetically',
  });
  return generator.generateDocument({
    openapi: '3.1.0',
    info: {title: 'Packrun API', version: '1.0.0'},
  });
}
