import { ATTACHMENT_UPLOAD_TYPE, attachmentUploadHandler } from '../attachments/uploadHandler';
import { POST_UPLOAD_TYPE, postUploadHandler } from '../media/uploadHandler';
import { MEDICAL_UPLOAD_TYPE, medicalUploadHandler } from '../medical/uploadHandler';
import { MESSAGE_TYPE } from '../messages/outbox';
import { messageUploadHandler } from '../messages/queueHandlers';
import { PHOTO_UPLOAD_TYPE, photoUploadHandler } from '../profile/uploadHandler';
import { REVIEW_UPLOAD_TYPE, reviewUploadHandler } from '../reviews/uploadHandler';

/** The handler of each type of upload, with the members that `startUploadWorker` documents. */
export const UPLOAD_HANDLERS = {
  [ATTACHMENT_UPLOAD_TYPE]: attachmentUploadHandler,
  [MEDICAL_UPLOAD_TYPE]: medicalUploadHandler,
  [MESSAGE_TYPE]: messageUploadHandler,
  [PHOTO_UPLOAD_TYPE]: photoUploadHandler,
  [POST_UPLOAD_TYPE]: postUploadHandler,
  [REVIEW_UPLOAD_TYPE]: reviewUploadHandler,
};
