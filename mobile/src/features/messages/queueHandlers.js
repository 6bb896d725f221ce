import { i18n } from '../../i18n';
import { ignoreNotFoundError } from '../../services/ApiError';
import { invalidateResources } from '../../services/queryClient';
import { getErrorMessage } from '../../utils/errors';
import { deleteMessage, saveReadPosition, sendMessage } from './api';
import { cacheMessage } from './hooks';
import { hasThreadAccess, isBehindUnsentMessage } from './outbox';

async function sendQueuedMessage(fields) {
  try {
    return await sendMessage(fields);
  } catch (error) {
    // The thread may have closed, or the family's consent changed.
    if (error.isRefusal) invalidateResources(['threads']);
    throw error;
  }
}

function cacheSentMessage(message) {
  // A group's first message changes its has_content.
  if (message.sequence === 1) {
    invalidateResources(['groups']);
  }
  return cacheMessage(message);
}

export const textQueueHandler = {
  maxBatchSize: 1,
  isBlocked: isBehindUnsentMessage,
  sendItems: async ([{ payload }]) => [await sendQueuedMessage(payload)],
  updateCache: ([message]) => cacheSentMessage(message),
  describeRefusal: ({ code, payload }) =>
    i18n.t('messages:refusal.sending', { title: payload.threadTitle, cause: getErrorMessage({ code }) }),
  getRefusalAction: (refusal) =>
    hasThreadAccess(refusal) && {
      label: i18n.t('messages:refusal.action'),
      routeName: 'Thread',
      params: { threadId: refusal.payload.thread_id },
    },
  getUnsavedText: (refusal) => (hasThreadAccess(refusal) ? null : refusal.payload.body),
  // The text stays in its thread, to be copied, sent again or deleted.
  shouldKeepRefusal: hasThreadAccess,
};

export const messageUploadHandler = {
  isBlocked: isBehindUnsentMessage,
  createRecord: (attachment_key, payload) => sendQueuedMessage({ ...payload, attachment_key }),
  // The server answers a retry with the message, so the record is never null.
  updateCache: cacheSentMessage,
};

async function sendDeletion({ payload }) {
  // A 404 means that the message never reached the server, or that the account has left the thread.
  return { message: await deleteMessage(payload).catch(ignoreNotFoundError) };
}

export const deletionQueueHandler = {
  maxBatchSize: 1,
  sendItems: async ([item]) => [await sendDeletion(item)],
  updateCache: ([{ message }]) => message && cacheMessage(message),
  describeRefusal: ({ code }) => i18n.t('messages:refusal.deletion', { cause: getErrorMessage({ code }) }),
};

async function sendReadPosition({ payload }) {
  await saveReadPosition(payload);
  return {};
}

export const readPositionQueueHandler = {
  maxBatchSize: 1,
  isSilent: true,
  sendItems: async ([item]) => [await sendReadPosition(item)],
  updateCache: () => void invalidateResources(['notifications', 'threads']),
};
