import { FILE_KINDS_BY_POST_KIND } from '@tamis/domain';
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';

// Builders of the records of docs/api.md. Each call returns a new id.

const ORGANISATION = { id: randomUUID(), name: 'TC Les Tilleuls', type: 'club', time_zone: 'Europe/Paris' };
const EXPECTED_ATTENDANCE = { status: 'expected', reason: null, source: null, updated_at: null };

export const FILE_FIELDS_BY_KIND = {
  image: { mime: 'image/jpeg', file_name: 'Backhand.jpg', duration_ms: null },
  video: { mime: 'video/mp4', file_name: 'Serve.mp4', duration_ms: 12_000 },
  audio: { mime: 'audio/mp4', file_name: 'Note.m4a', duration_ms: 48_000 },
  pdf: { mime: 'application/pdf', file_name: 'Match routine.pdf', duration_ms: null },
};

export function buildAccount(overrides) {
  return {
    id: randomUUID(),
    org_id: ORGANISATION.id,
    auth_subject: randomUUID(),
    email: 'claire.martin@example.org',
    is_email_confirmed: true,
    display_name: 'Claire Martin',
    role: 'family',
    status: 'active',
    locale: 'en',
    invited_at: '2026-09-01T08:00:00.000Z',
    activated_at: '2026-09-02T08:00:00.000Z',
    organisation: ORGANISATION,
    players: [],
    ...overrides,
  };
}

/** By default every set-up step is done. */
export function buildSetupProgress(overrides) {
  return {
    coach_count: 2,
    player_count: 30,
    unlinked_player_count: 0,
    archived_player_count: 0,
    family_count: 25,
    invited_family_count: 0,
    not_invited_count: 0,
    invited_count: 0,
    active_count: 28,
    has_sessions: true,
    has_shared_players: false,
    ...overrides,
  };
}

export function buildAccess(overrides) {
  return {
    role: 'specialist',
    linked_player_ids: [],
    assigned_player_ids: [],
    revoked_player_ids: [],
    group_ids: [],
    erasure_count: 0,
    ...overrides,
  };
}

