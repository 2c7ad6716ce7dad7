import type {AppStore} from '../src/store';
import {getSubjectId, type PendingChange, type QueuedPayload} from '../src/sync';
import {needsAttention} from '../src/sync/changes/pendingChange';

/** One piece of work that a phone accepted, followed through every id that it was sent with. */
export interface JournalEntry {
  payload: QueuedPayload;
  sequence: number;
  changeIds: Set<string>;
  statuses: Set<PendingChange['outcome']['status']>;
  /** The queued versioned change whose effect the user saw when making this one. */
  predecessor?: JournalEntry;
  /** The status that the change had when the user discarded it. */
  discardedAs?: PendingChange['outcome']['status'];
}

export type Journal = Map<string, JournalEntry>;

function findPredecessor(change: PendingChange, queue: PendingChange[]): PendingChange | undefined {
  return queue
    .filter(
      other =>
        'version' in other.payload && getSubjectId(other.payload) === getSubjectId(change.payload),
    )
    .filter(other => other.sequence < change.sequence && !needsAttention(other))
    .sort((left, right) => right.sequence - left.sequence)[0];
}

/** Adds every change that appears in the store's queue to `journal`. */
export function recordChanges(store: AppStore, journal: Journal): void {
  let previousChanges = store.getState().sync.queue.changes;

  store.subscribe(() => {
    const {changes} = store.getState().sync.queue;
    const savedChanges = changes
      .listDifferences(previousChanges)
      .flatMap(({after}) => after ?? [])
      .sort((left, right) => left.sequence - right.sequence);
    previousChanges = changes;
    for (const change of savedChanges) {
      const entry: JournalEntry = journal.get(change.id) ?? {
        payload: change.payload,
        sequence: 0,
        changeIds: new Set(),
        statuses: new Set(),
      };
      // A new sequence means that the user has just made the change, or applied it again.
      if (entry.sequence !== change.sequence && 'version' in change.payload) {
        entry.predecessor = journal.get(findPredecessor(change, changes.toArray())?.id ?? '');
      }
      entry.sequence = change.sequence;
      entry.changeIds.add(change.change_id);
      entry.statuses.add(change.outcome.status);
      entry.discardedAs = undefined;
      journal.set(change.id, entry);
    }
  });
}
