import dayjs from 'dayjs';
import * as filesRepo from '../repos/files.repo.js';
import * as uploadsRepo from '../repos/uploads.repo.js';

// Longer than any conversion.
const OUTPUT_DIRECTORY_LIFETIME_HOURS = 1;

/** Deletes only the bytes that no row needs, so it is safe to run for any key at any time. */
export async function deleteUnusedBytes(context, { key }) {
  const { has_upload, has_file } = await filesRepo.getKeyUsage(context, key);
  if (has_upload) {
    return;
  }
  await context.fileStorage.deleteUpload(key);
  if (!has_file) {
    await context.fileStorage.deleteFile(key);
  }
}

export async function deleteAbandonedUploads(context) {
  await uploadsRepo.deleteExpiredUploads(context);
  await filesRepo.deleteOrphanedFiles(context);
  const cutoffTime = dayjs(context.now).subtract(OUTPUT_DIRECTORY_LIFETIME_HOURS, 'hour').toDate();
  await context.fileStorage.deleteOutputDirectories(cutoffTime);
}
