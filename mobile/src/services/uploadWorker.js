import { BYTES_PER_MB, MAX_FILE_SIZE_MB } from '@tamis/domain';
import { onlineManager } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { ignoreError } from './async';
import { addResumeListener } from './connectivity';
import { useQueueStore } from './offlineQueue';
import { findUpload, updateUpload, useUploadStore } from './uploadQueue';
import { isRetryable, runUploadStep } from './uploadSteps';
import { getReceivedBytes, useTransferStore } from './uploadTransfer';

const KEEP_AWAKE_TAG = 'uploads';
const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
const MAX_SMALL_FILE_BYTES = MAX_FILE_SIZE_MB.pdf * BYTES_PER_MB;

/** Small files go first, in the order in which they were added; then large ones, the smallest first. */
function selectNextUpload(uploads) {
  const minSizeBytes = Math.min(...uploads.map(({ file }) => file.size_bytes));
  return uploads.find(({ file }) => file.size_bytes <= Math.max(minSizeBytes, MAX_SMALL_FILE_BYTES));
}

/**
 * Sends the loaded uploads, one request at a time, until the returned function is called. It chooses again
 * after each chunk, so a new photo overtakes a video. `handlers` maps each upload type to:
 * - `createRecord(fileKey, payload, uploadId)`: resolves to the record that owns the file;
 * - `updateCache(record, payload)`: resolves once queries show it. `record` is null after a lost response;
 * - `isBlocked(upload)`, optional: whether the upload waits for another one, or for an item of the offline queue.
 */
export function startUploadWorker(fileSystem, handlers) {
  /** Maps an upload's id to the state of its last failure. The upload waits while that has a `timer`. */
  const backoffs = new Map();
  let isStopped = false;
  let activeStep = null;

  function isReady(upload) {
    const isWaitingForUser = upload.isDraft || upload.errorCode;
    return !isWaitingForUser && !backoffs.get(upload.id)?.timer && !handlers[upload.type].isBlocked?.(upload);
  }

  function findReadyUpload() {
    if (isStopped || !onlineManager.isOnline()) {
      return undefined;
    }
    return selectNextUpload(useUploadStore.getState().uploads.filter(isReady));
  }

  function scheduleRetry(upload) {
    const receivedBytes = getReceivedBytes(upload);
    const previous = backoffs.get(upload.id);
    const isStalled = previous?.receivedBytes === receivedBytes;
    const delayMs = isStalled ? Math.min(previous.delayMs * 2, MAX_RETRY_DELAY_MS) : INITIAL_RETRY_DELAY_MS;
    const timer = setTimeout(() => {
      backoffs.set(upload.id, { receivedBytes, delayMs });
      sendUploads();
    }, delayMs);
    backoffs.set(upload.id, { receivedBytes, delayMs, timer });
  }

  function clearBackoffs() {
    backoffs.forEach(({ timer }) => clearTimeout(timer));
    backoffs.clear();
  }

  async function runStep(upload, signal) {
    try {
      await runUploadStep(upload, { handler: handlers[upload.type], fileSystem, signal });
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      if (isRetryable(error)) {
        scheduleRetry(upload);
      } else {
        await updateUpload(upload.id, { errorCode: error.code ?? 'UNKNOWN' });
      }
    }
  }

  async function sendUploads() {
    if (activeStep || !findReadyUpload()) {
      return;
    }
    // The system suspends the app, and its upload, when the screen locks.
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreError);
    for (let upload = findReadyUpload(); upload; upload = findReadyUpload()) {
      activeStep = { uploadId: upload.id, controller: new AbortController() };
      await runStep(upload, activeStep.controller.signal);
    }
    activeStep = null;
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreError);
  }

  const unsubscribeFromQueue = useUploadStore.subscribe(() => {
    if (activeStep && !findUpload(activeStep.uploadId)) {
      activeStep.controller.abort();
    }
    sendUploads();
  });
  const unsubscribeFromOfflineQueue = useQueueStore.subscribe(sendUploads);
  // A request that was in flight when the network changed would otherwise hang until its timeout.
  const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
    if (!isOnline) {
      activeStep?.controller.abort();
    }
  });
  const removeResumeListener = addResumeListener(() => {
    clearBackoffs();
    sendUploads();
  });
  useTransferStore.setState({}, true);
  sendUploads();

  return () => {
    isStopped = true;
    activeStep?.controller.abort();
    clearBackoffs();
    unsubscribeFromQueue();
    unsubscribeFromOfflineQueue();
    unsubscribeFromNetwork();
    removeResumeListener();
  };
}
