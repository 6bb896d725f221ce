import * as accessTokensService from '../services/accessTokens.service.js';
import * as linkTokensService from '../services/linkTokens.service.js';
import * as passwordsService from '../services/passwords.service.js';
import * as signInService from '../services/signIn.service.js';

export async function signIn(context, { body }) {
  return { data: await signInService.signIn(context, body) };
}

export async function signOut(context) {
  await accessTokensService.signOut(context);
}

export async function getInvitation(context, { body }) {
  const account = await linkTokensService.getLinkAccount(context, body.token, 'activation');
  const { display_name, email, organisation } = account;
  return { data: { display_name, email, organisation_name: organisation.name } };
}

export async function activateAccount(context, { body }) {
  return { data: await passwordsService.activateAccount(context, body) };
}

export async function requestPasswordReset(context, { body }) {
  await passwordsService.requestPasswordReset(context, body.email);
}

export async function resetPassword(context, { body }) {
  return { data: await passwordsService.resetPassword(context, body) };
}

export async function changePassword(context, { body }) {
  await passwordsService.changePassword(context, body);
}
