import MockAdapter from 'axios-mock-adapter';
import { apiClient } from '../src/services/apiClient';

const HANDLER_NAMES = { GET: 'onGet', POST: 'onPost', PUT: 'onPut', PATCH: 'onPatch', DELETE: 'onDelete' };

/** A request without a handler answers 404. Mocking a route again replaces its handler. */
export const apiMock = new MockAdapter(apiClient);

beforeEach(() => apiMock.reset());

/** `route` is a method and a path, such as `GET /sessions`. Returns axios-mock-adapter's handler. */
export function mockRoute(route) {
  const [method, path] = route.split(' ');
  return apiMock[HANDLER_NAMES[method]](path);
}

export function mockData(route, data = null) {
  mockRoute(route).reply(200, { data });
}

export function mockList(route, records) {
  mockRoute(route).reply(200, { data: records, meta: { next_cursor: null } });
}

export function mockError(route, status, code, details) {
  mockRoute(route).reply(status, { code, message: `Mocked ${code}`, details });
}

/** Answers `POST /attendance`, refusing each update for which `getErrorCode(update)` returns a code. */
export function mockAttendanceSave(getErrorCode = () => null) {
  mockRoute('POST /attendance').reply((request) => {
    const entries = JSON.parse(request.data).attendance_updates.map((update) => {
      const { id, session_id, player_id } = update;
      const code = getErrorCode(update);
      return code ? { id, session_id, player_id, error: { code } } : { reason: null, ...update };
    });
    return [200, { data: entries }];
  });
}

function formatRoute({ method, url }) {
  return `${method.toUpperCase()} ${url}`;
}

export function isRouteMocked(route) {
  return apiMock.handlers.some((handler) => handler.method && formatRoute(handler) === route);
}

/** Lists the requests sent to `route`, each as `{ body, params, authorization }`. */
export function listRequests(route) {
  return apiMock.history
    .filter((request) => formatRoute(request) === route)
    .map(({ data, params, headers }) => ({
      body: data && JSON.parse(data),
      params,
      authorization: headers.Authorization,
    }));
}
