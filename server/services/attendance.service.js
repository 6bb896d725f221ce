import {
  COACHING_ROLES,
  FAMILY_STATUSES,
  findDecidingUpdate,
  hasFamilyReport,
  hasSessionStarted,
} from '@tamis/domain';
import * as attendanceRepo from '../repos/attendance.repo.js';
import * as sessionsRepo from '../repos/sessions.repo.js';
import { groupBy, removeDuplicates } from '../utils/collections.js';
import { broadcastAttendanceChanges } from './attendanceChanges.service.js';

function getRowKey({ session_id, player_id }) {
  return `${session_id} ${player_id}`;
}

function canMarkAttendance(account, row) {
  return COACHING_ROLES.includes(account.role) && row?.org_id === account.org_id;
}

function completeUpdate({ account, now }, update, row) {
  return {
    source: canMarkAttendance(account, row) ? 'staff' : 'family',
    ...update,
    reported_by: account.id,
    // Capped, so that a phone whose clock is ahead cannot override later updates.
    updated_at: update.updated_at < now ? update.updated_at : now,
  };
}

function isSourceAllowed(account, update, row) {
  if (update.source === 'staff') {
    return canMarkAttendance(account, row);
  }
  return row.is_own_child && FAMILY_STATUSES.includes(update.status);
}

/** Returns `{ code, message }` if `update` cannot be applied to the attendance `row`, otherwise null. */
function findRefusal({ account, now }, update, row) {
  const { session_id, player_id, source, status } = update;
  if (!row) {
    return { code: 'PLAYER_NOT_ON_ROSTER', message: `Player ${player_id} is not in session ${session_id}` };
  }
  if (!isSourceAllowed(account, update, row)) {
    return { code: 'FORBIDDEN', message: `Account ${account.id} cannot set status ${status} as ${source}` };
  }
  if (row.cancelled_at) {
    return { code: 'SESSION_CANCELLED', message: `Session ${session_id} is cancelled` };
  }
  if (source === 'family' && hasSessionStarted(row, now)) {
    return {
      code: 'SESSION_STARTED',
      message: `Session ${session_id} started at ${row.starts_at.toISOString()}`,
    };
  }
  return null;
}

function deriveAttendance(updates = []) {
  const update = findDecidingUpdate(updates);
  return {
    update_id: update?.id ?? null,
    status: update?.status ?? 'expected',
    reason: update?.reason ?? null,
    source: update?.source ?? null,
    reported_by: update?.reported_by ?? null,
    updated_at: update?.updated_at ?? null,
    client_version: update?.client_version ?? null,
  };
}

/** Returns `{ previous, current }` for each of `rows` whose deciding update or family report changes. */
function listChanges(rows, previousUpdatesByKey, updatesByKey) {
  function getRowState(row, updates = []) {
    return { has_family_report: hasFamilyReport(updates), ...row, ...deriveAttendance(updates) };
  }

  return rows
    .map((row) => ({
      previous: getRowState(row, previousUpdatesByKey.get(getRowKey(row))),
      current: getRowState(row, updatesByKey.get(getRowKey(row))),
    }))
    .filter(
      ({ previous, current }) =>
        previous.update_id !== current.update_id || previous.has_family_report !== current.has_family_report,
    );
}

/** Applies each update that the rules allow, and returns one result per update, in the same order. */
export async function saveAttendance(context, updates) {
  await sessionsRepo.lockSchedulesShared(
    context,
    removeDuplicates(updates.map((update) => update.session_id)),
  );
  const rows = await attendanceRepo.lockAttendanceRows(context, updates);
  const rowsByKey = new Map(rows.map((row) => [getRowKey(row), row]));
  const storedUpdates = await attendanceRepo.listUpdates(context, updates);
  const storedIds = new Set(storedUpdates.map((update) => update.id));

  const decisions = updates.map((requestedUpdate) => {
    const row = rowsByKey.get(getRowKey(requestedUpdate));
    const update = completeUpdate(context, requestedUpdate, row);
    // A replay succeeds even if the session has started or was cancelled since the update was applied.
    const isReplay = storedIds.has(update.id);
    return { update, row, isReplay, error: isReplay ? null : findRefusal(context, update, row) };
  });
  const insertedUpdates = await attendanceRepo.insertUpdates(
    context,
    decisions
      .filter(({ isReplay, error }) => !isReplay && !error)
      .map(({ update, row }) => ({ ...update, org_id: row.org_id })),
  );

  const updatesByKey = groupBy([...storedUpdates, ...insertedUpdates], getRowKey);
  const changes = listChanges(rows, groupBy(storedUpdates, getRowKey), updatesByKey);
  if (changes.length > 0) {
    await attendanceRepo.saveStatuses(
      context,
      changes.map((change) => change.current),
    );
    await broadcastAttendanceChanges(context, changes);
  }

  const attendanceByKey = new Map(
    removeDuplicates(updates.map(getRowKey)).map((key) => [key, deriveAttendance(updatesByKey.get(key))]),
  );
  return decisions.map(({ update, error }) => {
    const { id, session_id, player_id } = update;
    return { id, session_id, player_id, ...(error ? { error } : attendanceByKey.get(getRowKey(update))) };
  });
}
