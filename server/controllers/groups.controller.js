import * as groupsRepo from '../repos/groups.repo.js';
import * as groupsService from '../services/groups.service.js';

export function listGroups(context, { query }) {
  return groupsRepo.listGroups(context, query);
}

export async function getGroup(context, { params }) {
  return { data: await groupsRepo.getGroup(context, params.id) };
}

export async function createGroup(context, { body }) {
  return { status: 201, data: await groupsService.createGroup(context, body) };
}

export async function renameGroup(context, { params, body }) {
  return { data: await groupsService.renameGroup(context, params.id, body.name) };
}

export async function closeGroup(context, { params }) {
  return { data: await groupsService.closeGroup(context, params.id) };
}

export async function addMember(context, { params, body }) {
  return { status: 201, data: await groupsService.addMember(context, { group_id: params.id, ...body }) };
}

export async function updateMember(context, { params, body }) {
  const member = { group_id: params.id, account_id: params.account_id, role_label: body.role_label };
  return { data: await groupsService.updateMember(context, member) };
}

export async function removeMember(context, { params }) {
  await groupsService.removeMember(context, { group_id: params.id, account_id: params.account_id });
}
