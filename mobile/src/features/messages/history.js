// A history is the part of a thread that the phone holds: `messages`, oldest first, has every message from
// `firstSequence` on, with every change up to `revision`. Both numbers come from the server, never from a clock.

const FIRST_SEQUENCE = 1;

function getLatestRevision(messages, minRevision) {
  return Math.max(minRevision, ...messages.map(({ revision }) => revision));
}

function getPageStart({ data, meta }) {
  return meta.next_cursor ? data.at(-1).sequence : FIRST_SEQUENCE;
}

/** Creates a history from the API's latest `page` of a thread. */
export function createHistory(page) {
  return {
    messages: [...page.data].reverse(),
    firstSequence: getPageStart(page),
    revision: getLatestRevision(page.data, 0),
  };
}

/**
 * Adds or replaces `messages`; of two copies, the later revision wins. `revision` stays as it is, because the
 * response to a write says nothing about the changes before it.
 */
export function mergeMessages(history, messages) {
  const messagesById = new Map(history.messages.map((message) => [message.id, message]));
  const newMessages = messages.filter(({ id, revision }) => revision > (messagesById.get(id)?.revision ?? 0));
  if (newMessages.length === 0) {
    return history;
  }
  newMessages.forEach((message) => messagesById.set(message.id, message));
  return {
    ...history,
    messages: [...messagesById.values()].sort((first, second) => first.sequence - second.sequence),
  };
}

/** Applies `changedMessages`, which are all the changes after `history.revision`. */
export function applyChanges(history, changedMessages) {
  if (changedMessages.length === 0) {
    return history;
  }
  return {
    ...mergeMessages(history, changedMessages),
    revision: getLatestRevision(changedMessages, history.revision),
  };
}

/** Adds the API's `page` of the messages before `history.firstSequence`. */
export function addOlderPage(history, page) {
  return { ...mergeMessages(history, page.data), firstSequence: getPageStart(page) };
}

export function hasOlderMessages(history) {
  return history.firstSequence > FIRST_SEQUENCE;
}

/** Leaves out the deletions of older messages, which are kept to win over a page that is still loading. */
export function listLoadedMessages({ messages, firstSequence }) {
  return messages.filter(({ sequence }) => sequence >= firstSequence);
}

export function keepLatestMessages(history, maxMessageCount) {
  const messages = listLoadedMessages(history);
  if (messages.length <= maxMessageCount) {
    return history;
  }
  const latestMessages = messages.slice(-maxMessageCount);
  return { ...history, messages: latestMessages, firstSequence: latestMessages[0].sequence };
}
