import { getDeliveryStatuses } from './deliveryStatus';
import { listLoadedMessages } from './history';

/** Returns the messages to show: those of `history`, as the queued deletions leave them, then the unsent ones. */
export function applyUnsentChanges(history, unsentMessages, deletedIds) {
  const sentMessages = (history ? listLoadedMessages(history) : []).map((message) =>
    deletedIds.includes(message.id)
      ? { ...message, body: null, file: null, deleted_at: message.sent_at }
      : message,
  );
  // A catch-up can bring a message before the response to its own request does.
  return [
    ...sentMessages,
    ...unsentMessages.filter(({ id }) => !sentMessages.some((sent) => sent.id === id)),
  ];
}

// Uses the native Date, because dayjs is too slow for thousands of messages.
function getDayStartMs(timestamp) {
  return new Date(timestamp).setHours(0, 0, 0, 0);
}

/**
 * Returns a `message` row for each of `messages`, after a `heading` row wherever the day or the sender changes
 * or the messages after `readSequence` begin. Headings are rows of their own, and the first message has none
 * while `hasOlder`, so that an older page changes no row that is on screen.
 */
export function buildRows({ thread, messages, accountId, readSequence, hasOlder }) {
  const statuses = getDeliveryStatuses(thread, messages, accountId);

  return messages.flatMap((message, index) => {
    const previous = messages[index - 1];
    const isOwn = message.sender_id === accountId;
    const messageRow = { key: message.id, type: 'message', message, isOwn, status: statuses.get(message.id) };
    if (!previous && hasOlder) {
      return messageRow;
    }
    const isNewDay = !previous || getDayStartMs(message.sent_at) > getDayStartMs(previous.sent_at);
    const isFirstUnread = message.sequence > readSequence && (!previous || previous.sequence <= readSequence);
    if (!isNewDay && !isFirstUnread && message.sender_id === previous.sender_id) {
      return messageRow;
    }
    return [
      { key: `${message.id}/heading`, type: 'heading', message, isOwn, isNewDay, isFirstUnread },
      messageRow,
    ];
  });
}
