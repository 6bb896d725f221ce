import { getAttendanceNotificationType } from '@tamis/domain';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as familyLinksRepo from '../repos/familyLinks.repo.js';
import { groupBy, removeDuplicates } from '../utils/collections.js';
import { publishEvent } from './events.service.js';
import { addressToGuardians, notifyAccounts, notifyStaff } from './notifications.service.js';

function createDraft(type, row, data) {
  const { player_id, session_id, first_name, starts_at } = row;
  return { type, player_id, session_id, data: { player_name: first_name, starts_at, ...data } };
}

function createFamilyDrafts(changes) {
  return changes.flatMap(({ previous, current }) => {
    const type = getAttendanceNotificationType(previous.status, current.status);
    return type ? [createDraft(type, current, { status: current.status })] : [];
  });
}

function getCoachNotificationType({ previous, current }) {
  if (!current.is_rostered || previous.has_family_report === current.has_family_report) {
    return null;
  }
  return current.has_family_report ? 'absence_reported' : 'absence_withdrawn';
}

// An absence over a date range gives each coach one notification per player.
function createCoachDrafts(changes) {
  const reports = changes
    .map((change) => ({ type: getCoachNotificationType(change), row: change.current }))
    .filter((report) => report.type);
  const groups = groupBy(reports, ({ type, row }) => `${type} ${row.coach_id} ${row.player_id}`);
  return [...groups.values()].map((group) => {
    const { type, row } = group[0];
    return { ...createDraft(type, row, { session_count: group.length }), account_id: row.coach_id };
  });
}

async function publishAttendanceChanges(context, rows, guardians) {
  const coaches = await accountsRepo.listActiveCoaches(
    context,
    removeDuplicates(rows.map((row) => row.org_id)),
  );
  const guardiansByPlayerId = groupBy(guardians, (guardian) => guardian.player_id);

  for (const [sessionId, sessionRows] of groupBy(rows, (row) => row.session_id)) {
    const coachIds = coaches
      .filter((coach) => coach.org_id === sessionRows[0].org_id)
      .map((coach) => coach.id);
    const guardianIds = sessionRows
      .flatMap((row) => guardiansByPlayerId.get(row.player_id) ?? [])
      .filter((guardian) => guardian.is_active)
      .map((guardian) => guardian.account_id);
    publishEvent(context, [...coachIds, ...guardianIds], 'attendance.changed', { session_id: sessionId });
  }
}

/** Each of `changes` is `{ previous, current }`, two states of an attendance row; they are in date order. */
export async function broadcastAttendanceChanges(context, changes) {
  const rows = changes.map((change) => change.current);
  const playerIds = removeDuplicates(rows.map((row) => row.player_id));
  const guardians = await familyLinksRepo.listReachableGuardians(context, playerIds);
  await notifyAccounts(context, addressToGuardians(createFamilyDrafts(changes), guardians));
  await notifyStaff(context, createCoachDrafts(changes));
  await publishAttendanceChanges(context, rows, guardians);
}
