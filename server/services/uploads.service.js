import { BYTES_PER_MB, getFileKind } from '@tamis/domain';
import dayjs from 'dayjs';
import { runInTransaction, setTransactionAccount } from '../database/context.js';
import { assertWithinFileLimits } from '../media/refusals.js';
import * as uploadsRepo from '../repos/uploads.repo.js';
import { createValidationError, HttpError } from '../utils/errors.js';
import { claimFile } from './files.service.js';
import { convertUpload } from './uploadConversion.service.js';

const MAX_UNATTACHED_UPLOAD_COUNT = 100;
const MAX_UNATTACHED_SIZE_MB = 5000;
const UPLOAD_LIFETIME_HOURS = 48;
// An upload without bytes has nothing to resume, and its client may never have received its id.
const EMPTY_UPLOAD_LIFETIME_HOURS = 1;

function getExpiryTime(context, lifetimeHours) {
  return dayjs(context.now).add(lifetimeHours, 'hour').toDate();
}

async function assertWithinQuota(context, sizeBytes) {
  const { upload_count, total_bytes } = await uploadsRepo.lockQuotaUsage(context);
  if (
    upload_count >= MAX_UNATTACHED_UPLOAD_COUNT ||
    total_bytes + sizeBytes > MAX_UNATTACHED_SIZE_MB * BYTES_PER_MB
  ) {
    throw new HttpError(
      409,
      'UPLOAD_QUOTA_EXCEEDED',
      `The account has ${upload_count} unattached uploads of ${total_bytes} bytes; ` +
        `the limits are ${MAX_UNATTACHED_UPLOAD_COUNT} uploads and ${MAX_UNATTACHED_SIZE_MB} MB`,
    );
  }
}

/**
 * Handles a failure to open the upload's bytes. Usually a concurrent request has completed or cancelled
 * the upload. If it is still pending, the storage has lost them, and a 404 makes the client start again.
 */
async function handleMissingBytes(context, uploadId, error) {
  if (error.code !== 'ENOENT' || error.path !== context.fileStorage.getUploadPath(uploadId)) {
    throw error;
  }
  await uploadsRepo.deletePendingUpload(context, uploadId);
}

async function completeUpload(context, upload) {
  try {
    await convertUpload(context, upload);
  } catch (error) {
    if (error instanceof HttpError) {
      await uploadsRepo.markUploadRefused(context, upload.id, {
        refusal: { ...error, message: error.message },
        expires_at: getExpiryTime(context, EMPTY_UPLOAD_LIFETIME_HOURS),
      });
    } else {
      await handleMissingBytes(context, upload.id, error);
    }
  }
  await context.fileStorage.deleteUpload(upload.id);
}

/** Returns the upload or throws its refusal, after completing it if every byte has arrived. */
export async function getUploadStatus(context, uploadId) {
  let upload = await uploadsRepo.getUpload(context, uploadId);
  if (upload.is_pending && upload.received_bytes === upload.size_bytes) {
    await completeUpload(context, upload);
    upload = await uploadsRepo.getUpload(context, uploadId);
  }
  const { id, size_bytes, received_bytes, file_key, kind, refusal } = upload;
  if (refusal) {
    throw new HttpError(refusal.status, refusal.code, refusal.message, refusal.details);
  }
  return { id, size_bytes, received_bytes, file_key, kind };
}

export function createUpload(ownerContext, { mime, ...fields }) {
  // An unknown type gets the largest limit until its content is known.
  assertWithinFileLimits({ kind: getFileKind(mime) ?? 'video', size_bytes: fields.size_bytes });
  return runInTransaction(ownerContext, async (context) => {
    await assertWithinQuota(context, fields.size_bytes);
    if (fields.poster_key) {
      await setTransactionAccount(context, context.account);
      await claimFile(context, fields.poster_key, ['image']);
    }
    const expires_at = getExpiryTime(context, EMPTY_UPLOAD_LIFETIME_HOURS);
    const uploadId = await uploadsRepo.insertUpload(context, { ...fields, expires_at });
    await context.fileStorage.createUpload(uploadId);
    return getUploadStatus(context, uploadId);
  });
}

function assertChunkFits({ id, size_bytes, received_bytes }, { start, totalSize }) {
  if (totalSize !== size_bytes) {
    throw createValidationError(
      'Content-Range',
      `Content-Range declares ${totalSize} bytes, but upload ${id} has size_bytes ${size_bytes}`,
    );
  }
  if (start > received_bytes) {
    throw new HttpError(
      409,
      'UPLOAD_OFFSET_MISMATCH',
      `The chunk starts at byte ${start}, but upload ${id} has received_bytes ${received_bytes}`,
      { received_bytes },
    );
  }
}

async function* skipBytes(buffers, skippedByteCount) {
  let position = 0;
  for await (const buffer of buffers) {
    yield buffer.subarray(Math.max(0, skippedByteCount - position));
    position += buffer.length;
  }
}

/**
 * Needs no lock. Every byte is written at its own position, so concurrent chunks of one file agree, and
 * `received_bytes` only rises once everything before it is on disk.
 */
export async function saveChunk(context, uploadId, chunk) {
  const upload = await uploadsRepo.getUpload(context, uploadId);
  assertChunkFits(upload, chunk);
  if (chunk.end > upload.received_bytes) {
    const newBytes = skipBytes(chunk.bytes, upload.received_bytes - chunk.start);
    try {
      await context.fileStorage.writeUpload(uploadId, upload.received_bytes, newBytes);
      await uploadsRepo.raiseReceivedBytes(context, uploadId, {
        received_bytes: chunk.end,
        expires_at: getExpiryTime(context, UPLOAD_LIFETIME_HOURS),
      });
    } catch (error) {
      await handleMissingBytes(context, uploadId, error);
    }
  }
  return getUploadStatus(context, uploadId);
}
