import { createOwnerContext } from '@tamis/server/database/context.js';
import { createOrganisation } from '@tamis/server/services/organisations.service.js';
import {
  activateAccount,
  generateEmail,
  getMailToken,
  NEW_PASSWORD,
  postAccount,
  postAnonymously,
  resetPassword,
  signIn,
  signInOnOtherDevice,
} from '@tamis/server/test/support/accounts.js';
import { afterAll, beforeAll, describe, expect, inject, it } from 'vitest';
import { startFakeAccountsApi } from '../fakeAccountsApi.js';
import { createApiClient, getData } from '../testing/apiClient.js';
import { startTestServer } from '../testing/testServer.js';

async function startRealApi() {
  const server = await startTestServer({ templateUrl: inject('templateUrl') });
  return {
    ...server,
    createOrganisation: (fields) => createOrganisation(createOwnerContext(server), fields),
  };
}

describe.each([
  ['real', startRealApi],
  ['fake', startFakeAccountsApi],
])('the %s accounts API', (_name, startApi) => {
  let api;
  beforeAll(async () => {
    api = await startApi();
  });
  afterAll(() => api.stop());

  async function waitForMail(email, index = 0) {
    await expect.poll(() => api.mailer.listMailsTo(email)[index], { interval: 5 }).toBeDefined();
    return api.mailer.listMailsTo(email)[index];
  }

  async function acceptInvitation(email, mailIndex) {
    const { account, token } = await getData(
      activateAccount(api, getMailToken(await waitForMail(email, mailIndex))),
    );
    return { ...account, password: NEW_PASSWORD, client: createApiClient(api.url, token) };
  }

  async function createAdmin() {
    const admin = { email: generateEmail(), display_name: 'Marc Girard', locale: 'en' };
    await api.createOrganisation({ organisation: { name: 'TC Annecy', type: 'club' }, admin });
    return acceptInvitation(admin.email);
  }

  async function createInvitation() {
    const admin = await createAdmin();
    const invitee = await getData(postAccount(admin));
    return { admin, invitee, token: getMailToken(await waitForMail(invitee.email)) };
  }

  async function createFamily() {
    const { admin, invitee } = await createInvitation();
    return { admin, family: await acceptInvitation(invitee.email) };
  }

  it('creates an invited account', async () => {
    const admin = await createAdmin();

    const { status, body } = await postAccount(admin, { email: ' Sophie@Example.org ' });

    expect(status).toBe(201);
    expect(body.data).toEqual({
      id: expect.any(String),
      org_id: admin.org_id,
      auth_subject: body.data.id,
      email: 'sophie@example.org',
      is_email_confirmed: false,
      display_name: 'Sophie Bernard',
      role: 'family',
      status: 'invited',
      locale: 'en',
      invited_at: expect.any(String),
      activated_at: null,
      organisation: { id: admin.org_id, name: 'TC Annecy', type: 'club', time_zone: 'Europe/Paris' },
      players: [],
    });
  });

  it('refuses an address that the organisation has in another case', async () => {
    const admin = await createAdmin();

    const response = await postAccount(admin, { email: admin.email.toUpperCase() });

    expect(response).toMatchObject({ status: 409, body: { code: 'EMAIL_TAKEN' } });
  });

  it('refuses admin routes to a family', async () => {
    const { family } = await createFamily();

    expect(await postAccount(family)).toMatchObject({ status: 403, body: { code: 'FORBIDDEN' } });
  });

  it('hides the accounts of another organisation', async () => {
    const [admin, otherAdmin] = await Promise.all([createAdmin(), createAdmin()]);

    expect(await admin.client.get(`/accounts/${otherAdmin.id}`)).toMatchObject({ status: 404 });
  });

  it('describes an invitation without consuming it', async () => {
    const { invitee, token } = await createInvitation();

    const invitation = await getData(postAnonymously(api, '/auth/invitation', { token }));

    expect(invitation).toEqual({
      display_name: 'Sophie Bernard',
      email: invitee.email,
      organisation_name: 'TC Annecy',
    });
    expect(await activateAccount(api, token)).toMatchObject({ status: 200 });
  });

  it('refuses a used activation link', async () => {
    const { token } = await createInvitation();
    await activateAccount(api, token);

    expect(await activateAccount(api, token)).toMatchObject({ status: 409, body: { code: 'LINK_INVALID' } });
  });

  it('refuses a password of 9 characters', async () => {
    const { token } = await createInvitation();

    expect(await activateAccount(api, token, { password: '123456789' })).toMatchObject({ status: 422 });
  });

  it('replaces the link on a resend', async () => {
    const { admin, invitee, token } = await createInvitation();

    await admin.client.post(`/accounts/${invitee.id}/resend-activation`);

    expect(await activateAccount(api, token)).toMatchObject({ status: 409 });
    expect(await acceptInvitation(invitee.email, 1)).toMatchObject({ status: 'active' });
  });

  it('refuses a resend to an active account', async () => {
    const admin = await createAdmin();

    const response = await admin.client.post(`/accounts/${admin.id}/resend-activation`);

    expect(response).toMatchObject({ status: 409, body: { code: 'ACCOUNT_NOT_INVITED' } });
  });

  it('moves the invitation to a corrected address', async () => {
    const { admin, invitee, token } = await createInvitation();
    const email = generateEmail();

    await admin.client.patch(`/accounts/${invitee.id}`, { email });

    expect(await activateAccount(api, token)).toMatchObject({ status: 409 });
    expect(await acceptInvitation(email)).toMatchObject({ id: invitee.id });
  });

  it('leaves a corrected address unconfirmed until its holder confirms it', async () => {
    const { admin, family } = await createFamily();
    const email = generateEmail();

    const corrected = await getData(admin.client.patch(`/accounts/${family.id}`, { email }));
    const confirmed = await getData(family.client.post('/me/email-confirmation', { email }));

    expect([corrected.is_email_confirmed, confirmed.is_email_confirmed]).toEqual([false, true]);
  });

  it('refuses a wrong password', async () => {
    const response = await signIn(api, await createAdmin(), { password: 'a wrong password' });

    expect(response).toMatchObject({ status: 401, body: { message: 'Invalid credentials' } });
  });

  it('asks for the organisation when two accounts match', async () => {
    const [admin, otherAdmin] = await Promise.all([createAdmin(), createAdmin()]);
    await postAccount(otherAdmin, { email: admin.email });
    await acceptInvitation(admin.email, 1);

    expect(await signIn(api, admin)).toMatchObject({ status: 409, body: { code: 'ORGANISATION_REQUIRED' } });
  });

  it('revokes the token at sign-out', async () => {
    const { client } = await signInOnOtherDevice(api, await createAdmin());

    await client.post('/auth/logout');

    expect(await client.get('/me')).toMatchObject({ status: 401, body: { code: 'UNAUTHENTICATED' } });
  });

  it('saves the language', async () => {
    const { client } = await createAdmin();

    await client.patch('/me', { locale: 'fr' });

    expect(await getData(client.get('/me'))).toMatchObject({ locale: 'fr' });
  });

  it('changes the password', async () => {
    const admin = await createAdmin();
    const password = `new ${admin.password}`;

    await admin.client.post('/me/password', { current_password: admin.password, new_password: password });

    expect(await signIn(api, admin, { password })).toMatchObject({ status: 200 });
  });

  it('signs other devices out at a password reset', async () => {
    const { client, email } = await createAdmin();
    await postAnonymously(api, '/auth/forgot-password', { email });

    await resetPassword(api, getMailToken(await waitForMail(email, 1)));

    expect(await client.get('/me')).toMatchObject({ status: 401 });
  });

  it('answers 403 to a suspended account', async () => {
    const { admin, family } = await createFamily();

    await admin.client.post(`/accounts/${family.id}/suspend`);

    const expectedResponse = { status: 403, body: { message: 'Account suspended' } };
    expect(await family.client.get('/me')).toMatchObject(expectedResponse);
    expect(await signIn(api, family)).toMatchObject(expectedResponse);
  });

  it('requires a new sign-in after a reactivation', async () => {
    const { admin, family } = await createFamily();
    await admin.client.post(`/accounts/${family.id}/suspend`);

    await admin.client.post(`/accounts/${family.id}/reactivate`);

    expect(await family.client.get('/me')).toMatchObject({ status: 401 });
    expect(await signIn(api, family)).toMatchObject({ status: 200 });
  });

  it('refuses to suspend the last admin', async () => {
    const admin = await createAdmin();

    const response = await admin.client.post(`/accounts/${admin.id}/suspend`);

    expect(response).toMatchObject({ status: 409, body: { code: 'LAST_ADMIN' } });
  });
});
