import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../App';
import { navigationRef } from '../src/navigation/navigators';
import { writeAccountState } from '../src/services/accountStore';
import { createTestAdapters } from './adapters';
import { isRouteMocked, mockRoute } from './apiMock';
import { setAppState } from './device';
import { buildAccess, buildStatistics } from './records';
import { resetMemoryState } from './resetState';

const TEST_TOKEN = 'test-token';

const EMPTY_PAGE = { data: [], meta: { next_cursor: null } };

/** Answers the requests that the app sends by itself, unless the test has mocked them. */
export function mockBackgroundRoutes(account) {
  const bodiesByRoute = {
    'GET /announcements': EMPTY_PAGE,
    'GET /attachments': EMPTY_PAGE,
    'GET /callups': EMPTY_PAGE,
    'GET /deletion-requests': EMPTY_PAGE,
    'GET /groups': EMPTY_PAGE,
    'GET /me': { data: account },
    'GET /me/access': { data: buildAccess() },
    'GET /media/posts': EMPTY_PAGE,
    'GET /medical': EMPTY_PAGE,
    'GET /notifications': EMPTY_PAGE,
    'GET /notifications/unread-count': { data: { unread_count: 0 } },
    'GET /players': EMPTY_PAGE,
    'GET /programme': EMPTY_PAGE,
    'GET /rankings': EMPTY_PAGE,
    'GET /results': EMPTY_PAGE,
    'GET /results/statistics': { data: buildStatistics() },
    'GET /reviews/worklist/counts': { data: { total: 0, to_write: 0, draft: 0, published: 0 } },
    'GET /sessions': EMPTY_PAGE,
    'GET /threads': EMPTY_PAGE,
    'GET /threads/unread-count': { data: { family: 0, staff: 0 } },
    'GET /training/logs': EMPTY_PAGE,
    'GET /training/programmes': { data: [] },
    'POST /auth/logout': { data: null },
    'POST /devices': { data: null },
    'DELETE /devices': { data: null },
  };
  for (const [route, body] of Object.entries(bodiesByRoute)) {
    if (!isRouteMocked(route)) {
      mockRoute(route).reply(200, body);
    }
  }
}

async function launchApp(adapters, url = null) {
  Linking.getInitialURL.mockResolvedValue(url);
  render(<App adapters={adapters} apiUrl="https://tamis.test" />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/**
 * Launches the whole app, signed in as `account` if given, from the deep link `url` if given. Mock the
 * first screen's routes beforehand. Resolves to the stand-ins made by `createTestAdapters(adapterOptions)`.
 */
export async function renderApp({ account, url, ...adapterOptions } = {}) {
  const adapters = createTestAdapters(adapterOptions);
  if (account) {
    mockBackgroundRoutes(account);
    await writeAccountState({ account });
    await adapters.secureStore.writeJson('credentials', { token: TEST_TOKEN, accountId: account.id });
  }
  await launchApp(adapters, url);
  return adapters;
}

/** Ends the app and launches it again with the same storage. */
export async function restartApp(adapters) {
  setAppState('background');
  screen.unmount();
  await resetMemoryState();
  await launchApp(adapters);
}

export function navigateTo(routeName, params) {
  act(() => navigationRef.navigate(routeName, params));
}
