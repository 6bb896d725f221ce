import { getPostKind } from '@tamis/domain';
import { saveDraftFile, submitFile } from '../../services/uploadDrafts';
import { POST_UPLOAD_TYPE } from '../media/uploadHandler';

function createPayload({ id, first_name, last_name }, file, { caption, group_id }) {
  return {
    fields: { player_id: id, kind: getPostKind(file.kind), waveform: file.waveform, caption, group_id },
    player: { id, first_name, last_name },
  };
}

/** Stores a capture as a draft post. Resolves to the file to post. */
export function saveDraftPost(player, file, group) {
  const payload = createPayload(player, file, { caption: '', group_id: group?.id ?? null });
  return saveDraftFile({ type: POST_UPLOAD_TYPE, file, payload });
}

/** Stores the local `file` on the phone, and posts it to the feed of `player` as soon as there is a network. */
export function enqueuePost(player, file, fields) {
  return submitFile({ type: POST_UPLOAD_TYPE, file, payload: createPayload(player, file, fields) });
}
