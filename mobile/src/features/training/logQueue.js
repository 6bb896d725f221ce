import { randomUUID } from 'expo-crypto';
import { useAccountStore } from '../../services/accountStore';
import { enqueueItems } from '../../services/offlineQueue';
import { getServerNow } from '../../services/serverClock';

// An item's payload is `{ action, log, changes?, playerName }`, where `log` includes `changes`.
export const TRAINING_LOG_ITEM_TYPE = 'trainingLog';

function enqueueWrite(player, write) {
  return enqueueItems(TRAINING_LOG_ITEM_TYPE, [{ ...write, playerName: player.first_name }]);
}

export function enqueueLogCreation(player, fields) {
  const { account } = useAccountStore.getState();
  const log = {
    ...fields,
    id: randomUUID(),
    player_id: player.id,
    org_id: account.org_id,
    author_id: account.id,
    created_at: getServerNow().toISOString(),
  };
  return enqueueWrite(player, { action: 'create', log });
}

export function enqueueLogUpdate(player, log, changes) {
  return enqueueWrite(player, { action: 'update', log: { ...log, ...changes }, changes });
}

export function enqueueLogDeletion(player, log) {
  return enqueueWrite(player, { action: 'delete', log });
}

function getSortKey({ date, created_at, id }) {
  return `${date} ${created_at} ${id}`;
}

/** Returns a player's `logs` with the unsent writes of the queue's `items` applied, latest first. */
export function overlayLogs(logs, items, playerId) {
  const logsById = new Map(logs.map((log) => [log.id, log]));
  const playerItems = items.filter(
    ({ type, payload }) => type === TRAINING_LOG_ITEM_TYPE && payload.log.player_id === playerId,
  );
  for (const { payload } of playerItems) {
    if (payload.action === 'delete') {
      logsById.delete(payload.log.id);
    } else {
      logsById.set(payload.log.id, { ...payload.log, is_pending: true });
    }
  }
  return [...logsById.values()].sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}
