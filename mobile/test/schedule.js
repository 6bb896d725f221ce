import { screen, waitFor } from '@testing-library/react-native';
import { listRequests, mockAttendanceSave, mockRoute } from './apiMock';
import { setServerTime } from './clock';
import { pressText } from './press';
import { buildAccount, buildPlayer, buildSession } from './records';
import { renderApp } from './renderApp';

export const lea = buildPlayer({ first_name: 'Léa' });
export const hugo = buildPlayer({ first_name: 'Hugo' });
export const family = buildAccount({ players: [lea, hugo] });

/** Builds a session that starts at `localTime` (`YYYY-MM-DDTHH:mm`), by default for Léa. */
export function buildSessionAt(localTime, overrides) {
  return buildSession({ starts_at: new Date(localTime).toISOString(), players: [lea], ...overrides });
}

export function buildReportedPlayer(player, reason = 'illness') {
  return { ...player, status: 'excused', reason, source: 'family', updated_at: '2027-01-01T08:00:00.000Z' };
}

function listSentUpdates() {
  return listRequests('POST /attendance').flatMap((request) => request.body.attendance_updates);
}

export async function expectSentUpdates(expectedUpdates) {
  await waitFor(() => expect(listSentUpdates()).toMatchObject(expectedUpdates));
}

function applySentUpdates(session) {
  const updates = listSentUpdates().filter((update) => update.session_id === session.id);
  const players = session.players.map((player) => {
    const { status, reason, source } = updates.findLast((update) => update.player_id === player.id) ?? player;
    return { ...player, status, reason, source };
  });
  return { ...session, players };
}

/** Answers `GET /sessions?player_id=` from `sessions`, given earliest first, and accepts every report. */
export function mockSchedule(sessions, pageSize = 50) {
  mockAttendanceSave();
  mockRoute('GET /sessions').reply(({ params: { player_id, from, to, order, cursor = 0 } }) => {
    const matches = sessions
      .filter(({ players }) => players.some((player) => player.id === player_id))
      .filter(({ starts_at }) => (!from || starts_at >= from) && (!to || starts_at < to));
    const endIndex = cursor + pageSize;
    const page = (order === 'desc' ? matches.reverse() : matches).slice(cursor, endIndex);
    const meta = { next_cursor: endIndex < matches.length ? endIndex : null };
    return [200, { data: page.map(applySentUpdates), meta }];
  });
}

/** Launches the app on Wednesday 13 January 2027 at 10:00, by default as `family`. */
export function renderSchedule(options) {
  setServerTime('2027-01-13T10:00');
  return renderApp({ account: family, ...options });
}

/** Finds the hero card or the row of the session named `title`. */
export function findSession(title) {
  return screen.findByRole('button', { name: title });
}

export async function openSession(title = 'U12 Competition') {
  await pressText(title);
}
