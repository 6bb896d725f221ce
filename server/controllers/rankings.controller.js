import * as rankingsRepo from '../repos/rankings.repo.js';
import * as rankingsService from '../services/rankings.service.js';

export function listRankingEntries(context, { query }) {
  return rankingsRepo.listRankingEntries(context, query);
}

export async function getRankingEntry(context, { params }) {
  return { data: await rankingsRepo.getRankingEntry(context, params.id) };
}

export async function createRankingEntry(context, { body }) {
  return { status: 201, data: await rankingsService.createRankingEntry(context, body) };
}

export async function updateRankingEntry(context, { params, body }) {
  return { data: await rankingsService.updateRankingEntry(context, params.id, body) };
}

export async function deleteRankingEntry(context, { params }) {
  await rankingsService.deleteRankingEntry(context, params.id);
}
