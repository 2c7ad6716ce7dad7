import {MAX_CHANGE_LOOKUP_COUNT} from '../../domain';
import type {ListAppliedChangesApiResponse} from '../../services/generatedApi';
import {resolveUnanswered} from '../changes/outcomes';
import {updateQueue} from '../changes/updateQueue';
import {selectIndeterminateChanges} from '../selectors/queueSelectors';
import type {SyncContext} from './syncContext';

/**
 * Stores the result of each indeterminate change that the server did apply. Call it between
 * downloading records and merging them, so that they contain no change without a stored result.
 */
export async function lookUpAppliedChanges(context: SyncContext): Promise<void> {
  const ids = selectIndeterminateChanges(context.getState()).map(({change_id}) => change_id);
  const syncVersionsById = new Map<string, number>();
  for (let offset = 0; offset < ids.length; offset += MAX_CHANGE_LOOKUP_COUNT) {
    const {changes} = await context.sendRequest<ListAppliedChangesApiResponse>({
      url: '/changes/applied',
      params: {ids: ids.slice(offset, offset + MAX_CHANGE_LOOKUP_COUNT).join(',')},
    });
    changes.forEach(({id, sync_version}) => syncVersionsById.set(id, sync_version));
  }
  if (syncVersionsById.size > 0) {
    await updateQueue(context, state =>
      resolveUnanswered(selectIndeterminateChanges(state), syncVersionsById),
    );
  }
}
