import NetInfo from '@react-native-community/netinfo';
import { createErrorResponse } from '../../../dev/fakeApi/responses';
import { createApiClient, createStreamClient, readData } from '../apiClient';

function setUpClient(respond, createClient = createApiClient) {
  const fetch = jest.fn(async (_, { signal }) => respond(signal));
  const sessionController = new AbortController();
  const onUnauthorized = jest.fn();
  const api = createClient(
    { apiUrl: 'https://api.test', fetch },
    { token: 'secret', signal: sessionController.signal, onUnauthorized },
  );
  return { api, fetch, sessionController, onUnauthorized };
}

function waitForAbort(signal) {
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(new Error('aborted'))),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('sends the token as a bearer header', async () => {
  const { api, fetch } = setUpClient(() => new Response('{}'));

  await api.GET('/account');

  expect(fetch.mock.lastCall[0].headers.get('Authorization')).toBe('Bearer secret');
});

test('returns the parsed body', async () => {
  const { api } = setUpClient(() => new Response('{"displayName":"Zoë"}'));

  expect(await readData(api.GET('/account'))).toEqual({ displayName: 'Zoë' });
});

test('rejects with the code and field errors of an error response', async () => {
  const fieldErrors = { email: 'Enter a valid email address.' };
  const { api } = setUpClient(() => createErrorResponse(400, 'validation_failed', fieldErrors));

  await expect(api.GET('/account')).rejects.toMatchObject({
    name: 'ApiError',
    code: 'validation_failed',
    fieldErrors,
  });
});

test('treats an HTML error page as internal_error', async () => {
  const { api } = setUpClient(() => new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(api.GET('/account')).rejects.toMatchObject({ status: 502, code: 'internal_error' });
});

test.each([
  [401, 'unauthorized', 1],
  [403, 'wrong_password', 0],
])('on %i %s, calls onUnauthorized %i times', async (status, code, expectedCallCount) => {
  const { api, onUnauthorized } = setUpClient(() => createErrorResponse(status, code));

  await expect(api.GET('/account')).rejects.toMatchObject({ code });

  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
});

test.each([
  ['headers', waitForAbort],
  ['body', (signal) => ({ ok: true, status: 200, text: () => waitForAbort(signal) })],
])('times out after 15 s without the response %s', async (_, respond) => {
  const onError = jest.fn();
  setUpClient(respond).api.GET('/account').catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError.mock.lastCall[0]).toMatchObject({ name: 'NetworkError', reason: 'timeout' });
});

test.each(['{"displayName":"Zo', ''])(
  'treats the truncated body %j as a network error',
  async (body) => {
    const { api } = setUpClient(() => new Response(body));

    await expect(api.GET('/account')).rejects.toMatchObject({ reason: 'unreachable' });
  },
);

test('probes connectivity when the server is unreachable', async () => {
  const { api } = setUpClient(() => Promise.reject(new TypeError('Network request failed')));

  await expect(api.GET('/account')).rejects.toMatchObject({ reason: 'unreachable' });

  expect(NetInfo.refresh).toHaveBeenCalled();
});

describe('a stream', () => {
  async function openStream() {
    const { api, fetch, sessionController } = setUpClient(
      () => new Response('data: {}'),
      createStreamClient,
    );
    await api.POST('/conversations/{id}/messages', {
      params: { path: { id: '1' } },
      parseAs: 'stream',
    });
    return { signal: fetch.mock.lastCall[1].signal, sessionController };
  }

  test('stays open past the request timeout', async () => {
    const { signal } = await openStream();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(signal.aborted).toBe(false);
  });

  test('aborts when the session closes', async () => {
    const { signal, sessionController } = await openStream();

    sessionController.abort();

    expect(signal.aborted).toBe(true);
  });
});
