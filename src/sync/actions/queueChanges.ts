import type {Order} from '../../domain';
import type {AppThunk} from '../../store';
import type {PendingChange} from '../changes/pendingChange';
import {createQueueDraft, type ChangeInput} from '../changes/queueDraft';
import {requireSyncEngine} from '../lifecycle';
import {changesSaved} from '../state/queueSlice';

interface QueueOptions extends Pick<PendingChange, 'draft_id'> {
  /** Used to check the changes if this order has left the cache, as after a reassignment. */
  fallbackOrder?: Order;
}

/**
 * Queues all of the changes or none, and resolves once they are in storage. Rejects with a
 * DomainError when a rule refuses one, or with a StorageError.
 */
export function queueChanges(
  inputs: ChangeInput[],
  {fallbackOrder, ...fields}: QueueOptions = {},
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, services) => {
    const {context, requestSync} = requireSyncEngine(services);
    await context.lockQueue(async () => {
      const draft = createQueueDraft(context, fallbackOrder);
      const changes = inputs.map(input => ({...draft.addChange(input), ...fields}));
      await context.queueStorage.add(changes);
      context.dispatch(changesSaved(changes));
    });
    requestSync();
  };
}

export function queueChange(input: ChangeInput): AppThunk<Promise<void>> {
  return queueChanges([input]);
}
