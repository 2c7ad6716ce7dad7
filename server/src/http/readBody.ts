import express, {type Request, type RequestHandler, type Response} from 'express';
import multer from 'multer';
import {DomainError} from '../domain/index.ts';
import type {Route} from './defineRoute.ts';

const DEFAULT_MAX_BODY_BYTES = 256 * 1024;
const MAX_FORM_FIELD_COUNT = 20;

function createBodyParser(route: Route, maxBytes: number): RequestHandler | undefined {
  if (route.upload) {
    const limits = {fileSize: maxBytes, files: 1, fields: MAX_FORM_FIELD_COUNT};
    return multer({limits, defParamCharset: 'utf8'}).single(route.upload.fieldName);
  }
  if (route.rawBody) {
    return express.raw({type: route.rawBody.contentTypes, limit: maxBytes});
  }
  return route.body && express.json({limit: maxBytes});
}

// Parser messages quote the body, so they are replaced.
function convertParserError(error: {type?: string; code?: string}, maxBytes: number): DomainError {
  if (error.type === 'entity.too.large' || error.code === 'LIMIT_FILE_SIZE') {
    return new DomainError('payload_too_large', `Request body must be at most ${maxBytes} bytes`, {
      max_bytes: maxBytes,
    });
  }
  return new DomainError('validation_failed', 'Request body is malformed for its Content-Type');
}

export function createBodyReader(
  route: Route,
): (request: Request, response: Response) => Promise<void> {
  const maxBytes = route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;
  const parseBody = createBodyParser(route, maxBytes);
  if (!parseBody) {
    return () => Promise.resolve();
  }
  return (request, response) =>
    new Promise((resolve, reject) => {
      void parseBody(request, response, (error?: unknown) =>
        error ? reject(convertParserError(error, maxBytes)) : resolve(),
      );
    });
}

const NO_CONTENT = Buffer.alloc(0);

/** Returns the bytes that the body reader stored for a `rawBody` or `upload` route. */
export function getContent(route: Route, request: Request): Buffer {
  if (route.upload) {
    if (!request.file) {
      throw new DomainError(
        'validation_failed',
        `Form field ${route.upload.fieldName} must be a file`,
      );
    }
    return request.file.buffer;
  }
  if (route.rawBody) {
    if (!Buffer.isBuffer(request.body)) {
      throw new DomainError(
        'validation_failed',
        `Request must have a body of type ${route.rawBody.contentTypes.join(' or ')}`,
      );
    }
    return request.body;
  }
  return NO_CONTENT;
}
