import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { getData } from './apiClient.js';
import { getDateInDays } from './dates.js';

/** Creates a one-hour session of the club fixture's coach and player, by default in two hours. */
export function createSession(
  { admin, coach, player },
  { starts_at = dayjs().add(2, 'hour'), ...fields } = {},
) {
  return getData(
    admin.client.post('/sessions', {
      title: 'U12 Competition',
      starts_at,
      ends_at: dayjs(starts_at).add(1, 'hour'),
      court: '3',
      coach_id: coach.id,
      player_ids: [player.id],
      ...fields,
    }),
  );
}

/** Creates a Wednesday 17:00 series of the club fixture's coach and player, by default over four weeks. */
export function createSeries({ admin, coach, player }, fields) {
  return getData(
    admin.client.post('/session-series', {
      title: 'U12 Competition',
      weekday_index: 3,
      start_time: '17:00',
      end_time: '18:30',
      start_date: getDateInDays(2),
      end_date: getDateInDays(29),
      court: '3',
      coach_id: coach.id,
      player_ids: [player.id],
      ...fields,
    }),
  );
}

export function buildAttendanceUpdate({ session, player, ...fields }) {
  return {
    id: randomUUID(),
    session_id: session.id,
    player_id: player.id,
    updated_at: new Date().toISOString(),
    client_version: 1,
    ...fields,
  };
}

/** Sends one update as `account`, and returns its entry in the response. */
export async function sendAttendanceUpdate(account, fields) {
  const attendance_updates = [buildAttendanceUpdate(fields)];
  const [entry] = await getData(account.client.post('/attendance', { attendance_updates }));
  return entry;
}
