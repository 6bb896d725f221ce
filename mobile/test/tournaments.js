import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import { mockData, mockList } from './apiMock';
import { setServerTime } from './clock';
import { buildAccount, buildPlayer } from './records';
import { navigateTo, renderApp } from './renderApp';
import { waitForBody } from './requests';

const ACCOUNT_ID = 'me';

const LEA = buildPlayer({ id: 'lea' });
export const ADAM = buildPlayer({ id: 'adam', first_name: 'Adam', last_name: 'Diallo' });

const CLUB_FIELDS = { org_id: LEA.org_id, organisation_name: 'TC Les Tilleuls' };
export const COMMITTEE_FIELDS = { org_id: 'committee', organisation_name: 'Comité du Rhône' };

export function buildTournament(overrides) {
  return {
    ...CLUB_FIELDS,
    id: randomUUID(),
    name: 'Regional Championship',
    start_date: '2027-01-30',
    end_date: '2027-01-31',
    category: 'U12',
    level: 'regional',
    location: 'Bron',
    is_cancelled: false,
    is_in_catalogue: true,
    ...overrides,
  };
}

export const TOURNAMENT = buildTournament({ id: 'regional' });

export function buildEntry({ player = LEA, tournament = TOURNAMENT, ...overrides } = {}) {
  return {
    ...CLUB_FIELDS,
    id: randomUUID(),
    player_id: player.id,
    player,
    tournament_id: tournament.id,
    tournament,
    status: 'planned',
    overlapping_tournaments: [],
    ...overrides,
  };
}

/** By default the signed-in account issued it, and it is pending until Friday 15 January at 18:00. */
export function buildCallUp({ status = 'pending', deadline = '2027-01-15T18:00', ...overrides } = {}) {
  const isAnswered = ['accepted', 'declined'].includes(status);
  return buildEntry({
    status,
    deadline: dayjs(deadline).toISOString(),
    note: null,
    author_id: ACCOUNT_ID,
    author_name: 'Anne Perrin',
    author_role: 'section_head',
    guardian_name: isAnswered ? 'Paul Martin' : null,
    answered_at: isAnswered ? dayjs('2027-01-12T12:00').toISOString() : null,
    ...overrides,
  });
}

/**
 * Launches the app on Wednesday 13 January 2027 at 10:00 with `role`, and opens `routeName` if given, for Léa
 * and TOURNAMENT. Resolves to the adapters.
 */
export async function renderTournaments(
  role,
  routeName,
  { segment, callUps = [], entries = [], tournament = TOURNAMENT } = {},
) {
  const isFamily = role === 'family';
  const staffRelation = role === 'specialist' ? role : 'coach';
  setServerTime('2027-01-13T10:00');
  mockList('GET /players', [ADAM, LEA]);
  mockData(`GET /players/${LEA.id}`, { ...LEA, relations: [isFamily ? 'guardian' : staffRelation] });
  mockList('GET /tournaments', [tournament]);
  mockData('GET /tournaments/classifications', { categories: ['U12', 'Girls'], levels: ['Regional'] });
  mockData(`GET /tournaments/${tournament.id}`, tournament);
  mockList('GET /callups', callUps);
  mockList('GET /programme', entries);
  const adapters = await renderApp({
    account: buildAccount({ id: ACCOUNT_ID, role, players: isFamily ? [LEA] : [] }),
  });
  if (routeName) {
    navigateTo(routeName, { playerId: LEA.id, tournamentId: tournament.id, segment });
  }
  return adapters;
}

/** Resolves to the body of the request to `route`, once the screen shows `finalText`. */
export async function waitForSave(route, finalText) {
  const body = await waitForBody(route);
  await screen.findByText(finalText);
  return body;
}
