import * as threadsRepo from '../repos/threads.repo.js';
import * as threadsService from '../services/threads.service.js';

export function listThreads(context, { query }) {
  return threadsRepo.listThreads(context, query);
}

export async function getThread(context, { params }) {
  return { data: await threadsRepo.getThread(context, params.id) };
}

export async function countUnreadMessages(context) {
  return { data: await threadsRepo.countUnreadMessages(context) };
}

export async function listRecipients(context, { query }) {
  return { data: await threadsService.listRecipients(context, query.player_id) };
}

export async function openThread(context, { body }) {
  return { status: 201, data: await threadsService.openThread(context, body) };
}
