import { getGroupPermissions } from '@tamis/domain';
import { HttpError } from '../utils/errors.js';

export function createArchivedGroupError(groupId) {
  return new HttpError(409, 'GROUP_ARCHIVED', `Group ${groupId} is archived`);
}

export function assertActiveGroup(group) {
  if (group.archived_at) {
    throw createArchivedGroupError(group.id);
  }
}

export function assertCanShareWithGroup({ account }, group) {
  if (!getGroupPermissions(account, group).isMember) {
    throw new HttpError(403, 'FORBIDDEN', `Account ${account.id} is not a member of group ${group.id}`);
  }
  assertActiveGroup(group);
}

export function createConsentError(playerId) {
  return new HttpError(409, 'MEDIA_CONSENT_REFUSED', `The media_consent of player ${playerId} is refused`);
}

export function assertPicturesAllowed(player) {
  if (player.media_consent === 'refused') {
    throw createConsentError(player.id);
  }
}
