import {v4 as createUuid} from 'uuid';

import {getPhotoUrl} from '../../domain';
import type {AppThunk} from '../../store';
import {readPhoto, removePhoto} from '../engine/photoUploader';
import {requireSyncEngine} from '../lifecycle';
import {photosSaved} from '../state/queueSlice';
import {createPhotoEntries} from '../storage/photoStorage';

/** Stores a photo for upload and resolves to its `photo_url`. Rejects with a StorageError. */
export function savePhoto(base64: string): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, services) => {
    const {context, requestSync} = requireSyncEngine(services);
    const id = createUuid();
    await context.storage.setMany(createPhotoEntries(context.keyPrefixes, id, base64));
    context.dispatch(photosSaved([{id, attempts: 0}]));
    requestSync();
    return getPhotoUrl(id);
  };
}

export function readPendingPhoto(photoId: string): AppThunk<Promise<string | undefined>> {
  return async (_dispatch, _getState, services) =>
    readPhoto(requireSyncEngine(services).context, photoId);
}

export function retryPhoto(photoId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, services) => {
    const {context, syncNow} = requireSyncEngine(services);
    context.dispatch(photosSaved([{id: photoId, attempts: 0}]));
    await syncNow();
  };
}

export function discardPhoto(photoId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, services) =>
    removePhoto(requireSyncEngine(services).context, photoId);
}
