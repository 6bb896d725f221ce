// A local file that the upload queue already holds has the `uploadId` of its entry.

import { getPostKind } from '@tamis/domain';
import { deleteLocalFiles } from '../../services/localFiles';
import { cancelUpload, enqueueUpload, findUpload, submitUpload } from '../../services/uploadQueue';
import { POST_UPLOAD_TYPE } from '../media/uploadHandler';

function createPayload({ id, first_name, last_name }, file, { caption, group_id }) {
  return {
    fields: { player_id: id, kind: getPostKind(file.kind), waveform: file.waveform, caption, group_id },
    player: { id, first_name, last_name },
  };
}

export function getQueuedFile(upload) {
  return { ...upload.file, uploadId: upload.id };
}

/** Stores a capture as a draft post, so that it outlives the app's process. Resolves to the file to post. */
export async function saveDraftPost(player, file, group) {
  const payload = createPayload(player, file, { caption: '', group_id: group?.id ?? null });
  try {
    const uploadId = await enqueueUpload({ type: POST_UPLOAD_TYPE, file, payload, isDraft: true });
    return getQueuedFile(findUpload(uploadId));
  } catch {
    // `enqueuePost` tries again, and the form then shows the error.
    return file;
  }
}

/** Stores the local `file` on the phone, and posts it to the feed of `player` as soon as there is a network. */
export function enqueuePost(player, file, fields) {
  const payload = createPayload(player, file, fields);
  return file.uploadId
    ? submitUpload(file.uploadId, payload)
    : enqueueUpload({ type: POST_UPLOAD_TYPE, file, payload });
}

export function discardPostFile(fileSystem, file) {
  return file.uploadId ? cancelUpload(file.uploadId) : deleteLocalFiles(fileSystem, [file]);
}
