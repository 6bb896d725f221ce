import { getAttendanceNotificationType } from '@tamis/domain';
import { toDialString } from '../../utils/phone';

const ATTENDED_STATUSES = ['present', 'late'];

/** Summarises the attendance of a session's `players`. */
export function summarizeAttendance(players) {
  return {
    attendedCount: players.filter((player) => ATTENDED_STATUSES.includes(player.status)).length,
    unmarkedCount: players.filter((player) => player.status === 'expected').length,
    reportCount: players.filter((player) => player.source === 'family').length,
    hasStaffMarks: players.some((player) => player.source === 'staff'),
    hasPendingChanges: players.some((player) => player.is_pending),
  };
}

// A substitute coach may not read family links, so siblings are recognised by their emergency number.
function getFamilyKey(player) {
  return player.emergency_phone ? toDialString(player.emergency_phone) : player.id;
}

/** Counts the families that are notified when `changes` (`[{ player, status }]`) are saved. */
export function countNotifiedFamilies(changes) {
  const familyKeys = changes
    .filter(({ player, status }) => getAttendanceNotificationType(player.status, status))
    .map(({ player }) => getFamilyKey(player));
  return new Set(familyKeys).size;
}
