import * as announcementsRepo from '../repos/announcements.repo.js';
import * as audiencesService from '../services/announcementAudiences.service.js';
import * as announcementsService from '../services/announcements.service.js';
import * as cancellationsService from '../services/cancellations.service.js';

export function listReceivedAnnouncements(context, { query }) {
  return announcementsRepo.listReceivedAnnouncements(context, query);
}

export function listSentAnnouncements(context, { query }) {
  return announcementsRepo.listSentAnnouncements(context, query);
}

export async function getAnnouncement(context, { params }) {
  return { data: await announcementsRepo.getAnnouncement(context, params.id) };
}

export async function previewAudience(context, { body }) {
  return { data: await audiencesService.previewAudience(context, body) };
}

export async function createAnnouncement(context, { body }) {
  return { status: 201, data: await announcementsService.createAnnouncement(context, body) };
}

export async function announceCancellation(context, { body }) {
  return { status: 201, data: await cancellationsService.announceCancellation(context, body) };
}

export async function updateAnnouncement(context, { params, body }) {
  return { data: await announcementsService.updateAnnouncement(context, params.id, body) };
}

export async function deleteAnnouncement(context, { params }) {
  await announcementsService.deleteAnnouncement(context, params.id);
}

export async function markAnnouncementRead(context, { params, body }) {
  return { data: await announcementsService.markAnnouncementRead(context, params.id, body) };
}

export function listRecipients(context, { params, query }) {
  return announcementsService.listRecipients(context, params.id, query);
}
