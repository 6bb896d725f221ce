/** The statuses that staff choose from, in the roster's order. */
export const MARK_STATUSES = ['present', 'late', 'absent', 'excused'];

/** An update with the status `expected` withdraws the previous update of the same source. */
export const ATTENDANCE_STATUSES = ['expected', ...MARK_STATUSES];

export const FAMILY_STATUSES = ['expected', 'excused'];

export const ATTENDANCE_SOURCES = ['staff', 'family'];

export const ABSENCE_REASONS = ['illness', 'injury', 'school', 'tournament', 'family', 'other'];

const NOTIFIED_STATUSES = ['absent', 'late'];

function getUpdateTime(update) {
  return new Date(update.updated_at).getTime();
}

// `id` is the last tie-breaker, so the order is total and independent of arrival.
function compareUpdates(first, second) {
  return (
    getUpdateTime(first) - getUpdateTime(second) ||
    first.client_version - second.client_version ||
    (first.id < second.id ? -1 : 1)
  );
}

function findCurrentUpdate(updates, source) {
  const latestUpdate = updates
    .filter((update) => update.source === source)
    .sort(compareUpdates)
    .pop();
  return latestUpdate && latestUpdate.status !== 'expected' ? latestUpdate : null;
}

/** Tells whether the family's latest update is a report, even one that a staff mark overrides. */
export function hasFamilyReport(updates) {
  return findCurrentUpdate(updates, 'family') !== null;
}

/**
 * Returns the update that decides one player's attendance at one session, or null when the player is
 * still expected. Each of `updates` has `id`, `source`, `status`, `updated_at` and `client_version`.
 */
export function findDecidingUpdate(updates) {
  const staffMark = findCurrentUpdate(updates, 'staff');
  const familyReport = findCurrentUpdate(updates, 'family');
  if (!staffMark || !familyReport) {
    return staffMark ?? familyReport;
  }
  if (staffMark.status === 'present') {
    return staffMark;
  }
  return getUpdateTime(familyReport) > getUpdateTime(staffMark) ? familyReport : staffMark;
}

/** Returns the type of the notification that a family receives for a status change, or null for none. */
export function getAttendanceNotificationType(previousStatus, status) {
  if (status === previousStatus) {
    return null;
  }
  if (NOTIFIED_STATUSES.includes(status)) {
    return `attendance_${status}`;
  }
  return NOTIFIED_STATUSES.includes(previousStatus) ? 'attendance_corrected' : null;
}

/**
 * Returns the whole percentage of marked sessions that a player attended, on time or late, or null when
 * none is marked. An excused absence counts as a missed session. The argument counts sessions by status.
 */
export function getAttendanceRate({ present = 0, late = 0, absent = 0, excused = 0 }) {
  const markedCount = present + late + absent + excused;
  return markedCount === 0 ? null : Math.round((100 * (present + late)) / markedCount);
}
