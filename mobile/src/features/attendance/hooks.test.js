import { waitFor } from '@testing-library/react-native';
import { listRequests, mockAttendanceSave, mockData, mockList, mockRoute } from '../../../test/apiMock';
import { buildPlayer, buildSession } from '../../../test/records';
import { renderQueryHook } from '../../../test/renderQueryHook';
import { useQueueStore } from '../../services/offlineQueue';
import { queryClient } from '../../services/queryClient';
import { startQueueReplay } from '../../services/queueReplay';
import { updateClockOffset } from '../../services/serverClock';
import { useSession, useSessions } from '../sessions/hooks';
import { QUEUE_HANDLERS } from '../sync/queueHandlers';
import { useQueueAttendance } from './hooks';

const SESSION_QUERY_KEY = ['sessions', 'detail', 'twins'];

/** Renders the roster and the session list of one session with twins. */
async function renderTwinsSession() {
  const twins = [buildPlayer({ first_name: 'Léa' }), buildPlayer({ first_name: 'Zoé' })];
  const session = buildSession({ id: 'twins', players: twins });
  mockList('GET /sessions', [session]);
  mockData('GET /sessions/twins', session);
  const { result } = await renderQueryHook(() => ({
    rows: useSession(session.id).data?.players,
    refetchRoster: useSession(session.id).refetch,
    players: useSessions({}).data?.[0].players,
    mutation: useQueueAttendance(),
  }));
  await waitFor(() => expect(result.current.rows && result.current.players).toBeDefined());

  function markSecondTwin(status) {
    return result.current.mutation.mutateAsync([{ session, player: twins[1], status, source: 'staff' }]);
  }
  return { result, markSecondTwin };
}

async function replayQueue() {
  mockAttendanceSave();
  mockRoute('GET /sessions').networkError();
  mockRoute('GET /sessions/twins').networkError();
  const stopReplay = startQueueReplay(QUEUE_HANDLERS);
  await waitFor(() => expect(useQueueStore.getState().items).toEqual([]));
  stopReplay();
  return listRequests('POST /attendance')[0].body.attendance_updates;
}

it.each(['rows', 'players'])('overlays a queued mark on the second twin only, in %s', async (listName) => {
  const { result, markSecondTwin } = await renderTwinsSession();

  await markSecondTwin('absent');

  await waitFor(() =>
    expect(result.current[listName]).toMatchObject([
      { status: 'expected' },
      { status: 'absent', is_pending: true },
    ]),
  );
});

it.each(['rows', 'players'])('keeps a sent mark in %s when the refetch fails', async (listName) => {
  const { result, markSecondTwin } = await renderTwinsSession();
  await markSecondTwin('absent');

  await replayQueue();

  await waitFor(() => expect(result.current[listName][1].is_pending).toBeUndefined());
  expect(result.current[listName]).toMatchObject([{ status: 'expected' }, { status: 'absent' }]);
});

it('ignores a roster that was requested before the save and arrives after it', async () => {
  const { result, markSecondTwin } = await renderTwinsSession();
  const staleResponse = [200, { data: queryClient.getQueryData(SESSION_QUERY_KEY) }];
  let sendResponse;
  mockRoute('GET /sessions/twins').reply(
    () =>
      new Promise((resolve) => {
        sendResponse = resolve;
      }),
  );
  const refetch = result.current.refetchRoster();
  await markSecondTwin('absent');
  await replayQueue();

  sendResponse(staleResponse);
  await refetch;

  expect(queryClient.getQueryData(SESSION_QUERY_KEY).players[1].status).toBe('absent');
});

it('stamps an update with the server’s time', async () => {
  const { markSecondTwin } = await renderTwinsSession();
  updateClockOffset('Sat, 01 Jun 2002 12:00:00 GMT');

  await markSecondTwin('late');

  const [update] = await replayQueue();
  expect(update.updated_at).toMatch(/^2002-06-01T12:00/);
});

it('gives each update a higher client_version', async () => {
  const { markSecondTwin } = await renderTwinsSession();

  await markSecondTwin('absent');
  await markSecondTwin('late');

  expect(await replayQueue()).toMatchObject([{ client_version: 1 }, { client_version: 2 }]);
});

it('lets a correction win after the clock is set back', async () => {
  const { result, markSecondTwin } = await renderTwinsSession();
  await markSecondTwin('absent');

  updateClockOffset('Sat, 01 Jun 2002 12:00:00 GMT');
  await markSecondTwin('late');

  await waitFor(() => expect(result.current.rows[1].status).toBe('late'));
});
