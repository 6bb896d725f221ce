import { fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { mockData, mockList } from './apiMock';
import { setServerTime } from './clock';
import { pressButton } from './press';
import { buildAccount, buildPlayer, buildSeries, buildSession } from './records';
import { navigateTo, renderApp } from './renderApp';
import { mockSessions } from './staff';

export const COACH = buildAccount({ role: 'coach', display_name: 'Julien Roche' });
export const LEA = buildPlayer();
export const ADAM = buildPlayer({ first_name: 'Adam', last_name: 'Diallo' });

const SECTION_HEAD = buildAccount({ role: 'section_head', display_name: 'Anne Perrin' });

/** Léa's Wednesday class, which has four sessions left on Monday 11 January 2027. */
export const SERIES = buildSeries({
  start_date: '2026-09-07',
  end_date: '2027-02-07',
  coach_id: COACH.id,
  players: [LEA],
  upcoming_session_count: 4,
});

export const SERIES_SESSIONS = ['2027-01-13', '2027-01-20', '2027-01-27', '2027-02-03'].map((date) =>
  buildPlannedSession(date, { series_id: SERIES.id, series_date: date }),
);

/** A session of COACH and LEA, from 17:00 to 18:30 on `date`. */
export function buildPlannedSession(date, overrides) {
  const starts_at = dayjs(`${date}T17:00`).toISOString();
  return buildSession({ starts_at, coach_id: COACH.id, players: [LEA], ...overrides });
}

/** Opens `routeName` on Monday 11 January 2027, by default as a section head. Resolves to the adapters. */
export async function renderPlanningScreen(
  routeName,
  { params, account = SECTION_HEAD, series = [], sessions = [] } = {},
) {
  setServerTime('2027-01-11T10:00');
  mockSessions(sessions);
  mockList('GET /coaches', [COACH]);
  mockList('GET /players', [ADAM, LEA]);
  mockList('GET /session-series', series);
  series.forEach((record) => mockData(`GET /session-series/${record.id}`, record));
  const adapters = await renderApp({ account });
  navigateTo(routeName, params);
  return adapters;
}

/** Chooses court 3, COACH and LEA. */
export async function fillAssignmentFields() {
  fireEvent.changeText(screen.getByLabelText('Court'), '3');
  await pressButton('Coach');
  fireEvent.press(await screen.findByRole('radio', { name: /Julien Roche/ }));
  await pressButton('Players');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Léa Martin/ }));
  await pressButton('Done');
}
