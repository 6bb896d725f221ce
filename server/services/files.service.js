import { copyFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import dayjs from 'dayjs';
import { createOwnerContext } from '../database/context.js';
import { convertFile } from '../media/index.js';
import * as filesRepo from '../repos/files.repo.js';
import { HttpError } from '../utils/errors.js';
import { toStoredFileName } from '../utils/fileNames.js';

// Longer than any transaction.
const ROLLBACK_CHECK_DELAY_HOURS = 24;

/**
 * Checks that the caller may attach the file and that its kind is one of `allowedKinds`, and returns it.
 * Writing `key` to a file reference column, in the same transaction, then attaches it.
 */
export async function claimFile(context, key, allowedKinds) {
  const { is_attached } = await filesRepo.lockOwnFile(context, key);
  if (is_attached) {
    throw new HttpError(409, 'FILE_ALREADY_ATTACHED', `File ${key} already belongs to a record`);
  }
  const file = await filesRepo.getFile(context, key);
  if (!allowedKinds.includes(file.kind)) {
    throw new HttpError(
      422,
      'FILE_KIND_NOT_ALLOWED',
      `The kind of file ${key} is ${file.kind}, not one of ${allowedKinds.join(', ')}`,
      { kind: file.kind, allowed_kinds: allowedKinds },
    );
  }
  return file;
}

async function convertBuffer(content, outputDirectory) {
  const sourcePath = path.join(outputDirectory, 'source');
  await writeFile(sourcePath, content);
  const properties = await convertFile(sourcePath, outputDirectory);
  await rm(sourcePath);
  return properties;
}

function writePosterThumbnail(fileStorage, poster, outputDirectory) {
  return fileStorage.runInOutputDirectory(async (posterDirectory) => {
    await convertBuffer(poster, posterDirectory);
    await copyFile(path.join(posterDirectory, 'thumbnail'), path.join(outputDirectory, 'thumbnail'));
  });
}

/**
 * Stores the buffer `content` as if the caller had uploaded it, with the image `poster` as its thumbnail
 * if given. Returns the key, which must be attached in the same transaction.
 */
export function storeFile(context, { file_name, content, poster }) {
  const { fileStorage } = context;
  return fileStorage.runInOutputDirectory(async (outputDirectory) => {
    const properties = await convertBuffer(content, outputDirectory);
    if (poster) {
      await writePosterThumbnail(fileStorage, poster, outputDirectory);
    }
    const key = await filesRepo.insertFile(context, {
      ...properties,
      file_name: toStoredFileName(file_name, properties.mime),
      has_thumbnail: properties.has_thumbnail || Boolean(poster),
    });
    // Queued outside the transaction: if it rolls back, the job finds no row and deletes the bytes.
    const ownerContext = { ...createOwnerContext(context), transaction: null };
    const checkTime = dayjs(ownerContext.now).add(ROLLBACK_CHECK_DELAY_HOURS, 'hour').toDate();
    await filesRepo.enqueueByteDeletion(ownerContext, key, checkTime);
    await fileStorage.saveFile(key, outputDirectory);
    return key;
  });
}
