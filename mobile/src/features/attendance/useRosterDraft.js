import { useCallback, useState } from 'react';

// Staff cannot withdraw a family's report, so clearing a mark goes back to the report.
function getUnmarkedStatus(player) {
  return player.source === 'family' ? player.status : 'expected';
}

/**
 * Holds the unsaved marks of a roster apart from `players`, so that a refetch never overwrites them.
 * `changes` lists `{ player, status }` for each mark that differs from the player's saved status.
 */
export function useRosterDraft(players) {
  const [statusesByPlayerId, setStatusesByPlayerId] = useState({});

  function getStatus(player) {
    return statusesByPlayerId[player.id] ?? player.status;
  }

  /** Sets `status`, or clears it if `player` already has it. */
  const toggleStatus = useCallback((player, status) => {
    setStatusesByPlayerId((statuses) => {
      const { [player.id]: currentStatus = player.status, ...otherStatuses } = statuses;
      const nextStatus = status === currentStatus ? getUnmarkedStatus(player) : status;
      return nextStatus === player.status ? otherStatuses : { ...otherStatuses, [player.id]: nextStatus };
    });
  }, []);

  const unmarkedPlayers = players.filter((player) => getStatus(player) === 'expected');
  const changes = players
    .map((player) => ({ player, status: getStatus(player) }))
    .filter(({ player, status }) => status !== player.status);

  function markRestPresent() {
    const presentStatuses = Object.fromEntries(unmarkedPlayers.map((player) => [player.id, 'present']));
    setStatusesByPlayerId((statuses) => ({ ...statuses, ...presentStatuses }));
  }

  /** Removes the marks of this render. A mark made since then, during the save, stays in the draft. */
  function removeSavedMarks() {
    const isUnsaved = ([playerId, status]) => status !== statusesByPlayerId[playerId];
    setStatusesByPlayerId((statuses) => Object.fromEntries(Object.entries(statuses).filter(isUnsaved)));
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
