import {useToast} from '../../components';
import {getErrorText} from '../../services/errorText';

/** Returns a function that waits for a request, then shows its success message or its error. */
export function useRequestToast(): (
  request: Promise<unknown>,
  successMessage: string,
) => Promise<void> {
  const showToast = useToast();
  return (request, successMessage) =>
    request.then(
      () => showToast(successMessage, {tone: 'success'}),
      error => showToast(getErrorText(error), {tone: 'danger'}),
    );
}
