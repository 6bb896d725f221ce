import { isDeepStrictEqual } from 'node:util';
import { canNotifyAgain, PHYSICAL_PROGRAMME_WRITE_RULE } from '@tamis/domain';
import * as programmesRepo from '../repos/physicalProgrammes.repo.js';
import { assertCurrentVersion } from '../utils/errors.js';
import { publishRecordChange } from './events.service.js';
import { notifyAboutRecords } from './recordNotifications.service.js';
import {
  assertCanDeleteRecord,
  assertCanEditRecord,
  getWritablePlayers,
} from './recordPermissions.service.js';

function notifyFamily(context, type, programme) {
  return notifyAboutRecords(context, [programme], { type, author_name: programme.editor_name });
}

export async function createProgramme(context, { player_id, exercises }) {
  await getWritablePlayers(context, [player_id], PHYSICAL_PROGRAMME_WRITE_RULE);
  const isInserted = await programmesRepo.insertProgramme(context, { player_id, exercises });
  const programme = await programmesRepo.getOrganisationProgramme(context, player_id);
  if (isInserted) {
    await notifyFamily(context, 'physical_programme_added', programme);
    await publishRecordChange(context, programme, 'physical-programme.changed');
  } else if (!isDeepStrictEqual(programme.exercises, exercises)) {
    assertCurrentVersion(programme, 0);
  }
  return programme;
}

export async function updateProgramme(context, programmeId, { version, exercises }) {
  const programme = await programmesRepo.lockProgramme(context, programmeId);
  await assertCanEditRecord(context, programme, PHYSICAL_PROGRAMME_WRITE_RULE);
  // Checked before `version`, which is outdated in the retry of a save whose response was lost.
  if (isDeepStrictEqual(programme.exercises, exercises)) {
    return programme;
  }
  assertCurrentVersion(programme, version);

  const shouldNotify = canNotifyAgain(programme, context.now);
  const notified_at = shouldNotify ? context.now : programme.notified_at;
  await programmesRepo.updateProgramme(context, programmeId, { exercises, notified_at });
  const savedProgramme = await programmesRepo.getProgramme(context, programmeId);
  if (shouldNotify) {
    await notifyFamily(context, 'physical_programme_changed', savedProgramme);
  }
  await publishRecordChange(context, programme, 'physical-programme.changed');
  return savedProgramme;
}

export async function deleteProgramme(context, programmeId, version) {
  const programme = await programmesRepo.lockProgramme(context, programmeId);
  await assertCanDeleteRecord(context, programme, PHYSICAL_PROGRAMME_WRITE_RULE);
  assertCurrentVersion(programme, version);
  await programmesRepo.deleteProgramme(context, programmeId);
  await publishRecordChange(context, programme, 'physical-programme.changed');
}
