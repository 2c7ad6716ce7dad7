import {createSelector} from '@reduxjs/toolkit';

import {
  selectFailureGroups,
  selectWaitingSummaries,
  type FailureGroup,
} from '../../features/pendingChanges';
import {
  selectFailedPhotos,
  selectWaitingPhotos,
  type PendingChange,
  type PendingPhoto,
} from '../../sync';

export type SyncItem = {key: string} & (
  | {type: 'header'; title: string}
  | {type: 'failedChanges'; group: FailureGroup}
  | {type: 'failedPhoto'; photo: PendingPhoto}
  | {type: 'waitingChange'; change: PendingChange; isFirst: boolean; isLast: boolean}
  | {type: 'waitingPhotos'; photoCount: number; isFirst: boolean}
);

function addHeader(title: string, items: SyncItem[]): SyncItem[] {
  return items.length > 0 ? [{type: 'header', key: title, title}, ...items] : [];
}

export const selectSyncItems = createSelector(
  [selectFailureGroups, selectFailedPhotos, selectWaitingSummaries, selectWaitingPhotos],
  (groups, failedPhotos, changes, {length: photoCount}) => {
    const failedItems = [
      ...groups.map((group): SyncItem => ({type: 'failedChanges', key: group.first.id, group})),
      ...failedPhotos.map((photo): SyncItem => ({type: 'failedPhoto', key: photo.id, photo})),
    ];
    const waitingItems = changes.map((change, index): SyncItem => ({
      type: 'waitingChange',
      key: change.id,
      change,
      isFirst: index === 0,
      isLast: index === changes.length - 1 && photoCount === 0,
    }));
    if (photoCount > 0) {
      waitingItems.push({
        type: 'waitingPhotos',
        key: 'photos',
        photoCount,
        isFirst: changes.length === 0,
      });
    }
    return [
      ...addHeader('Needs attention', failedItems),
      ...addHeader('Waiting to send', waitingItems),
    ];
  },
);
