import type {SyncContext} from '../engine/syncContext';
import {changesSaved} from '../state/queueSlice';
import type {StateWithSync} from '../state/syncReducer';
import type {PendingChange} from './pendingChange';

/** Replaces queue entries with those that `listUpdates` derives: in storage, then in the store. */
export function updateQueue(
  {lockQueue, getState, dispatch, queueStorage}: SyncContext,
  listUpdates: (state: StateWithSync) => PendingChange[],
): Promise<PendingChange[]> {
  return lockQueue(async () => {
    const changes = listUpdates(getState());
    await queueStorage.update(changes);
    dispatch(changesSaved(changes));
    return changes;
  });
}
