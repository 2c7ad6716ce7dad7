import {systemClock} from '../../src/services/clock';
import {createHttpClient, type Fetch, type SendRequest} from '../../src/services/httpClient';

export interface ApiClient {
  get<Body>(url: string): Promise<Body>;
  post<Body>(url: string, body?: unknown): Promise<Body>;
  sendRequest: SendRequest;
}

/** Calls the API outside the app, with the app's own HTTP client. */
export function createApiClient(
  serverUrl: string,
  accessToken?: string,
  sendHttpRequest: Fetch = fetch,
): ApiClient {
  const sendAnonymousRequest = createHttpClient(sendHttpRequest, systemClock, () => serverUrl);
  const authorization = accessToken && `Bearer ${accessToken}`;
  const sendRequest: SendRequest = request =>
    sendAnonymousRequest({...request, headers: {authorization, ...request.headers}});
  return {
    sendRequest,
    get: url => sendRequest({url}),
    post: (url, body) => sendRequest({url, method: 'POST', body}),
  };
}
