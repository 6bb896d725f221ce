import { randomUUID } from 'node:crypto';
import { findMailLink } from '@tamis/dev/fakeMailer.js';
import { createApiClient, getData } from '@tamis/dev/testing/apiClient.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';

export const NEW_PASSWORD = randomUUID();

export function generateEmail() {
  return `${randomUUID()}@example.org`;
}

export function postAnonymously(server, path, body) {
  return createApiClient(server.url).post(path, body);
}

export function signIn(server, { email, password }, fields) {
  return postAnonymously(server, '/auth/login', { email, password, ...fields });
}

/** Returns `account` with the token and client of a second sign-in. */
export async function signInOnOtherDevice(server, account) {
  const { token } = await getData(signIn(server, account));
  return { ...account, token, client: createApiClient(server.url, token) };
}

export function activateAccount(server, token, fields) {
  return postAnonymously(server, '/auth/activate', {
    token,
    password: NEW_PASSWORD,
    accepts_data_notice: true,
    ...fields,
  });
}

export function resetPassword(server, token) {
  return postAnonymously(server, '/auth/reset-password', { token, password: NEW_PASSWORD });
}

export function postAccount(admin, fields) {
  return admin.client.post('/accounts', {
    email: generateEmail(),
    display_name: 'Sophie Bernard',
    role: 'family',
    locale: 'en',
    ...fields,
  });
}

/** Returns the mails to `email` once the queued jobs have run. */
export async function listMails(server, email) {
  await waitForJobs(server);
  return server.mailer.listMailsTo(email);
}

export function getMailToken(mail) {
  return findMailLink(mail).searchParams.get('token');
}

export async function getLatestLinkToken(server, email) {
  const mails = await listMails(server, email);
  return getMailToken(mails.at(-1));
}

/** Creates an invited account. The result also has the `linkToken` of its activation mail. */
export async function inviteAccount(server, admin, fields) {
  const account = await getData(postAccount(admin, fields));
  return { ...account, linkToken: await getLatestLinkToken(server, account.email) };
}

export async function requestResetToken(server, email) {
  await getData(postAnonymously(server, '/auth/forgot-password', { email }));
  return getLatestLinkToken(server, email);
}

/** Registers a device for `account` and returns its token. */
export async function registerDevice(account, { token = randomUUID(), platform = 'ios' } = {}) {
  await getData(account.client.post('/devices', { token, platform }));
  return token;
}
