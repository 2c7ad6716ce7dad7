import type {PhotoContent} from '../../services/generatedApi';
import type {AppThunk, StoreServices} from '../../store';
import {selectProducts} from '../../sync';
import type {SyncContext} from '../../sync/engine/syncContext';
import {requireSyncEngine} from '../../sync/lifecycle';
import {filterKeys, readValues} from '../../sync/storage/storageAccess';

// Photos are loaded through the API client and not by Image, which cannot refresh an expired token
// and whose disk cache the app cannot erase when the user's access ends.

export type PhotoSize = 'thumbnail' | 'full';

/** The keys belong to the record cache, so they are erased with it. */
function getKeyPrefix({keyPrefixes}: SyncContext): string {
  return `${keyPrefixes.cache}thumbnail:`;
}

async function downloadPhoto(context: SyncContext, url: string, size: PhotoSize): Promise<string> {
  return (await context.sendRequest<PhotoContent>({url, params: {size}})).base64;
}

/** Resolves to base64 JPEG data. A thumbnail is downloaded once and then read from storage. */
export async function loadPhoto(
  services: StoreServices,
  url: string,
  size: PhotoSize,
): Promise<string> {
  const {context} = requireSyncEngine(services);
  if (size === 'full') {
    return downloadPhoto(context, url, size);
  }
  const {storage} = services.platform;
  const key = getKeyPrefix(context) + url;
  const [storedBase64] = await readValues(storage, [key]);
  if (storedBase64 !== undefined) {
    return storedBase64;
  }
  const base64 = await downloadPhoto(context, url, size);
  if (context.isRunning()) {
    // After a failed write, the thumbnail is downloaded again on its next use.
    await storage.setMany({[key]: base64}).catch(() => undefined);
  }
  return base64;
}

/** Resolves to whether the thumbnail could be loaded. */
export function prefetchThumbnail(url: string): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, services) =>
    loadPhoto(services, url, 'thumbnail').then(
      () => true,
      () => false,
    );
}

/** Removes the stored thumbnails that no product has. */
export function pruneThumbnails(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, services) => {
    const {storage} = services.platform;
    const prefix = getKeyPrefix(requireSyncEngine(services).context);
    const keys = filterKeys(await storage.getAllKeys(), prefix);
    const productUrls = new Set(selectProducts(getState()).map(product => product.photo_url));
    await storage.removeMany(keys.filter(key => !productUrls.has(key.slice(prefix.length))));
  };
}
