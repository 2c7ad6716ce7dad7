import {RequestError} from '../../services/apiError';

/** The server refused the request before it looked at the content. */
const ACCESS_ERROR_CODES = [
  'unauthenticated',
  'membership_required',
  'membership_ended',
  'business_deleted',
];

const TRANSIENT_STATUSES = [401, 429, 503];

/** Whether a failure may be caused by what was sent, rather than by the session or server load. */
export function countsAsAttempt(error: unknown): error is RequestError {
  return (
    error instanceof RequestError &&
    !ACCESS_ERROR_CODES.includes(error.code) &&
    !TRANSIENT_STATUSES.includes(error.status ?? 0)
  );
}

/** Whether the server itself, not a proxy, refused what was sent. Resending cannot change that. */
export function isRejection(error: unknown): boolean {
  return (
    countsAsAttempt(error) && (error.status ?? 500) < 500 && error.code !== 'unexpected_response'
  );
}
