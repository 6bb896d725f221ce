import { compareFullNames } from '../../utils/names';

const ATTENDING_STATUSES = ['expected', 'present', 'late'];

/** Returns the players of `groups` by name, each with its `groups` and, if `sessions` is given, its `sessions`. */
export function listFollowedPlayers(groups, sessions) {
  const playersById = new Map(
    groups.map((group) => [group.player_id, { ...group.player, groups: [], sessions: sessions && [] }]),
  );
  for (const group of groups) {
    playersById.get(group.player_id).groups.push(group);
  }
  for (const session of sessions ?? []) {
    session.player_ids.forEach((playerId) => playersById.get(playerId)?.sessions.push(session));
  }
  return [...playersById.values()].sort(compareFullNames);
}

/** Returns `{ session, player }` for the first of `sessions` that one of `players` will attend, or null. */
export function findNextAttendance(sessions, players) {
  const playerIds = new Set(players.map((player) => player.id));
  for (const session of sessions.filter(({ cancelled_at }) => !cancelled_at)) {
    const player = session.players.find(
      ({ id, status }) => playerIds.has(id) && ATTENDING_STATUSES.includes(status),
    );
    if (player) {
      return { session, player };
    }
  }
  return null;
}
