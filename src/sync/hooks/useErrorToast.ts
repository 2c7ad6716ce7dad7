import {useCallback} from 'react';

import {useToast} from '../../components';
import {isConnectionError} from '../../services/apiError';
import {getErrorText} from '../../services/errorText';

/** Returns a stable function that shows an error, with Retry when the server did not answer. */
export function useErrorToast(): (error: unknown, onRetry?: () => unknown) => void {
  const showToast = useToast();

  return useCallback(
    (error, onRetry) => {
      const action =
        onRetry && isConnectionError(error) ? {label: 'Retry', onPress: onRetry} : undefined;
      showToast(getErrorText(error), {tone: 'danger', action});
    },
    [showToast],
  );
}
