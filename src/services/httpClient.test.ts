import {ERROR_STATUSES} from '../domain';
import {flushPromises} from '../testing';
import {createFakeRouter} from '../testing/fakeRouter';
import {createVirtualClock} from '../testing/virtualClock';
import {getErrorText} from './errorText';
import {createHttpClient, REQUEST_TIMEOUT_MS, type Fetch} from './httpClient';

function createClient(fetch: Fetch) {
  const clock = createVirtualClock(() => 0, flushPromises);
  return {clock, sendRequest: createHttpClient(fetch, clock, () => 'https://example.com')};
}

it('encodes query values and omits undefined ones', async () => {
  const router = createFakeRouter();
  router.respond('GET /orders', {});

  await createClient(router.fetch).sendRequest({
    url: '/orders',
    params: {search: 'a&b=+44', cursor: undefined},
  });

  expect(router.listRequests('GET /orders')[0]?.query).toEqual({search: 'a&b=+44'});
});

it('reports a timeout after 15 seconds', async () => {
  const router = createFakeRouter();
  router.respond('GET /health', () => new Promise(() => undefined));
  const {clock, sendRequest} = createClient(router.fetch);
  const failure = sendRequest({url: '/health'}).catch(error => error);

  await clock.advanceTime(REQUEST_TIMEOUT_MS);

  expect(await failure).toMatchObject({code: 'timeout'});
});

it.each<[string, Fetch]>([
  ['a lost connection', () => Promise.reject(new TypeError('Network request failed'))],
  [
    'a web page',
    async () => ({status: 200, headers: {get: () => 'text/html'}, text: async () => '<html>'}),
  ],
])("shows Can't reach server for %s", async (_cause, fetch) => {
  const text = await createClient(fetch).sendRequest({url: '/health'}).catch(getErrorText);

  expect(text).toBe("Can't reach server");
});

it('has its own user text for every error code of the server', () => {
  const defaultText = getErrorText(new Error('Unknown'));

  const codesWithoutText = Object.keys(ERROR_STATUSES).filter(
    code => getErrorText({code}) === defaultText,
  );

  expect(codesWithoutText).toEqual([]);
});
