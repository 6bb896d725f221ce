import '../../test/resetState';
import { act, renderHook } from '@testing-library/react-native';
import { listRequests, mockData, mockError, mockRoute } from '../../test/apiMock';
import { useAccountStore } from './accountStore';
import { apiClient, setAuthFailureHandler } from './apiClient';
import { useConnectionStatus } from './connectivity';
import { getServerNow } from './serverClock';

const handleAuthFailure = jest.fn();

beforeEach(() => {
  useAccountStore.setState({ token: 'first-token' });
  setAuthFailureHandler(handleAuthFailure);
});

it('sends the signed-in account’s token', async () => {
  mockData('GET /me');

  await apiClient.get('/me');

  expect(listRequests('GET /me')[0].authorization).toBe('Bearer first-token');
});

it('rejects with the code, status and details of the error envelope', async () => {
  mockError('POST /players', 422, 'VALIDATION_FAILED', [{ field: 'first_name' }]);

  await expect(apiClient.post('/players')).rejects.toMatchObject({
    code: 'VALIDATION_FAILED',
    status: 422,
    details: [{ field: 'first_name' }],
  });
});

it('rejects with NETWORK_ERROR when no response arrives', async () => {
  mockRoute('GET /me').networkError();

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'NETWORK_ERROR', status: null });
});

it('rejects with TIMEOUT after the timeout', async () => {
  mockRoute('GET /me').timeout();

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'TIMEOUT' });
});

it('treats a proxy’s error page as a transient failure', async () => {
  mockRoute('GET /me').reply(404, '<html>No such host</html>');

  await expect(apiClient.get('/me')).rejects.toMatchObject({
    code: 'SERVICE_UNAVAILABLE',
    isTransient: true,
  });
});

it.each([
  [401, 'UNAUTHENTICATED', [['UNAUTHENTICATED']]],
  [403, 'ACCOUNT_SUSPENDED', [['ACCOUNT_SUSPENDED']]],
  [403, 'FORBIDDEN', []],
])('on %i %s, calls the auth failure handler with %j', async (status, code, expectedCalls) => {
  mockError('GET /me', status, code);

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code });

  expect(handleAuthFailure.mock.calls).toEqual(expectedCalls);
});

it('ignores a 401 from a public route', async () => {
  mockError('POST /auth/login', 401, 'INVALID_CREDENTIALS');

  await expect(apiClient.post('/auth/login', {}, { skipAuth: true })).rejects.toMatchObject({ status: 401 });

  expect(handleAuthFailure).not.toHaveBeenCalled();
});

it('ignores a late 401 for the previous account', async () => {
  mockError('GET /me', 401, 'UNAUTHENTICATED');

  const request = apiClient.get('/me');
  useAccountStore.setState({ token: 'second-token' });

  await expect(request).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  expect(handleAuthFailure).not.toHaveBeenCalled();
});

it('discards late data for the previous account', async () => {
  mockData('GET /me', { display_name: 'Claire Martin' });

  const request = apiClient.get('/me');
  useAccountStore.setState({ token: 'second-token' });

  await expect(request).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});

it('reports a degraded connection after 5 seconds without a response', () => {
  mockRoute('GET /me').reply(() => new Promise(() => {}));
  const { result } = renderHook(useConnectionStatus);

  apiClient.get('/me');
  act(() => jest.advanceTimersByTime(5000));

  expect(result.current).toBe('degraded');
});

it('sets the server clock from the Date header', async () => {
  mockRoute('GET /me').reply(200, { data: null }, { date: 'Sat, 01 Jun 2002 12:00:00 GMT' });

  await apiClient.get('/me');

  expect(getServerNow().toISOString()).toMatch(/^2002-06-01T12:00/);
});

it('ignores the Date header of a response that waited while the app was suspended', async () => {
  mockRoute('GET /me').reply(200, { data: null }, { date: 'Wed, 13 Jan 2027 09:00:00 GMT' });

  const request = apiClient.get('/me');
  jest.setSystemTime(new Date('2027-01-14T17:00:00Z'));
  await request;

  expect(getServerNow().toISOString()).toBe('2027-01-14T17:00:00.000Z');
});
