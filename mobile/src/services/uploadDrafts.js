// A capture exists nowhere else, so it enters the upload queue as a draft before its form opens. A local
// file that the queue already holds has the `uploadId` of its entry.

import { deleteLocalFiles } from './localFiles';
import { cancelUpload, enqueueUpload, findUpload, submitUpload } from './uploadQueue';

export function getQueuedFile(upload) {
  return { ...upload.file, uploadId: upload.id };
}

/** Stores `file` as a draft, so that it outlives the app's process. Resolves to the file for the form. */
export async function saveDraftFile({ type, file, payload }) {
  try {
    const uploadId = await enqueueUpload({ type, file, payload, isDraft: true });
    return getQueuedFile(findUpload(uploadId));
  } catch {
    // `submitFile` tries again, and the form then shows the error.
    return file;
  }
}

/** Like `enqueueUpload`, for a `file` that may be a draft. */
export function submitFile({ type, file, payload }) {
  return file.uploadId ? submitUpload(file.uploadId, payload) : enqueueUpload({ type, file, payload });
}

export function discardFile(fileSystem, file) {
  return file.uploadId ? cancelUpload(file.uploadId) : deleteLocalFiles(fileSystem, [file]);
}
