import * as programmesRepo from '../repos/physicalProgrammes.repo.js';
import * as logsRepo from '../repos/trainingLogs.repo.js';
import * as programmesService from '../services/physicalProgrammes.service.js';
import * as logsService from '../services/trainingLogs.service.js';

export async function listProgrammes(context, { query }) {
  return { data: await programmesRepo.listProgrammes(context, query.player_id) };
}

export async function createProgramme(context, { body }) {
  return { status: 201, data: await programmesService.createProgramme(context, body) };
}

export async function updateProgramme(context, { params, body }) {
  return { data: await programmesService.updateProgramme(context, params.id, body) };
}

export async function deleteProgramme(context, { params, query }) {
  await programmesService.deleteProgramme(context, params.id, query.version);
}

export function listLogs(context, { query }) {
  return logsRepo.listLogs(context, query);
}

export async function createLog(context, { body }) {
  return { status: 201, data: await logsService.createLog(context, body) };
}

export async function updateLog(context, { params, body }) {
  return { data: await logsService.updateLog(context, params.id, body) };
}

export async function deleteLog(context, { params }) {
  await logsService.deleteLog(context, params.id);
}
