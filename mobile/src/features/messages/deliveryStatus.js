/** Lists the other participants who have read a sent `message`. */
export function listReaders(thread, message) {
  return thread.participants.filter(
    ({ id, read_sequence }) => id !== message.sender_id && read_sequence >= message.sequence,
  );
}

// `reader.read_at` is when the read position last moved, not when each earlier message was read.
function findReadTime(reader, message, messages) {
  const lastReadMessage = messages.findLast(
    ({ sender_id, sequence }) => sender_id !== reader.id && sequence <= reader.read_sequence,
  );
  return lastReadMessage === message ? reader.read_at : null;
}

function getSentStatus(thread, message, messages) {
  const readers = listReaders(thread, message);
  if (readers.length === 0) {
    return { name: 'sent' };
  }
  return {
    name: 'read',
    readerNames: readers.map(({ display_name }) => display_name),
    isReadByAll: readers.length === thread.participants.length - 1,
    readAt: readers.length === 1 ? findReadTime(readers[0], message, messages) : null,
  };
}

/**
 * Maps the ids of the account's own messages to the status shown under them: `failed` under each refused text,
 * and `read`, `sent` and `sending` (or `waiting`, behind a file) under the last message in that state.
 */
export function getDeliveryStatuses(thread, messages, accountId) {
  const ownMessages = messages.filter(({ sender_id, deleted_at }) => sender_id === accountId && !deleted_at);
  const sentMessages = ownMessages.filter(({ entry }) => !entry);
  const queuedMessages = ownMessages.filter(({ entry, errorCode }) => entry && !errorCode);
  const statuses = new Map();

  const lastReadMessage = sentMessages.findLast((message) => listReaders(thread, message).length > 0);
  for (const message of [lastReadMessage, sentMessages.at(-1)].filter(Boolean)) {
    statuses.set(message.id, getSentStatus(thread, message, messages));
  }
  const lastTextIndex = queuedMessages.findLastIndex(({ body }) => body);
  if (lastTextIndex !== -1) {
    const isBehindFile = queuedMessages
      .slice(0, lastTextIndex)
      .some(({ attachment_kind }) => attachment_kind);
    statuses.set(queuedMessages[lastTextIndex].id, { name: isBehindFile ? 'waiting' : 'sending' });
  }
  for (const message of ownMessages.filter(({ body, errorCode }) => body && errorCode)) {
    statuses.set(message.id, { name: 'failed', code: message.errorCode });
  }
  return statuses;
}
