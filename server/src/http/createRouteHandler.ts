import type {Request, RequestHandler} from 'express';
import {authenticateMember, authenticateUser, type UserAuth} from '../auth/authenticate.ts';
import {consumeRateLimit} from '../auth/rateLimits.ts';
import type {ServerContext} from '../context.ts';
import {assertPermission} from '../domain/index.ts';
import type {Route, RouteAccess} from './defineRoute.ts';
import {parseInput} from './parseInput.ts';
import {createBodyReader, getContent} from './readBody.ts';

async function authorizeRequest(
  context: ServerContext,
  access: RouteAccess,
  request: Request,
): Promise<UserAuth | undefined> {
  if (access === 'public') {
    return undefined;
  }
  const accessToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  if (access === 'user') {
    return authenticateUser(context, accessToken);
  }
  const auth = await authenticateMember(context, accessToken);
  if (access !== 'member') {
    assertPermission(auth.role, access.permission);
  }
  return auth;
}

export function createRouteHandler(context: ServerContext, route: Route): RequestHandler {
  const readBody = createBodyReader(route);
  const successStatus = Math.min(...Object.keys(route.responses).map(Number));
  const successResponse = route.responses[successStatus];

  return async (request, response) => {
    // Authorization comes first, so that only a permitted caller can make the server buffer a body.
    const auth = await authorizeRequest(context, route.access, request);
    if (route.isRateLimited) {
      await consumeRateLimit(context, 'clientRequests', request.ip ?? '');
    }
    await readBody(request, response);
    response.status(successStatus);
    const result = await route.handler({
      context,
      auth,
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body ?? {}),
      content: getContent(route, request),
      request,
      response,
    });
    if (!successResponse) {
      response.end();
    } else if (!('contentType' in successResponse)) {
      response.json(result);
    }
  };
}
