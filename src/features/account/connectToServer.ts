import {RequestError} from '../../services/apiError';
import type {GetHealthApiResponse} from '../../services/generatedApi';
import {createHttpClient} from '../../services/httpClient';
import type {AppThunk} from '../../store';
import {setServerUrl} from '../session';

/** Switches to `serverUrl` only after a Packrun server has answered there, and otherwise rejects. */
export function connectToServer(serverUrl: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {transport, clock}) => {
    const sendRequest = createHttpClient(transport.fetch, clock, () => serverUrl);
    const health = await sendRequest<Partial<GetHealthApiResponse> | null>({url: '/health'});
    if (health?.service !== 'packrun') {
      throw new RequestError({
        code: 'unexpected_response',
        message: `${serverUrl}/health did not return service "packrun"`,
      });
    }
    dispatch(setServerUrl(serverUrl));
  };
}
