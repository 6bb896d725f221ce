import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { clearVideoCacheAsync } from 'expo-video';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** Picked files and confidential downloads. */
const TEMPORARY_DIRECTORY = new Directory(Paths.cache, 'temporary');

/** Downloads that open again offline. */
const DOWNLOAD_DIRECTORY = new Directory(Paths.cache, 'downloads');

/**
 * Where Expo's modules leave an interrupted recording, a picked file after a crash and, on iOS, the source of a
 * transcoded video. expo-audio uses Audio on Android and ExpoAudio on iOS.
 */
const MODULE_DIRECTORIES = [
  'Audio',
  'Camera',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'ImagePicker',
  'VideoThumbnails',
].map((name) => new Directory(Paths.cache, name));

// expo-file-system leaves these unescaped in a URI, which Android then refuses or misreads.
const UNSAFE_NAME_PATTERN = /[/[\]^|]/g;

// Outside the cache directory, which the system empties when storage runs low.
function getUploadDirectory(accountId) {
  return new Directory(Paths.document, 'uploads', accountId);
}

function deleteEntry(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

function listEntries(directory) {
  return directory.exists ? directory.list() : [];
}

// expo-image-picker copies a video that iOS's camera filmed, and leaves the original in the container's tmp.
function listSystemTemporaryEntries() {
  return Platform.OS === 'ios' ? listEntries(new Directory(Paths.document, '..', 'tmp')) : [];
}

function createTemporaryFile(extension) {
  TEMPORARY_DIRECTORY.create({ idempotent: true });
  return new File(TEMPORARY_DIRECTORY, randomUUID() + extension);
}

async function moveFile(uri, destination) {
  destination.parentDirectory.create({ idempotent: true, intermediates: true });
  await new File(uri).move(destination, { overwrite: true });
  return destination.uri;
}

async function downloadTemporaryFile(url, { headers, signal, onProgress }) {
  const file = createTemporaryFile('');
  try {
    await File.downloadFileAsync(url, file, {
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(bytesWritten / totalBytes),
    });
  } catch (error) {
    // Android streams into the destination, so a failure leaves a partial file.
    deleteEntry(file);
    throw error;
  }
  return file.uri;
}

/** Resolves to the URI of a temporary copy named `fileName`. */
export async function createNamedCopy(uri, fileName) {
  const copy = new File(TEMPORARY_DIRECTORY, randomUUID(), fileName.replace(UNSAFE_NAME_PATTERN, '_'));
  copy.parentDirectory.create({ intermediates: true });
  await new File(uri).copy(copy);
  return copy.uri;
}

export const fileSystem = {
  /** Resolves to a Uint8Array. `File.slice` would read the whole file into memory. */
  async readChunk(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async deleteFile(uri) {
    deleteEntry(new File(uri));
  },

  /** Gives the file a unique name and resolves to its new URI. */
  async moveToTemporaryDirectory(uri) {
    return moveFile(uri, createTemporaryFile(Paths.extname(uri)));
  },

  /** Keeps the file's name and resolves to its new URI. */
  async moveToUploadDirectory(uri, accountId) {
    const directory = getUploadDirectory(accountId);
    directory.create({ idempotent: true, intermediates: true });
    // app.json disables Android's backups altogether.
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(directory.uri.replace('file://', ''));
    }
    return moveFile(uri, new File(directory, Paths.basename(uri)));
  },

  /** Finds a queued file by its name: the path of an iOS app's container changes with each update. */
  async resolveUploadUri(storedUri, accountId) {
    return new File(getUploadDirectory(accountId), Paths.basename(storedUri)).uri;
  },

  async clearUploadDirectory(accountId, keptUris = []) {
    const keptNames = keptUris.map((uri) => Paths.basename(uri));
    const entries = listEntries(getUploadDirectory(accountId));
    entries.filter((entry) => !keptNames.includes(entry.name)).forEach(deleteEntry);
  },

  /** Resolves to the URI of a copy that the caller deletes. `onProgress` receives a ratio from 0 to 1. */
  downloadTemporaryFile,

  /** Resolves to the URI of the copy stored under `cacheKey`, and downloads it first if there is none. */
  async downloadCachedFile(url, { cacheKey, ...downloadOptions }) {
    const file = new File(DOWNLOAD_DIRECTORY, cacheKey);
    return file.exists ? file.uri : moveFile(await downloadTemporaryFile(url, downloadOptions), file);
  },

  async clearTemporaryFiles() {
    [TEMPORARY_DIRECTORY, ...MODULE_DIRECTORIES].forEach(deleteEntry);
    // The system may refuse to delete one of its own entries.
    await Promise.allSettled(listSystemTemporaryEntries().map(async (entry) => entry.delete()));
    // Last, because it rejects while a player exists. The next launch then clears it.
    await clearVideoCacheAsync();
  },

  async clearDownloads() {
    deleteEntry(DOWNLOAD_DIRECTORY);
  },
};
