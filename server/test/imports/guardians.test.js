import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { previewImport, saveImport } from '@tamis/dev/testing/importFixtures.js';
import { describe, expect, it } from 'vitest';
import { buildCsv, createEmptyClubAdmin, listCodes } from '../support/imports.js';
import { listAuditEntries } from '../support/ownerQueries.js';
import { listNotifications } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const EMAIL = 'claire@example.org';
const TOM = { Nom: 'Roux', Prénom: 'Tom' };

function listFamilies(admin) {
  return getData(admin.client.get('/accounts', { role: 'family' }));
}

describe('a new address', () => {
  it('becomes one account for twins, named by any of their rows', async () => {
    const admin = await createEmptyClubAdmin(server);

    await saveImport(
      admin,
      buildCsv({ Mail: EMAIL }, { Prénom: 'Zoé', Mail: 'Claire@Example.org', Parent: 'Claire Roy' }),
    );

    expect(await listFamilies(admin)).toMatchObject([
      { email: EMAIL, display_name: 'Claire Roy', players: [{ first_name: 'Léa' }, { first_name: 'Zoé' }] },
    ]);
  });

  it("is named after the child, in the admin's language, when the file has no name", async () => {
    const admin = await createEmptyClubAdmin(server, { locale: 'fr' });

    await saveImport(admin, buildCsv({ Mail: EMAIL }));

    expect(await listFamilies(admin)).toMatchObject([{ display_name: 'Famille Martin', locale: 'fr' }]);
  });

  it("reveals nothing about another club's account", async () => {
    const { family } = await createClubFixture(server);

    const { row_results } = await previewImport(
      await createEmptyClubAdmin(server),
      buildCsv({ Mail: family.email }),
    );

    expect(row_results[0].guardians).toMatchObject([{ account_id: null, display_name: 'Martin family' }]);
  });

  it('is flagged when its children have different last names', async () => {
    const parent = { Mail: EMAIL, Parent: 'Claire Roy' };

    const { row_results } = await previewImport(
      await createEmptyClubAdmin(server),
      buildCsv(parent, { ...TOM, ...parent }),
    );

    expect(row_results).toMatchObject([
      { warnings: [{ code: 'OTHER_FAMILY', other_value: 'Tom Roux' }] },
      { warnings: [{ code: 'OTHER_FAMILY', other_value: 'Léa Martin' }] },
    ]);
  });

  it('is refused in both rows when it has two unrelated holders', async () => {
    const content = buildCsv(
      { Mail: EMAIL, Parent: 'Mme Martin' },
      { ...TOM, Mail: EMAIL, Parent: 'Mme Roux' },
    );

    const { row_errors } = await previewImport(await createEmptyClubAdmin(server), content);

    expect(listCodes(row_errors)).toEqual(['EMAIL_NAME_CONFLICT', 'EMAIL_NAME_CONFLICT']);
  });

  it('is refused as a placeholder when it is given for four last names', async () => {
    const rows = ['Martin', 'Roux', 'Petit', 'Fabre'].map((lastName) => ({
      Nom: lastName,
      Mail: 'club@example.org',
    }));

    const { row_errors } = await previewImport(await createEmptyClubAdmin(server), buildCsv(...rows));

    expect(listCodes(row_errors)).toEqual(Array(4).fill('EMAIL_OVERUSED'));
  });

  it('is refused for a guardian who is linked under another address', async () => {
    const { admin, family } = await createClubFixture(server);

    const { row_errors } = await previewImport(admin, buildCsv({ Mail: EMAIL, Parent: 'Claire Martin' }));

    expect(row_errors).toMatchObject([
      { code: 'EMAIL_CHANGED', column_name: 'Mail', other_value: family.email },
    ]);
  });

  it('creates no account for a wrong row', async () => {
    const admin = await createEmptyClubAdmin(server);

    await saveImport(admin, buildCsv({ Mail: EMAIL, 'Date de naissance': '2015' }));

    expect(await listFamilies(admin)).toEqual([]);
  });
});

describe("a stored account's address", () => {
  it('links a sibling to that account, which keeps its name', async () => {
    const { admin, family } = await createClubFixture(server);

    await saveImport(admin, buildCsv({ Prénom: 'Zoé', Mail: family.email, Parent: 'Paul Roy' }));

    expect(await listFamilies(admin)).toMatchObject([
      { display_name: 'Claire Martin', players: [{ first_name: 'Léa' }, { first_name: 'Zoé' }] },
    ]);
  });

  it('links a coach, who stays a coach', async () => {
    const { admin, coach } = await createClubFixture(server);

    const { row_results } = await saveImport(admin, buildCsv({ Nom: 'Roche', Mail: coach.email }));

    expect(listCodes(row_results[0].warnings)).toEqual(['STAFF_ACCOUNT']);
    expect(await getData(coach.client.get('/me'))).toMatchObject({
      role: 'coach',
      players: [{ last_name: 'Roche' }],
    });
  });

  it('is refused under the name of an unrelated guardian', async () => {
    const { admin, family } = await createClubFixture(server);

    const { row_errors } = await previewImport(
      admin,
      buildCsv({ ...TOM, Mail: family.email, Parent: 'Paul Roux' }),
    );

    expect(row_errors).toMatchObject([{ code: 'EMAIL_NAME_CONFLICT', other_value: 'Claire Martin' }]);
  });

  it('leaves a suspended account suspended', async () => {
    const { admin, family } = await createClubFixture(server);
    await admin.client.post(`/accounts/${family.id}/suspend`);

    const { row_results } = await saveImport(admin, buildCsv({ Prénom: 'Zoé', Mail: family.email }));

    expect(listCodes(row_results[0].warnings)).toEqual(['SUSPENDED_ACCOUNT']);
    expect(await listFamilies(admin)).toMatchObject([{ status: 'suspended' }]);
  });

  it('does not restore a link that an admin removed', async () => {
    const { admin, family, player } = await createClubFixture(server);
    await admin.client.delete(`/players/${player.id}/family-links/${family.id}`);

    const { row_results } = await saveImport(admin, buildCsv({ Mail: family.email }));

    expect(listCodes(row_results[0].warnings)).toEqual(['LINK_REMOVED']);
    expect(await listFamilies(admin)).toMatchObject([{ players: [] }]);
  });
});

describe('a new link to a stored player', () => {
  const content = buildCsv({ Mail: 'paul@example.org', Parent: 'Paul Martin' });

  it('is shown in the preview', async () => {
    const { admin } = await createClubFixture(server);

    expect((await previewImport(admin, content)).row_results).toMatchObject([
      { status: 'changed', guardians: [{ email: 'paul@example.org', is_new_link: true }] },
    ]);
  });

  it('notifies the other guardians once, even after a second run', async () => {
    const { admin, family } = await createClubFixture(server);

    await saveImport(admin, content);
    await saveImport(admin, content);

    expect(await listNotifications(family)).toMatchObject([
      { type: 'guardian_linked', data: { guardian_name: 'Paul Martin', player_name: 'Léa' } },
    ]);
  });

  it('is audited', async () => {
    const { admin, player } = await createClubFixture(server);

    await saveImport(admin, content);

    const [, paul] = await listFamilies(admin);
    expect(await listAuditEntries(server, player, 'guardian')).toContainEqual({
      action: 'guardian_linked',
      actor_id: admin.id,
      account_id: paul.id,
    });
  });
});
