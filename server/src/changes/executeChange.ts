import type {MemberAuth} from '../auth/authenticate.ts';
import type {ServerContext} from '../context.ts';
import {isUniqueViolation} from '../database/errors.ts';
import {DomainError, type ChangePayload} from '../domain/index.ts';
import {applyChange} from './applyChange.ts';
import {addChangeRows} from './changeRows.ts';
import type {ChangeState} from './ChangeState.ts';
import {RowBatch} from './RowBatch.ts';
import type {AppliedChange, StoredResult} from './types.ts';

interface ChangeRequest {
  id: string;
  /** A validation error for a malformed payload. It is reported after the check for a repeated id. */
  payload: ChangePayload | DomainError;
  at: string;
  depends_on_change_id?: string | null;
}

export interface ChangeOutcome {
  result: StoredResult;
  /** Absent when the change was rejected or its id was repeated. */
  appliedChange?: AppliedChange;
}

interface Attempt extends ChangeOutcome {
  /** The state after the change. */
  state: ChangeState;
}

type AttemptContext = Pick<ServerContext, 'database' | 'changeStates'>;

function decideRequest(
  auth: MemberAuth,
  request: ChangeRequest,
  state: ChangeState,
): AppliedChange | DomainError {
  const {id, payload, at, depends_on_change_id} = request;
  const {records, counters} = state;
  // The member is read again with the records, as a role can change in the middle of a batch.
  const member = records.getMember(auth.member_id);
  if (member?.status !== 'active') {
    throw new DomainError('membership_ended', `member ${auth.member_id} is no longer active`);
  }
  if (payload instanceof DomainError) {
    return payload;
  }
  if (depends_on_change_id && state.getResult(member.id, depends_on_change_id)?.error !== null) {
    return new DomainError(
      'dependency_failed',
      `depends_on_change_id ${depends_on_change_id} was not applied`,
    );
  }
  const actor = {business_id: auth.business_id, member_id: member.id, role: member.role};
  return applyChange(payload, {actor, change_id: id, at, records}, counters.sync_version + 1);
}

/** A cached state can lack the stored result of a repeated change, which a new read will find. */
function ignoreRepeatedChange(error: unknown): undefined {
  if (!isUniqueViolation(error, 'change_results_pkey')) {
    throw error;
  }
}

/** Decides and writes. Returns undefined if the state that it decided on was outdated. */
async function attemptChange(
  {database, changeStates}: AttemptContext,
  auth: MemberAuth,
  request: ChangeRequest,
): Promise<Attempt | undefined> {
  const {id, payload, at, depends_on_change_id} = request;
  const state = await changeStates.takeState(database, {
    actor: auth,
    timedPayloads: payload instanceof DomainError ? [] : [{payload, at}],
    changeId: id,
    dependencyIds: depends_on_change_id ? [depends_on_change_id] : [],
  });
  const storedResult = state.getResult(auth.member_id, id);
  if (storedResult) {
    return {state, result: storedResult};
  }

  const decision = decideRequest(auth, request, state);
  const sync_version = state.counters.sync_version + 1;
  const outcome: Attempt = {
    state,
    result: {member_id: auth.member_id, change_id: id, sync_version, error: null},
  };
  const batch = new RowBatch();
  if (decision instanceof DomainError) {
    outcome.result.error = {
      code: decision.code,
      message: decision.message,
      details: decision.details,
    };
  } else {
    outcome.appliedChange = decision;
    addChangeRows(batch, decision);
  }
  batch.insertRow('change_results', outcome.result);
  const counters = {
    row_version: state.counters.row_version,
    sync_version,
    last_order_number: state.records.lastOrderNumber,
  };
  const savedCounters = await batch
    .saveRows(database, auth.business_id, counters)
    .catch(ignoreRepeatedChange);
  if (!savedCounters) {
    return undefined;
  }
  state.counters = savedCounters;
  state.addResult(outcome.result);
  return outcome;
}

function executeUnderLock(
  {database, changeStates}: AttemptContext,
  auth: MemberAuth,
  request: ChangeRequest,
): Promise<Attempt> {
  return database.transaction().execute(async transaction => {
    await transaction
      .selectFrom('businesses')
      .select('id')
      .where('id', '=', auth.business_id)
      .forNoKeyUpdate()
      .execute();
    const attempt = await attemptChange({database: transaction, changeStates}, auth, request);
    if (!attempt) {
      throw new Error(`Business ${auth.business_id} changed under its row lock`);
    }
    return attempt;
  });
}

/**
 * Applies or rejects one change exactly once, and commits the result with its effects.
 *
 * The first attempt is optimistic: one write, after one read unless the state is cached. It fails
 * if the business was written since that state. The second attempt locks first, and then reads.
 */
export function executeChange(
  context: ServerContext,
  auth: MemberAuth,
  request: ChangeRequest,
): Promise<ChangeOutcome> {
  return context.writeQueue.runWrite(auth.business_id, async () => {
    const {state, result, appliedChange} =
      (await attemptChange(context, auth, request)) ??
      (await executeUnderLock(context, auth, request));
    context.changeStates.storeState(auth.business_id, state);
    return {result, appliedChange};
  });
}
