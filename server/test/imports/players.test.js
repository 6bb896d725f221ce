import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import {
  generatePlayerFile,
  postImport,
  previewImport,
  saveImport,
} from '@tamis/dev/testing/importFixtures.js';
import { createWorkbook } from '@tamis/dev/testing/sampleWorkbooks.js';
import { createSharedPlayerFixture } from '@tamis/dev/testing/sharingFixtures.js';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildCsv, createEmptyClubAdmin, listCodes } from '../support/imports.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

function listPlayers(admin, query) {
  return getData(admin.client.get('/players', query));
}

describe('saving', () => {
  it('does not happen in a dry run', async () => {
    const admin = await createEmptyClubAdmin(server);

    const { row_results } = await previewImport(admin, buildCsv({}));

    expect(row_results).toMatchObject([{ row_number: 2, status: 'new', first_name: 'Léa' }]);
    expect(await listPlayers(admin)).toEqual([]);
  });

  it('creates a player with a phone number and a ranking', async () => {
    const admin = await createEmptyClubAdmin(server);

    await saveImport(admin, buildCsv({ Portable: '639981234', Classement: '15-janv' }));

    expect(await listPlayers(admin)).toMatchObject([
      { last_name: 'Martin', birth_date: '2015-04-12', emergency_phone: '06 39 98 12 34', ranking: '15/1' },
    ]);
  });

  it('reports the error of an invalid row', async () => {
    const admin = await createEmptyClubAdmin(server);

    const { row_errors } = await saveImport(admin, buildCsv({}, { Prénom: 'Tom', Classement: '15/6' }));

    expect(row_errors).toMatchObject([
      {
        row_number: 3,
        code: 'RANKING_INVALID',
        message: 'Row 3, column "Classement": "15/6" is not a ranking',
      },
    ]);
  });

  it('saves only the valid rows', async () => {
    const admin = await createEmptyClubAdmin(server);

    await saveImport(admin, buildCsv({}, { Prénom: 'Tom', Classement: '15/6' }));

    expect(await listPlayers(admin)).toMatchObject([{ first_name: 'Léa' }]);
  });

  it('creates each record once when the file is sent twice at the same time', async () => {
    const admin = await createEmptyClubAdmin(server);
    const content = generatePlayerFile(30);

    const results = await Promise.all([saveImport(admin, content), saveImport(admin, content)]);

    expect(results.map(({ summary }) => summary.unchanged_count).sort()).toEqual([0, 30]);
    expect(await getData(admin.client.get('/organisation/setup'))).toMatchObject({
      player_count: 30,
      family_count: 39,
    });
  });

  it('saves nothing when a later statement fails', async () => {
    const admin = await createEmptyClubAdmin(server);
    await queryAsOwner(
      server,
      "CREATE UNIQUE INDEX one_conflict ON account_emails (org_id) WHERE email LIKE 'conflict%'",
    );
    onTestFinished(() => queryAsOwner(server, 'DROP INDEX one_conflict'));
    const content = buildCsv({ Mail: 'conflict1@example.org conflict2@example.org' });

    const response = await postImport(admin, content, { dry_run: false });

    expect(response.status).toBe(409);
    expect(await listPlayers(admin)).toEqual([]);
  });

  it('accepts the checksum of its preview', async () => {
    const admin = await createEmptyClubAdmin(server);
    const { checksum } = await previewImport(admin, generatePlayerFile(3));

    const { summary } = await saveImport(admin, generatePlayerFile(3), { checksum });

    expect(summary.new_count).toBe(3);
  });

  it('refuses the checksum of an outdated preview', async () => {
    const admin = await createEmptyClubAdmin(server);
    const { checksum } = await previewImport(admin, buildCsv({}));
    await createPlayer(admin);

    const response = await postImport(admin, buildCsv({}), { dry_run: false, checksum });

    expect(response.body.code).toBe('IMPORT_OUTDATED');
  });
});

