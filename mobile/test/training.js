import { randomUUID } from 'expo-crypto';
import { mockData } from './apiMock';
import { setServerTime } from './clock';
import { buildAccount, buildPlayer } from './records';
import { navigateTo, renderApp } from './renderApp';

export const PLAYER = buildPlayer({ id: 'lea' });

/** By default the account of `renderHome` wrote it. */
export function buildTrainingLog(overrides) {
  return {
    id: randomUUID(),
    player_id: PLAYER.id,
    org_id: PLAYER.org_id,
    author_id: 'me',
    date: '2027-01-12',
    minutes: 40,
    effort: 7,
    note: null,
    created_at: '2027-01-12T18:00:00.000Z',
    ...overrides,
  };
}

export function buildExercise(overrides) {
  return {
    name: 'Sprints',
    sets: 3,
    reps: 12,
    reps_unit: 'repetitions',
    per_week: 2,
    note: null,
    ...overrides,
  };
}

export function buildPhysicalProgramme(overrides) {
  return {
    id: 'programme',
    player_id: PLAYER.id,
    org_id: PLAYER.org_id,
    organisation_name: 'TC Les Tilleuls',
    exercises: [buildExercise()],
    version: 1,
    editor_id: randomUUID(),
    editor_name: 'Sofia Benali',
    updated_at: '2027-01-04T12:00:00.000Z',
    notified_at: '2027-01-04T12:00:00.000Z',
    ...overrides,
  };
}

/** Launches the app on Wednesday 13 January 2027 as Léa's `family`, `coach` or `specialist`. */
export function renderHome(role = 'family', playerOverrides) {
  setServerTime('2027-01-13T10:00');
  mockData(`GET /players/${PLAYER.id}`, { ...PLAYER, relations: [role], ...playerOverrides });
  return renderApp({ account: buildAccount({ id: 'me', role, players: role === 'family' ? [PLAYER] : [] }) });
}

export async function renderTraining(role, segment, playerOverrides) {
  const adapters = await renderHome(role, playerOverrides);
  navigateTo('Training', { playerId: PLAYER.id, segment });
  return adapters;
}
