import * as sessionsRepo from '../repos/sessions.repo.js';
import * as sessionsService from '../services/sessions.service.js';

export function listSessions(context, { query }) {
  return sessionsRepo.listSessions(context, query);
}

export async function getSession(context, { params }) {
  return { data: await sessionsRepo.getSession(context, params.id) };
}

export async function createSession(context, { body }) {
  return { status: 201, data: await sessionsService.createSession(context, body) };
}

export async function updateSession(context, { params, body }) {
  return { data: await sessionsService.updateSession(context, params.id, body) };
}

export async function cancelSession(context, { params }) {
  return { data: await sessionsService.setSessionCancelled(context, params.id, true) };
}

export async function restoreSession(context, { params }) {
  return { data: await sessionsService.setSessionCancelled(context, params.id, false) };
}

export async function deleteSession(context, { params }) {
  await sessionsService.deleteSession(context, params.id);
}
