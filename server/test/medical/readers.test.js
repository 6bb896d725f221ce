import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { downloadFile, uploadPdf } from '@tamis/dev/testing/fileFixtures.js';
import {
  createMedicalDocument,
  getMedicalUrl,
  postMedicalDocument,
} from '@tamis/dev/testing/medicalFixtures.js';
import {
  createLeagueFixture,
  createSharedPlayerFixture,
  insertGroup,
  revokeShare,
  sharePlayer,
} from '@tamis/dev/testing/sharingFixtures.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { postAccount } from '../support/accounts.js';
import {
  createMedicalFixture,
  getMedicalDocument,
  removeFromGroup,
  suspendAccount,
  unlinkGuardian,
} from '../support/medical.js';
import { countVisibleRows } from '../support/policies.js';
import { listPages } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

function listEligibleReaders(account, player, query) {
  return getData(account.client.get('/medical/eligible-readers', { player_id: player.id, ...query }));
}

function listNames(accounts) {
  return accounts.map((account) => account.display_name);
}

function setReaders(uploader, document, readers) {
  return uploader.client.patch(`/medical/${document.id}`, { reader_ids: readers.map((reader) => reader.id) });
}

describe('eligible readers', () => {
  it("are the other active accounts that read the player's record", async () => {
    const club = await createMedicalFixture(server);
    for (const role of ['coach', 'specialist', 'family']) {
      await createActiveAccount(server, club.organisation, { role, display_name: `Unrelated ${role}` });
    }
    await getData(postAccount(club.admin, { role: 'section_head', display_name: 'Invited head' }));
    await suspendAccount(club, club.otherGuardian);

    const readers = await listEligibleReaders(club.family, club.player);

    expect(listNames(readers)).toEqual(['Vincent Aubert', 'Julien Roche', 'Marc Girard']);
  });

  it('are paged with the guardians first, then the group members', async () => {
    const { family, player } = await createMedicalFixture(server);

    const pages = await listPages(family, '/medical/eligible-readers', { player_id: player.id, limit: 2 });

    expect(pages.map(listNames)).toEqual([
      ['Thomas Martin', 'Vincent Aubert'],
      ['Julien Roche', 'Marc Girard'],
    ]);
  });

  it('are found by name', async () => {
    const { family, player } = await createMedicalFixture(server);

    expect(listNames(await listEligibleReaders(family, player, { search: 'aubert' }))).toEqual([
      'Vincent Aubert',
    ]);
  });

  it('are described without an address', async () => {
    const { family, osteopath, player } = await createMedicalFixture(server);

    expect(await listEligibleReaders(family, player)).toContainEqual({
      id: osteopath.id,
      display_name: 'Vincent Aubert',
      role: 'specialist',
      role_label: 'Osteopath',
      is_guardian: false,
      org_id: osteopath.org_id,
      organisation_name: 'TC des Tilleuls',
    });
  });

  it('are listed only to those who may upload', async () => {
    const { admin, player } = await createClubFixture(server);

    const response = await admin.client.get('/medical/eligible-readers', { player_id: player.id });

    expect(response.status).toBe(403);
  });

  it("are in the club and the committee, not in the league, for a committee's document", async () => {
    const { club, committee, league } = await createSharedPlayerFixture(server);
    await sharePlayer(club, league.organisation);
    const doctor = await createActiveAccount(server, committee.organisation, { role: 'specialist' });
    await insertGroup(server, club.player, doctor);

    const readers = await listEligibleReaders(doctor, club.player);

    const expectedIds = [committee.admin.id, club.admin.id, club.family.id];
    expect(new Set(readers.map((reader) => reader.id))).toEqual(new Set(expectedIds));
  });
});

