import type {ErrorCode, Role} from '../../src/domain/index.ts';
import type {QueuedPayload, TestBusiness, TestServer, TestUser} from '../support/index.ts';

// These lists restate the role table on purpose: deriving them from the server's would test nothing.
export const ADMIN: Role[] = ['admin'];
export const MANAGERS: Role[] = ['admin', 'manager'];
export const SELLERS: Role[] = ['admin', 'manager', 'sales'];
export const PACKERS: Role[] = ['admin', 'manager', 'warehouse'];
export const DELIVERERS: Role[] = ['admin', 'manager', 'driver'];
export const STAFF: Role[] = ['admin', 'manager', 'sales', 'warehouse'];
export const MEMBERS: Role[] = [...STAFF, 'driver'];

export type CallerName = Role | 'removed member' | 'another business' | 'no token';

/** Least privileged first, so that a row's refusals share one fixture. */
export const CALLER_NAMES: CallerName[] = [
  'no token',
  'another business',
  'removed member',
  ...MEMBERS.toReversed(),
];

export type Outcome = 'allowed' | ErrorCode;

export interface RowFixture {
  server: TestServer;
  business: TestBusiness;
  /**
   * Who will send the request; for 'no token', the Admin. A row that lists roles must not use this,
   * because its callers share requests.
   */
  caller: TestUser;
}

export interface RouteRequest {
  params?: Record<string, string>;
  query?: object;
  headers?: Record<string, string>;
  /** JSON, or the other form fields of an upload. A string is sent as it is. */
  body?: object | string;
  file?: {name: string; content: Buffer | string};
}

export type RowRequest = RouteRequest | {payload: QueuedPayload};

export interface PermissionRow {
  /** The `operationId` of a route, or a change type. */
  subject: string;
  /** Distinguishes the rows of one subject. */
  variant?: string;
  /** Other roles expect `forbidden`. */
  allowed: Role[] | 'users' | 'anyone';
  /** The request names a record of `business`, so another business expects `not_found`. */
  namesRecord?: boolean;
  /** The request names a record of a third business, so every allowed role expects `not_found`. */
  namesForeignRecord?: boolean;
  /** A refusal is stored for the business to see, so its rows are expected to change. */
  recordsRefusal?: boolean;
  /** Overrides the expected outcome for single callers. */
  exceptions?: Partial<Record<CallerName, Outcome>>;
  /** Creates the records that a valid request needs, and returns that request. */
  arrange(fixture: RowFixture): RowRequest | Promise<RowRequest>;
}

/** To a driver, an order that is not assigned to them does not exist. */
export const UNASSIGNED_ORDER = {namesRecord: true, exceptions: {driver: 'not_found'}} as const;

export function getExpectedOutcome(row: PermissionRow, callerName: CallerName): Outcome {
  const exception = row.exceptions?.[callerName];
  if (exception) {
    return exception;
  }
  if (row.allowed === 'anyone') {
    return 'allowed';
  }
  if (callerName === 'no token') {
    return 'unauthenticated';
  }
  if (row.allowed === 'users') {
    return 'allowed';
  }
  if (callerName === 'removed member') {
    return 'membership_ended';
  }
  if (callerName !== 'another business' && !row.allowed.includes(callerName)) {
    return 'forbidden';
  }
  const isHidden = row.namesForeignRecord || (row.namesRecord && callerName === 'another business');
  return isHidden ? 'not_found' : 'allowed';
}
