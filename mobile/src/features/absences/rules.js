// An entry is `{ session, player }`, where `player` comes from `session.players`.

import { hasSessionEnded, hasSessionStarted, isDateInRange } from '@tamis/domain';
import { toCalendarDate } from '../../utils/dates';

/** Returns why the family can neither report nor withdraw an absence for an entry, or null if it can. */
export function findReportRestriction({ session, player }, now) {
  if (session.cancelled_at) return 'cancelled';
  if (hasSessionEnded(session, now)) return 'ended';
  if (!session.player_ids.includes(player.id)) return 'notRostered';
  if (hasSessionStarted(session, now)) return 'started';
  // A staff "present" overrides any report.
  return player.status === 'present' ? 'markedPresent' : null;
}

export function isReportedAbsent(player) {
  return player.status === 'excused' && player.source === 'family';
}

/** Lists the entries of `player_ids` from `start_date` to `end_date` that the family can still change. */
export function listEntriesInRange(sessions, { player_ids, ...dateRange }, now) {
  return sessions
    .filter((session) => isDateInRange(toCalendarDate(session.starts_at), dateRange))
    .flatMap((session) => session.players.map((player) => ({ session, player })))
    .filter((entry) => player_ids.includes(entry.player.id) && !findReportRestriction(entry, now));
}