describe('naming readers', () => {
  it('always adds the uploader', async () => {
    const { admin, family, player } = await createClubFixture(server);

    const document = await createMedicalDocument(family, player, { readers: [admin] });

    expect(document.reader_ids).toEqual([family.id, admin.id]);
  });

  it('accepts the uploader among reader_ids', async () => {
    const { family, player } = await createClubFixture(server);

    const document = await createMedicalDocument(family, player, { readers: [family] });

    expect(document.reader_ids).toEqual([family.id]);
  });

  it('names each reader that it refuses', async () => {
    const { admin, coach, family, player } = await createClubFixture(server);

    const response = await postMedicalDocument(family, player, { readers: [admin, coach] });

    expect(response.body).toMatchObject({ code: 'READER_NOT_ELIGIBLE', details: { reader_ids: [coach.id] } });
  });

  it('keeps the file for another attempt after a refusal', async () => {
    const { coach, family, player } = await createClubFixture(server);
    const file_key = await uploadPdf(family);
    await postMedicalDocument(family, player, { file_key, readers: [coach] });

    const response = await postMedicalDocument(family, player, { file_key });

    expect(response.status).toBe(201);
  });

  it('replaces the readers but the uploader', async () => {
    const { coach, family, osteopath, player } = await createMedicalFixture(server);
    const document = await createMedicalDocument(family, player, { readers: [osteopath] });

    const { readers } = await getData(setReaders(family, document, [coach]));

    expect(listNames(readers)).toEqual(['Claire Martin', 'Julien Roche']);
  });

  it('shows the uploader a reader who has lost access', async () => {
    const club = await createMedicalFixture(server);
    const document = await createMedicalDocument(club.family, club.player, { readers: [club.otherGuardian] });
    await unlinkGuardian(club, club.otherGuardian);

    const { readers } = await getMedicalDocument(club.family, document);

    expect(readers).toMatchObject([
      { display_name: 'Claire Martin', has_access: true },
      { display_name: 'Thomas Martin', has_access: false },
    ]);
  });

  it('lets an edit keep a reader who has lost access', async () => {
    const club = await createMedicalFixture(server);
    const document = await createMedicalDocument(club.family, club.player, { readers: [club.osteopath] });
    await suspendAccount(club, club.osteopath);

    const { readers } = await getData(setReaders(club.family, document, [club.osteopath, club.coach]));

    expect(listNames(readers)).toEqual(['Claire Martin', 'Julien Roche', 'Vincent Aubert']);
  });
});

function removeFromReaders({ family, document }) {
  return getData(setReaders(family, document, []));
}

function changeRoleToFamily({ admin }, account) {
  return getData(admin.client.patch(`/accounts/${account.id}`, { role: 'family' }));
}

function revokeReaderShare(club, { organisation }) {
  return revokeShare(club, organisation);
}

describe.each([
  ['is no longer named', 'osteopath', removeFromReaders],
  ['is unlinked', 'otherGuardian', unlinkGuardian],
  ['is removed from the group', 'osteopath', removeFromGroup],
  ['changes role', 'osteopath', changeRoleToFamily],
  ['is suspended', 'osteopath', suspendAccount],
  ['loses the share', 'committeeAdmin', revokeReaderShare],
])('a reader who %s', (_description, readerName, endAccess) => {
  let reader;
  let url;

  beforeAll(async () => {
    const { committee } = await createLeagueFixture(server);
    const club = await createMedicalFixture(server, { parent_id: committee.organisation.id });
    await sharePlayer(club, committee.organisation);
    reader = { ...club, committeeAdmin: committee.admin }[readerName];
    const document = await createMedicalDocument(club.family, club.player, { readers: [reader] });
    url = await getMedicalUrl(reader, document);
    await endAccess({ ...club, document }, reader);
  });

  it('cannot use a URL obtained before', async () => {
    expect(await downloadFile(url)).toMatchObject({ status: 404 });
  });

  it('reads neither the file nor the readers in SQL', async () => {
    const expectedCounts = { files: 0, medical_files: 0, medical_readers: 0 };

    expect(await countVisibleRows(server, reader, Object.keys(expectedCounts))).toEqual(expectedCounts);
  });
});
