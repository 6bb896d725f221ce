import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { describe, expect, it } from 'vitest';
import { createOwnerContext } from '../../database/context.js';
import { sendEmailChangedMail } from '../../jobs/accountMail.job.js';
import {
  activateAccount,
  generateEmail,
  inviteAccount,
  listMails,
  postAnonymously,
  requestResetToken,
  resetPassword,
  signIn,
} from '../support/accounts.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function correctEmail(admin, account) {
  const email = generateEmail();
  await getData(admin.client.patch(`/accounts/${account.id}`, { email }));
  return email;
}

describe('correcting the address of an invited account', () => {
  it('voids the link', async () => {
    const { admin } = await createClubFixture(server);
    const invitee = await inviteAccount(server, admin);

    await correctEmail(admin, invitee);

    expect(await activateAccount(server, invitee.linkToken)).toMatchObject({ status: 409 });
  });

  it('writes only to the new address', async () => {
    const { admin } = await createClubFixture(server);
    const invitee = await inviteAccount(server, admin);

    const email = await correctEmail(admin, invitee);

    expect(await listMails(server, email)).toMatchObject([
      { subject: 'TC des Tilleuls invites you to Tamis' },
    ]);
    expect(await listMails(server, invitee.email)).toHaveLength(1);
  });
});

describe('correcting the address of an active account', () => {
  it('moves the password to the new address', async () => {
    const { admin, family } = await createClubFixture(server);

    const email = await correctEmail(admin, family);

    expect(await signIn(server, family, { email })).toMatchObject({ status: 200 });
    expect(await signIn(server, family)).toMatchObject({ status: 401 });
  });

  it('tells the old address', async () => {
    const { admin, family } = await createClubFixture(server);

    const email = await correctEmail(admin, family);

    expect(await listMails(server, family.email)).toMatchObject([
      { subject: 'Your Tamis sign-in address has changed', text: expect.stringContaining(email) },
    ]);
  });

  it('tells an unconfirmed old address nothing about the holder', async () => {
    const { admin, family } = await createClubFixture(server);
    const mistypedEmail = await correctEmail(admin, family);

    const email = await correctEmail(admin, family);

    const [{ subject, text, html }] = await listMails(server, mistypedEmail);
    expect(subject).toBe('Your Tamis sign-in address has changed');
    expect(text + html).not.toContain(email);
    expect(text + html).not.toContain('Claire Martin');
  });

  it('names the latest address in a mail that is retried after a second correction', async () => {
    const { admin, family } = await createClubFixture(server);
    await correctEmail(admin, family);
    const latestEmail = await correctEmail(admin, family);
    await waitForJobs(server);
    const payload = { account_id: family.id, previous_email: family.email, was_confirmed: true };

    await sendEmailChangedMail(createOwnerContext(server), payload, { created_at: new Date() });

    const [, retriedMail] = await listMails(server, family.email);
    expect(retriedMail.text).toContain(latestEmail);
  });

  it('disables password reset', async () => {
    const { admin, family } = await createClubFixture(server);
    const email = await correctEmail(admin, family);

    await postAnonymously(server, '/auth/forgot-password', { email });

    expect(await listMails(server, email)).toEqual([]);
  });

  it('voids a pending reset link', async () => {
    const { admin, family } = await createClubFixture(server);
    const token = await requestResetToken(server, family.email);

    await correctEmail(admin, family);

    expect(await resetPassword(server, token)).toMatchObject({ status: 409 });
  });

  it('sends no link after a suspension and a reactivation', async () => {
    const { admin, family } = await createClubFixture(server);
    await admin.client.post(`/accounts/${family.id}/suspend`);
    const email = await correctEmail(admin, family);

    await admin.client.post(`/accounts/${family.id}/reactivate`);
    await admin.client.post(`/accounts/${family.id}/resend-activation`);
    await postAnonymously(server, '/auth/forgot-password', { email });

    expect(await listMails(server, email)).toEqual([]);
  });

  it('enables password reset once the holder confirms', async () => {
    const { admin, family } = await createClubFixture(server);
    const email = await correctEmail(admin, family);

    await family.client.post('/me/email-confirmation', { email });

    const token = await requestResetToken(server, email);
    expect(await resetPassword(server, token)).toMatchObject({ status: 200 });
  });

  it('refuses to confirm an address that was corrected again', async () => {
    const { admin, family } = await createClubFixture(server);
    const email = await correctEmail(admin, family);
    await correctEmail(admin, family);

    const response = await family.client.post('/me/email-confirmation', { email });

    expect(response).toMatchObject({ status: 409, body: { code: 'EMAIL_MISMATCH' } });
  });

  it('keeps the confirmation when only the case differs', async () => {
    const { admin, family } = await createClubFixture(server);

    const response = await admin.client.patch(`/accounts/${family.id}`, {
      email: family.email.toUpperCase(),
    });

    expect(response.body.data.is_email_confirmed).toBe(true);
  });

  it('changes no field when the address is taken', async () => {
    const { admin, coach, family } = await createClubFixture(server);

    const response = await admin.client.patch(`/accounts/${family.id}`, {
      email: coach.email,
      display_name: 'Sophie',
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'EMAIL_TAKEN' } });
    expect(await getData(family.client.get('/me'))).toMatchObject({ display_name: 'Claire Martin' });
  });
});
