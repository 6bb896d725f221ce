// A local file is what `filePicker.prepareFile` resolves to.

import { findFileLimitError } from '@tamis/domain';
import { Image } from 'expo-image';

/** Lists the URIs of `file` and of its poster. */
export function listLocalUris(file) {
  return [file.uri, file.poster?.uri].filter(Boolean);
}

/** Resolves to `file` with each of its URIs replaced by the result of the async `mapUri`. */
export async function mapLocalUris(file, mapUri) {
  const uri = await mapUri(file.uri);
  return { ...file, uri, poster: file.poster && (await mapLocalUris(file.poster, mapUri)) };
}

/** Never rejects: a copy that survives is deleted at the next launch. */
export async function deleteLocalFiles(fileSystem, files) {
  await Promise.allSettled(files.flatMap(listLocalUris).map((uri) => fileSystem.deleteFile(uri)));
}

/** Returns the error code with which the server would refuse `file` where it expects `kinds`, or null. */
export function findFileErrorCode(file, kinds) {
  if (!file.kind) {
    return 'FILE_TYPE_UNSUPPORTED';
  }
  if (!kinds.includes(file.kind)) {
    return 'FILE_KIND_NOT_ALLOWED';
  }
  if (!file.size_bytes) {
    return 'FILE_DAMAGED';
  }
  return findFileLimitError(file)?.code ?? null;
}

/** Deletes every cached image and download. No failed step skips another. */
export async function clearFileCaches(fileSystem) {
  await Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache(), fileSystem.clearDownloads()]);
}
