import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { runInTransaction } from '../database/context.js';
import { convertFile } from '../media/index.js';
import * as filesRepo from '../repos/files.repo.js';
import * as uploadsRepo from '../repos/uploads.repo.js';
import { toStoredFileName } from '../utils/fileNames.js';

const conversionsByUploadId = new Map();

/** Moves the poster's thumbnail to `outputDirectory`. Returns false if it is missing or a record has it. */
async function movePosterThumbnail(context, posterKey, outputDirectory) {
  const isPosterAvailable = await filesRepo.deleteUnattachedFile(context, posterKey);
  if (isPosterAvailable) {
    const thumbnailPath = context.fileStorage.getFilePath(posterKey, 'thumbnail');
    await copyFile(thumbnailPath, path.join(outputDirectory, 'thumbnail'));
  }
  return isPosterAvailable;
}

async function saveConvertedFile(context, upload, properties, outputDirectory) {
  // Another process may have completed the upload, or the client cancelled it, during the conversion.
  if (!(await uploadsRepo.lockPendingUpload(context, upload.id))) {
    return;
  }
  const file = {
    ...properties,
    key: upload.id,
    file_name: toStoredFileName(upload.file_name, properties.mime),
  };
  if (file.kind === 'video' && upload.poster_key) {
    file.has_thumbnail = await movePosterThumbnail(context, upload.poster_key, outputDirectory);
  }
  await filesRepo.insertFile(context, file);
  await uploadsRepo.markUploadComplete(context, upload.id);
  await context.fileStorage.saveFile(upload.id, outputDirectory);
}

function runConversion(ownerContext, upload) {
  const { fileStorage } = ownerContext;
  return fileStorage.runInOutputDirectory(async (outputDirectory) => {
    const properties = await convertFile(fileStorage.getUploadPath(upload.id), outputDirectory);
    await runInTransaction(ownerContext, (context) =>
      saveConvertedFile(context, upload, properties, outputDirectory),
    );
  });
}

/**
 * Turns a fully received upload into a file. It leaves the received bytes alone, so it can run again after
 * a crash or a full disk. A client that timed out and asks again joins the conversion in progress.
 */
export function convertUpload(context, upload) {
  if (!conversionsByUploadId.has(upload.id)) {
    const conversion = runConversion(context, upload).finally(() => conversionsByUploadId.delete(upload.id));
    conversionsByUploadId.set(upload.id, conversion);
  }
  return conversionsByUploadId.get(upload.id);
}
