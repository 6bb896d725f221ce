import * as playersRepo from '../repos/players.repo.js';
import { notifyGuardians } from './notifications.service.js';

/** Tells the family of each of `records` (remarks, objectives, reviews or programmes) who wrote it. */
export async function notifyAboutRecords(context, records, { type, author_name }) {
  const players = await playersRepo.getPlayersWithRelations(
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
