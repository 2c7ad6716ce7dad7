import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {isDatabaseUnavailable} from '../database/errors.ts';
import {DomainError, ERROR_STATUSES} from '../domain/index.ts';

/** A `DomainError` whose response has more fields beside `error`, such as the latest `order`. */
export class ErrorWithBody extends DomainError {
  constructor(
    error: Pick<DomainError, 'code' | 'message' | 'details'>,
    readonly body: object,
  ) {
    super(error.code, error.message, error.details);
  }
}

/** Replaces any unexpected error, so that its text never reaches a client. */
export function convertToDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  if (error instanceof URIError) {
    return new DomainError('validation_failed', 'Request path has invalid percent-encoding');
  }
  if (isDatabaseUnavailable(error)) {
    return new DomainError('service_unavailable', 'The database is unavailable');
  }
  return new DomainError('internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const {code, message, details} = convertToDomainError(error);
    const status = ERROR_STATUSES[code];
    if (status >= 500) {
      logger.error({err: error, method: request.method, path: request.path}, 'Request failed');
    }
    if (response.headersSent) {
      // Ending the response normally would make a truncated stream look complete.
      response.destroy();
      return;
    }
    if (typeof details?.retry_after_seconds === 'number') {
      response.set('Retry-After', String(details.retry_after_seconds));
    }
    // A handler that streams a file may already have set these headers for it.
    response.removeHeader('Content-Disposition');
    response.type('json').set('Cache-Control', 'no-store');
    const extraBody = error instanceof ErrorWithBody ? error.body : {};
    response.status(status).json({error: {code, message, details}, ...extraBody});
  };
}
