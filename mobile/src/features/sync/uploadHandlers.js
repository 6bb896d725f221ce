import { PHOTO_UPLOAD_TYPE, photoUploadHandler } from '../profile/uploadHandler';

/** The handler of each type of upload, with the members that `startUploadWorker` documents. */
export const UPLOAD_HANDLERS = {
  [PHOTO_UPLOAD_TYPE]: photoUploadHandler,
};
