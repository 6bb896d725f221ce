import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';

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
