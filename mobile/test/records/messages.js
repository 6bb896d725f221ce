import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';

export function buildParticipant({ id, display_name, role }, overrides) {
  const audience = role === 'family' ? 'family' : 'staff';
  return {
    id,
    display_name,
    role,
    role_label: null,
    audience,
    read_sequence: 0,
    read_at: null,
    ...overrides,
  };
}

/** By default an empty direct thread, as a guardian sees it. */
export function buildThread({ player, participants, ...overrides }) {
  return {
    id: randomUUID(),
    org_id: player.org_id,
    player_id: player.id,
    player,
    group_id: null,
    group_name: null,
    audience: 'family',
    is_closed: false,
    staff: participants.filter(({ audience }) => audience === 'staff'),
    participants,
    last_revision: 0,
    last_activity_at: dayjs('2027-01-13T09:00').toISOString(),
    last_message: null,
    unread_count: 0,
    ...overrides,
  };
}

export function buildMessage({ sender, sequence, ...overrides }) {
  return {
    id: randomUUID(),
    sequence,
    revision: sequence,
    sender_id: sender.id,
    sender_name: sender.display_name,
    body: 'Hello',
    file: null,
    sent_at: dayjs('2027-01-13T09:00').toISOString(),
    deleted_at: null,
    ...overrides,
  };
}
