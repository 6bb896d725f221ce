import { enqueueItems, useQueueStore } from '../../services/offlineQueue';
import { getServerNow } from '../../services/serverClock';
import { formatFullName } from '../../utils/names';

export const ATTENDANCE_ITEM_TYPE = 'attendance';

/** Returns a queue item as an entry of the API's `attendance_updates`. */
export function getItemUpdate({ id, sequence, payload }) {
  return { ...payload.update, id, client_version: sequence };
}

/** Returns `listPendingUpdates(sessionId, playerId)`, a look-up of the attendance updates in `items`. */
export function indexPendingUpdates(items) {
  const updatesByKey = new Map();
  for (const update of items.filter((item) => item.type === ATTENDANCE_ITEM_TYPE).map(getItemUpdate)) {
    const key = `${update.session_id}/${update.player_id}`;
    updatesByKey.set(key, [...(updatesByKey.get(key) ?? []), update]);
  }
  return (sessionId, playerId) => updatesByKey.get(`${sessionId}/${playerId}`) ?? [];
}

// A correction must be later than what it corrects, even when the clock is behind or was set back.
function getUpdatedAt(previousUpdates) {
  const minimumTimes = previousUpdates
    .filter((update) => update.updated_at)
    .map((update) => Date.parse(update.updated_at) + 1);
  return new Date(Math.max(getServerNow().getTime(), ...minimumTimes)).toISOString();
}

export function enqueueAttendanceChanges(changes) {
  const listPendingUpdates = indexPendingUpdates(useQueueStore.getState().items);
  const payloads = changes.map(({ session, player, status, reason, source }) => ({
    update: {
      session_id: session.id,
      player_id: player.id,
      status,
      reason: reason ?? undefined,
      source,
      updated_at: getUpdatedAt([player, ...listPendingUpdates(session.id, player.id)]),
    },
    // A refusal names the player and the session even after they have left the cache.
    playerName: formatFullName(player),
    sessionStartsAt: session.starts_at,
    coachId: session.coach_id,
  }));
  return enqueueItems(ATTENDANCE_ITEM_TYPE, payloads);
}
