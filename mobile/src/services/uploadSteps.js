import { ApiError } from './ApiError';
import { fetchUpload } from './filesApi';
import { removeUpload, updateUpload } from './uploadQueue';
import { advanceTransfer } from './uploadTransfer';

/** The server has deleted a transfer that was idle for too long. */
class TransferExpiredError extends Error {
  name = 'TransferExpiredError';
}

/** Whether `error`, from `runUploadStep`, leaves the upload to be retried without the user. */
export function isRetryable(error) {
  if (error instanceof ApiError) {
    return !error.isRefusal || error.code === 'UPLOAD_OFFSET_MISMATCH';
  }
  return error instanceof TransferExpiredError;
}

/** Awaits `request`, made to an upload route. On a 404, `upload` starts again from its first byte. */
async function resetIfExpired(upload, request) {
  try {
    await request;
  } catch (error) {
    if (error.code !== 'NOT_FOUND') {
      throw error;
    }
    await updateUpload(upload.id, { transfers: {} });
    throw new TransferExpiredError(`A transfer of upload ${upload.id} has expired`);
  }
}

async function advancePoster(upload, context) {
  try {
    await resetIfExpired(upload, advanceTransfer(upload, 'poster', context));
  } catch (error) {
    if (isRetryable(error) || context.signal.aborted) {
      throw error;
    }
    // A video is still worth sending without its poster.
    await updateUpload(upload.id, { transfers: { poster: { isSkipped: true } } });
  }
}

/** Resolves to the new record, or to null if an attempt whose response was lost already created it. */
async function createRecord(upload, { handler, signal }) {
  const transfer = upload.transfers.file;
  try {
    return await handler.createRecord(transfer.file_key, upload.payload, upload.id);
  } catch (error) {
    if (error.code === 'FILE_ALREADY_ATTACHED') {
      return null;
    }
    if (error.code === 'NOT_FOUND') {
      // Either the key has expired, or the record's parent was deleted.
      await resetIfExpired(upload, fetchUpload(transfer.id, signal));
    }
    throw error;
  }
}

function isPosterPending({ file, transfers }) {
  return Boolean(file.poster) && !transfers.poster?.file_key && !transfers.poster?.isSkipped;
}

/** Takes `upload` one request further. `context` is `{ handler, fileSystem, signal }`. */
export async function runUploadStep(upload, context) {
  if (isPosterPending(upload)) {
    await advancePoster(upload, context);
  } else if (!upload.transfers.file?.file_key) {
    await resetIfExpired(upload, advanceTransfer(upload, 'file', context));
  } else {
    const record = await createRecord(upload, context);
    // The upload stays on screen until the cache holds its record.
    await context.handler.updateCache(record, upload.payload);
    await removeUpload(upload.id);
  }
}
