import { getData } from '@tamis/dev/testing/apiClient.js';

export function listSessions(account, query) {
  return getData(account.client.get('/sessions', query));
}

export function listRoster(account, session) {
  return getData(account.client.get('/attendance', { session_id: session.id }));
}

export function listNotifications(account) {
  return getData(account.client.get('/notifications'));
}

/** Newest first. */
export async function listNotificationTypes(account) {
  const notifications = await listNotifications(account);
  return notifications.map((notification) => notification.type);
}

export async function listPlayerNames(account, query) {
  const players = await getData(account.client.get('/players', query));
  return players.map((player) => player.first_name);
}

/** Follows `next_cursor` to the end of the list at `path`, and returns the `data` of each page. */
export async function listPages(account, path, query) {
  const { body } = await account.client.get(path, query);
  const cursor = body.meta.next_cursor;
  return [body.data, ...(cursor ? await listPages(account, path, { ...query, cursor }) : [])];
}

/** Sends `attendance_updates` in one request, and returns the entries of the response. */
export function sendAttendanceUpdates(account, attendance_updates) {
  return getData(account.client.post('/attendance', { attendance_updates }));
}
