import { COACHING_ROLES, STAFF_ROLES } from '@tamis/domain';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as accountsService from '../services/accounts.service.js';
import * as handoversService from '../services/handovers.service.js';
import * as invitationsService from '../services/invitations.service.js';

export function listAccounts(context, { query }) {
  return accountsRepo.listAccounts(context, query);
}

export function listCoaches(context, { query }) {
  return accountsRepo.listStaff(context, COACHING_ROLES, query);
}

export function listStaff(context, { query }) {
  return accountsRepo.listStaff(context, STAFF_ROLES, query);
}

export async function getAccount(context, { params }) {
  return { data: await accountsRepo.getAccount(context, params.id) };
}

export async function createAccount(context, { body }) {
  return { status: 201, data: await accountsService.createAccount(context, body) };
}

export async function updateAccount(context, { params, body }) {
  return { data: await accountsService.updateAccount(context, params.id, body) };
}

export async function resendActivation(context, { params }) {
  return { data: await invitationsService.resendActivation(context, params.id) };
}

export async function sendInvitations(context, { body }) {
  return { data: await invitationsService.sendInvitations(context, body.recipients) };
}

export async function suspendAccount(context, { params }) {
  return { data: await accountsService.suspendAccount(context, params.id) };
}

export async function reactivateAccount(context, { params }) {
  return { data: await accountsService.reactivateAccount(context, params.id) };
}

export async function countAssignments(context, { params }) {
  return { data: await handoversService.countAssignments(context, params.id) };
}

export async function handOverAssignments(context, { params, body }) {
  return { data: await handoversService.handOverAssignments(context, params.id, body.coach_id) };
}
