import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestAdapters } from '../../../test/adapters';
import {
  listRequests,
  mockAttendanceSave,
  mockData,
  mockError,
  mockList,
  mockRoute,
} from '../../../test/apiMock';
import { setAppState, setOnline } from '../../../test/device';
import { buildAccount, buildNotification, buildPlayer, buildSession } from '../../../test/records';
import { mockBackgroundRoutes, navigateTo, renderApp, restartApp } from '../../../test/renderApp';
import { submitSignInForm } from '../../../test/signIn';
import { writeAccountState } from '../../services/accountStore';
import { enqueueAttendanceChanges } from '../attendance/queueItems';
import { restoreSignIn, stopAccountServices } from './authLifecycle';

function queueAbsence() {
  return enqueueAttendanceChanges([
    { session: buildSession(), player: buildPlayer(), status: 'excused', source: 'family' },
  ]);
}

async function renderWithCachedInbox() {
  mockList('GET /notifications', [buildNotification()]);
  const adapters = await renderApp({ account: buildAccount() });
  navigateTo('Inbox');
  await screen.findByText('Léa was marked absent');
  return adapters;
}

function pressSignOut() {
  navigateTo('Account');
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
}

async function signOut() {
  pressSignOut();
  await screen.findByRole('button', { name: 'Sign in' });
}

async function signIn(account) {
  mockData('POST /auth/login', { token: 'second-token', account });
  mockData('GET /me', account);
  submitSignInForm();
  await screen.findByLabelText('Profile');
}

it('starts offline, signed in, from the cache', async () => {
  const adapters = await renderWithCachedInbox();
  setOnline(false);
  mockRoute('GET /notifications').networkError();

  await restartApp(adapters);
  navigateTo('Inbox');

  expect(screen.getByText('Léa was marked absent')).toBeOnTheScreen();
});

it('sends a change queued before a restart', async () => {
  setOnline(false);
  const adapters = await renderApp({ account: buildAccount() });
  await queueAbsence();
  await restartApp(adapters);
  mockAttendanceSave();

  setOnline(true);

  await waitFor(() => expect(listRequests('POST /attendance')).toHaveLength(1));
});

it('starts signed out after a reinstall that kept the Keychain', async () => {
  const adapters = await renderApp({ account: buildAccount() });
  await AsyncStorage.clear();

  await restartApp(adapters);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it.each([
  [403, 'ACCOUNT_SUSPENDED', 'Account suspended'],
  [401, 'UNAUTHENTICATED', 'You’ve been signed out. Please sign in again.'],
])('returns to sign-in after %i %s', async (status, code, expectedMessage) => {
  mockError('GET /notifications', status, code);
  await renderApp({ account: buildAccount() });

  navigateTo('Inbox');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('warns about unsent changes before signing out', async () => {
  setOnline(false);
  const { dialogs } = await renderApp({ account: buildAccount() });
  dialogs.confirm.mockResolvedValue(false);
  await queueAbsence();

  pressSignOut();

  expect(dialogs.confirm.mock.lastCall[0].message).toMatch(/^1 change hasn’t been sent yet/);
});

it('removes the stored account and cache at sign-out', async () => {
  const { secureStore } = await renderWithCachedInbox();
  setAppState('background');

  await signOut();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await secureStore.readJson('credentials')).toBeNull();
});

it('stops pushes and socket events at sign-out', async () => {
  const { pushNotifications, realtime } = await renderApp({ account: buildAccount() });

  await signOut();

  expect(pushNotifications.unregisterDevice).toHaveBeenCalledTimes(1);
  expect(realtime.listConnectedTokens()).toEqual([]);
});

it('revokes the token of an offline sign-out on reconnection', async () => {
  setOnline(false);
  mockRoute('POST /auth/logout').networkError();
  const { secureStore } = await renderApp({ account: buildAccount() });
  await signOut();
  mockData('POST /auth/logout');

  setOnline(true);

  await waitFor(async () => expect(await secureStore.readJson('tokensToRevoke')).toEqual([]));
  expect(listRequests('POST /auth/logout')[1].authorization).toBe('Bearer test-token');
});

it('shows the next account none of the previous account’s data', async () => {
  await renderWithCachedInbox();
  await signOut();
  await signIn(buildAccount());
  setOnline(false);

  navigateTo('Inbox');

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByText('Léa was marked absent')).not.toBeOnTheScreen();
});

it.each([
  ['the same account', (account) => account, 1],
  ['another account', () => buildAccount(), 0],
])('sends unsent changes only as their author, when %s signs in', async (_name, getAccount, requestCount) => {
  const author = buildAccount();
  setOnline(false);
  mockAttendanceSave();
  await renderApp({ account: author });
  await queueAbsence();
  await signOut();
  setOnline(true);

  await signIn(getAccount(author));

  expect(listRequests('POST /attendance')).toHaveLength(requestCount);
});

describe('restoring a sign-in', () => {
  afterEach(stopAccountServices);

  it('deletes the data of an account whose credentials are gone', async () => {
    const account = buildAccount();
    await writeAccountState({ account });
    await AsyncStorage.setItem(`cache:${account.id}`, '{}');

    await restoreSignIn(createTestAdapters());

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('deletes nothing while the Keychain is unreadable', async () => {
    const account = buildAccount();
    const adapters = createTestAdapters();
    adapters.secureStore.readJson = () => Promise.reject(new Error('User interaction is not allowed'));
    await writeAccountState({ account });

    await expect(restoreSignIn(adapters)).rejects.toThrow('User interaction is not allowed');

    expect(await AsyncStorage.getAllKeys()).toEqual([`account:${account.id}`]);
  });

  it('keeps one socket open when it runs twice', async () => {
    const account = buildAccount();
    const adapters = createTestAdapters();
    mockBackgroundRoutes(account);
    await writeAccountState({ account });
    await adapters.secureStore.writeJson('credentials', { token: 'test-token', accountId: account.id });

    await Promise.all([restoreSignIn(adapters), restoreSignIn(adapters)]);
    await jest.advanceTimersByTimeAsync(0);

    expect(adapters.realtime.listConnectedTokens()).toEqual(['test-token']);
  });
});
