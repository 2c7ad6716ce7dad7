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
    // A full disk costs only another download.
    await storage.setMany({[key]: base64}).catch(() => undefined);
  }
  return base64;
}

/** Downloads the thumbnails of `urls` that are not stored, and removes those that no product has. */
export function updateThumbnailCache(urls: string[], signal: AbortSignal): AppThunk<Promise<void>> {
  return async (_dispatch, getState, services) => {
    const {storage} = services.platform;
    const prefix = getKeyPrefix(requireSyncEngine(services).context);
    const storedKeys = new Set(filterKeys(await storage.getAllKeys(), prefix));
    const productUrls = new Set(selectProducts(getState()).map(product => product.photo_url));
    await storage.removeMany(
      [...storedKeys].filter(key => !productUrls.has(key.slice(prefix.length))),
    );

    for (const url of urls) {
      if (!signal.aborted && !storedKeys.has(prefix + url)) {
        // A photo that another phone has not uploaded yet must not hold up the rest.
        await loadPhoto(services, url, 'thumbnail').catch(() => undefined);
      }
    }
  };
}
