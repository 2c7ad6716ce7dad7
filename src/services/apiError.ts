/** A refusal or failure, as plain data that can be stored and dispatched. */
export interface ApiError {
  /** A server or domain code, or a client code such as `network_error` and `timeout`. */
  code: string;
  /** Technical text. `getErrorText` supplies what users read. */
  message: string;
  details?: Record<string, unknown>;
  /** The HTTP status; absent when no response arrived. */
  status?: number;
}

export class RequestError extends Error implements ApiError {
  readonly code: string;
  readonly details?: Record<string, unknown>;
  readonly status?: number;
  /** The parsed response; a version conflict carries the latest order in it. */
  readonly body: unknown;

  constructor({code, message, details, status}: ApiError, body?: unknown) {
    super(message);
    this.name = 'RequestError';
    this.code = code;
    this.details = details;
    this.status = status;
    this.body = body;
  }
}

export function isApiError(value: unknown): value is ApiError {
  return (
    typeof value === 'object' && value !== null && 'code' in value && typeof value.code === 'string'
  );
}

/** Converts anything thrown, including a DomainError, to plain data. */
export function convertToApiError(error: unknown): ApiError {
  if (!isApiError(error)) {
    return {code: 'unexpected_error', message: String(error)};
  }
  const {code, message, details, status} = error;
  return {code, message, details, status};
}

/** True when no response arrived, so the server may or may not have processed the request. */
export function isConnectionError(error: unknown): boolean {
  return isApiError(error) && (error.code === 'network_error' || error.code === 'timeout');
}
