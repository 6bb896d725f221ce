import * as remarksRepo from '../repos/remarks.repo.js';
import * as remarksService from '../services/remarks.service.js';

export function listRemarks(context, { query }) {
  return remarksRepo.listRemarks(context, query);
}

export async function createRemarks(context, { body: { player_id, ...fields } }) {
  const remarks = await remarksService.createRemarks(context, { player_ids: [player_id], ...fields });
  return { status: 201, data: player_id ? remarks[0] : remarks };
}

export async function updateRemark(context, { params, body }) {
  return { data: await remarksService.updateRemark(context, params.id, body) };
}

export async function deleteRemark(context, { params, query }) {
  await remarksService.deleteRemark(context, params.id, query);
}
