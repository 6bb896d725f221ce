import { getAttendanceNotificationType } from '@tamis/domain';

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

/**
 * Tells who is notified when `changes` (`[{ player, status }]`) are saved. Siblings count once in
 * `familyCount`; `unreachablePlayers` are those whose family should be told but has no active account.
 */
export function summarizeNotifications(changes) {
  const players = changes
    .filter(({ player, status }) => getAttendanceNotificationType(player.status, status))
    .map((change) => change.player);
  return {
    familyCount: new Set(players.map((player) => player.family_key).filter(Boolean)).size,
    unreachablePlayers: players.filter((player) => !player.family_key),
  };
}
