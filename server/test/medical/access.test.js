import { createActiveAccount, createOrganisation } from '@tamis/dev/testing/clubFixtures.js';
import { createMedicalDocument } from '@tamis/dev/testing/medicalFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { createMedicalFixture, getMedicalDocument, listMedicalDocuments } from '../support/medical.js';
import { canWriteAs, countVisibleRows, MISSING_GRANT, queryAs } from '../support/policies.js';
import { filterAccountNames } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const UNNAMED_CALLERS = ['admin', 'sectionHead', 'coach', 'otherGuardian'];
const UNRELATED_CALLERS = ['substitute', 'otherSpecialist', 'otherFamily', 'otherClubAdmin'];
const ALL_CALLERS = ['family', 'osteopath', ...UNNAMED_CALLERS, ...UNRELATED_CALLERS];

// Every write is refused or rolled back, so the tests share one document that names the osteopath.
let club;
let document;

beforeAll(async () => {
  club = await createMedicalFixture(server);
  const createMember = (role) => createActiveAccount(server, club.organisation, { role });
  club.sectionHead = await createMember('section_head');
  club.substitute = await createMember('coach');
  club.otherSpecialist = await createMember('specialist');
  club.otherFamily = await createMember('family');
  club.otherClubAdmin = await createActiveAccount(server, await createOrganisation(server), {
    role: 'admin',
  });
  document = await createMedicalDocument(club.family, club.player, {
    readers: [club.osteopath],
    valid_until: '2099-08-31',
  });
  await queryAs(server, club.osteopath, insertOpeningStatement('get_account_id()'));
});

function insertOpeningStatement(accountExpression) {
  return `INSERT INTO medical_openings VALUES (gen_random_uuid(), '${document.id}', ${accountExpression})`;
}

function insertReaderStatement(reader) {
  return `INSERT INTO medical_readers VALUES ('${document.id}', '${reader.id}')`;
}

function listWriters(statement) {
  return filterAccountNames(club, ALL_CALLERS, (account) => canWriteAs(server, account, statement));
}

describe.each(UNNAMED_CALLERS)('%s, who sees the player but is not named', (caller) => {
  function buildRestrictedDocument() {
    return {
      id: document.id,
      player_id: club.player.id,
      org_id: club.organisation.id,
      organisation_name: 'TC des Tilleuls',
      kind: 'certificate',
      valid_until: '2099-08-31',
      is_replaced: false,
      is_restricted: true,
    };
  }

  it('lists only the kind and the validity', async () => {
    expect(await listMedicalDocuments(club[caller], club.player)).toEqual([buildRestrictedDocument()]);
  });

  it('gets no more by id', async () => {
    expect(await getMedicalDocument(club[caller], document)).toEqual({
      ...buildRestrictedDocument(),
      can_delete: false,
    });
  });

  it('gets no URL', async () => {
    const response = await club[caller].client.get(`/medical/${document.id}/url`);

    expect(response.status).toBe(404);
  });

  it('cannot name themselves', async () => {
    const response = await club[caller].client.patch(`/medical/${document.id}`, {
      reader_ids: [club[caller].id],
    });

    expect(response.status).toBe(403);
  });

  it('can be named in SQL by the uploader only', async () => {
    expect(await listWriters(insertReaderStatement(club[caller]))).toEqual(['family']);
  });
});

describe.each(UNRELATED_CALLERS)("%s, who does not read the player's record", (caller) => {
  it('lists nothing', async () => {
    expect(await listMedicalDocuments(club[caller], club.player)).toEqual([]);
  });

  it.each(['', '/url', '/openings'])('gets 404 from GET /medical/:id%s', async (suffix) => {
    const response = await club[caller].client.get(`/medical/${document.id}${suffix}`);

    expect(response.status).toBe(404);
  });

  it('cannot be named in SQL', async () => {
    expect(await listWriters(insertReaderStatement(club[caller]))).toEqual([]);
  });
});

describe("the uploader's routes", () => {
  it('refuse an edit by another reader', async () => {
    const response = await club.osteopath.client.patch(`/medical/${document.id}`, {
      reader_ids: [club.coach.id],
    });

    expect(response.status).toBe(403);
  });

  it.each(['osteopath', ...UNNAMED_CALLERS])('refuse a deletion by %s', async (caller) => {
    const response = await club[caller].client.delete(`/medical/${document.id}`);

    expect(response.status).toBe(403);
  });

  it.each(['osteopath', 'admin'])('refuse the openings to %s', async (caller) => {
    const response = await club[caller].client.get(`/medical/${document.id}/openings`);

    expect(response.status).toBe(403);
  });
});

