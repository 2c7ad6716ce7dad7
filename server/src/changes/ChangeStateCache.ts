import type {Database} from '../database/database.ts';
import {sumBy, type Actor} from '../domain/index.ts';
import {ChangeState} from './ChangeState.ts';
import {loadStateRows} from './loadStateRows.ts';
import {collectRecordKeys} from './recordKeys.ts';
import type {TimedPayload} from './types.ts';

/** Together these bound the memory of all cached states. */
const MAX_AGE_MS = 5_000;
const MAX_LOADED_ROW_COUNT = 20_000;

interface StateQuery {
  actor: Actor & {member_id: string};
  timedPayloads: TimedPayload[];
  changeId: string;
  dependencyIds: string[];
}

/** A result for `changeId` may be missing: the primary key of change_results detects a repeat. */
function canAnswerQuery(
  state: ChangeState,
  {actor, timedPayloads, dependencyIds}: StateQuery,
): boolean {
  const payloads = timedPayloads.map(({payload}) => payload);
  return (
    state.records.getMember(actor.member_id)?.status === 'active' &&
    dependencyIds.every(id => state.getResult(actor.member_id, id)) &&
    // An audit is loaded with only the counts that one payload needs.
    !payloads.some(payload => 'audit_id' in payload) &&
    state.records.hasRecords(collectRecordKeys(payloads))
  );
}

/**
 * Keeps the state that each business's latest change left, so that the next change to the same
 * order needs no read. An outdated state is harmless, because its write matches no row.
 */
export class ChangeStateCache {
  private readonly statesByBusinessId = new Map<string, ChangeState>();
  private loadedRowCount = 0;
  private expiresAtMs = 0;

  /** Removes the state from the cache, because deciding a change modifies it. */
  async takeState(database: Database, query: StateQuery): Promise<ChangeState> {
    const {actor, timedPayloads, changeId, dependencyIds} = query;
    this.enforceLimits();
    const cachedState = this.statesByBusinessId.get(actor.business_id);
    this.statesByBusinessId.delete(actor.business_id);
    if (cachedState && canAnswerQuery(cachedState, query)) {
      return cachedState;
    }
    const rows = await loadStateRows(database, actor, timedPayloads, [changeId, ...dependencyIds]);
    this.loadedRowCount += rows.products.length + sumBy(rows.orders, order => order.lines.length);
    if (cachedState?.counters.row_version !== rows.counters.row_version) {
      return new ChangeState(rows);
    }
    cachedState.addRows(rows);
    return cachedState;
  }

  /** Call only when every change that was applied to `state` has committed. */
  storeState(businessId: string, state: ChangeState): void {
    this.statesByBusinessId.set(businessId, state);
  }

  private enforceLimits(): void {
    if (performance.now() > this.expiresAtMs || this.loadedRowCount > MAX_LOADED_ROW_COUNT) {
      this.statesByBusinessId.clear();
      this.loadedRowCount = 0;
      this.expiresAtMs = performance.now() + MAX_AGE_MS;
    }
  }
}
