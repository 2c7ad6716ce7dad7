import {needsAttention, type PendingChange, type PredictedEffects} from '../changes/pendingChange';
import type {SyncedRecord} from '../state/recordsSlice';
import type {StateWithSync} from '../state/syncReducer';
import {RecordTable, type RecordDifference} from '../tables/recordTable';
import {updateSortedList} from '../tables/sortedList';

interface OverlayRules<Row extends SyncedRecord, Effect> {
  selectConfirmed(state: StateWithSync): RecordTable<Row>;
  listEffects(effects: PredictedEffects): Effect[];
  getRecordId(effect: Effect): string;
  getCreated?(effect: Effect): Row | undefined;
  applyEffect(row: Row, effect: Effect): Row;
}

interface QueuedEffect<Effect> {
  change: PendingChange;
  effect: Effect;
}

interface RecordOverlay<Effect> {
  id: string;
  /** The effects of waiting and applied changes on this record, in queue order. */
  queued: QueuedEffect<Effect>[];
  /** Those that the confirmed record does not contain yet. */
  unconfirmed: QueuedEffect<Effect>[];
}

interface TableOverlay<Row extends SyncedRecord, Effect> {
  confirmed: RecordTable<Row>;
  changes: RecordTable<PendingChange>;
  overlays: RecordTable<RecordOverlay<Effect>>;
  /** The confirmed records with their unconfirmed effects applied. */
  visible: RecordTable<Row>;
}

function isContainedIn(record: SyncedRecord | undefined, {outcome}: PendingChange): boolean {
  return outcome.status === 'applied' && outcome.sync_version <= (record?.sync_version ?? 0);
}

function compareSequence<Effect>(left: QueuedEffect<Effect>, right: QueuedEffect<Effect>): number {
  return left.change.sequence - right.change.sequence;
}

/**
 * Creates the selector that overlays the queue on one table. The result depends only on the state;
 * the previous result just limits the work to the records that a difference touches.
 */
export function createOverlaySelector<Row extends SyncedRecord, Effect>(
  rules: OverlayRules<Row, Effect>,
): (state: StateWithSync) => TableOverlay<Row, Effect> {
  let previous: TableOverlay<Row, Effect> = {
    confirmed: new RecordTable(),
    changes: new RecordTable(),
    overlays: new RecordTable(),
    visible: new RecordTable(),
  };

  /** Has an entry for each record to recompute: its added and removed effects, if any. */
  function groupDifferences(confirmed: RecordTable<Row>, changes: RecordTable<PendingChange>) {
    const groups = new Map<string, RecordDifference<QueuedEffect<Effect>>[]>();
    const addEffects = (side: 'before' | 'after', change?: PendingChange) => {
      if (!change || needsAttention(change)) {
        return;
      }
      for (const effect of rules.listEffects(change.effects)) {
        const recordId = rules.getRecordId(effect);
        const group = groups.get(recordId) ?? [];
        group.push({id: change.id, [side]: {change, effect}});
        groups.set(recordId, group);
      }
    };
    confirmed.listDifferences(previous.confirmed).forEach(({id}) => groups.set(id, []));
    for (const {before, after} of changes.listDifferences(previous.changes)) {
      addEffects('before', before);
      addEffects('after', after);
    }
    return groups;
  }

  function computeVisibleRow(base: Row | undefined, {id, unconfirmed}: RecordOverlay<Effect>) {
    // When effects were only appended, as by a scan, continue from the previous result.
    const prefix = previous.overlays.get(id)?.unconfirmed ?? [];
    const canContinue =
      base === previous.confirmed.get(id) &&
      prefix.every(({effect}, index) => effect === unconfirmed[index]?.effect);
    let row = canContinue ? previous.visible.get(id) : base;
    for (const {effect} of unconfirmed.slice(canContinue ? prefix.length : 0)) {
      row ??= rules.getCreated?.(effect);
      row &&= rules.applyEffect(row, effect);
    }
    return row;
  }

  return state => {
    const confirmed = rules.selectConfirmed(state);
    const {changes} = state.sync.queue;
    if (confirmed === previous.confirmed && changes === previous.changes) {
      return previous;
    }
    const overlays = new Map<string, RecordOverlay<Effect> | undefined>();
    const visibleRows = new Map<string, Row | undefined>();
    groupDifferences(confirmed, changes).forEach((differences, id) => {
      const base = confirmed.get(id);
      const previousQueued = previous.overlays.get(id)?.queued ?? [];
      const queued = updateSortedList(previousQueued, differences, compareSequence);
      const unconfirmed = queued.filter(({change}) => !isContainedIn(base, change));
      const overlay = {id, queued, unconfirmed};
      overlays.set(id, queued.length > 0 ? overlay : undefined);
      visibleRows.set(id, computeVisibleRow(base, overlay));
    });
    previous = {
      confirmed,
      changes,
      overlays: previous.overlays.assign(overlays),
      visible: previous.visible.assign(visibleRows),
    };
    return previous;
  };
}
