import * as accountsRepo from '../repos/accounts.repo.js';
import * as devicesRepo from '../repos/devices.repo.js';
import * as accountsService from '../services/accounts.service.js';

export async function getOwnAccount(context) {
  return { data: await accountsRepo.getAccount(context, context.account.id) };
}

export async function getOwnAccess(context) {
  return { data: await accountsRepo.getOwnAccess(context) };
}

export async function updateOwnAccount(context, { body }) {
  await accountsRepo.updateAccount(context, context.account.id, body);
  return getOwnAccount(context);
}

export async function confirmOwnEmail(context, { body }) {
  return { data: await accountsService.confirmOwnEmail(context, body.email) };
}

export async function registerDevice(context, { body }) {
  await devicesRepo.saveDevice(context, body);
}

export async function unregisterDevice(context) {
  await devicesRepo.deleteSignInDevices(context, context.account.access_token_id);
}
