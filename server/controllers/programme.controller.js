import * as programmeRepo from '../repos/programme.repo.js';
import * as programmeService from '../services/programme.service.js';

export function listEntries(context, { query }) {
  return programmeRepo.listEntries(context, query);
}

export async function addEntries(context, { body }) {
  return { status: 201, data: await programmeService.addEntries(context, body) };
}

export async function updateEntry(context, { params, body }) {
  return { data: await programmeService.updateEntry(context, params.id, body) };
}

export async function deleteEntry(context, { params }) {
  await programmeService.deleteEntry(context, params.id);
}
