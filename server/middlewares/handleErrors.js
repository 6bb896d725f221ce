import { constants } from 'node:os';
import { isDatabaseUnavailable } from '../database/errors.js';
import { HttpError } from '../utils/errors.js';

function toHttpError(error) {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.type === 'entity.too.large') {
    return new HttpError(413, 'PAYLOAD_TOO_LARGE', `The request body exceeds ${error.limit} bytes`);
  }
  // Express and its body parser report a malformed URL or body with a 4xx status.
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(422, 'VALIDATION_FAILED', `Malformed request: ${error.message}`);
  }
  if (error.code === 'ENOSPC' || error.errno === -constants.errno.EDQUOT) {
    return new HttpError(507, 'STORAGE_FULL', 'The file storage is full');
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'SERVICE_UNAVAILABLE', 'The database is unreachable');
  }
  return new HttpError(500, 'INTERNAL_ERROR', 'Internal server error');
}

export function rejectUnknownRoute(request) {
  throw new HttpError(404, 'NOT_FOUND', `Route ${request.method} ${request.path} was not found`);
}

export function sendError(error, request, response, next) {
  const { status, code, message, details } = toHttpError(error);
  if (status >= 500) {
    request.app.locals.dependencies.logger.error({ err: error, path: request.path }, 'Request failed');
  }
  if (response.headersSent) {
    next(error);
    return;
  }
  if (details?.retry_after_s) {
    response.setHeader('Retry-After', details.retry_after_s);
  }
  response.status(status).json({ code, message, details });
}
