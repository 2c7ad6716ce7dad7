import zlib from 'node:zlib';
import compression from 'compression';
import express, {type Express} from 'express';
import helmet from 'helmet';
import type {ServerContext} from '../context.ts';
import {DomainError} from '../domain/index.ts';
import {createRouteHandler} from './createRouteHandler.ts';
import type {Route} from './defineRoute.ts';
import {createErrorHandler} from './errorHandler.ts';
import {isForwardedCleartext} from './isForwardedCleartext.ts';
import {createRequestLogger} from './requestLogger.ts';

const COMPRESSION_OPTIONS = {
  // Smaller responses fit in a few packets, where compression costs more than it saves.
  threshold: 8 * 1024,
  // On a large sync, the default levels take about three times the CPU time.
  level: zlib.constants.Z_BEST_SPEED,
  brotli: {params: {[zlib.constants.BROTLI_PARAM_QUALITY]: 1}},
};

export function createApp(context: ServerContext, routes: Route[]): Express {
  const app = express();
  app.disable('etag');
  app.set('trust proxy', context.config.TRUST_PROXY ?? false);
  app.use(createRequestLogger(context.logger), helmet(), compression(COMPRESSION_OPTIONS));
  app.use((request, response, next) => {
    // A load balancer's own health check is not a forwarded request.
    const isHealthProbe = request.path === '/health' && !request.headers['x-forwarded-proto'];
    if (!isHealthProbe && isForwardedCleartext(context.config, request)) {
      throw new DomainError('validation_failed', 'Requests must use HTTPS');
    }
    response.set('Cache-Control', 'no-store');
    next();
  });
  for (const route of routes) {
    app[route.method](route.path, createRouteHandler(context, route));
  }
  app.use(() => {
    throw new DomainError('not_found', 'No route matches this method and path');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
