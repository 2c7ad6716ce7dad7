import {useToast} from '../../components';
import {useErrorToast} from '../../sync/hooks';

/** Returns a function that waits for a request, then shows its success message or its error. */
export function useRequestToast(): (
  request: Promise<unknown>,
  successMessage: string,
) => Promise<void> {
  const showToast = useToast();
  const showError = useErrorToast();
  return (request, successMessage) =>
    request.then(() => showToast(successMessage, {tone: 'success'}), showError);
}
