import { getPostKind } from '@tamis/domain';
import { invalidateResources } from '../../services/queryClient';
import { enqueueUpload } from '../../services/uploadQueue';
import { createPost } from './api';

export const POST_UPLOAD_TYPE = 'post';

/** Stores the local `file` on the phone, and posts it to the feed of `player` as soon as there is a network. */
export function enqueuePost(player, file, { caption, group_id }) {
  const fields = {
    player_id: player.id,
    kind: getPostKind(file.kind),
    waveform: file.waveform,
    caption,
    group_id,
  };
  return enqueueUpload({ type: POST_UPLOAD_TYPE, file, payload: { fields, playerName: player.first_name } });
}

export const postUploadHandler = {
  createRecord: (file_key, { fields }) => createPost({ ...fields, file_key }),
  // A group's first post changes its has_content.
  updateCache: () => invalidateResources(['groups', 'posts']),
};
