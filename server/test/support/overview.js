import { getData } from '@tamis/dev/testing/apiClient.js';
import { buildAttendanceUpdate, createSeries } from '@tamis/dev/testing/sessionFixtures.js';
import { addDays } from '@tamis/domain';
import { queryAsOwner } from './ownerQueries.js';
import { listPages } from './records.js';

export const PERIOD = { from: '2025-01-01', to: '2025-06-30' };

export function getOverview({ admin }, period = PERIOD) {
  return getData(admin.client.get('/overview', period));
}

/**
 * Creates a Wednesday class from 1 January 2025, with one session for each of `statuses`, the marks of the
 * club fixture's player. Returns the series and its `sessions`.
 */
export async function createMarkedClass(club, statuses, fields) {
  const dates = { start_date: PERIOD.from, end_date: addDays(PERIOD.from, 7 * statuses.length - 1) };
  const series = await createSeries(club, { ...dates, ...fields });
  const sessions = await getData(club.admin.client.get('/sessions', { series_id: series.id }));
  const attendance_updates = sessions.map((session, index) =>
    buildAttendanceUpdate({ session, player: club.player, status: statuses[index] }),
  );
  await getData(club.coach.client.post('/attendance', { attendance_updates }));
  return { ...series, sessions };
}

export async function markPlayerArchived(server, player) {
  await queryAsOwner(server, 'UPDATE players SET archived_at = now() WHERE id = $1', [player.id]);
}

/** Reads the whole list at `path` in pages of one record. */
export async function listByCursor(account, path, query) {
  const pages = await listPages(account, path, { ...query, limit: 1 });
  return pages.flat();
}
