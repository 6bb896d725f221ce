import * as sharesService from '../services/shares.service.js';

export async function listShares(context, { params }) {
  return { data: await sharesService.listShares(context, params.id) };
}

export async function createShare(context, { params, body }) {
  return { status: 201, data: await sharesService.sharePlayer(context, params.id, body.target_org_id) };
}

export async function revokeShare(context, { params }) {
  return { data: await sharesService.revokeShare(context, params.id, params.target_org_id) };
}
