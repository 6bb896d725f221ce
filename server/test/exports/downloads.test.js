import { rm, truncate } from 'node:fs/promises';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { archivePlayer, createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { downloadExport, getExportUrl, readAuditLog } from '@tamis/dev/testing/dataRightsFixtures.js';
import { downloadFile } from '@tamis/dev/testing/fileFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { createMedicalDocument } from '@tamis/dev/testing/medicalFixtures.js';
import { createPost } from '@tamis/dev/testing/postFixtures.js';
import { BYTES_PER_MB } from '@tamis/domain';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createRolesFixture } from '../support/roles.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

describe('the URL of an export', () => {
  it('goes only to a guardian', async () => {
    const club = await createRolesFixture(server);
    const statuses = {};

    for (const caller of ['family', 'otherFamily', 'specialist', 'admin', 'otherClubAdmin']) {
      statuses[caller] = (await club[caller].client.get(`/players/${club.player.id}/export/url`)).status;
    }

    expect(statuses).toEqual({
      family: 200,
      otherFamily: 404,
      specialist: 403,
      admin: 403,
      otherClubAdmin: 404,
    });
  });

  it('expires after 5 minutes', async () => {
    const { family, player } = await createClubFixture(server);
    const url = await getExportUrl(family, player);

    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 300_000 });
    onTestFinished(() => vi.useRealTimers());

    expect(await downloadFile(url)).toMatchObject({ status: 403 });
  });

  it('does not serve another player', async () => {
    const { admin, family, player } = await createClubFixture(server);
    const otherPlayer = await createPlayer(admin, { first_name: 'Hugo' });
    const url = await getExportUrl(family, player);

    expect(await downloadFile(url.replace(player.id, otherPlayer.id))).toMatchObject({ status: 403 });
  });

  it.each([
    ['signs out', ({ family }) => family.client.post('/auth/logout')],
    ['is suspended', ({ admin, family }) => admin.client.post(`/accounts/${family.id}/suspend`)],
    [
      'is unlinked',
      ({ admin, family, player }) => admin.client.delete(`/players/${player.id}/family-links/${family.id}`),
    ],
  ])('stops working when the guardian %s', async (_name, endAccess) => {
    const club = await createClubFixture(server);
    const url = await getExportUrl(club.family, club.player);

    await getData(endAccess(club));

    expect(await downloadFile(url)).toMatchObject({ status: 404 });
  });
});

describe('the download of an export', () => {
  it('is a ZIP whose name has no path or markup from the player’s', async () => {
    const { admin, family } = await createClubFixture(server);
    const player = await createPlayer(admin, { first_name: '<b>Tom</b>', guardians: [family] });

    const { headers } = await downloadFile(await getExportUrl(family, player));

    expect(headers.get('Content-Disposition')).toMatch(
      /^attachment; filename="Tamis _b_Tom__b_ Martin [\d-]+\.zip"$/,
    );
  });

  it('still works once the player is archived', async () => {
    const club = await createClubFixture(server);
    await archivePlayer(club);

    const entries = await downloadExport(club.family, club.player);

    expect(JSON.parse(entries['profile.json'])).toMatchObject({
      first_name: 'Léa',
      archived_at: expect.any(String),
    });
  });

  it('is audited', async () => {
    const { admin, family, player } = await createClubFixture(server);

    await downloadExport(family, player);

    expect(await readAuditLog(admin, { category: 'data' })).toMatchObject([
      { action: 'player_exported', actor_name: 'Claire Martin', player_name: 'Léa Martin' },
    ]);
  });

  it('opens each medical document once, where the summary opens none', async () => {
    const { family, player } = await createClubFixture(server);
    const document = await createMedicalDocument(family, player);

    await getData(family.client.get(`/players/${player.id}/export`));
    await downloadExport(family, player);

    const openings = await getData(family.client.get(`/medical/${document.id}/openings`));
    expect(openings).toMatchObject([{ display_name: 'Claire Martin' }]);
  });

  it('lists in its index a file that is missing from storage', async () => {
    const { admin, family, player } = await createClubFixture(server);
    const post = await createPost(admin, player);
    await rm(server.fileStorage.getFilePath(post.file.key, 'content'));

    const entries = await downloadExport(family, player);

    expect(String(entries['README.txt'])).toMatch(
      /no longer available during the download:\n- media\/.+photo\.jpg/,
    );
  });

  it('holds no database connection while a large file is in transfer', async () => {
    const { admin, family, player } = await createClubFixture(server);
    const post = await createPost(admin, player);
    await truncate(server.fileStorage.getFilePath(post.file.key, 'content'), 500 * BYTES_PER_MB);
    await waitForJobs(server);

    const response = await fetch(await getExportUrl(family, player));
    onTestFinished(() => response.body.cancel());

    const { owner, request } = server.database;
    expect([owner, request].map(({ connectionManager }) => connectionManager.pool.using)).toEqual([0, 0]);
  });
});
