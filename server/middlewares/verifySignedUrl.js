import { createOwnerContext } from '../database/context.js';
import { HttpError } from '../utils/errors.js';
import { isSignedUrlValid } from '../utils/signedUrls.js';

/** Authorises a public route's request whose URL came from `createSignedUrl`. */
export function verifySignedUrl(request, _response, next) {
  const context = createOwnerContext(request.app.locals.dependencies);
  if (!isSignedUrlValid(context, request.path, request.query)) {
    throw new HttpError(403, 'FILE_URL_INVALID', 'The URL has expired, or its signature does not match');
  }
  next();
}
