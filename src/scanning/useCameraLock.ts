import {useEffect, useId, useSyncExternalStore} from 'react';
import {createObservable} from '../platform';

const requesterIds = createObservable<string[]>([]);

/**
 * Grants the camera to the most recent requester. On Android, removing one camera view unbinds
 * every camera in the process, so two must never be mounted at once.
 */
export function useCameraLock(isRequested: boolean): boolean {
  const id = useId();
  const isHolder = useSyncExternalStore(
    requesterIds.subscribe,
    () => requesterIds.getValue()[0] === id,
  );

  useEffect(() => {
    if (!isRequested) {
      return undefined;
    }
    requesterIds.setValue([id, ...requesterIds.getValue()]);
    return () => requesterIds.setValue(requesterIds.getValue().filter(otherId => otherId !== id));
  }, [id, isRequested]);

  return isRequested && isHolder;
}
