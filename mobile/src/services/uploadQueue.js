import AsyncStorage from '@react-native-async-storage/async-storage';
import { FILE_KINDS } from '@tamis/domain';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createMutex, ignoreError } from './async';
import { writeJsonEvictingCache } from './cachePersistence';
import { DeviceError } from './DeviceError';
import { deleteUpload } from './filesApi';
import { deleteLocalFiles, findFileErrorCode, listLocalUris, mapLocalUris } from './localFiles';
import { readJson } from './storage';

/**
 * The signed-in account's unsent files. Besides what `enqueueUpload` takes, an upload has an `id`, the
 * `errorCode` that stopped it if any, and `transfers`: the server's `{ id, file_key }` for its `poster`
 * and its `file`, once they are known.
 */
export const useUploadStore = create(() => ({ accountId: null, uploads: [] }));

const runExclusive = createMutex();
let fileSystem = null;

function getStorageKey(accountId) {
  return `uploads:${accountId}`;
}

// Of a confidential upload, the next launch learns only that it did not finish.
function toStoredUpload(upload) {
  const { id, type, isConfidential } = upload;
  if (!isConfidential) {
    return upload;
  }
  return { id, type, isConfidential, file: {}, payload: {}, transfers: {}, errorCode: 'UPLOAD_INTERRUPTED' };
}

function writeUploads({ accountId, uploads }) {
  return writeJsonEvictingCache(accountId, getStorageKey(accountId), uploads.map(toStoredUpload));
}

async function restoreUpload(upload, accountId) {
  if (upload.isConfidential) {
    return upload;
  }
  const file = await mapLocalUris(upload.file, (uri) => fileSystem.resolveUploadUri(uri, accountId));
  return { ...upload, file };
}

export function loadUploads(fileSystemAdapter, accountId) {
  return runExclusive(async () => {
    fileSystem = fileSystemAdapter;
    const storedUploads = (await readJson(getStorageKey(accountId))) ?? [];
    const uploads = await Promise.all(storedUploads.map((upload) => restoreUpload(upload, accountId)));
    const queuedUris = uploads.flatMap((upload) => listLocalUris(upload.file));
    await fileSystem.clearUploadDirectory(accountId, queuedUris).catch(ignoreError);
    useUploadStore.setState({ accountId, uploads });
  });
}

/** Empties the queue in memory. Stored uploads wait for their account's next sign-in. */
export function unloadUploads() {
  return runExclusive(() => useUploadStore.setState(useUploadStore.getInitialState()));
}

/** Deletes an account's stored uploads and their files. */
export function deleteStoredUploads(accountId) {
  return Promise.allSettled([
    AsyncStorage.removeItem(getStorageKey(accountId)),
    fileSystem.clearUploadDirectory(accountId),
  ]);
}

// A confidential file stays in the temporary directory, which the next launch clears.
async function moveToQueue({ file, isConfidential }, accountId) {
  try {
    return await mapLocalUris(file, (uri) =>
      isConfidential
        ? fileSystem.moveToTemporaryDirectory(uri)
        : fileSystem.moveToUploadDirectory(uri, accountId),
    );
  } catch (cause) {
    await writeUploads(useUploadStore.getState()).catch(ignoreError);
    throw new DeviceError('FILE_MISSING', `Cannot move ${file.uri} to the upload queue`, { cause });
  }
}

/**
 * Takes over the local `file`, sends it, then has the handler of `type` create a record from `payload`.
 * Resolves to the upload's id once it is stored on the phone, online or not. With `isConfidential`, the
 * file, its name and `payload` do not outlive the app's process. With `isDraft`, nothing is sent until
 * `submitUpload` is called.
 */
export function enqueueUpload({ type, file, payload, isConfidential = false, isDraft = false }) {
  return runExclusive(async () => {
    const { accountId, uploads } = useUploadStore.getState();
    if (!accountId) {
      throw new Error(`Cannot queue an upload of type ${type} while signed out`);
    }
    const fileErrorCode = findFileErrorCode(file, FILE_KINDS);
    if (fileErrorCode) {
      throw new DeviceError(fileErrorCode, `Cannot upload ${file.size_bytes} bytes of ${file.mime}`);
    }
    const upload = {
      id: randomUUID(),
      type,
      file,
      payload,
      isConfidential,
      isDraft,
      transfers: {},
      errorCode: null,
    };
    // Stored before the file moves, so that the caller still has the file if storage is full.
    await writeUploads({ accountId, uploads: [...uploads, upload] });
    const queuedFile = await moveToQueue(upload, accountId);
    useUploadStore.setState({ uploads: [...uploads, { ...upload, file: queuedFile }] });
    return upload.id;
  });
}

export function findUpload(uploadId) {
  return useUploadStore.getState().uploads.find((upload) => upload.id === uploadId);
}

/** Resolves to the upload as it was, or to undefined without any change if it has left the queue. */
function replaceUpload(uploadId, listReplacements) {
  return runExclusive(async () => {
    const upload = findUpload(uploadId);
    if (upload) {
      useUploadStore.setState(({ uploads }) => ({
        uploads: uploads.flatMap((entry) => (entry === upload ? listReplacements(upload) : entry)),
      }));
      // A lost write is harmless: after a restart, the server says what it already has.
      await writeUploads(useUploadStore.getState()).catch(ignoreError);
    }
    return upload;
  });
}

export async function updateUpload(uploadId, changes) {
  await replaceUpload(uploadId, (upload) => [{ ...upload, ...changes }]);
}

/** Removes an upload from the queue and deletes its local copies. */
export async function removeUpload(uploadId) {
  const upload = await replaceUpload(uploadId, () => []);
  if (upload) {
    await deleteLocalFiles(fileSystem, [upload.file]);
  }
}

/** Works offline too: the server deletes abandoned uploads by itself. */
export async function cancelUpload(uploadId) {
  const transfers = Object.values(findUpload(uploadId)?.transfers ?? {});
  await removeUpload(uploadId);
  for (const transfer of transfers.filter(({ id }) => id)) {
    deleteUpload(transfer.id).catch(ignoreError);
  }
}

/** Sends a draft or a failed upload with a new `payload`. */
export function submitUpload(uploadId, payload) {
  return updateUpload(uploadId, { payload, isDraft: false, errorCode: null });
}

export function retryUpload(uploadId) {
  return updateUpload(uploadId, { errorCode: null });
}
