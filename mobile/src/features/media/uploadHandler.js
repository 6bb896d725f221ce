import { invalidateResources } from '../../services/queryClient';
import { createPost } from './api';

export const POST_UPLOAD_TYPE = 'post';

/** The payload is `{ fields, player }`, where `player` holds the names to show until the post is sent. */
export const postUploadHandler = {
  createRecord: (file_key, { fields }) => createPost({ ...fields, file_key }),
  // A group's first post changes its has_content.
  updateCache: () => invalidateResources(['groups', 'posts']),
};
