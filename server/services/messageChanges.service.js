import * as messagesRepo from '../repos/messages.repo.js';
import { publishEvent } from './events.service.js';
import { notifyAccounts } from './notifications.service.js';

// Events also go to the caller, whose other devices show the same thread.

/** Each recipient's notification replaces their previous one for the thread, and its push if still unsent. */
export async function broadcastNewMessage(context, thread, message) {
  publishEvent(context, thread.participant_ids, 'message.new', {
    thread_id: thread.id,
    message_id: message.id,
  });
  const previousCounts = await messagesRepo.deleteReplacedNotifications(context, message.id);
  await notifyAccounts(
    context,
    thread.participants.map(({ id, audience }) => ({
      type: 'message_received',
      account_id: id,
      audience,
      player_id: thread.player_id,
      group_id: thread.group_id,
      subject_id: thread.id,
      data: {
        author_name: message.sender_name,
        player_name: thread.player.first_name,
        record_count: (previousCounts.get(id) ?? 0) + 1,
      },
    })),
  );
}

async function updateInboxes(context, thread) {
  publishEvent(context, await messagesRepo.recountNotifications(context, thread.id), 'notification.new');
}

export async function broadcastMessageDeletion(context, thread, message) {
  publishEvent(context, thread.participant_ids, 'message.deleted', {
    thread_id: thread.id,
    message_id: message.id,
  });
  await updateInboxes(context, thread);
}

export async function broadcastReadPosition(context, thread) {
  publishEvent(context, thread.participant_ids, 'message.read', {
    thread_id: thread.id,
    account_id: context.account.id,
  });
  await updateInboxes(context, thread);
}
