import * as requestsRepo from '../repos/deletionRequests.repo.js';
import * as requestsService from '../services/deletionRequests.service.js';

export function listRequests(context, { query }) {
  return requestsRepo.listRequests(context, query);
}

export async function createRequest(context, { body }) {
  return { status: 201, data: await requestsService.createRequest(context, body) };
}

export async function withdrawRequest(context, { params }) {
  await requestsService.withdrawRequest(context, params.id);
}

export async function declineRequest(context, { params }) {
  await requestsService.declineRequest(context, params.id);
}
