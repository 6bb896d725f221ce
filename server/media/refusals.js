import { findFileLimitError } from '@tamis/domain';
import { HttpError } from '../utils/errors.js';

export function createUnsupportedFileError(reason) {
  return new HttpError(422, 'FILE_TYPE_UNSUPPORTED', `The file's content is not supported: ${reason}`);
}

export function createDamagedFileError(reason) {
  return new HttpError(422, 'FILE_DAMAGED', `The file is truncated or damaged: ${reason}`);
}

export function assertWithinFileLimits(file) {
  const limitError = findFileLimitError(file);
  if (limitError) {
    throw new HttpError(413, limitError.code, limitError.message, limitError.details);
  }
}
