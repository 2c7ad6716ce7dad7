import {createSelector} from '@reduxjs/toolkit';

import type {RootState} from '../../store';
import {
  canApplyAgain,
  canDiscard,
  canRetry,
  getSubjectId,
  selectFailedChanges,
  selectFailedPhotos,
  selectSyncStatus,
  selectWaitingChanges,
  type PendingChange,
} from '../../sync';

/** The failed changes to one record that allow the same actions. */
export interface FailureGroup {
  first: PendingChange;
  /** The later changes, with repeated scans merged. */
  others: PendingChange[];
  changeIds: string[];
}

/** Merges the scans of each order, and the counts of each product, into the first of them. */
function mergeScans(changes: PendingChange[]): PendingChange[] {
  const changesByKey = new Map<string, PendingChange>();
  for (const change of changes) {
    const {payload} = change;
    if (payload.type !== 'order.pack' && payload.type !== 'audit.count') {
      changesByKey.set(change.id, change);
      continue;
    }
    const key =
      payload.type === 'order.pack' ? payload.order_id : payload.audit_id + payload.product_id;
    const merged = changesByKey.get(key);
    const delta = payload.delta + (merged && 'delta' in merged.payload ? merged.payload.delta : 0);
    changesByKey.set(key, {...(merged ?? change), payload: {...payload, delta}});
  }
  return [...changesByKey.values()];
}

export const selectWaitingSummaries = createSelector([selectWaitingChanges], mergeScans);

export const selectFailureGroups = createSelector([selectFailedChanges], changes => {
  const changesByKey = new Map<string, PendingChange[]>();
  for (const change of changes) {
    const key = [
      getSubjectId(change.payload),
      canRetry(change),
      canApplyAgain(change),
      canDiscard(change),
    ].join();
    const group = changesByKey.get(key) ?? [];
    group.push(change);
    changesByKey.set(key, group);
  }
  return [...changesByKey.values()].flatMap((group): FailureGroup[] => {
    const [first, ...others] = mergeScans(group);
    return first ? [{first, others, changeIds: group.map(({id}) => id)}] : [];
  });
});

/** Counts the cards and storage warnings on the Sync screen. */
export function selectAttentionCount(state: RootState): number {
  const {hasStorageFailure, unreadableChangeCount} = selectSyncStatus(state);
  const warningCount = Number(hasStorageFailure) + Number(unreadableChangeCount > 0);
  return selectFailureGroups(state).length + selectFailedPhotos(state).length + warningCount;
}
