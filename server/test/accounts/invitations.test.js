import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { saveImport } from '@tamis/dev/testing/importFixtures.js';
import { describe, expect, it } from 'vitest';
import {
  activateAccount,
  generateEmail,
  getLatestLinkToken,
  inviteAccount,
  listMails,
} from '../support/accounts.js';
import { buildCsv, createEmptyClubAdmin } from '../support/imports.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function createImportedFamily() {
  const admin = await createEmptyClubAdmin(server);
  await saveImport(admin, buildCsv({ Mail: generateEmail() }));
  const [family] = await getData(admin.client.get('/accounts', { role: 'family' }));
  return { admin, family };
}

function sendInvitations(admin, recipients = 'not_activated') {
  return getData(admin.client.post('/invitations', { recipients }));
}

describe('an imported account', () => {
  it('gets no mail', async () => {
    const { family } = await createImportedFamily();

    expect(family).toMatchObject({ status: 'invited', invited_at: null });
    expect(await listMails(server, family.email)).toEqual([]);
  });

  it('gets no mail when its address is corrected', async () => {
    const { admin, family } = await createImportedFamily();
    const email = generateEmail();

    await getData(admin.client.patch(`/accounts/${family.id}`, { email }));

    expect(await listMails(server, email)).toEqual([]);
  });

  it('is still not invited after a suspension', async () => {
    const { admin, family } = await createImportedFamily();
    await admin.client.post(`/accounts/${family.id}/suspend`);

    const account = await getData(admin.client.post(`/accounts/${family.id}/reactivate`));

    expect(account).toMatchObject({ status: 'invited', invited_at: null });
  });

  it('is listed apart from invited accounts', async () => {
    const { admin, family } = await createImportedFamily();
    await inviteAccount(server, admin);

    expect(await getData(admin.client.get('/accounts', { has_invitation: false }))).toMatchObject([
      { id: family.id },
    ]);
  });

  it('is counted apart from invited accounts', async () => {
    const { admin } = await createImportedFamily();

    expect(await getData(admin.client.get('/organisation/setup'))).toMatchObject({
      not_invited_count: 1,
      invited_count: 0,
      invited_family_count: 0,
    });
  });

  it('can be invited on its own', async () => {
    const { admin, family } = await createImportedFamily();

    await admin.client.post(`/accounts/${family.id}/resend-activation`);

    expect(await listMails(server, family.email)).toHaveLength(1);
  });
});

describe('sending invitations', () => {
  it('mails a link that activates an imported account', async () => {
    const { admin, family } = await createImportedFamily();

    await sendInvitations(admin);

    const { account } = await getData(
      activateAccount(server, await getLatestLinkToken(server, family.email)),
    );
    expect(account).toMatchObject({ status: 'active', players: [{ first_name: 'Léa' }] });
  });

  it('counts first and repeated invitations', async () => {
    const { admin } = await createImportedFamily();
    await inviteAccount(server, admin, { role: 'coach' });

    expect(await sendInvitations(admin)).toEqual({ sent_count: 1, resent_count: 1 });
  });

  it('voids the previous links', async () => {
    const admin = await createEmptyClubAdmin(server);
    const { linkToken } = await inviteAccount(server, admin);

    await sendInvitations(admin);

    expect((await activateAccount(server, linkToken)).body.code).toBe('LINK_INVALID');
  });

  it('can leave out those who were invited before', async () => {
    const { admin } = await createImportedFamily();
    await inviteAccount(server, admin);

    expect(await sendInvitations(admin, 'not_invited')).toEqual({ sent_count: 1, resent_count: 0 });
  });

  it("writes only to the club's own unactivated accounts", async () => {
    await createImportedFamily();
    const { admin, family } = await createImportedFamily();
    await admin.client.post(`/accounts/${family.id}/suspend`);

    expect(await sendInvitations(admin)).toEqual({ sent_count: 0, resent_count: 0 });
  });

  it('is audited', async () => {
    const { admin, family } = await createImportedFamily();

    await sendInvitations(admin);
    await sendInvitations(admin);

    expect(
      await queryAsOwner(
        server,
        'SELECT action FROM audit_entries WHERE account_id = $1 ORDER BY created_at',
        [family.id],
      ),
    ).toEqual([
      { action: 'account_created' },
      { action: 'guardian_linked' },
      { action: 'activation_sent' },
      { action: 'activation_resent' },
    ]);
  });

  it('is refused to a coach', async () => {
    const { coach } = await createClubFixture(server);

    expect((await coach.client.post('/invitations', { recipients: 'not_activated' })).status).toBe(403);
  });
});
