import {pino, type DestinationStream, type Logger} from 'pino';
import pg from 'pg';

/** Omits the fields in which PostgreSQL and other libraries quote row values or request bodies. */
function serializeError(error: unknown): object {
  if (error instanceof pg.DatabaseError) {
    const {code, table, column, constraint, routine} = error;
    // Messages of class 22 (data exception) quote the offending value.
    const message = code?.startsWith('22') ? 'data exception' : error.message;
    const stack = error.stack?.replace(error.message, message);
    return {type: 'DatabaseError', message, code, table, column, constraint, routine, stack};
  }
  if (error instanceof Error) {
    const code = 'code' in error ? error.code : undefined;
    return {type: error.name, message: error.message, code, stack: error.stack};
  }
  return {type: typeof error};
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
