import * as callUpsRepo from '../repos/callUps.repo.js';
import * as callUpsService from '../services/callUps.service.js';

export function listCallUps(context, { query }) {
  return callUpsRepo.listCallUps(context, query);
}

export function listSummaries(context, { query }) {
  return callUpsRepo.listSummaries(context, query);
}

export async function issueCallUps(context, { body }) {
  return { status: 201, data: await callUpsService.issueCallUps(context, body) };
}

export async function updateCallUps(context, { body }) {
  return { data: await callUpsService.updateCallUps(context, body) };
}

export async function withdrawCallUps(context, { body }) {
  await callUpsService.withdrawCallUps(context, body.call_up_ids);
}

export async function answerCallUp(context, { params, body }) {
  return { data: await callUpsService.answerCallUp(context, params.id, body.status) };
}
