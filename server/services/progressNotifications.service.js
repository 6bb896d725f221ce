import dayjs from 'dayjs';
import * as playersRepo from '../repos/players.repo.js';
import { notifyGuardians } from './notifications.service.js';

const MIN_NOTIFICATION_INTERVAL_HOURS = 12;

/** Whether the last notification about `record` is old enough for an edit to cause another. */
export function canNotifyAgain({ now }, record) {
  return dayjs(now).diff(record.notified_at, 'hour') >= MIN_NOTIFICATION_INTERVAL_HOURS;
}

/** Tells the family of each of `records` (remarks, objectives or reviews) who wrote it, without its text. */
export async function notifyAboutRecords(context, records, { type, author_name }) {
  const players = await playersRepo.getOrganisationPlayers(
    context,
    records.map((record) => record.player_id),
  );
  await notifyGuardians(
    context,
    records.map(({ id, player_id }, index) => ({
      type,
      player_id,
      subject_id: id,
      data: { player_name: players[index].first_name, author_name },
    })),
  );
}
