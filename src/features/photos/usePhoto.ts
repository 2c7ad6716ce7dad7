import {skipToken} from '@reduxjs/toolkit/query/react';
import {useEffect, useRef} from 'react';
import {convertToApiError} from '../../services/apiError';
import {baseApi} from '../../services/baseApi';
import {useAppSelector, type StoreServices} from '../../store';
import {selectIsOnline} from '../../sync';
import {getImageUri, usePendingPhoto} from '../../sync/hooks';
import {loadPhoto, type PhotoSize} from './photoCache';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

interface PhotoState {
  /** A data URI. Undefined while loading and after a failure. */
  uri: string | undefined;
  hasFailed: boolean;
}

const {usePhotoUriQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    photoUri: build.query<string, {url: string; size: PhotoSize}>({
      queryFn: ({url, size}, {extra}) =>
        loadPhoto(extra as StoreServices, url, size).then(
          base64 => ({data: getImageUri(base64)}),
          error => ({error: convertToApiError(error)}),
        ),
    }),
  }),
});

/** Loads a photo from the upload queue, the phone's cache or the server. */
export function usePhoto(url: string | null | undefined, size: PhotoSize): PhotoState {
  const pendingPhoto = usePendingPhoto(url);
  const {currentData, isError, requestId, refetch} = usePhotoUriQuery(
    url && !pendingPhoto.isPending ? {url, size} : skipToken,
    {refetchOnMountOrArgChange: false, refetchOnReconnect: false},
  );
  const shouldRetry = useAppSelector(state => isError && selectIsOnline(state));
  const retryDelayMs = useRef(FIRST_RETRY_DELAY_MS);

  useEffect(() => {
    retryDelayMs.current = FIRST_RETRY_DELAY_MS;
  }, [url]);

  // A record reaches this phone before its photo reaches the server, so 404 is temporary too.
  useEffect(() => {
    if (!shouldRetry) {
      return undefined;
    }
    const timer = setTimeout(() => {
      retryDelayMs.current = Math.min(retryDelayMs.current * 2, MAX_RETRY_DELAY_MS);
      refetch();
    }, retryDelayMs.current);
    return () => clearTimeout(timer);
  }, [shouldRetry, requestId, refetch]);

  return {uri: pendingPhoto.uri ?? currentData, hasFailed: isError};
}
