import * as objectivesRepo from '../repos/objectives.repo.js';
import * as objectivesService from '../services/objectives.service.js';

export function listObjectives(context, { query }) {
  return objectivesRepo.listObjectives(context, query);
}

export async function saveObjective(context, { body }) {
  const objective = await objectivesService.saveObjective(context, body);
  return { status: objective.version === 1 ? 201 : 200, data: objective };
}

export async function markItem(context, { params, body }) {
  return { data: await objectivesService.markItem(context, params.id, body) };
}

export async function deleteObjective(context, { params, query }) {
  await objectivesService.deleteObjective(context, params.id, query);
}
