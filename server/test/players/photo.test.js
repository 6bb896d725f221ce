import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { uploadImage, uploadPdf } from '@tamis/dev/testing/fileFixtures.js';
import { createSeries } from '@tamis/dev/testing/sessionFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { createRolesFixture } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

function patchPhoto({ family, player }, photo_key) {
  return family.client.patch(`/players/${player.id}/profile`, { photo_key });
}

async function addPhoto(club) {
  const player = await getData(patchPhoto(club, await uploadImage(club.family)));
  return player.photo_key;
}

describe("reading a player's photo", () => {
  let club;
  let photoKey;

  beforeAll(async () => {
    club = await createRolesFixture(server);
    await createSeries(club);
    photoKey = await addPhoto(club);
  });

  it.each([
    ['family', 200],
    ['substitute', 200],
    ['specialist', 200],
    ['otherSpecialist', 404],
    ['otherFamily', 404],
    ['otherClubAdmin', 404],
  ])('answers %s with %i', async (caller, status) => {
    expect(await club[caller].client.get(`/files/${photoKey}`)).toMatchObject({ status });
  });

  it.each([
    ['family', '/me'],
    ['substitute', '/players'],
    ['substitute', '/sessions'],
    ['substitute', '/session-series'],
    ['specialist', '/groups'],
  ])('gives %s the key in %s', async (caller, path) => {
    const data = await getData(club[caller].client.get(path));

    expect(JSON.stringify(data)).toContain(`"photo_key":"${photoKey}"`);
  });
});

describe("changing a player's photo", () => {
  it('deletes the removed photo', async () => {
    const club = await createClubFixture(server);
    const photoKey = await addPhoto(club);

    await getData(patchPhoto(club, null));

    expect(await club.family.client.get(`/files/${photoKey}`)).toMatchObject({ status: 404 });
  });

  it('accepts a repeated request', async () => {
    const club = await createClubFixture(server);
    const photoKey = await addPhoto(club);

    expect(await patchPhoto(club, photoKey)).toMatchObject({ status: 200 });
  });

  it('refuses a PDF', async () => {
    const club = await createClubFixture(server);

    const response = await patchPhoto(club, await uploadPdf(club.family));

    expect(response).toMatchObject({ status: 422, body: { code: 'FILE_KIND_NOT_ALLOWED' } });
  });

  it("refuses another account's upload", async () => {
    const club = await createClubFixture(server);

    expect(await patchPhoto(club, await uploadImage(club.coach))).toMatchObject({ status: 404 });
  });
});
