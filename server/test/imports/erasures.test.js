import { getData } from '@tamis/dev/testing/apiClient.js';
import { eraseAccount, erasePlayer } from '@tamis/dev/testing/dataRightsFixtures.js';
import { previewImport, saveImport } from '@tamis/dev/testing/importFixtures.js';
import { describe, expect, it } from 'vitest';
import { createOwnerContext } from '../../database/context.js';
import { deleteExpiredData } from '../../jobs/cleanUp.job.js';
import { buildCsv, createEmptyClubAdmin, listCodes } from '../support/imports.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const EMAIL = 'claire@example.org';
const FILE = buildCsv({ Mail: EMAIL });

function listPlayers(admin) {
  return getData(admin.client.get('/players'));
}

function listFamilies(admin) {
  return getData(admin.client.get('/accounts', { role: 'family' }));
}

async function createImportedClubFixture() {
  const admin = await createEmptyClubAdmin(server);
  const { row_results } = await saveImport(admin, FILE);
  const [player] = await listPlayers(admin);
  const [family] = await listFamilies(admin);
  return { admin, player, family, row: row_results[0] };
}

describe('the row of an erased player', () => {
  async function createErasedPlayerFixture() {
    const club = await createImportedClubFixture();
    await erasePlayer(club.admin, club.player);
    return club;
  }

  it.each([
    ['the same spelling', {}],
    ['other capitals and accents', { Nom: 'martin', Prénom: 'LEA' }],
  ])('is left out with %s', async (_description, cells) => {
    const { admin } = await createErasedPlayerFixture();

    const { row_errors } = await saveImport(admin, buildCsv(cells));

    expect(listCodes(row_errors)).toEqual(['PLAYER_ERASED']);
    expect(await listPlayers(admin)).toEqual([]);
  });

  it('is read again once an admin has added the player manually', async () => {
    const { admin, row } = await createErasedPlayerFixture();
    const { first_name, last_name, birth_date } = row;
    await getData(admin.client.post('/players', { first_name, last_name, birth_date }));

    await saveImport(admin, FILE);

    expect(await listFamilies(admin)).toMatchObject([{ players: [{ first_name: 'Léa' }] }]);
  });

  it('is new to another club', async () => {
    await createErasedPlayerFixture();

    const { row_results } = await previewImport(await createEmptyClubAdmin(server), FILE);

    expect(row_results).toMatchObject([{ status: 'new' }]);
  });

  it.each([
    [35, 0],
    [37, 1],
  ])('counts, after %i months, as %i new player', async (monthCount, expectedCount) => {
    const { admin } = await createErasedPlayerFixture();
    await queryAsOwner(
      server,
      'UPDATE erasure_digests SET created_at = now() - make_interval(months => $1)',
      [monthCount],
    );

    await deleteExpiredData(createOwnerContext(server));

    expect((await previewImport(admin, FILE)).summary.new_count).toBe(expectedCount);
  });
});

describe('the address of an erased account', () => {
  it('gets no account, with a warning', async () => {
    const { admin, family } = await createImportedClubFixture();
    await eraseAccount(admin, family);

    const { row_results } = await saveImport(admin, buildCsv({ Mail: 'Claire@Example.org' }));

    expect(listCodes(row_results[0].warnings)).toEqual(['ACCOUNT_ERASED']);
    expect(await listFamilies(admin)).toEqual([]);
  });

  it('is linked again once an admin has invited it', async () => {
    const { admin, family } = await createImportedClubFixture();
    await eraseAccount(admin, family);
    await getData(
      admin.client.post('/accounts', {
        email: EMAIL,
        display_name: 'Claire Martin',
        role: 'family',
        locale: 'fr',
      }),
    );

    await saveImport(admin, FILE);

    expect(await listFamilies(admin)).toMatchObject([{ players: [{ first_name: 'Léa' }] }]);
  });
});
