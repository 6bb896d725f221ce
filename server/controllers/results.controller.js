import * as resultsRepo from '../repos/results.repo.js';
import * as resultsService from '../services/results.service.js';
import * as statisticsService from '../services/statistics.service.js';

export function listResults(context, { query }) {
  return resultsRepo.listResults(context, query);
}

export async function getStatistics(context, { query }) {
  return { data: await statisticsService.getStatistics(context, query) };
}

export async function getResult(context, { params }) {
  return { data: await resultsRepo.getResult(context, params.id) };
}

export async function createResult(context, { body }) {
  return { status: 201, data: await resultsService.createResult(context, body) };
}

export async function updateResult(context, { params, body }) {
  return { data: await resultsService.updateResult(context, params.id, body) };
}

export async function deleteResult(context, { params }) {
  await resultsService.deleteResult(context, params.id);
}
