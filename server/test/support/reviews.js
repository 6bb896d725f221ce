import { getData } from '@tamis/dev/testing/apiClient.js';
import { queryAsOwner } from './ownerQueries.js';
import { listNotifications } from './records.js';

/** `resource` is `remarks`, `objectives`, `assessments` or `reviews`. */
export function listPlayerRecords(account, resource, player) {
  return getData(account.client.get(`/${resource}`, { player_id: player.id }));
}

/** Returns the notifications whose type starts with `typePrefix`, newest first. */
export async function listNotificationsOfType(account, typePrefix) {
  const notifications = await listNotifications(account);
  return notifications.filter(({ type }) => type.startsWith(typePrefix));
}

/** Moves the last notification about `record`, a row of `tableName`, one day into the past. */
export async function backdateNotification(server, tableName, record) {
  const statement = `UPDATE ${tableName} SET notified_at = notified_at - interval '1 day' WHERE id = $1`;
  await queryAsOwner(server, statement, [record.id]);
}
