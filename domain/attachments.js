import { COACHING_ROLES, MANAGER_ROLES } from './accounts.js';

export const ATTACHMENT_AUDIENCES = ['staff', 'families', 'group'];

export const ATTACHMENT_KINDS = ['pdf', 'image', 'video'];

/** Whether a file of `kind` can show a child, and so falls under the family's consent. */
export function isPictureKind(kind) {
  return kind === 'image' || kind === 'video';
}

/** Says what `account` may do with an attachment that it sees. `isGuardian` is about the group's player. */
export function getAttachmentPermissions(account, attachment, isGuardian) {
  const isAuthor = attachment.created_by === account.id && COACHING_ROLES.includes(account.role);
  const isManager = attachment.org_id === account.org_id && MANAGER_ROLES.includes(account.role);
  return {
    canEdit: isAuthor,
    canDelete: isAuthor || isManager || (isGuardian && isPictureKind(attachment.file.kind)),
  };
}

/** Lists the players of a session whom the author must be told about before its families get a picture. */
export function listPlayersWithoutConsent(players) {
  // A player without an active guardian has no family_key, but may get a family later.
  const familyCount = new Set(players.map((player) => player.family_key ?? player.id)).size;
  return players.filter(
    ({ media_consent }) => media_consent === 'refused' || (familyCount > 1 && media_consent !== 'given'),
  );
}
