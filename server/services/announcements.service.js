import { isDeepStrictEqual } from 'node:util';
import { getAnnouncementPermissions } from '@tamis/domain';
import * as recipientsRepo from '../repos/announcementRecipients.repo.js';
import * as announcementsRepo from '../repos/announcements.repo.js';
import * as idempotencyKeysRepo from '../repos/idempotencyKeys.repo.js';
import * as notificationsRepo from '../repos/notifications.repo.js';
import { createValidationError, HttpError } from '../utils/errors.js';
import { getTargets, resolveAudience } from './announcementAudiences.service.js';
import { publishEvent } from './events.service.js';
import { notifyAccounts } from './notifications.service.js';

async function getPermittedAnnouncement(context, announcementId, permissionName) {
  const announcement = await announcementsRepo.getAnnouncement(context, announcementId);
  if (!getAnnouncementPermissions(context.account, announcement)[permissionName]) {
    throw new HttpError(
      403,
      'FORBIDDEN',
      `Account ${context.account.id} lacks ${permissionName} for announcement ${announcementId}`,
    );
  }
  return announcement;
}

function publishAnnouncementChange(context, recipientIds) {
  publishEvent(context, [context.account.id, ...recipientIds], 'announcement.changed');
}

/** Sends one notification per account: as a guardian if it has an addressed child, otherwise as staff. */
async function notifyAddressees(context, type, { id, author_name, organisation_name }) {
  const addressees = await recipientsRepo.listAddressees(context, id);
  const drafts = addressees.map((addressee) => ({
    ...addressee,
    type,
    audience: addressee.player_id ? 'family' : 'staff',
    subject_id: id,
    data: { author_name, organisation_name },
  }));
  await notifyAccounts(context, drafts);
}

/** Stores an announcement for `audience`, a result of `resolveAudience`, without notifying it. */
export async function storeAnnouncement(context, { session_ids = [], series_ids = [], ...fields }, audience) {
  await announcementsRepo.insertAnnouncement(context, fields);
  await announcementsRepo.insertTargets(context, fields.id, {
    sessionIds: session_ids,
    seriesIds: series_ids,
    playerIds: audience.players.map((player) => player.id),
  });
  await recipientsRepo.insertRecipients(context, fields.id, audience);
  publishAnnouncementChange(context, audience.accountIds);
  return announcementsRepo.getAnnouncement(context, fields.id);
}

export async function createAnnouncement(context, fields) {
  if (!(await idempotencyKeysRepo.claimIdempotencyKey(context, fields.id))) {
    return announcementsRepo.getAnnouncement(context, fields.id);
  }
  const audience = await resolveAudience(context, fields.scope, await getTargets(context, fields));
  if (audience.accountIds.length === 0) {
    throw new HttpError(409, 'NO_RECIPIENTS', `Scope ${fields.scope} holds no other active account`);
  }
  const announcement = await storeAnnouncement(context, fields, audience);
  await notifyAddressees(context, 'announcement_added', announcement);
  return announcement;
}

export async function updateAnnouncement(context, announcementId, { is_resent, ...changes }) {
  const announcement = await getPermittedAnnouncement(context, announcementId, 'isAuthor');
  if (announcement.is_cancellation && changes.title) {
    throw createValidationError(
      'title',
      `Announcement ${announcementId} is a cancellation, which has no title`,
    );
  }
  // A retry after a lost response changes nothing, and must not notify again.
  if (Object.keys(changes).every((name) => changes[name] === announcement[name])) {
    return announcement;
  }

  await announcementsRepo.updateAnnouncement(context, { ...announcement, ...changes });
  if (is_resent) {
    await recipientsRepo.clearReadReceipts(context, announcementId);
    await notifyAddressees(context, 'announcement_corrected', announcement);
  }
  publishAnnouncementChange(context, await recipientsRepo.listRecipientIds(context, announcementId));
  return announcementsRepo.getAnnouncement(context, announcementId);
}

export async function deleteAnnouncement(context, announcementId) {
  await getPermittedAnnouncement(context, announcementId, 'canDelete');
  const recipientIds = await recipientsRepo.listRecipientIds(context, announcementId);
  await announcementsRepo.deleteAnnouncement(context, announcementId);
  publishAnnouncementChange(context, recipientIds);
}

/** `edited_at`, if given, is that of the text that was read: a receipt queued offline can predate a correction. */
export async function markAnnouncementRead(context, announcementId, { edited_at } = {}) {
  const announcement = await announcementsRepo.getAnnouncement(context, announcementId);
  if (edited_at !== undefined && !isDeepStrictEqual(edited_at, announcement.edited_at)) {
    return announcement;
  }
  await recipientsRepo.saveReadReceipt(context, announcementId);
  await notificationsRepo.markSubjectNotificationsRead(context, announcementId);
  if (announcement.is_recipient && !announcement.read_at && announcement.author_id) {
    publishEvent(context, [announcement.author_id], 'announcement.read');
  }
  return announcementsRepo.getAnnouncement(context, announcementId);
}

export async function listRecipients(context, announcementId, filters) {
  await getPermittedAnnouncement(context, announcementId, 'isAuthor');
  return recipientsRepo.listRecipients(context, announcementId, filters);
}
