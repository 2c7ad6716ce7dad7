import {getPhotoUrl} from '../../domain';
import {isConnectionError, convertToApiError, type RequestError} from '../../services/apiError';
import {MAX_ATTEMPT_COUNT} from '../changes/outcomes';
import {selectWaitingPhotos} from '../selectors/queueSelectors';
import {photoRemoved, photosSaved, type PendingPhoto} from '../state/queueSlice';
import {changeFailed} from '../state/syncActions';
import {countPhotoParts, listPhotoKeys} from '../storage/photoStorage';
import {readValues} from '../storage/storageAccess';
import {countsAsAttempt, isRejection} from './requestErrors';
import type {SyncContext} from './syncContext';

/** A part is up to 500 KB, too much for the default timeout on a slow network. */
const UPLOAD_TIMEOUT_PER_PART_MS = 90_000;

export async function readPhoto(
  context: SyncContext,
  photoId: string,
): Promise<string | undefined> {
  const parts = await readValues(context.storage, listPhotoKeys(context.keyPrefixes, photoId));
  return parts.length > 0 ? parts.join('') : undefined;
}

export async function removePhoto(context: SyncContext, photoId: string): Promise<void> {
  await context.storage.removeMany(listPhotoKeys(context.keyPrefixes, photoId));
  context.dispatch(photoRemoved(photoId));
}

function recordFailure({dispatch}: SyncContext, photo: PendingPhoto, error: RequestError): void {
  const attempts = photo.attempts + 1;
  const hasFailed = isRejection(error) || attempts >= MAX_ATTEMPT_COUNT;
  dispatch(
    photosSaved([{...photo, attempts, error: hasFailed ? convertToApiError(error) : undefined}]),
  );
  if (hasFailed) {
    dispatch(changeFailed({code: 'photo_upload_failed', message: `Photo ${photo.id} failed`}));
  }
}

async function uploadPhoto(context: SyncContext, photo: PendingPhoto): Promise<void> {
  try {
    const base64 = await readPhoto(context, photo.id);
    const url = getPhotoUrl(photo.id);
    const timeoutMs = UPLOAD_TIMEOUT_PER_PART_MS * countPhotoParts(base64?.length ?? 0);
    await context.sendRequest({url, method: 'PUT', body: {base64}, timeoutMs});
    await removePhoto(context, photo.id);
  } catch (error) {
    if (countsAsAttempt(error) && !isConnectionError(error)) {
      recordFailure(context, photo, error);
    }
  }
}

/**
 * Returns a function that tries each waiting photo once. It runs after every successful sync, and
 * outside the network lock, so that a slow upload never delays a change.
 */
export function createPhotoUploader(context: SyncContext): () => Promise<void> {
  let isUploading = false;

  return async () => {
    if (isUploading) {
      return;
    }
    isUploading = true;
    const attemptedIds = new Set<string>();
    const findNextPhoto = () =>
      context.isRunning() &&
      selectWaitingPhotos(context.getState()).find(({id}) => !attemptedIds.has(id));
    for (let photo = findNextPhoto(); photo; photo = findNextPhoto()) {
      attemptedIds.add(photo.id);
      await uploadPhoto(context, photo);
    }
    isUploading = false;
  };
}
