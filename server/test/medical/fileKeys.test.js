import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { downloadFile, uploadImage } from '@tamis/dev/testing/fileFixtures.js';
import { createMedicalDocument, postMedicalDocument } from '@tamis/dev/testing/medicalFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { createOwnerContext } from '../../database/context.js';
import { signFile } from '../../repos/files.repo.js';
import { createMedicalFixture } from '../support/medical.js';
import { queryAs } from '../support/policies.js';
import { createGuardian } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

// No test changes the document, so they share one photo that names the osteopath.
let club;
let fileKey;
let document;

beforeAll(async () => {
  club = await createMedicalFixture(server);
  fileKey = await uploadImage(club.family);
  document = await createMedicalDocument(club.family, club.player, {
    file_key: fileKey,
    readers: [club.osteopath],
  });
});

describe("a medical document's file_key", () => {
  it.each(['family', 'osteopath', 'admin'])('gives %s no ordinary URL', async (caller) => {
    const response = await club[caller].client.get(`/files/${fileKey}`);

    expect(response.status).toBe(404);
  });

  it.each(['url', 'thumbnail_url'])('is not served at a correctly signed ordinary %s', async (fieldName) => {
    const context = { ...createOwnerContext(server), baseUrl: server.url };
    const file = signFile(context, { key: fileKey, has_thumbnail: true });

    expect(await downloadFile(file[fieldName])).toMatchObject({ status: 404 });
  });

  it("cannot become the player's photo", async () => {
    const response = await club.family.client.patch(`/players/${club.player.id}/profile`, {
      photo_key: fileKey,
    });

    expect(response.body.code).toBe('FILE_ALREADY_ATTACHED');
  });

  it('cannot become a session attachment of a coach who uploaded it as a guardian', async () => {
    const otherClub = await createClubFixture(server);
    const parentCoach = await createGuardian(server, otherClub, { role: 'coach' });
    const [session, file_key] = await Promise.all([createSession(otherClub), uploadImage(parentCoach)]);
    await createMedicalDocument(parentCoach, otherClub.player, { file_key });

    const response = await parentCoach.client.post('/attachments', {
      session_id: session.id,
      file_key,
      audience: 'staff',
    });

    expect(response.body.code).toBe('FILE_ALREADY_ATTACHED');
  });

  it('cannot become a session attachment in SQL', async () => {
    const session = await createSession(club);

    const insertion = queryAs(
      server,
      club.admin,
      `
        INSERT INTO attachments (session_id, org_id, file_key, kind, audience, created_by)
        VALUES ($1, get_org_id(), $2, 'image', 'staff', get_account_id())
      `,
      [session.id, fileKey],
    );

    await expect(insertion).rejects.toThrow(/is not an unattached file/);
  });

  it.each([
    ['family', 'FILE_ALREADY_ATTACHED'],
    ['osteopath', 'NOT_FOUND'],
    ['otherGuardian', 'NOT_FOUND'],
  ])('cannot serve a second document of %s', async (caller, expectedCode) => {
    const response = await postMedicalDocument(club[caller], club.player, { file_key: fileKey });

    expect(response.body.code).toBe(expectedCode);
  });

  it('is in no response to an account that is not named', async () => {
    const paths = [`?player_id=${club.player.id}`, `/${document.id}`];

    const bodies = await Promise.all(paths.map((path) => getData(club.admin.client.get(`/medical${path}`))));

    expect(JSON.stringify(bodies)).not.toContain(fileKey);
  });
});
