import { ATTACHMENT_KINDS, isPictureKind } from '@tamis/domain';
import * as attachmentsRepo from '../repos/attachments.repo.js';
import * as groupsRepo from '../repos/groups.repo.js';
import * as sessionsRepo from '../repos/sessions.repo.js';
import { HttpError } from '../utils/errors.js';
import { notifyAudience, publishAttachmentChange } from './attachmentChanges.service.js';
import { claimFile } from './files.service.js';
import { assertCanShareWithGroup, assertPicturesAllowed } from './sharingRules.service.js';

function createForbiddenError({ account }, action) {
  return new HttpError(403, 'FORBIDDEN', `Account ${account.id} cannot ${action}`);
}

/** Checks that the caller may address a file of `kind` to the group, and returns the id of its player. */
async function getGroupPlayerId(context, session, groupId, kind) {
  const group = await groupsRepo.lockGroup(context, groupId);
  assertCanShareWithGroup(context, group);
  const player = session.players.find(({ id }) => id === group.player_id);
  if (!player) {
    throw new HttpError(
      409,
      'PLAYER_NOT_ON_ROSTER',
      `Player ${group.player_id} is not in session ${session.id}`,
    );
  }
  if (isPictureKind(kind)) {
    assertPicturesAllowed(player);
  }
  return player.id;
}

async function broadcastAttachment(context, attachmentId, session) {
  const attachment = await attachmentsRepo.getAttachment(context, attachmentId);
  await notifyAudience(context, attachment, session);
  await publishAttachmentChange(context, attachment);
  return attachment;
}

export async function createAttachment(context, fields) {
  const { session_id, group_id, file_key } = fields;
  // First, so that a retry gets FILE_ALREADY_ATTACHED even if the session or the group has changed since.
  const { kind } = await claimFile(context, file_key, ATTACHMENT_KINDS);
  await sessionsRepo.lockSchedulesShared(context, [session_id]);
  const session = await sessionsRepo.getSession(context, session_id);
  if (session.org_id !== context.account.org_id) {
    throw createForbiddenError(context, `attach to session ${session_id} of another organisation`);
  }
  const player_id = group_id && (await getGroupPlayerId(context, session, group_id, kind));
  const attachmentId = await attachmentsRepo.insertAttachment(context, { ...fields, kind, player_id });
  return broadcastAttachment(context, attachmentId, session);
}

export async function updateAudience(context, attachmentId, { audience, group_id }) {
  const attachment = await attachmentsRepo.getAttachment(context, attachmentId);
  const action = `change the audience of attachment ${attachmentId}`;
  if (attachment.created_by !== context.account.id) {
    throw createForbiddenError(context, action);
  }
  if (attachment.audience === audience && attachment.group_id === group_id) {
    return attachment;
  }
  const session = await sessionsRepo.getSession(context, attachment.session_id);
  const player_id = group_id && (await getGroupPlayerId(context, session, group_id, attachment.file.kind));
  // An author who has left the group still sees its attachment as a guardian of its player.
  if (!(await attachmentsRepo.updateAttachment(context, attachmentId, { audience, group_id, player_id }))) {
    throw createForbiddenError(context, action);
  }
  await publishAttachmentChange(context, attachment);
  return broadcastAttachment(context, attachmentId, session);
}

export async function deleteAttachment(context, attachmentId) {
  const attachment = await attachmentsRepo.getAttachment(context, attachmentId);
  if (!(await attachmentsRepo.deleteAttachment(context, attachmentId))) {
    throw createForbiddenError(context, `delete attachment ${attachmentId}`);
  }
  await publishAttachmentChange(context, attachment);
}
