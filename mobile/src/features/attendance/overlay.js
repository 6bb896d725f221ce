import { findDecidingUpdate } from '@tamis/domain';

const EXPECTED_ATTENDANCE = { status: 'expected', source: null, updated_at: null };

/** Returns the attendance fields that an update and an entry of a session's `players` share. */
export function pickAttendanceFields({ status, reason = null, source, updated_at }) {
  return { status, reason, source, updated_at };
}

/**
 * Returns `player`, an entry of a session's `players`, as it will be once `pendingUpdates` are applied,
 * with `is_pending: true`. Without pending updates it returns the same object.
 */
export function overlayAttendance(player, pendingUpdates) {
  if (pendingUpdates.length === 0) {
    return player;
  }
  const savedUpdate = { ...pickAttendanceFields(player), id: '', client_version: 0 };
  const decidingUpdate = findDecidingUpdate([savedUpdate, ...pendingUpdates]) ?? EXPECTED_ATTENDANCE;
  return { ...player, ...pickAttendanceFields(decidingUpdate), is_pending: true };
}

export function overlaySession(session, listPendingUpdates) {
  const players = session.players.map((player) =>
    overlayAttendance(player, listPendingUpdates(session.id, player.id)),
  );
  return players.some((player) => player.is_pending) ? { ...session, players } : session;
}
