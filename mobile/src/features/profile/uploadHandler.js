import { handlePlayerSaved } from '../players/hooks';
import { updateProfile } from './api';

export const PHOTO_UPLOAD_TYPE = 'playerPhoto';

// The route accepts the current photo's key again, so a retry returns the player too.
export const photoUploadHandler = {
  createRecord: (photo_key, { playerId }) => updateProfile(playerId, { photo_key }),
  updateCache: (player) => player && handlePlayerSaved(player),
};
