import { hasSessionEnded } from '@tamis/domain';

/** Returns each session of `sessionLists` once, earliest first. */
export function mergeSessionLists(sessionLists) {
  const sessionsById = new Map(sessionLists.flat().map((session) => [session.id, session]));
  return [...sessionsById.values()].sort(
    (first, second) => Date.parse(first.starts_at) - Date.parse(second.starts_at),
  );
}

/** The API also returns a session that the player left after an absence report; it is not upcoming. */
export function listUpcomingSessions(sessions, playerId, now) {
  return sessions.filter(
    (session) => !hasSessionEnded(session, now) && session.player_ids.includes(playerId),
  );
}

/** Returns the ended sessions of `sessionLists`, latest first. */
export function listPastSessions(sessionLists, now) {
  return mergeSessionLists(sessionLists)
    .filter((session) => hasSessionEnded(session, now))
    .reverse();
}

/** Returns the player's entry in `session.players`, which holds their attendance. */
export function findSessionPlayer(session, playerId) {
  return session.players.find((player) => player.id === playerId);
}