export function buildPlayer(overrides) {
  return {
    id: randomUUID(),
    org_id: ORGANISATION.id,
    organisation_name: ORGANISATION.name,
    first_name: 'Léa',
    last_name: 'Martin',
    photo_key: null,
    birth_date: '2015-01-01',
    club_coach_id: null,
    club_coach_name: null,
    emergency_name: null,
    emergency_phone: null,
    archived_at: null,
    has_full_record: true,
    ranking: null,
    relations: ['coach'],
    typical_week: [],
    media_consent: 'unanswered',
    consent_guardian_name: null,
    consent_answered_at: null,
    attendance_counts: {},
    attendance_rate: null,
    classes: [],
    guardians: [],
    ...overrides,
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

export function buildGroupMember({
  account = buildAccount({ role: 'coach', display_name: 'Julien Roche' }),
  ...overrides
} = {}) {
  const { id, display_name, role } = account;
  return { account_id: id, display_name, role, role_label: 'Coach', ...overrides };
}

export function buildGroup({ player = buildPlayer(), ...overrides } = {}) {
  return {
    id: randomUUID(),
    org_id: ORGANISATION.id,
    organisation_name: ORGANISATION.name,
    player_id: player.id,
    player,
    name: 'Team Léa',
    archived_at: null,
    has_content: false,
    members: [buildGroupMember()],
    ...overrides,
  };
}

export function buildNotification(overrides) {
  return {
    id: randomUUID(),
    type: 'attendance_absent',
    audience: 'family',
    player_id: randomUUID(),
    session_id: randomUUID(),
    subject_id: null,
    data: { player_name: 'Léa', starts_at: dayjs('2027-01-13T17:00').toISOString() },
    created_at: dayjs('2027-01-13T17:10').toISOString(),
    read_at: null,
    ...overrides,
  };
}

/** Returns the data of the push that delivers `notification` to `account`. */
export function buildPushData(account, { id, type, audience, player_id, session_id, subject_id }) {
  return { notification_id: id, account_id: account.id, type, audience, player_id, session_id, subject_id };
}

/** Returns the API's description of a file, a PDF unless `overrides` has another `kind`. */
export function buildFile({ key = randomUUID(), kind = 'pdf', signature = 'first', ...overrides } = {}) {
  const url = `https://tamis.test/files/${key}/content?signature=${signature}`;
  const hasPicture = kind === 'image' || kind === 'video';
  return {
    key,
    kind,
    ...FILE_FIELDS_BY_KIND[kind],
    size_bytes: 245_760,
    width: hasPicture ? 1920 : null,
    height: hasPicture ? 1080 : null,
    url,
    thumbnail_url: hasPicture ? `${url}&variant=thumbnail` : null,
    expires_at: dayjs().add(1, 'hour').toISOString(),
    ...overrides,
  };
}

export function buildAttachment({ session = buildSession(), file = buildFile(), ...overrides } = {}) {
  return {
    id: randomUUID(),
    org_id: ORGANISATION.id,
    organisation_name: ORGANISATION.name,
    session_id: session.id,
    audience: 'families',
    group_id: null,
    group_name: null,
    player_id: null,
    created_by: randomUUID(),
    author_name: 'Julien Roche',
    created_at: dayjs('2027-01-13T12:00').toISOString(),
    file_key: file.key,
    mime: file.mime,
    size_bytes: file.size_bytes,
    file,
    ...overrides,
  };
}

export function buildComment({ post = buildPost(), author = buildAccount(), ...overrides } = {}) {
  return {
    id: randomUUID(),
    media_id: post.id,
    player_id: post.player_id,
    org_id: ORGANISATION.id,
    organisation_name: ORGANISATION.name,
    author_id: author.id,
    author_name: author.display_name,
    body: 'Well played!',
    created_at: post.created_at,
    edited_at: null,
    ...overrides,
  };
}

/** Returns a post of `kind`, by default a photo that the player's coach posted an hour ago. */
export function buildPost({ kind = 'photo', player = buildPlayer(), group = null, ...overrides } = {}) {
  const file = overrides.file ?? buildFile({ kind: FILE_KINDS_BY_POST_KIND[kind] });
  return {
    id: randomUUID(),
    org_id: ORGANISATION.id,
    organisation_name: ORGANISATION.name,
    player_id: player.id,
    player,
    author_id: randomUUID(),
    author_name: 'Julien Roche',
    author_role: 'coach',
    author_role_label: null,
    kind,
    caption: null,
    waveform: kind === 'voice' ? [20, 100, 60, 10] : null,
    group_id: group?.id ?? null,
    group: group && { id: group.id, name: group.name, is_archived: Boolean(group.archived_at) },
    comment_count: 0,
    annotation_count: 0,
    created_at: dayjs().subtract(1, 'hour').toISOString(),
    file_key: file.key,
    file,
    ...overrides,
  };
}

export function buildRankingEntry(overrides) {
  return {
    id: randomUUID(),
    player_id: randomUUID(),
    org_id: ORGANISATION.id,
    organisation_name: ORGANISATION.name,
    author_id: randomUUID(),
    date: '2027-01-05',
    ranking: '30/1',
    points: null,
    ...overrides,
  };
}

export function buildResult(overrides) {
  return {
    id: randomUUID(),
    player_id: randomUUID(),
    org_id: ORGANISATION.id,
    organisation_name: ORGANISATION.name,
    author_id: randomUUID(),
    author_name: 'Julien Roche',
    tournament_id: null,
    event_name: 'Winter Open',
    date: '2027-01-10',
    round: 'semi_final',
    opponent_ranking: '30',
    score: '6-4 7-6(5)',
    won: true,
    ...overrides,
  };
}

/** By default the player has no results. */
export function buildStatistics(overrides) {
  const totals = { wins: 0, losses: 0, win_rate: null };
  const against = { higher: totals, equal: totals, lower: totals };
  return { ...totals, recent_form: [], best_win: null, against, seasons: [], ...overrides };
}
