import * as seriesRepo from '../repos/sessionSeries.repo.js';
import * as seriesCopiesService from '../services/seriesCopies.service.js';
import * as seriesService from '../services/sessionSeries.service.js';

export function listSeries(context, { query }) {
  return seriesRepo.listSeries(context, query);
}

export async function getSeries(context, { params }) {
  return { data: await seriesRepo.getSeries(context, params.id) };
}

export async function createSeries(context, { body }) {
  return { status: 201, data: await seriesService.createSeries(context, body) };
}

export async function copySeries(context, { body }) {
  return { status: 201, data: await seriesCopiesService.copySeries(context, body) };
}

export async function updateSeries(context, { params, body }) {
  return { data: await seriesService.updateSeries(context, params.id, body) };
}

export async function transferPlayer(context, { params, body }) {
  await seriesService.transferPlayer(context, params.id, body);
}

export async function deleteSeries(context, { params, query }) {
  if (query.scope === 'all') {
    await seriesService.deleteSeries(context, params.id);
  } else {
    await seriesService.endSeries(context, params.id, query.from_date);
  }
}
