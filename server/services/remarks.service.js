import { randomUUID } from 'node:crypto';
import { COACHING_ROLES } from '@tamis/domain';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as familyLinksRepo from '../repos/familyLinks.repo.js';
import * as remarksRepo from '../repos/remarks.repo.js';
import { removeDuplicates } from '../utils/collections.js';
import { publishEvent } from './events.service.js';
import { notifyAboutRecords } from './recordNotifications.service.js';
import {
  assertCanDeleteRecord,
  assertCanEditRecord,
  getWritablePlayers,
} from './recordPermissions.service.js';

// The event has no player_id, because it reaches several families.
async function publishRemarkChange(context, remarks) {
  const playerIds = remarks.map((remark) => remark.player_id);
  const guardianIds = await familyLinksRepo.listGuardianIds(context, playerIds);
  const staff = await accountsRepo.listStaffReadersOfPlayers(context, playerIds, context.account.org_id);
  const coachIds = staff.filter(({ role }) => COACHING_ROLES.includes(role)).map(({ id }) => id);
  publishEvent(context, removeDuplicates([...coachIds, ...guardianIds]), 'remark.changed');
}

export async function createRemarks(context, { player_ids, body, batch_id = randomUUID() }) {
  await getWritablePlayers(context, player_ids);
  const rows = await remarksRepo.upsertRemarks(context, { player_ids, batch_id, body });
  const remarkIds = rows.map((row) => row.id);
  const remarks = await remarksRepo.getRemarks(context, remarkIds);

  const newRows = rows.filter((row) => row.is_new);
  await notifyAboutRecords(context, newRows, { type: 'remark_added', author_name: remarks[0].author_name });
  await publishRemarkChange(context, remarks);
  return remarks;
}

export async function updateRemark(context, remarkId, changes) {
  await assertCanEditRecord(context, await remarksRepo.getRemark(context, remarkId));
  await publishRemarkChange(context, await remarksRepo.updateRemarks(context, remarkId, changes));
  return remarksRepo.getRemark(context, remarkId);
}

export async function deleteRemark(context, remarkId, { include_batch }) {
  const remark = await remarksRepo.getRemark(context, remarkId);
  await assertCanDeleteRecord(context, remark);
  // Only the author is told that a remark has a batch.
  if (include_batch) {
    await assertCanEditRecord(context, remark);
  }
  await publishRemarkChange(context, await remarksRepo.deleteRemarks(context, remarkId, { include_batch }));
}
