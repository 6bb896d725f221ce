import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import { ORGANISATION } from './organisations';

const EXPECTED_ATTENDANCE = { status: 'expected', reason: null, source: null, updated_at: null };

function buildSessionPlayer(player) {
  const {
    id,
    first_name,
    last_name,
    photo_key,
    emergency_name,
    emergency_phone,
    family_key,
    media_consent,
    club_name = null,
    status,
    reason,
    source,
    updated_at,
  } = {
    ...EXPECTED_ATTENDANCE,
    family_key: player.id,
    ...player,
  };
  return {
    id,
    first_name,
    last_name,
    photo_key,
    emergency_name,
    emergency_phone,
    family_key,
    media_consent,
    club_name,
    status,
    reason,
    source,
    updated_at,
  };
}

/**
 * By default the session starts in two hours. Each of `players` is a player, with any of `status`,
 * `reason`, `source` and `updated_at`.
 */
export function buildSession({
  players = [],
  starts_at = dayjs().add(2, 'hour').toISOString(),
  ...overrides
} = {}) {
  return {
    id: randomUUID(),
    org_id: ORGANISATION.id,
    organisation_name: ORGANISATION.name,
    series_id: null,
    series_date: null,
    title: 'U12 Competition',
    starts_at,
    ends_at: dayjs(starts_at).add(90, 'minute').toISOString(),
    court: '3',
    coach_id: randomUUID(),
    coach_name: 'Julien Roche',
    cancelled_at: null,
    player_ids: players.map((player) => player.id),
    players: players.map(buildSessionPlayer),
    ...overrides,
  };
}

/** By default a Wednesday class that began four weeks ago and runs for twenty more. */
export function buildSeries({ players = [], ...overrides } = {}) {
  return {
    id: randomUUID(),
    org_id: ORGANISATION.id,
    title: 'U12 Competition',
    weekday_index: 3,
    start_time: '17:00',
    end_time: '18:30',
    start_date: dayjs().subtract(4, 'week').format('YYYY-MM-DD'),
    end_date: dayjs().add(20, 'week').format('YYYY-MM-DD'),
    skipped_ranges: [],
    court: '3',
    coach_id: randomUUID(),
    coach_name: 'Julien Roche',
    player_ids: players.map((player) => player.id),
    players,
    has_eligible_coach: true,
    source_series_id: null,
    upcoming_session_count: 20,
    ...overrides,
  };
}
