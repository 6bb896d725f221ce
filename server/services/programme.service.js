import { isTournamentUpcoming, PROGRAMME_ENTRY_WRITE_RULE } from '@tamis/domain';
import * as programmeRepo from '../repos/programme.repo.js';
import { publishToCoachesAndGuardians } from './events.service.js';
import { notifyGuardians } from './notifications.service.js';
import { getTodayDate } from './organisations.service.js';
import { lockPlannablePlayers } from './players.service.js';
import { assertCanDeleteRecord, assertCanEditRecord } from './recordPermissions.service.js';
import { getCatalogueTournament } from './tournaments.service.js';

/** Tells the organisation, the club and the family of each of `records`, which have `org_id` and `player`. */
export function publishProgrammeChange(context, records) {
  const recipients = {
    orgIds: records.flatMap((record) => [record.org_id, record.player.org_id]),
    playerIds: records.map((record) => record.player_id),
  };
  return publishToCoachesAndGuardians(context, recipients, 'programme.changed');
}

async function broadcastEntryChanges(context, entries) {
  const todayDate = await getTodayDate(context);
  await notifyGuardians(
    context,
    entries
      .filter((entry) => isTournamentUpcoming(entry.tournament, todayDate))
      .map(({ id, player, tournament, status }) => ({
        type: 'programme_entry_changed',
        player_id: player.id,
        subject_id: id,
        data: {
          status,
          player_name: player.first_name,
          tournament_name: tournament.name,
          start_date: tournament.start_date,
        },
      })),
  );
  await publishProgrammeChange(context, entries);
}

export async function addEntries(context, fields) {
  await lockPlannablePlayers(context, fields.player_ids, PROGRAMME_ENTRY_WRITE_RULE);
  const tournament = await getCatalogueTournament(context, fields.tournament_id);
  const changedIds = await programmeRepo.upsertEntries(context, tournament, fields);
  const entries = await programmeRepo.getOwnEntries(context, fields);
  await broadcastEntryChanges(
    context,
    entries.filter((entry) => changedIds.includes(entry.id)),
  );
  return entries;
}

export async function updateEntry(context, entryId, { status }) {
  const previous = await programmeRepo.getEntry(context, entryId);
  await assertCanEditRecord(context, previous, PROGRAMME_ENTRY_WRITE_RULE);
  if (status === previous.status) {
    return previous;
  }
  if (status !== 'withdrawn') {
    await lockPlannablePlayers(context, [previous.player_id], PROGRAMME_ENTRY_WRITE_RULE);
  }
  await programmeRepo.updateEntryStatus(context, entryId, status);
  const entry = await programmeRepo.getEntry(context, entryId);
  await broadcastEntryChanges(context, [entry]);
  return entry;
}

export async function deleteEntry(context, entryId) {
  const entry = await programmeRepo.getEntry(context, entryId);
  await assertCanDeleteRecord(context, entry, PROGRAMME_ENTRY_WRITE_RULE);
  await programmeRepo.deleteEntry(context, entryId);
  await publishProgrammeChange(context, [entry]);
}
