import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
/** Connection exceptions, too many connections, and shutdown or recovery. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53300|57P0)/;
const NETWORK_ERROR_CODES = new Set<unknown>([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);
/** pg and pg-pool raise these without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  return (
    error instanceof Error &&
    (('code' in error && NETWORK_ERROR_CODES.has(error.code)) ||
      CONNECTION_MESSAGE_PATTERN.test(error.message))
  );
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === constraintName
  );
}
