import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { apiMock, listRequests, mockAttendanceSave, mockData, mockRoute } from '../../../test/apiMock';
import { setNetworkState, setOnline } from '../../../test/device';
import { pressButton } from '../../../test/press';
import { buildAccount, buildPlayer, buildSession } from '../../../test/records';
import { navigateTo, renderApp, restartApp } from '../../../test/renderApp';
import { enqueueAttendanceChanges } from '../attendance/queueItems';

const LATE_REPORT_MESSAGE =
  'Léa Martin’s absence on Wednesday 13 January at 17:00 wasn’t reported. ' +
  'The session has already started. Please tell the coach directly.';

async function renderWithLateReports(firstNames) {
  const session = buildSession({ starts_at: dayjs('2027-01-13T17:00').toISOString() });
  mockAttendanceSave(() => 'SESSION_STARTED');
  const adapters = await renderApp({ account: buildAccount() });
  await enqueueAttendanceChanges(
    firstNames.map((first_name) => ({
      session,
      player: buildPlayer({ first_name }),
      status: 'excused',
      source: 'family',
    })),
  );
  return adapters;
}

it('shows the offline banner without a network', async () => {
  await renderApp({ account: buildAccount() });

  setOnline(false);

  expect(screen.getByText('Offline — changes will sync')).toBeOnTheScreen();
});

it('says that a form whose save is not queued needs a connection', async () => {
  await renderApp({ account: buildAccount() });
  navigateTo('ChangePassword');

  setOnline(false);

  expect(screen.getByText(/^Offline/)).toHaveTextContent('Offline — changes here need a connection');
});

it.each(['Account', 'Announcements', 'CalendarSubscription', 'Sessions', 'TournamentsOverview'])(
  'says that the changes of %s need a connection',
  async (screenName) => {
    await renderApp({ account: buildAccount({ role: 'admin' }) });
    setOnline(false);

    navigateTo(screenName);

    expect(await screen.findByText('Offline — changes here need a connection')).toBeOnTheScreen();
  },
);

it('promises to sync on a form whose save is queued', async () => {
  await renderApp({ account: buildAccount() });
  navigateTo('AbsenceRange');

  setOnline(false);

  expect(screen.getByText(/^Offline/)).toHaveTextContent('Offline — changes will sync');
});

it('shows the retry banner when the network is up and the server is unreachable', async () => {
  await renderApp({ account: buildAccount() });

  setNetworkState({ isConnected: true, isInternetReachable: false });

  expect(screen.getByText('Tamis is slow to answer')).toBeOnTheScreen();
});

it('removes the retry banner after a successful retry', async () => {
  const account = buildAccount();
  const { realtime } = await renderApp({ account });
  mockRoute('GET /me').timeout();
  realtime.closeSockets();
  await screen.findByText('Tamis is slow to answer');

  mockData('GET /me', account);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(screen.queryByText('Tamis is slow to answer')).not.toBeOnTheScreen());
});

it('leaves Retry to the error state of a failed first load', async () => {
  await renderApp({ account: buildAccount() });
  mockRoute('GET /notifications').timeout();

  navigateTo('Inbox');

  await screen.findByText('This didn’t load');
  expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
});

it('also reloads what failed without an error state on that Retry', async () => {
  mockRoute('GET /sessions').timeout();
  mockRoute('GET /announcements').timeout();
  await renderApp({ account: buildAccount({ players: [buildPlayer()] }) });
  await screen.findByText('This didn’t load');
  apiMock.resetHistory();

  await pressButton('Retry');

  await waitFor(() => expect(listRequests('GET /announcements')).toHaveLength(1), { timeout: 200 });
});

it('offers one Retry for several failed sections', async () => {
  await renderApp({ account: buildAccount({ role: 'coach' }) });
  mockData('GET /players/lea', buildPlayer({ id: 'lea', relations: ['coach'] }));
  mockRoute('GET /groups').timeout();
  mockRoute('GET /medical').timeout();

  navigateTo('Player', { playerId: 'lea' });

  await screen.findAllByText('This didn’t load');
  expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
});

it('explains a report that arrived too late', async () => {
  await renderWithLateReports(['Léa']);

  expect(await screen.findByText(LATE_REPORT_MESSAGE)).toBeOnTheScreen();
});

it('keeps a refusal after a restart', async () => {
  const adapters = await renderWithLateReports(['Léa']);
  await screen.findByText(LATE_REPORT_MESSAGE);

  await restartApp(adapters);

  expect(screen.getByText(LATE_REPORT_MESSAGE)).toBeOnTheScreen();
});

it('does not restore a dismissed refusal', async () => {
  const adapters = await renderWithLateReports(['Léa']);

  await pressButton('Dismiss');
  await restartApp(adapters);

  expect(screen.queryByText(LATE_REPORT_MESSAGE)).not.toBeOnTheScreen();
});

it('lists several refusals in a sheet', async () => {
  await renderWithLateReports(['Léa', 'Zoé']);
  await screen.findByText('2 changes weren’t saved');

  fireEvent.press(screen.getByRole('button', { name: 'Details' }));

  expect(screen.getByText(LATE_REPORT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText(/^Zoé Martin’s absence/)).toBeOnTheScreen();
});
