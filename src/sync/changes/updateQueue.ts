import type {SyncContext} from '../engine/syncContext';
import {changesRemoved, changesSaved} from '../state/queueSlice';
import type {StateWithSync} from '../state/syncReducer';
import type {PendingChange} from './pendingChange';

/** Replaces queue entries: in storage, then in the store. Requires the queue lock. */
export async function saveChanges(context: SyncContext, changes: PendingChange[]): Promise<void> {
  await context.queueStorage.update(changes);
  context.dispatch(changesSaved(changes));
}

/** Requires the queue lock. */
export async function removeChanges(context: SyncContext, ids: string[]): Promise<void> {
  await context.queueStorage.remove(ids);
  context.dispatch(changesRemoved(ids));
}

/** Takes the queue lock, and saves the entries that `listUpdates` derives. */
export function updateQueue(
  context: SyncContext,
  listUpdates: (state: StateWithSync) => PendingChange[],
): Promise<PendingChange[]> {
  return context.lockQueue(async () => {
    const changes = listUpdates(context.getState());
    await saveChanges(context, changes);
    return changes;
  });
}
