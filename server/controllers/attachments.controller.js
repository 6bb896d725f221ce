import * as attachmentsRepo from '../repos/attachments.repo.js';
import * as attachmentsService from '../services/attachments.service.js';

export function listAttachments(context, { query }) {
  return attachmentsRepo.listAttachments(context, query);
}

export async function createAttachment(context, { body }) {
  return { status: 201, data: await attachmentsService.createAttachment(context, body) };
}

export async function updateAudience(context, { params, body }) {
  return { data: await attachmentsService.updateAudience(context, params.id, body) };
}

export async function deleteAttachment(context, { params }) {
  await attachmentsService.deleteAttachment(context, params.id);
}
