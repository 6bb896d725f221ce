import { createWriteStream } from 'node:fs';
import {
  access,
  constants,
  mkdir,
  mkdtemp,
  open,
  readdir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from '../utils/errors.js';

const OWNER_ONLY_MODE = 0o700;

async function prepareDirectory(directory) {
  try {
    await mkdir(directory, { recursive: true, mode: OWNER_ONLY_MODE });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new OperatorError(`Cannot write to ${directory} (${error.code}); check STORAGE_DIRECTORY`);
  }
}

async function flushToDisk(entryPath) {
  const handle = await open(entryPath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

function removeEntry(entryPath) {
  return rm(entryPath, { recursive: true, force: true });
}

/**
 * Stores bytes under STORAGE_DIRECTORY, which several processes may share: `uploads/ID` while chunks
 * arrive, `work/RANDOM/` during a conversion, and then `files/PREFIX/KEY/`, with one entry per variant.
 */
export async function createDiskFileStorage({ STORAGE_DIRECTORY }) {
  const uploadsDirectory = path.resolve(STORAGE_DIRECTORY, 'uploads');
  const workDirectory = path.resolve(STORAGE_DIRECTORY, 'work');
  const filesDirectory = path.resolve(STORAGE_DIRECTORY, 'files');
  await Promise.all([uploadsDirectory, workDirectory, filesDirectory].map(prepareDirectory));

  const getUploadPath = (uploadId) => path.join(uploadsDirectory, uploadId);
  const getFileDirectory = (key) => path.join(filesDirectory, key.slice(0, 2), key);

  /** Writes `bytes`, an async iterable, at `position`. They are on disk when the promise resolves. */
  function writeUpload(uploadId, position, bytes) {
    return pipeline(
      bytes,
      createWriteStream(getUploadPath(uploadId), { flags: 'r+', start: position, flush: true }),
    );
  }

  /** Calls `work` with an empty directory, which is removed afterwards unless `saveFile` took it. */
  async function runInOutputDirectory(work) {
    const outputDirectory = await mkdtemp(workDirectory + path.sep);
    try {
      return await work(outputDirectory);
    } finally {
      await removeEntry(outputDirectory);
    }
  }

  /** Makes the entries of `outputDirectory` the variants of `key`, replacing those of a crashed attempt. */
  async function saveFile(key, outputDirectory) {
    for (const variant of await readdir(outputDirectory)) {
      await flushToDisk(path.join(outputDirectory, variant));
    }
    const fileDirectory = getFileDirectory(key);
    await removeEntry(fileDirectory);
    await mkdir(path.dirname(fileDirectory), { recursive: true });
    await rename(outputDirectory, fileDirectory);
    await flushToDisk(path.dirname(fileDirectory));
  }

  /** Removes the output directories that crashed processes left before `cutoffTime`. */
  async function deleteOutputDirectories(cutoffTime) {
    for (const name of await readdir(workDirectory)) {
      const outputDirectory = path.join(workDirectory, name);
      // A conversion that ended meanwhile has removed its directory.
      const stats = await stat(outputDirectory).catch(() => null);
      if (stats?.mtime < cutoffTime) {
        await removeEntry(outputDirectory);
      }
    }
  }

  return {
    createUpload: (uploadId) => writeFile(getUploadPath(uploadId), ''),
    writeUpload,
    getUploadPath,
    deleteUpload: (uploadId) => removeEntry(getUploadPath(uploadId)),
    runInOutputDirectory,
    deleteOutputDirectories,
    saveFile,
    getFilePath: (key, variant) => path.join(getFileDirectory(key), variant),
    deleteFile: (key) => removeEntry(getFileDirectory(key)),
  };
}
