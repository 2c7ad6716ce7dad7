import {useEffect, useState} from 'react';

import {useAppDispatch, useAppSelector} from '../../store';
import {readPendingPhoto} from '../actions/photos';

interface PendingPhotoSource {
  /** True while the photo exists only on this phone, so that requesting it would give 404. */
  isPending: boolean;
  /** A data URI, once read from storage. It stays set after the upload, which avoids a flicker. */
  uri: string | undefined;
}

export function getImageUri(base64: string): string {
  // Image decoders detect the format from the data, so one media type serves PNG too.
  return `data:image/jpeg;base64,${base64}`;
}

export function usePendingPhoto(photoUrl: string | null | undefined): PendingPhotoSource {
  const dispatch = useAppDispatch();
  const photoId = photoUrl?.split('/').pop() ?? '';
  const isPending = useAppSelector(state => state.sync.queue.photos.get(photoId) !== undefined);
  const [photo, setPhoto] = useState<{id: string; base64?: string}>();

  useEffect(() => {
    if (isPending) {
      dispatch(readPendingPhoto(photoId)).then(
        base64 => setPhoto({id: photoId, base64}),
        () => setPhoto(undefined),
      );
    }
  }, [dispatch, isPending, photoId]);

  const base64 = photo?.id === photoId ? photo.base64 : undefined;
  return {isPending, uri: base64 && getImageUri(base64)};
}
