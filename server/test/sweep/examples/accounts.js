import { getData } from '@tamis/dev/testing/apiClient.js';
import { requestDeletion } from '@tamis/dev/testing/dataRightsFixtures.js';
import { STAFF_ROLES } from '@tamis/domain';
import {
  generateEmail,
  inviteAccount,
  NEW_PASSWORD,
  postAccount,
  requestResetToken,
} from '../../support/accounts.js';
import { buildRecordRequest, createFamilyAccount } from './builders.js';

async function createActivationToken({ server, admin }) {
  const { linkToken } = await inviteAccount(server, admin);
  return linkToken;
}

async function createResetToken(party) {
  const { email } = await createFamilyAccount(party);
  return requestResetToken(party.server, email);
}

export const ACCOUNT_EXAMPLES = {
  'GET /health': () => ({}),
  'GET /.well-known/apple-app-site-association': () => ({}),
  'GET /.well-known/assetlinks.json': () => ({}),

  'POST /auth/login': ({ family }) => ({
    body: { email: family.email, password: family.password },
    refusalStatus: 401,
  }),
  'POST /auth/logout': async (party) => ({ caller: await createFamilyAccount(party) }),
  'GET /activate': async (party) => ({
    query: { token: await createActivationToken(party) },
    refusalStatus: 410,
  }),
  'POST /auth/invitation': async (party) => ({ body: { token: await createActivationToken(party) } }),
  'POST /auth/activate': async (party) => ({
    body: { token: await createActivationToken(party), password: NEW_PASSWORD, accepts_data_notice: true },
  }),
  'POST /auth/forgot-password': ({ family }) => ({ body: { email: family.email } }),
  'GET /reset-password': async (party) => ({
    query: { token: await createResetToken(party) },
    refusalStatus: 410,
  }),
  'POST /auth/reset-password': async (party) => ({
    body: { token: await createResetToken(party), password: NEW_PASSWORD },
  }),

  'GET /me': ({ family }) => ({ caller: family }),
  'GET /me/access': ({ family }) => ({ caller: family }),
  'PATCH /me': ({ family }) => ({ caller: family, body: { locale: 'fr' } }),
  'POST /me/email-confirmation': ({ family }) => ({ caller: family, body: { email: family.email } }),
  'POST /me/password': async (party) => {
    const caller = await createFamilyAccount(party);
    return { caller, body: { current_password: caller.password, new_password: NEW_PASSWORD } };
  },
  'POST /devices': ({ family }) => ({ caller: family, body: { token: 'device-token', platform: 'ios' } }),
  'DELETE /devices': ({ family }) => ({ caller: family }),

  'GET /accounts': ({ admin }) => ({ caller: admin }),
  'POST /accounts': ({ admin }) => ({
    caller: admin,
    body: { email: generateEmail(), display_name: 'Sophie Bernard', role: 'family' },
  }),
  'GET /accounts/{id}': ({ admin, family }) => buildRecordRequest(admin, family),
  'PATCH /accounts/{id}': async (party) =>
    buildRecordRequest(party.admin, await createFamilyAccount(party), { email: generateEmail() }),
  'DELETE /accounts/{id}': async (party) => buildRecordRequest(party.admin, await createFamilyAccount(party)),
  'POST /accounts/{id}/resend-activation': async ({ admin }) =>
    buildRecordRequest(admin, await getData(postAccount(admin))),
  'POST /accounts/{id}/suspend': async (party) =>
    buildRecordRequest(party.admin, await createFamilyAccount(party)),
  'POST /accounts/{id}/reactivate': async (party) => {
    const { id } = await createFamilyAccount(party);
    return buildRecordRequest(party.admin, await getData(party.admin.client.post(`/accounts/${id}/suspend`)));
  },
  'GET /accounts/{id}/assignments': ({ admin, coach }) => buildRecordRequest(admin, coach),
  'POST /accounts/{id}/handover': ({ admin, coach, specialist }) =>
    buildRecordRequest(admin, specialist, { coach_id: coach.id }),
  'POST /invitations': ({ admin }) => ({ caller: admin, body: { recipients: 'not_activated' } }),
  'GET /coaches': ({ family }) => ({ caller: family }),
  'GET /staff': ({ specialist }) => ({ caller: specialist }),
  'GET /clubs': ({ coach }) => ({ caller: coach }),
  'GET /organisation/setup': ({ admin }) => ({ caller: admin }),
  'GET /audit-entries': ({ admin }) => ({ caller: admin }),

  'GET /deletion-requests': ({ family }) => ({ caller: family }),
  'POST /deletion-requests': ({ family, player }) => ({
    caller: family,
    body: { player_id: player.id },
    refusedRoles: STAFF_ROLES,
  }),
  'DELETE /deletion-requests/{id}': async (party) => {
    const requester = await createFamilyAccount(party);
    return { ...buildRecordRequest(requester, await requestDeletion(requester)), refusedRoles: STAFF_ROLES };
  },
  'POST /deletion-requests/{id}/decline': async (party) =>
    buildRecordRequest(party.admin, await requestDeletion(await createFamilyAccount(party))),
};
