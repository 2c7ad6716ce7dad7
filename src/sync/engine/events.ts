import type {Business, Order} from '../../domain';
import {baseApi} from '../../services/baseApi';
import {
  selectHasIndeterminateChanges,
  selectHasUnconfirmedChanges,
} from '../selectors/queueSelectors';
import {
  recordsReceived,
  type RecordLists,
  type SyncedRecord,
  type TableName,
} from '../state/recordsSlice';
import {orderAssigned, orderUnassigned} from '../state/syncActions';
import type {StateWithSync} from '../state/syncReducer';
import type {SyncContext} from './syncContext';
import type {SyncLoop} from './syncLoop';

const TABLES_BY_EVENT: Record<string, TableName | undefined> = {
  'order:updated': 'orders',
  'order:assigned': 'orders',
  'product:updated': 'products',
  'member:updated': 'members',
  'audit:updated': 'audits',
};

/** Returns the event's record if it replaces a cached one. Only a pull adds or removes records. */
function getReplacement(
  {sync}: StateWithSync,
  name: string,
  payload: unknown,
): RecordLists | undefined {
  if (name === 'business:updated') {
    return sync.records.business && {business: payload as Business};
  }
  const table = TABLES_BY_EVENT[name];
  const isCached = table && sync.records[table].get((payload as SyncedRecord).id);
  return isCached ? {[table]: [payload]} : undefined;
}

export function handleSocketEvent(
  {dispatch, getState, cacheStorage}: SyncContext,
  loop: SyncLoop,
  name: string,
  payload: unknown,
): void {
  if (name === 'intake:updated') {
    dispatch(baseApi.util.invalidateTags(['Intake']));
    return;
  }
  const state = getState();
  // The record may already contain a queued change whose result has not arrived.
  const canMerge =
    !selectHasUnconfirmedChanges(state) &&
    !selectHasIndeterminateChanges(state) &&
    !loop.isDownloading();
  const replacement = canMerge && getReplacement(state, name, payload);
  if (replacement) {
    dispatch(recordsReceived(replacement));
    cacheStorage.save(getState().sync.records).catch(loop.requestSync);
  } else {
    loop.requestSync();
  }
  if (name === 'order:assigned') {
    dispatch(orderAssigned(payload as Order));
  } else if (name === 'order:unassigned') {
    dispatch(orderUnassigned(payload as Pick<Order, 'id'>));
  }
}
