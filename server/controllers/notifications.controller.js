import * as notificationsRepo from '../repos/notifications.repo.js';

export function listNotifications(context, { query }) {
  return notificationsRepo.listNotifications(context, query);
}

export async function countUnreadNotifications(context) {
  return { data: await notificationsRepo.countUnreadNotifications(context) };
}

export async function markNotificationRead(context, { params }) {
  return { data: await notificationsRepo.markNotificationRead(context, params.id) };
}

export async function markAllNotificationsRead(context) {
  await notificationsRepo.markAllNotificationsRead(context);
}
