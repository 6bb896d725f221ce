import { invalidateResources } from '../../services/queryClient';
import { createAttachment } from './api';

export const ATTACHMENT_UPLOAD_TYPE = 'attachment';

/** The payload is `{ session_id, audience, group_id }`. */
export const attachmentUploadHandler = {
  createRecord: (fileKey, payload) => createAttachment({ ...payload, file_key: fileKey }),
  updateCache: () => invalidateResources(['attachments']),
};