describe('a stored player', () => {
  it('is unchanged by a row that differs only in accents and case', async () => {
    const { admin, player } = await createClubFixture(server);

    const { row_results } = await previewImport(admin, buildCsv({ Nom: 'MARTIN', Prénom: 'lea' }));

    expect(row_results).toMatchObject([{ status: 'unchanged', player_id: player.id, first_name: 'Léa' }]);
  });

  it('gets the values that differ', async () => {
    const admin = await createEmptyClubAdmin(server);
    await saveImport(admin, buildCsv({ Portable: '0639981234', Classement: '30/2' }));

    const { row_results } = await saveImport(admin, buildCsv({ Portable: '0639980000', Classement: '30/1' }));

    expect(row_results[0].changes).toEqual([
      { field: 'emergency_phone', value: '06 39 98 00 00', previous_value: '06 39 98 12 34' },
      { field: 'ranking', value: '30/1', previous_value: '30/2' },
    ]);
    expect(await listPlayers(admin)).toMatchObject([{ emergency_phone: '06 39 98 00 00', ranking: '30/1' }]);
  });

  it('loses nothing to an empty cell', async () => {
    const admin = await createEmptyClubAdmin(server);
    await saveImport(
      admin,
      buildCsv({ Portable: '0639981234', Classement: '30/2', Mail: 'claire@example.org' }),
    );

    await saveImport(
      admin,
      buildCsv({ Portable: '', Classement: '', Mail: '', 'Personne à prévenir': 'Mamie' }),
    );

    expect(await listPlayers(admin)).toMatchObject([
      { emergency_name: 'Mamie', emergency_phone: '06 39 98 12 34', ranking: '30/2', has_family: true },
    ]);
  });

  it('is unchanged by another spelling of its phone number', async () => {
    const admin = await createEmptyClubAdmin(server);
    await createPlayer(admin, { emergency_phone: '+33 6 39 98 12 34' });

    const { summary } = await previewImport(admin, buildCsv({ Portable: '639981234' }));

    expect(summary.unchanged_count).toBe(1);
  });

  it('has a namesake born on another day', async () => {
    const { admin } = await createClubFixture(server);

    const { row_results } = await previewImport(admin, buildCsv({ 'Date de naissance': '25/01/2012' }));

    expect(row_results).toMatchObject([
      { status: 'new', warnings: [{ code: 'SAME_NAME', other_value: '2015-04-12' }] },
    ]);
  });

  it('has no namesake in its own family', async () => {
    const { admin, family } = await createClubFixture(server);

    const { row_errors } = await previewImport(
      admin,
      buildCsv({ 'Date de naissance': '25/01/2012', Mail: family.email }),
    );

    expect(listCodes(row_errors)).toEqual(['BIRTH_DATE_CONFLICT']);
  });

  it('has no namesake whose day and month are its own, swapped', async () => {
    const { admin } = await createClubFixture(server);

    const { row_errors } = await previewImport(admin, buildCsv({ 'Date de naissance': '04/12/2015' }));

    expect(listCodes(row_errors)).toEqual(['BIRTH_DATE_CONFLICT']);
  });

  it('is not chosen between two equal records', async () => {
    const { admin } = await createClubFixture(server);
    await createPlayer(admin);

    expect(listCodes((await previewImport(admin, buildCsv({}))).row_errors)).toEqual(['PLAYER_AMBIGUOUS']);
  });

  it('is not matched in another club', async () => {
    await createClubFixture(server);

    const { row_results } = await previewImport(await createEmptyClubAdmin(server), buildCsv({}));

    expect(row_results).toMatchObject([{ status: 'new', warnings: [] }]);
  });

  it('is neither changed nor copied by a committee that it is shared with', async () => {
    const { committee } = await createSharedPlayerFixture(server);

    expect(listCodes((await previewImport(committee.admin, buildCsv({}))).row_errors)).toEqual([
      'PLAYER_SHARED',
    ]);
  });

  it('is listed by birth date, for the duplicate check of the player form', async () => {
    const { admin, player } = await createClubFixture(server);
    await createPlayer(admin, { birth_date: '2012-01-25' });

    expect(await listPlayers(admin, { birth_date: '2015-04-12' })).toMatchObject([{ id: player.id }]);
  });

  it('is not listed by birth date for a coach who cannot read that date', async () => {
    const { coach } = await createClubFixture(server);

    expect(await listPlayers(coach, { birth_date: '2015-04-12' })).toEqual([]);
  });
});

describe('two rows of one player', () => {
  it('are merged when they agree', async () => {
    const admin = await createEmptyClubAdmin(server);

    const { row_results } = await previewImport(admin, buildCsv({}, { Prénom: 'LEA', Classement: '30/1' }));

    expect(row_results).toMatchObject([
      { row_number: 2, ranking: '30/1', warnings: [{ code: 'DUPLICATE_MERGED', other_value: '3' }] },
    ]);
  });

  it.each([
    [{ Classement: '30/1' }, { Classement: '30/2' }],
    [{ Mail: 'claire@example.org' }, { Mail: 'stranger@example.org' }],
  ])('are both refused with %j and %j', async (firstRow, secondRow) => {
    const { row_errors } = await previewImport(
      await createEmptyClubAdmin(server),
      buildCsv(firstRow, secondRow),
    );

    expect(listCodes(row_errors)).toEqual(['DUPLICATE_CONFLICT', 'DUPLICATE_CONFLICT']);
  });
});

describe('the route', () => {
  it('refuses a section head', async () => {
    const { organisation } = await createEmptyClubAdmin(server);
    const sectionHead = await createActiveAccount(server, organisation, { role: 'section_head' });

    expect((await postImport(sectionHead, buildCsv({}))).status).toBe(403);
  });

  it.each([
    ['more than 5 MB', () => Buffer.alloc(5 * 1024 * 1024 + 1, 'a')],
    [
      'a small workbook that inflates to 41 MB',
      () => createWorkbook({ rows: [], extraRowsXml: ' '.repeat(41 * 1024 * 1024) }),
    ],
  ])('refuses %s', async (_description, createContent) => {
    const response = await postImport(await createEmptyClubAdmin(server), createContent());

    expect(response).toMatchObject({ status: 413, body: { code: 'SPREADSHEET_TOO_LARGE' } });
  });

  it.each([['{'], [['last_name']], [['last_name', 'last_name', 'birth_date']]])(
    'refuses column_fields=%j',
    async (column_fields) => {
      const response = await postImport(await createEmptyClubAdmin(server), buildCsv({}), { column_fields });

      expect(response.body.code).toBe('VALIDATION_FAILED');
    },
  );

  it.each(['fr', 'en'])('imports every column of the %s template', async (locale) => {
    const admin = await createEmptyClubAdmin(server, { locale });
    const template = await fetch(`${server.url}/imports/players/template`, {
      headers: { Authorization: `Bearer ${admin.token}` },
    });

    const { columns, summary } = await previewImport(admin, await template.arrayBuffer());

    expect(columns.filter((column) => !column.field)).toEqual([]);
    expect(summary).toMatchObject({ new_count: 2, new_account_count: 2, invalid_count: 0, warning_count: 0 });
  });
});
