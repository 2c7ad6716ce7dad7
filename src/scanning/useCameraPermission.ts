import {useEffect, useRef, useState} from 'react';
import {usePlatform, type PermissionStatus} from '../platform';

/**
 * Prompts once, then checks again whenever the screen or the app returns, because the user may
 * have changed the permission in the system settings. Null until the first answer.
 */
export function useCameraPermission(isScreenFocused: boolean): PermissionStatus | null {
  const {appState, permissions} = usePlatform();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const hasRequested = useRef(false);

  useEffect(() => {
    if (!isScreenFocused) {
      return undefined;
    }
    const refreshStatus = () => {
      const result = hasRequested.current
        ? permissions.check('camera')
        : permissions.request('camera');
      hasRequested.current = true;
      result.then(setStatus, () => setStatus('denied'));
    };
    refreshStatus();
    return appState.subscribe(isForeground => {
      if (isForeground) {
        refreshStatus();
      }
    });
  }, [appState, isScreenFocused, permissions]);

  return status;
}
