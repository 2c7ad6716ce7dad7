import {
  isIndeterminate,
  isWaiting,
  needsAttention,
  type PendingChange,
} from '../changes/pendingChange';
import type {PendingPhoto} from '../state/queueSlice';
import type {StateWithSync} from '../state/syncReducer';
import {createListSelector} from '../tables/createListSelector';
import {
  selectAuditOverlay,
  selectMemberOverlay,
  selectOrderOverlay,
  selectProductOverlay,
} from './overlays';
import {selectOrderById} from './recordSelectors';

function createChangeListSelector(filter: (change: PendingChange) => boolean) {
  return createListSelector((state: StateWithSync) => state.sync.queue.changes, {
    filter,
    compare: (left, right) => left.sequence - right.sequence,
  });
}

function createPhotoListSelector(filter: (photo: PendingPhoto) => boolean) {
  return createListSelector((state: StateWithSync) => state.sync.queue.photos, {
    filter,
    compare: () => 0,
  });
}

export const selectWaitingChanges = createChangeListSelector(isWaiting);
export const selectFailedChanges = createChangeListSelector(needsAttention);
export const selectIndeterminateChanges = createChangeListSelector(isIndeterminate);
export const selectAppliedChanges = createChangeListSelector(
  ({outcome}) => outcome.status === 'applied',
);
export const selectWaitingPhotos = createPhotoListSelector(photo => !photo.error);
export const selectFailedPhotos = createPhotoListSelector(photo => Boolean(photo.error));

/** Whether any change is waiting, or applied but not yet delivered by a pull. */
export function selectHasUnconfirmedChanges(state: StateWithSync): boolean {
  return selectWaitingChanges(state).length + selectAppliedChanges(state).length > 0;
}

/** While this is true, only a pull may merge records. */
export function selectHasIndeterminateChanges(state: StateWithSync): boolean {
  return selectIndeterminateChanges(state).length > 0;
}

export function selectWaitingCount(state: StateWithSync): number {
  return selectWaitingChanges(state).length + selectWaitingPhotos(state).length;
}

export function selectFailedCount(state: StateWithSync): number {
  return selectFailedChanges(state).length + selectFailedPhotos(state).length;
}

/** Counts the changes and photos that exist only on this phone. */
export function selectUnsentCount(state: StateWithSync): number {
  return selectWaitingCount(state) + selectFailedCount(state);
}

/** Whether an order, product, audit or member shows a change that the server has yet to confirm. */
export function selectIsPending(state: StateWithSync, recordId: string): boolean {
  return [selectOrderOverlay, selectProductOverlay, selectAuditOverlay, selectMemberOverlay].some(
    selectOverlay => selectOverlay(state).overlays.get(recordId)?.unconfirmed.length,
  );
}

/** The state of an order that a versioned change builds on. */
export interface OrderBase {
  version: number;
  depends_on_change_id?: string;
}

/** Returns a new object on each call: read it once, when a form opens. */
export function getOrderBase(state: StateWithSync, orderId: string): OrderBase {
  const queued = selectOrderOverlay(state).overlays.get(orderId)?.queued ?? [];
  return {
    version: selectOrderById(state, orderId)?.version ?? 0,
    depends_on_change_id: queued.filter(({effect}) => effect.is_versioned).pop()?.change.change_id,
  };
}
