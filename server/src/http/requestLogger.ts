import type {RequestHandler} from 'express';
import type {Logger} from 'pino';
import {pinoHttp, type StdSerializedResults} from 'pino-http';

/** Logs no header, query string or body: they carry tokens and customer details. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    serializers: {
      req: ({method, url}: StdSerializedResults['req']) => ({method, path: url.split('?')[0]}),
      res: ({statusCode}: StdSerializedResults['res']) => ({statusCode}),
      // The error handler logs the cause of a failure.
      err: () => undefined,
    },
  });
}
