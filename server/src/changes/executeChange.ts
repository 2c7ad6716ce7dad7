import type {MemberAuth} from '../auth/authenticate.ts';
import type {ServerContext} from '../context.ts';
import type {Database} from '../database/database.ts';
import {DomainError, type ChangePayload} from '../domain/index.ts';
import {applyChange} from './applyChange.ts';
import {addChangeRows} from './changeRows.ts';
import {loadChangeState, type ChangeState} from './loadChangeState.ts';
import {RowBatch} from './RowBatch.ts';
import type {AppliedChange, StoredResult} from './types.ts';

export interface ChangeRequest {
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

function decideRequest(
  auth: MemberAuth,
  request: ChangeRequest,
  {records, results, syncVersion}: ChangeState,
): AppliedChange | DomainError {
  const {id, payload, at, depends_on_change_id} = request;
  // The member is read again with the records, as a role can change in the middle of a batch.
  const member = records.getMember(auth.member_id);
  if (member?.status !== 'active') {
    throw new DomainError('membership_ended', `member ${auth.member_id} is no longer active`);
  }
  if (payload instanceof DomainError) {
    return payload;
  }
  if (
    depends_on_change_id &&
    !results.some(result => result.change_id === depends_on_change_id && !result.error)
  ) {
    return new DomainError(
      'dependency_failed',
      `depends_on_change_id ${depends_on_change_id} was not applied`,
    );
  }
  const actor = {business_id: auth.business_id, member_id: member.id, role: member.role};
  return applyChange(payload, {actor, change_id: id, at, records}, syncVersion + 1);
}

/** Reads, decides and writes. Returns undefined if another write committed after the read. */
async function attemptChange(
  database: Database,
  auth: MemberAuth,
  request: ChangeRequest,
): Promise<ChangeOutcome | undefined> {
  const {id, payload, at, depends_on_change_id} = request;
  const state = await loadChangeState(
    database,
    auth,
    payload instanceof DomainError ? [] : [{payload, at}],
    depends_on_change_id ? [id, depends_on_change_id] : [id],
  );
  const storedResult = state.results.find(result => result.change_id === id);
  if (storedResult) {
    return {result: storedResult};
  }

  const decision = decideRequest(auth, request, state);
  const outcome: ChangeOutcome = {
    result: {change_id: id, sync_version: state.syncVersion + 1, error: null},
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
  batch.insertRow('change_results', {...outcome.result, member_id: auth.member_id});
  const isSaved = await batch.saveRows(database, auth.business_id, {
    expectedSyncVersion: state.syncVersion,
    syncVersion: outcome.result.sync_version,
    lastOrderNumber: state.records.lastOrderNumber,
  });
  return isSaved ? outcome : undefined;
}

function executeUnderLock(
  database: Database,
  auth: MemberAuth,
  request: ChangeRequest,
): Promise<ChangeOutcome> {
  return database.transaction().execute(async transaction => {
    await transaction
      .selectFrom('businesses')
      .select('id')
      .where('id', '=', auth.business_id)
      .forNoKeyUpdate()
      .execute();
    const outcome = await attemptChange(transaction, auth, request);
    if (!outcome) {
      throw new Error(`sync_version of business ${auth.business_id} changed under its row lock`);
    }
    return outcome;
  });
}

/**
 * Applies or rejects one change exactly once, and commits the result with its effects.
 *
 * The first attempt is optimistic and takes two statements. Its write requires the sync_version that
 * it read, so it fails if another process wrote in between; the second attempt locks first.
 */
export function executeChange(
  {database, writeQueue}: ServerContext,
  auth: MemberAuth,
  request: ChangeRequest,
): Promise<ChangeOutcome> {
  return writeQueue.runWrite(
    auth.business_id,
    async () =>
      (await attemptChange(database, auth, request)) ?? executeUnderLock(database, auth, request),
  );
}
