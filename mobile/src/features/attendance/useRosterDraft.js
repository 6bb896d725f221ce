import { useCallback } from 'react';
import { saveDraft, useDraftStore } from '../../services/drafts';

export function discardRosterDraft(sessionId) {
  saveDraft('rosters', sessionId, null);
}

function updateRosterDraft(sessionId, getNextStatuses) {
  const statuses = getNextStatuses(useDraftStore.getState().rosters[sessionId] ?? {});
  saveDraft('rosters', sessionId, Object.keys(statuses).length > 0 ? statuses : null);
}

// Staff cannot withdraw a family's report, so clearing a mark goes back to the report.
function getUnmarkedStatus(player) {
  return player.source === 'family' ? player.status : 'expected';
}

/**
 * Holds the unsaved marks of a roster apart from `players`, so that a refetch never overwrites them. They
 * are stored, because the system can end the app while the coach is on court.
 * `changes` lists `{ player, status }` for each mark that differs from the player's saved status.
 */
export function useRosterDraft(sessionId, players) {
  const statusesByPlayerId = useDraftStore((state) => state.rosters[sessionId]) ?? {};

  function getStatus(player) {
    return statusesByPlayerId[player.id] ?? player.status;
  }

  /** Sets `status`, or clears it if `player` already has it. */
  const toggleStatus = useCallback(
    (player, status) => {
      updateRosterDraft(sessionId, (statuses) => {
        const { [player.id]: currentStatus = player.status, ...otherStatuses } = statuses;
        const nextStatus = status === currentStatus ? getUnmarkedStatus(player) : status;
        return nextStatus === player.status ? otherStatuses : { ...otherStatuses, [player.id]: nextStatus };
      });
    },
    [sessionId],
  );

  const unmarkedPlayers = players.filter((player) => getStatus(player) === 'expected');
  const changes = players
    .map((player) => ({ player, status: getStatus(player) }))
    .filter(({ player, status }) => status !== player.status);

  function markRestPresent() {
    const presentStatuses = Object.fromEntries(unmarkedPlayers.map((player) => [player.id, 'present']));
    updateRosterDraft(sessionId, (statuses) => ({ ...statuses, ...presentStatuses }));
  }

  /** Removes the marks of this render. A mark made since then, during the save, stays in the draft. */
  function removeSavedMarks() {
    const isUnsaved = ([playerId, status]) => status !== statusesByPlayerId[playerId];
    updateRosterDraft(sessionId, (statuses) =>
      Object.fromEntries(Object.entries(statuses).filter(isUnsaved)),
    );
  }

  return {
    changes,
    markedCount: players.length - unmarkedPlayers.length,
    getStatus,
    toggleStatus,
    markRestPresent,
    removeSavedMarks,
  };
}
