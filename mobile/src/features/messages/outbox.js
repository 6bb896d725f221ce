// Texts wait in the offline queue and files in the upload queue. A payload's `queueIndex` orders the unsent
// messages of its thread across both.

import { randomUUID } from 'expo-crypto';
import { useAccountStore } from '../../services/accountStore';
import { createMutex } from '../../services/async';
import { dismissRefusals, enqueueItems, settleItems, useQueueStore } from '../../services/offlineQueue';
import { getServerNow } from '../../services/serverClock';
import { enqueueUpload, useUploadStore } from '../../services/uploadQueue';
import { formatThreadTitle } from '../threads/formatters';

export const MESSAGE_TYPE = 'message';
export const MESSAGE_DELETION_TYPE = 'messageDeletion';
export const READ_POSITION_TYPE = 'readPosition';

const runExclusive = createMutex();

/** Lists the queue items, refusals and uploads that hold a message of the thread. */
function listThreadEntries(threadId) {
  const { items, refusals } = useQueueStore.getState();
  return [...items, ...refusals, ...useUploadStore.getState().uploads].filter(
    ({ type, payload }) => type === MESSAGE_TYPE && payload.thread_id === threadId,
  );
}

/** Returns the code of the error that stopped a refusal or an upload, if any. */
export function getEntryErrorCode(entry) {
  return entry.code ?? entry.errorCode;
}

export function hasThreadAccess(refusal) {
  return refusal.code !== 'NOT_FOUND';
}

/** Whether a queue item or an upload must wait for an earlier message. A failed message blocks none. */
export function isBehindUnsentMessage({ payload }) {
  return listThreadEntries(payload.thread_id).some(
    (entry) => !getEntryErrorCode(entry) && entry.payload.queueIndex < payload.queueIndex,
  );
}

function createPayload(thread) {
  const queueIndexes = listThreadEntries(thread.id).map(({ payload }) => payload.queueIndex);
  return {
    thread_id: thread.id,
    sender_id: useAccountStore.getState().account.id,
    // Displayed until the server assigns its own `sent_at`.
    sent_at: getServerNow().toISOString(),
    queueIndex: Math.max(-1, ...queueIndexes) + 1,
    // A refusal names the thread even after it has left the cache.
    threadTitle: formatThreadTitle(thread),
  };
}

export function enqueueText(thread, body, id = randomUUID()) {
  return runExclusive(() => enqueueItems(MESSAGE_TYPE, [{ ...createPayload(thread), id, body }]));
}

export function enqueueFiles(thread, files) {
  return runExclusive(async () => {
    for (const file of files) {
      const payload = { ...createPayload(thread), id: randomUUID(), attachment_kind: file.kind };
      await enqueueUpload({ type: MESSAGE_TYPE, file, payload });
    }
  });
}

/** Queues the text of a refused `message` again. It keeps its id, so a double tap sends it once. */
export async function retryText(thread, { id, body, entry }) {
  await enqueueText(thread, body, id);
  await dismissRefusals([entry]);
}

/** Deletes a sent message, or an unsent text. */
export async function enqueueDeletion({ id, thread_id, entry, errorCode }) {
  if (errorCode) {
    await dismissRefusals([entry]);
    return;
  }
  // Also for an unsent text, which the server may have received without the phone knowing.
  await enqueueItems(MESSAGE_DELETION_TYPE, [{ id, thread_id }]);
  if (entry) {
    await settleItems([entry], []);
  }
}

export function enqueueReadPosition(thread_id, sequence) {
  return enqueueItems(READ_POSITION_TYPE, [{ thread_id, sequence }]);
}