describe('the request role', () => {
  it.each`
    caller              | medical_documents | medical_files | files | medical_readers | medical_openings
    ${'family'}         | ${1}              | ${1}          | ${1}  | ${2}            | ${1}
    ${'osteopath'}      | ${1}              | ${1}          | ${1}  | ${2}            | ${0}
    ${'otherGuardian'}  | ${1}              | ${0}          | ${0}  | ${0}            | ${0}
    ${'coach'}          | ${1}              | ${0}          | ${0}  | ${0}            | ${0}
    ${'sectionHead'}    | ${1}              | ${0}          | ${0}  | ${0}            | ${0}
    ${'admin'}          | ${1}              | ${0}          | ${0}  | ${0}            | ${0}
    ${'substitute'}     | ${0}              | ${0}          | ${0}  | ${0}            | ${0}
    ${'otherClubAdmin'} | ${0}              | ${0}          | ${0}  | ${0}            | ${0}
  `('reads these rows as $caller', async ({ caller, ...expectedCounts }) => {
    expect(await countVisibleRows(server, club[caller], Object.keys(expectedCounts))).toEqual(expectedCounts);
  });

  // Without a WHERE clause, PostgreSQL does not apply the SELECT policies.
  it.each([
    'UPDATE medical_documents SET valid_until = NULL',
    'DELETE FROM medical_documents',
    'DELETE FROM medical_readers',
  ])('runs as the uploader only: %s', async (statement) => {
    expect(await listWriters(statement)).toEqual(['family']);
  });

  it("inserts a document as the player's guardians and specialists only", async () => {
    const statement = `
      INSERT INTO medical_documents (player_id, org_id, kind)
      VALUES ('${club.player.id}', '${club.organisation.id}', 'other')
    `;

    expect(await listWriters(statement)).toEqual(['family', 'osteopath', 'otherGuardian']);
  });

  it('cannot remove the uploader from the readers', async () => {
    expect(await listWriters('DELETE FROM medical_readers WHERE is_uploader')).toEqual([]);
  });

  it("records an opening in the reader's own name only", async () => {
    expect(await listWriters(insertOpeningStatement(`'${club.osteopath.id}'`))).toEqual(['osteopath']);
  });

  it.each([
    'INSERT INTO medical_readers (is_uploader) VALUES (true)',
    'UPDATE medical_readers SET is_uploader = true',
    'UPDATE medical_readers SET account_id = account_id',
    'UPDATE medical_documents SET player_id = player_id',
    'UPDATE medical_files SET document_id = document_id',
    'DELETE FROM medical_files',
    'UPDATE files SET is_restricted = false',
    'INSERT INTO medical_openings (opened_at) VALUES (now())',
    'UPDATE medical_openings SET account_id = NULL',
    'DELETE FROM medical_openings',
  ])('is denied, even as the uploader: %s', async (statement) => {
    await expect(queryAs(server, club.family, statement)).rejects.toThrow(MISSING_GRANT);
  });

  it.each(UNNAMED_CALLERS)('gets no reader from the SECURITY DEFINER functions as %s', async (caller) => {
    const { rows } = await queryAs(
      server,
      club[caller],
      'SELECT *, get_medical_reader_name($1, $2) AS reader_name FROM get_medical_reader_summary($1)',
      [document.id, club.osteopath.id],
    );

    expect(rows).toEqual([{ reader_ids: null, uploader_id: null, uploader_name: null, reader_name: null }]);
  });

  it("is still the caller after checking another account's access", async () => {
    const [, result] = await queryAs(
      server,
      club.otherClubAdmin,
      `
        SELECT can_account_read('${club.family.id}', '${club.player.id}', '${club.organisation.id}');
        SELECT get_account_id() AS id, get_org_id() AS org_id, get_role() AS role
      `,
    );

    const { id, org_id } = club.otherClubAdmin;
    expect(result.rows).toEqual([{ id, org_id, role: 'admin' }]);
  });
});
