import { getData } from '@tamis/dev/testing/apiClient.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { listMessages } from '@tamis/dev/testing/messageFixtures.js';
import { listNotifications } from './records.js';

export async function listBodies(account, thread, query) {
  const messages = await listMessages(account, thread, query);
  return messages.map((message) => message.body);
}

export async function listMessagePushes(server, account) {
  await waitForJobs(server);
  return server.pushSender.listPushesTo(account).filter((push) => push.data.type === 'message_received');
}

export async function listMessageNotifications(account) {
  const notifications = await listNotifications(account);
  return notifications.filter((notification) => notification.type === 'message_received');
}

export function getUnreadCounts(account) {
  return getData(account.client.get('/threads/unread-count'));
}
